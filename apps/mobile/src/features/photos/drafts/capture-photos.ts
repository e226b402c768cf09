import { getLocalDay, type Instant } from '@logbook/domain';
import { type CaptureTarget, findLocalValue, type LocalValues, upsertLocalValue } from '../../../database/local-values';
import { findLocationFix } from '../../../platform/find-location-fix';
import type { PickedImage } from '../../../platform/image-picker';
import { requestLocationOnce } from '../../../platform/request-location-once';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { insertPhotoDraft, type PhotoDraft, updatePhotoDraft } from './photo-draft-table';

type PhotoCapture = NonNullable<LocalValues['pendingPhotoCapture']>;

export type PhotoSource = PhotoCapture['source'];

const MAX_SITE_SELECTION_COUNT = 20;

function createPhotoDraft(
  id: string,
  target: CaptureTarget,
  image: PickedImage & { takenAt: Instant },
  now: Instant,
): PhotoDraft {
  const { takenAt, position, ...file } = image;
  return {
    ...target,
    ...file,
    id,
    day: target.day ?? getLocalDay(now),
    takenAt: takenAt < now ? takenAt : now,
    fix: position ? { ...position, accuracyM: 0 } : null,
    caption: null,
    shapes: [],
  };
}

/** Adds the phone's position to the draft when a fix arrives. It asks for the permission on first use. */
async function attachLocation({ services, store }: MemberRuntime, draftId: string): Promise<void> {
  await requestLocationOnce(services.permissions);
  const fix = await findLocationFix(services);
  if (fix) await updatePhotoDraft(store, draftId, { fix });
}

async function storeDrafts(runtime: MemberRuntime, capture: PhotoCapture, images: PickedImage[]): Promise<string[]> {
  const { createId, clock, errorReporter } = runtime.services;
  const now = clock.getNow();
  const drafts = images.map((image, index) => {
    // Images without a capture time get times 1 ms apart, which keeps their selection order.
    const takenAt = image.takenAt ?? new Date(Date.parse(now) - (images.length - 1 - index)).toISOString();
    return createPhotoDraft(createId(), capture.target, { ...image, takenAt }, now);
  });
  await runtime.store.runWrite(async (write) => {
    for (const draft of drafts) await insertPhotoDraft(write, draft);
    await upsertLocalValue(write, 'pendingPhotoCapture', null);
  });

  // The current position says nothing about where a gallery photo was taken.
  const [draft] = drafts;
  if (draft && capture.source === 'camera') {
    attachLocation(runtime, draft.id).catch((error: unknown) => errorReporter.reportError('storage', error));
  }
  return drafts.map(({ id }) => id);
}

async function pickImages({ services }: MemberRuntime, { target, source }: PhotoCapture): Promise<PickedImage[]> {
  if (source === 'gallery') {
    const selectionLimit = target.kind === 'site' ? MAX_SITE_SELECTION_COUNT : 1;
    return services.imagePicker.pickImages({ selectionLimit, format: 'jpeg' });
  }
  const image = await services.imagePicker.takePhoto();
  return image ? [image] : [];
}

/** Opens the camera or the gallery, and stores each image as a draft. Returns the ids; none after cancelling. */
export async function capturePhotos(
  runtime: MemberRuntime,
  target: CaptureTarget,
  source: PhotoSource,
): Promise<string[]> {
  const capture = { target, source };
  // Android can kill the app behind the camera, so `recoverCapturedPhotos` must know where the result belongs.
  await runtime.store.runWrite((write) => upsertLocalValue(write, 'pendingPhotoCapture', capture));
  return storeDrafts(runtime, capture, await pickImages(runtime, capture));
}

/** Stores the result of a capture during which the app was killed. */
export async function recoverCapturedPhotos(runtime: MemberRuntime): Promise<void> {
  const capture = await findLocalValue(runtime.store.database, 'pendingPhotoCapture');
  if (capture) await storeDrafts(runtime, capture, await runtime.services.imagePicker.recoverPendingImages());
}
