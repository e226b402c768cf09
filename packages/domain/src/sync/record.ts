import type { Absence } from '../attendance/absence';
import type { Shift } from '../attendance/shift';
import type { Message } from '../chat/message';
import type { Company } from '../company/company';
import type { DaySignature } from '../log/day-signature';
import type { LogEntry } from '../log/log-entry';
import type { MaterialMove } from '../materials/material-move';
import type { Member } from '../members/member';
import type { Photo } from '../photos/photo';
import type { Project } from '../projects/project';
import type { Task } from '../tasks/task';
import type { ProjectDetails } from '../projects/project-details';
import type { Tool } from '../tools/tool';
import type { ToolMove } from '../tools/tool-move';

/** Every synced entity, by its record type. */
export interface EntityByType {
  company: Company;
  member: Member;
  tool: Tool;
  toolMove: ToolMove;
  project: Project;
  shift: Shift;
  absence: Absence;
  materialMove: MaterialMove;
  photo: Photo;
  task: Task;
  message: Message;
  logEntry: LogEntry;
  daySignature: DaySignature;
  projectDetails: ProjectDetails;
}

export type RecordType = keyof EntityByType;

/** The current version of one entity. `data` is `null` for a tombstone. A member's `id` is its `uid`. */
export type SyncRecord = {
  [Type in RecordType]: { type: Type; id: string; data: EntityByType[Type] | null };
}[RecordType];
