import { ApiError, createLogEntry, type LogEntryInput } from '@logbook/domain';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { listStockItems } from '../../materials/stock-queries';
import { linkEntryPhotos } from '../../photos/photo-actions';
import { getProject } from '../../projects/project-queries';
import type { DayKey } from '../day-key';
import { type EntryForm, matchMaterialRow, parseEntryForm } from '../editor/entry-form';
import { listNewEntryPatches } from '../entry/entry-patches';
import { attachLocation, requestFirstLocation } from './draft-location';
import { fetchDraftWeather } from './draft-requests';
import { deleteDraft, findDraft, updateDraft, upsertDraft } from './draft-table';
import { appendManualText, createDraft, getAudioDirectory, getRawTranscript, type LogDraft } from './log-draft';
import { getTextAfterTranscript } from './manual-input';

/** Stores a typed entry, to be formatted or else edited as it is. Returns the id of the draft. */
export async function createTypedDraft(
  runtime: MemberRuntime,
  { typedText, shouldFormat, ...target }: DayKey & { typedText: string; shouldFormat: boolean },
): Promise<string> {
  const { createId, clock } = runtime.services;
  const draft = createDraft({
    ...target,
    id: createId(),
    createdAt: clock.getNow(),
    status: shouldFormat ? 'processing' : 'draft',
  });
  const content = shouldFormat ? { typedText } : { form: { ...draft.form, formalText: typedText } };
  await runtime.store.runWrite((write) => upsertDraft(write, { ...draft, ...content }));
  attachLocation(runtime, draft.id);
  await requestFirstLocation(runtime, draft.id);
  return draft.id;
}

/** After `noSpeech`, the audio is transcribed again. */
export function retryDraft({ store }: MemberRuntime, draftId: string): Promise<void> {
  return updateDraft(store, draftId, (draft) => ({
    status: 'processing',
    failure: null,
    segments: draft.segments.map((segment) => ({
      ...segment,
      isTranscribed: segment.isTranscribed && draft.failure !== 'noSpeech',
    })),
  }));
}

/** Skips formatting, so that the author edits the transcript themselves. */
export function editDraftManually({ store }: MemberRuntime, draftId: string): Promise<void> {
  return updateDraft(store, draftId, (draft) =>
    draft.status === 'draft'
      ? {}
      : {
          status: 'draft',
          failure: null,
          form: { ...draft.form, formalText: appendManualText(getRawTranscript(draft), draft) },
        },
  );
}

/** Undoes `editDraftManually`. What the author added to the partial transcript becomes `manualText`. */
export function requeueDraft({ store }: MemberRuntime, draftId: string): Promise<void> {
  return updateDraft(store, draftId, (draft) => ({
    status: 'processing',
    manualText: getTextAfterTranscript(draft.form.formalText, getRawTranscript(draft)),
  }));
}

export function updateDraftForm({ store }: MemberRuntime, draftId: string, changes: Partial<EntryForm>): Promise<void> {
  return updateDraft(store, draftId, ({ form }) => ({ form: { ...form, ...changes } }));
}

/**
 * Assigns `draft` to `projectId` and matches its materials with that project's stock. Unless its author observed the
 * weather, it gets that of the new site.
 */
export async function moveDraft(runtime: MemberRuntime, draft: LogDraft, projectId: string): Promise<void> {
  if (projectId === draft.projectId) return;

  const stock = await listStockItems(runtime.store.database, projectId);
  const materials = draft.form.materials.map((row) => matchMaterialRow(row, stock));
  await updateDraft(runtime.store, draft.id, ({ form }) => ({
    projectId,
    form: { ...form, materials, weather: form.weather?.source === 'observed' ? form.weather : null },
  }));
  const siteWeather = await fetchDraftWeather(runtime, { ...draft, projectId });
  await updateDraft(runtime.store, draft.id, (storedDraft) =>
    storedDraft.projectId === projectId && !storedDraft.form.weather
      ? { form: { ...storedDraft.form, weather: siteWeather } }
      : {},
  );
}

/** Replaces the draft with a queued entry in one transaction, so that a repeated tap finds no draft and adds nothing. */
export async function confirmDraft(runtime: MemberRuntime, draftId: string, form: EntryForm): Promise<void> {
  await runtime.runAction(async (write) => {
    const draft = await findDraft(write.transaction, draftId);
    if (!draft) return;
    const { id, projectId, day, createdAt, fix } = draft;
    const project = await getProject(write.transaction, projectId);
    if (project.status === 'closed') throw new ApiError('project_closed', `project ${projectId} is closed`);

    const revisionId = runtime.services.createId();
    const input: LogEntryInput = {
      id,
      revisionId,
      projectId,
      day,
      createdAt,
      fix,
      rawTranscript: getRawTranscript(draft),
      ...parseEntryForm(form),
    };
    const entry = createLogEntry(input, { authorUid: runtime.uid, project, town: null });
    await write.enqueueCommand({ name: 'createLogEntry', input, patches: listNewEntryPatches(entry) });
    await linkEntryPhotos(write, entry, form.photoIds);
    await deleteDraft(write, draftId);
  });
  await runtime.services.files.deletePath(getAudioDirectory(draftId));
}

export async function discardDraft({ store, services }: MemberRuntime, draftId: string): Promise<void> {
  await store.runWrite((write) => deleteDraft(write, draftId));
  await services.files.deletePath(getAudioDirectory(draftId));
}
