import { type absenceCommands, type AbsenceInput, type AbsenceKey, ApiError } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { assertNoForeignIds } from '../../errors/assert-no-foreign-ids';
import { getMember } from '../members/member-queries';
import { deleteAbsenceRow, insertAbsence, listAbsences } from './absence-queries';
import { createAbsenceChange } from './absence-records';

async function createAbsence({ database, caller, recordChange }: WriteContext, input: AbsenceInput): Promise<void> {
  const { companyId } = caller;
  const { uid } = await getMember(database, companyId, input.uid);
  const conflict = (await listAbsences(database, companyId, input)).find((absence) => absence.uid === uid);
  if (conflict)
    throw new ApiError('absence_overlap', `member ${uid} is absent from ${conflict.from} to ${conflict.to}`);

  await insertAbsence(database, companyId, { ...input, createdBy: caller.uid });
  recordChange(createAbsenceChange(companyId, input));
}

async function deleteAbsence(context: WriteContext, key: AbsenceKey): Promise<void> {
  const { database, caller, recordChange } = context;
  await assertNoForeignIds(context, 'absences', [key.id]);
  await getMember(database, caller.companyId, key.uid);
  if (await deleteAbsenceRow(database, caller.companyId, key)) recordChange(createAbsenceChange(caller.companyId, key));
}

export const absenceCommandHandlers: CommandHandlers<typeof absenceCommands> = { createAbsence, deleteAbsence };
