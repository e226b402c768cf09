import { ApiError, convertToEntryInput, createLogEntry, type VisitorEntryInput } from '@logbook/domain';
import { findRecord } from '../../../database/record-queries';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { listNewEntryPatches } from '../entry/entry-patches';

export function createVisitorEntry(
  runtime: MemberRuntime,
  content: Pick<VisitorEntryInput, 'projectId' | 'day' | 'formalText' | 'visitor'>,
): Promise<void> {
  const { createId, clock } = runtime.services;
  const input: VisitorEntryInput = { ...content, id: createId(), revisionId: createId(), createdAt: clock.getNow() };

  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const project = await findRecord(transaction, 'project', input.projectId);
    if (!project)
      throw new ApiError('forbidden', `project ${input.projectId} is not readable by member ${runtime.uid}`);

    const entry = createLogEntry(convertToEntryInput(input), { authorUid: runtime.uid, project, town: null });
    await enqueueCommand({ name: 'createVisitorEntry', input, patches: listNewEntryPatches(entry) });
  });
}
