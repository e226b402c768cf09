import { convertToEntryInput, createLogEntry, type VisitorEntryInput } from '@logbook/domain';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { getProject } from '../../projects/project-queries';
import { listNewEntryPatches } from '../entry/entry-patches';

export function createVisitorEntry(
  runtime: MemberRuntime,
  content: Pick<VisitorEntryInput, 'projectId' | 'day' | 'formalText' | 'visitor'>,
): Promise<void> {
  const { createId, clock } = runtime.services;
  const input: VisitorEntryInput = { ...content, id: createId(), revisionId: createId(), createdAt: clock.getNow() };

  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const project = await getProject(transaction, input.projectId);

    const entry = createLogEntry(convertToEntryInput(input), { authorUid: runtime.uid, project, town: null });
    await enqueueCommand({ name: 'createVisitorEntry', input, patches: listNewEntryPatches(entry) });
  });
}
