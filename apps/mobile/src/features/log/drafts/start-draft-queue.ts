import type { MemberRuntime } from '../../../sync/member-runtime';
import { createRetryLoop } from '../../../sync/retry-loop';
import { subscribeToReconnection } from '../../../sync/subscribe-to-reconnection';
import type { Transcriber } from '../dictation/transcriber';
import { listDrafts, updateDraft } from './draft-table';
import { isTransientError, processDraft } from './process-draft';

export interface DraftQueue {
  /** Processes the queued drafts now. Never rejects: a draft without a connection is tried again with backoff. */
  requestProcessing: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Queues the dictations that were being recorded when the app was killed. */
async function recoverInterruptedDrafts({ store }: MemberRuntime): Promise<void> {
  const interruptedDrafts = (await listDrafts(store.database)).filter((draft) => draft.status === 'recording');
  for (const draft of interruptedDrafts) await updateDraft(store, draft.id, () => ({ status: 'processing' }));
}

/** Processes drafts apart from the outbox, so that a long transcription never delays a check-in. */
export async function startDraftQueue(runtime: MemberRuntime, transcriber: Transcriber): Promise<DraftQueue> {
  const loop = createRetryLoop({
    async runPass(signal) {
      const queuedDrafts = (await listDrafts(runtime.store.database)).filter((draft) => draft.status === 'processing');
      // A draft that waits for the speech service must not hold back a later one that needs only the formatter.
      const errors: unknown[] = [];
      for (const draft of queuedDrafts) {
        if (!signal.aborted)
          await processDraft(runtime, transcriber, draft, signal).catch((error: unknown) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    },
    onError(error) {
      if (!isTransientError(error)) runtime.services.errorReporter.reportError('formatter', error);
    },
  });

  // A full storage must not prevent the app from starting. The next start recovers the drafts.
  await recoverInterruptedDrafts(runtime).catch((error: unknown) =>
    runtime.services.errorReporter.reportError('storage', error),
  );
  const unsubscribeFromSync = subscribeToReconnection(runtime.sync, () => void loop.requestPass());
  void loop.requestPass();

  return {
    requestProcessing: loop.requestPass,
    stop() {
      unsubscribeFromSync();
      return loop.stop();
    },
  };
}
