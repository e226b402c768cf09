import type { Photo } from '@logbook/domain';
import { NetworkError } from '../../api/network-error';
import { findRecord, listRecords } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import type { MemberRuntime } from '../../sync/member-runtime';
import { createRetryLoop, type RetryLoop } from '../../sync/retry-loop';
import { subscribeToReconnection } from '../../sync/subscribe-to-reconnection';
import { isServerReachable } from '../../sync/sync-engine';
import {
  deleteUpload,
  hasOutboxPatches,
  isUploadUnsent,
  listUploads,
  updateUpload,
  type Upload,
} from '../../sync/uploads';
import { listAttachmentPhotos, listSitePhotos, PAGE_SIZE } from './photo-lists';

const CACHED_ATTACHMENT_COUNT = 30;

async function listRecentPhotos(database: Database): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const project of await listRecords(database, 'project', { fields: { status: 'active' } })) {
    photos.push(...(await listSitePhotos(database, project.id, PAGE_SIZE)));
    photos.push(...(await listAttachmentPhotos(database, project.id, CACHED_ATTACHMENT_COUNT)));
  }
  return photos;
}

/** Prefetches recent thumbnails for offline use, and deletes each local original once nothing can need it. */
export function startPhotoCache({ services, api, store, sync, uploads }: MemberRuntime): RetryLoop {
  const cachedUrls = new Set<string>();
  let failedPrefetchCount = 0;

  /** Returns whether `url` is cached. */
  async function prefetchUrl(url: string | null, signal: AbortSignal): Promise<boolean> {
    if (url === null) return false;
    if (!cachedUrls.has(url) && !signal.aborted && isServerReachable(sync.state.getState())) {
      if (await services.imageCache.prefetchImage(api.getImageSource(url), signal)) cachedUrls.add(url);
      else failedPrefetchCount += 1;
    }
    return cachedUrls.has(url);
  }

  async function releaseOriginal(upload: Upload, signal: AbortSignal): Promise<void> {
    const isInOutbox = await hasOutboxPatches(store.database, 'photo', upload.id);
    const photo = await findRecord(store.database, 'photo', upload.id);
    if (photo && upload.status === 'cancelled') {
      // The server has refused the deletion, so the photo needs its file.
      await store.runWrite((write) => updateUpload(write, upload.id, { status: 'queued' }));
      void uploads.requestUploads();
      return;
    }
    if (isInOutbox) return;
    if (photo && !((await prefetchUrl(photo.thumbnailUrl, signal)) && (await prefetchUrl(photo.previewUrl, signal))))
      return;

    await store.runWrite((write) => deleteUpload(write, upload.id));
    await services.files.deletePath(upload.filePath);
  }

  const loop = createRetryLoop({
    async runPass(signal) {
      failedPrefetchCount = 0;
      for (const upload of await listUploads(store.database)) {
        if (!isUploadUnsent(upload)) await releaseOriginal(upload, signal);
      }
      for (const photo of await listRecentPhotos(store.database)) await prefetchUrl(photo.thumbnailUrl, signal);
      if (failedPrefetchCount > 0) throw new NetworkError(`${failedPrefetchCount} images could not be prefetched`);
    },
    onError(error) {
      if (!(error instanceof NetworkError)) services.errorReporter.reportError('storage', error);
    },
  });

  const unsubscribeFromStore = store.subscribeToChanges((topics) => {
    if (topics.has('photo') || topics.has('upload')) void loop.requestPass();
  });
  const unsubscribeFromSync = subscribeToReconnection(sync, () => void loop.requestPass());

  return {
    requestPass: loop.requestPass,
    stop() {
      unsubscribeFromStore();
      unsubscribeFromSync();
      return loop.stop();
    },
  };
}
