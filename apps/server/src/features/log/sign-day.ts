import {
  ApiError,
  createDaySignature,
  type DaySignatureInput,
  listEntryVersions,
  type ProjectKey,
} from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { assertDayHasStarted } from '../../errors/assert-day-has-started';
import { getMember } from '../members/member-queries';
import { markPhotosSigned } from '../photos/photo-queries';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { insertSignature, listProjectSignatures } from './day-signature-queries';
import { listProjectLogEntries } from './log-entry-queries';

/** Storing an unknown id would let an entry that is written later under that id pass as signed. */
async function listKnownRevisionIds(
  { database }: WriteContext,
  project: ProjectKey,
  { day, revisionIds }: DaySignatureInput,
): Promise<string[]> {
  const entries = await listProjectLogEntries(database, project, { from: day, to: day });
  const storedIds = new Set(entries.flatMap(listEntryVersions).map((version) => version.revisionId));
  return revisionIds.filter((id) => storedIds.has(id));
}

/** Also accepts a day that is already signed, because two offline phones can sign the same one. */
export async function signDay(context: WriteContext, input: DaySignatureInput): Promise<void> {
  const { database, caller } = context;
  const { projectId, day } = input;
  const project = await getWritableProject(context, projectId);
  assertDayHasStarted(context, day);
  const crewUids = input.summary.crew.map((member) => member.uid);
  await assertNoForeignIds(context, 'members', crewUids);
  await assertNoForeignIds(context, 'photos', input.photoIds);

  const earlierSignatures = await listProjectSignatures(database, project, { from: day, to: day });
  if (earlierSignatures.some(({ id }) => id === input.id)) return;
  if (input.supervisorName !== null && earlierSignatures.length === 0) {
    throw new ApiError('day_not_signed', `day ${day} has no signature to countersign`);
  }
  const revisionIds = await listKnownRevisionIds(context, project, input);
  if (revisionIds.length === 0 && earlierSignatures.length === 0) {
    throw new ApiError('not_found', `none of "revisionIds" belongs to an entry of ${day}`);
  }

  const photoIds = await markPhotosSigned(database, project, input.photoIds);
  for (const id of photoIds) context.recordChange(createProjectContentChange('photo', { id, projectId }));

  const signature = createDaySignature(
    { ...input, revisionIds, photoIds },
    {
      member: await getMember(database, caller.companyId, caller.uid),
      signedAt: context.recordedAt,
      receiptIndex: earlierSignatures.length,
      refusedItemCount: input.revisionIds.length - revisionIds.length + input.photoIds.length - photoIds.length,
    },
  );
  await insertSignature(context, signature);
  context.recordChange(createProjectContentChange('daySignature', signature));
}
