import type { MemberRuntime } from '../../../sync/member-runtime';
import { findLocationFix } from '../../projects/find-location-fix';
import { updateDraft } from './draft-table';

/** Adds the phone's position to the draft when a fix arrives. Nothing waits for it. */
export function attachLocation({ services, store }: MemberRuntime, draftId: string): void {
  findLocationFix(services)
    .then((fix) => updateDraft(store, draftId, (draft) => ({ fix: draft.fix ?? fix })))
    .catch((error: unknown) => services.errorReporter.reportError('storage', error));
}

/** Asks for the location permission on first use. A denial leaves the entry without a position. */
export async function requestFirstLocation(runtime: MemberRuntime, draftId: string): Promise<void> {
  const { permissions } = runtime.services;
  if ((await permissions.checkPermission('location')) !== 'undetermined') return;
  await permissions.requestPermission('location');
  attachLocation(runtime, draftId);
}
