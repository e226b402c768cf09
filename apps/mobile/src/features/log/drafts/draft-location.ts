import { findLocationFix } from '../../../platform/find-location-fix';
import { requestLocationOnce } from '../../../platform/request-location-once';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { updateDraft } from './draft-table';

/** Adds the phone's position to the draft when a fix arrives. Nothing waits for it. */
export function attachLocation({ services, store }: MemberRuntime, draftId: string): void {
  findLocationFix(services)
    .then((fix) => updateDraft(store, draftId, (draft) => ({ fix: draft.fix ?? fix })))
    .catch((error: unknown) => services.errorReporter.reportError('storage', error));
}

/** Asks for the location permission on first use. A denial leaves the entry without a position. */
export async function requestFirstLocation(runtime: MemberRuntime, draftId: string): Promise<void> {
  if (await requestLocationOnce(runtime.services.permissions)) attachLocation(runtime, draftId);
}
