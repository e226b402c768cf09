import { hasRole, type RecordType } from '@logbook/domain';
import type { RecordSource } from '../../database/record-source';
import type { Caller } from '../../database/write-context';
import { absenceRecordSource } from '../attendance/absence-records';
import { shiftRecordSource } from '../attendance/shift-records';
import { messageRecordSource } from '../chat/message-records';
import { companyRecordSource } from '../company/company-records';
import { daySignatureRecordSource } from '../log/day-signature-records';
import { logEntryRecordSource } from '../log/log-entry-records';
import { materialMoveRecordSource } from '../materials/material-move-records';
import { memberRecordSource } from '../members/member-records';
import { photoRecordSource } from '../photos/photo-records';
import { projectDetailsRecordSource } from '../projects/project-details-records';
import { projectRecordSource } from '../projects/project-records';
import { taskRecordSource } from '../tasks/task-records';
import { toolMoveRecordSource, toolRecordSource } from '../tools/tool-records';

export const recordSources: { [Type in RecordType]: RecordSource<Type> } = {
  company: companyRecordSource,
  member: memberRecordSource,
  tool: toolRecordSource,
  toolMove: toolMoveRecordSource,
  project: projectRecordSource,
  shift: shiftRecordSource,
  absence: absenceRecordSource,
  materialMove: materialMoveRecordSource,
  photo: photoRecordSource,
  task: taskRecordSource,
  message: messageRecordSource,
  logEntry: logEntryRecordSource,
  daySignature: daySignatureRecordSource,
  projectDetails: projectDetailsRecordSource,
};

/** Returns the record types of which `caller` receives every record of a readable scope. */
export function listReadableTypes(caller: Caller): RecordType[] {
  const recordTypes = Object.keys(recordSources) as RecordType[];
  return recordTypes.filter((type) => hasRole(caller, recordSources[type].minimumRole));
}
