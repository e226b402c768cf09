import type { Membership } from '@logbook/domain';
import type { Authentication } from '../api/api-client';
import { startChatTracking } from '../features/chat/start-chat-tracking';
import { type DictationService, startDictationService } from '../features/log/dictation/dictation-service';
import { recoverCapturedPhotos } from '../features/photos/drafts/capture-photos';
import { startPhotoCache } from '../features/photos/start-photo-cache';
import type { DeviceServices } from '../platform/app-platform';
import { type MemberRuntime, openMemberRuntime } from '../sync/member-runtime';
import { startSyncTriggers } from '../sync/start-sync-triggers';

export interface MemberServices {
  runtime: MemberRuntime;
  dictation: DictationService;
  stop: () => Promise<void>;
}

/** Opens the member's database and starts everything that runs in the background while they are signed in. */
export async function startMemberServices(
  services: DeviceServices,
  membership: Membership,
  authentication: Authentication,
): Promise<MemberServices> {
  services.errorReporter.setUid(membership.uid);
  const runtime = await openMemberRuntime(services, membership, authentication);
  const dictation = await startDictationService(runtime);
  const photoCache = startPhotoCache(runtime);
  const stopChatTracking = startChatTracking(runtime);
  await recoverCapturedPhotos(runtime).catch((error: unknown) => services.errorReporter.reportError('storage', error));
  const stopSyncTriggers = startSyncTriggers(services, authentication.token, runtime.sync);

  return {
    runtime,
    dictation,
    async stop() {
      stopSyncTriggers();
      stopChatTracking();
      await dictation.stop();
      await photoCache.stop();
      await runtime.close();
    },
  };
}
