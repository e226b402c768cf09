import { ApiError, createDaySignature, type DaySignatureInput, getContentToSign } from '@logbook/domain';
import { findRecord } from '../../../database/record-queries';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { getProjectRecordKey, type RecordPatch } from '../../../sync/rebuild-record';
import { type DayLog, listDaySignatures } from '../log-queries';

/** Signs exactly `dayLog`, which must be what the signer had on the screen. */
export function signDay(
  runtime: MemberRuntime,
  dayLog: DayLog,
  signer: Pick<DaySignatureInput, 'strokes' | 'supervisorName'>,
): Promise<void> {
  const { createId, clock } = runtime.services;
  const { projectId, day } = dayLog;
  const input: DaySignatureInput = { id: createId(), projectId, day, ...signer, ...getContentToSign(dayLog) };

  return runtime.runAction(async ({ transaction, enqueueCommand }) => {
    const member = await findRecord(transaction, 'member', runtime.uid);
    if (!member) throw new ApiError('no_membership', `member ${runtime.uid} does not exist`);

    const receiptIndex = (await listDaySignatures(transaction, dayLog)).length;
    const signature = createDaySignature(input, {
      member,
      signedAt: clock.getNow(),
      receiptIndex,
      refusedItemCount: 0,
    });
    const photoPatches = input.photoIds.map((id): RecordPatch => ({
      ...getProjectRecordKey('photo', { id, projectId }),
      operation: 'update',
      data: { isSigned: true },
    }));
    await enqueueCommand({
      name: 'signDay',
      input,
      patches: [
        { ...getProjectRecordKey('daySignature', input), operation: 'create', data: signature },
        ...photoPatches,
      ],
    });
  });
}
