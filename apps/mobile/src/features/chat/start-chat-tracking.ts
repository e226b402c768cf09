import type { Unsubscribe } from '../../platform/unsubscribe';
import type { MemberRuntime } from '../../sync/member-runtime';
import { insertMissingChats } from './chat-table';

/** Gives each project its row in `chats` as soon as it reaches the phone, which fixes where its unread count starts. */
export function startChatTracking({ store, services }: MemberRuntime): Unsubscribe {
  function trackNewProjects(): void {
    store
      .runWrite((write) => insertMissingChats(write, services.clock.getNow()))
      .catch((error: unknown) => services.errorReporter.reportError('storage', error));
  }

  trackNewProjects();
  return store.subscribeToChanges((topics) => {
    if (topics.has('project')) trackNewProjects();
  });
}
