import { randomUUID } from 'node:crypto';
import {
  calculateDaySummary,
  type CommandInput,
  type DaySignatureInput,
  type LogEntryInput,
  type LogRevisionKey,
  type SignatureStrokes,
  type VisitorEntryInput,
} from '@logbook/domain';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import { pullEntities } from './pull-records';
import { getInstant, TODAY } from './test-inputs';

// prettier-ignore
export const STROKES: SignatureStrokes = [[[100, 300], [300, 100], [700, 320]]];

/** Returns the key of a new revision of `entry`. */
export function createRevisionKey({ projectId, day, id }: LogRevisionKey): LogRevisionKey {
  return { projectId, day, id, revisionId: randomUUID() };
}

export function createEditInput(
  entry: LogRevisionKey,
  overrides: Partial<LogEntryInput> = {},
): CommandInput<'updateLogEntry'> {
  return {
    ...createRevisionKey(entry),
    formalText: 'Opravený text.',
    materials: [],
    machines: [],
    weather: null,
    ...overrides,
  };
}

export function createVisitorEntryInput(projectId: string): VisitorEntryInput {
  return {
    projectId,
    day: TODAY,
    id: randomUUID(),
    revisionId: randomUUID(),
    createdAt: getInstant('11:15'),
    formalText: 'Betonáž povoľujem.',
    visitor: { name: 'Jana Malá', role: 'supervisor', organization: 'Dozor s.r.o.', strokes: STROKES },
  };
}

/** Returns a signature of everything that `manager` would now see, for a test whose records all belong to today. */
export async function prepareSignature(
  manager: TestMember,
  projectId: string,
  overrides: Partial<DaySignatureInput> = {},
): Promise<DaySignatureInput> {
  const entries = await pullEntities(manager, 'logEntry');
  return {
    id: randomUUID(),
    projectId,
    day: TODAY,
    strokes: STROKES,
    supervisorName: null,
    revisionIds: entries.map((entry) => entry.revisionId),
    photoIds: (await pullEntities(manager, 'photo')).map((photo) => photo.id),
    summary: calculateDaySummary(entries, await pullEntities(manager, 'shift'), await pullEntities(manager, 'member')),
    ...overrides,
  };
}

export async function signToday(
  manager: TestMember,
  projectId: string,
  overrides?: Partial<DaySignatureInput>,
): Promise<void> {
  await getBody(manager.signDay(await prepareSignature(manager, projectId, overrides)));
}
