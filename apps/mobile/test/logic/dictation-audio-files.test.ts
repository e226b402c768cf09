import { assert, describe, expect, test } from 'vitest';
import { confirmDraft, discardDraft } from '../../src/features/log/drafts/draft-actions';
import { dictateSentence, listStoredDrafts, OFFLINE_SETTINGS, reconnectAndProcess } from './support/dictation-steps';
import { startTestApp } from './support/start-test-app';

async function createProcessedDraft() {
  const app = await startTestApp({ settings: OFFLINE_SETTINGS });
  await dictateSentence(app);
  await reconnectAndProcess(app);
  const [draft] = await listStoredDrafts(app);
  assert(draft?.status === 'draft');
  return { ...app, draft };
}

describe('the audio of a processed draft', () => {
  test('is kept', async () => {
    const { services } = await createProcessedDraft();

    expect(await services.files.listFilePaths()).toHaveLength(1);
  });

  test('is deleted on confirmation', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await confirmDraft(runtime, draft.id, draft.form);

    expect(await services.files.listFilePaths()).toEqual([]);
  });

  test('is kept when the confirmation fails', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await expect(confirmDraft(runtime, draft.id, { ...draft.form, formalText: '' })).rejects.toThrow('formalText');

    expect(await services.files.listFilePaths()).toHaveLength(1);
  });

  test('is deleted on discard', async () => {
    const { runtime, services, draft } = await createProcessedDraft();

    await discardDraft(runtime, draft.id);

    expect(await services.files.listFilePaths()).toEqual([]);
  });
});
