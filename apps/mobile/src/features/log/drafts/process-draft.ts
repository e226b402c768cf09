import { hasErrorCode } from '@logbook/domain';
import { MalformedJsonError, NetworkError, TimeoutError } from '../../../api/network-error';
import { isStorageFullError } from '../../../platform/is-storage-full-error';
import type { MemberRuntime } from '../../../sync/member-runtime';
import type { Transcriber } from '../dictation/transcriber';
import type { EntryForm } from '../editor/entry-form';
import { fetchDraftWeather, fetchFormattedFields, type FormattedFields } from './draft-requests';
import { findDraft, updateDraft } from './draft-table';
import { appendManualText, type DraftFailure, getRawTranscript, type LogDraft } from './log-draft';
import { mergeMaterialRows } from './manual-input';

/** Changes nothing once the author has taken the draft over to type it themselves. */
function updateWhileProcessing(
  { store }: MemberRuntime,
  draftId: string,
  getChanges: (draft: LogDraft) => Partial<LogDraft>,
): Promise<void> {
  return updateDraft(store, draftId, (draft) => (draft.status === 'processing' ? getChanges(draft) : {}));
}

function markFailed(runtime: MemberRuntime, draftId: string, failure: DraftFailure): Promise<void> {
  return updateWhileProcessing(runtime, draftId, () => ({ status: 'failed', failure }));
}

/** Returns whether `error` leaves the draft queued. A timeout, malformed JSON and any other error mark it failed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof TimeoutError || error instanceof MalformedJsonError) return false;
  return (
    error instanceof NetworkError ||
    isStorageFullError(error) ||
    hasErrorCode(error, 'unauthenticated') ||
    hasErrorCode(error, 'rate_limited')
  );
}

async function transcribeSegments(runtime: MemberRuntime, transcriber: Transcriber, draft: LogDraft): Promise<void> {
  for (const pendingSegment of draft.segments.filter((segment) => !segment.isTranscribed)) {
    const transcribedSegment = {
      ...pendingSegment,
      transcript: await transcriber.transcribeSegment(pendingSegment),
      isTranscribed: true,
    };
    await updateWhileProcessing(runtime, draft.id, ({ segments }) => ({
      segments: segments.map((segment) =>
        segment.audioPath === pendingSegment.audioPath ? transcribedSegment : segment,
      ),
    }));
  }
}

/** Keeps what the author entered before `requeueDraft`. */
function mergeFormattedFields(draft: LogDraft, { formalText, materials, machines }: FormattedFields): EntryForm {
  const { form } = draft;
  return {
    ...form,
    formalText: appendManualText(formalText, draft),
    materials: mergeMaterialRows(form.materials, materials),
    machines: [...new Set([...form.machines, ...machines])],
  };
}

async function formatDraft(runtime: MemberRuntime, draftId: string, signal: AbortSignal): Promise<void> {
  const draft = await findDraft(runtime.store.database, draftId);
  if (draft?.status !== 'processing') return;
  if (getRawTranscript(draft) === '') return markFailed(runtime, draftId, 'noSpeech');

  const weather = draft.form.weather ?? (await fetchDraftWeather(runtime, draft, signal));
  await updateWhileProcessing(runtime, draftId, ({ form }) => ({ form: { ...form, weather } }));

  const formattedFields = await fetchFormattedFields(runtime, draft, signal);
  await updateWhileProcessing(runtime, draftId, (storedDraft) => ({
    status: 'draft',
    form: mergeFormattedFields(storedDraft, formattedFields),
  }));
}

/** Takes a `processing` draft to `draft` or `failed`. Throws when it must stay queued and be tried again. */
export async function processDraft(
  runtime: MemberRuntime,
  transcriber: Transcriber,
  draft: LogDraft,
  signal: AbortSignal,
): Promise<void> {
  let step: 'transcription' | 'formatter' = 'transcription';
  try {
    await transcribeSegments(runtime, transcriber, draft);
    step = 'formatter';
    await formatDraft(runtime, draft.id, signal);
  } catch (error) {
    if (isTransientError(error)) throw error;
    runtime.services.errorReporter.reportError(step, error);
    await markFailed(runtime, draft.id, step);
  }
}
