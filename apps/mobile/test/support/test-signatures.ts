import { randomUUID } from 'node:crypto';
import {
  calculateDaySummary,
  createDaySignature,
  type DaySignature,
  type LogEntry,
  type SignatureStrokes,
} from '@logbook/domain';
import { buildCurrentMember, NOW, PROJECT_ID, TODAY } from './test-entities';

// prettier-ignore
const STROKES: SignatureStrokes = [[[100, 300], [700, 100]]];

/** The signed-in member's signature of `entries`, which belong to one day. */
export function buildSignature(entries: LogEntry[], overrides: Partial<DaySignature> = {}): DaySignature {
  const signature = createDaySignature(
    {
      id: randomUUID(),
      projectId: PROJECT_ID,
      day: entries[0]?.day ?? TODAY,
      strokes: STROKES,
      supervisorName: null,
      revisionIds: entries.map((entry) => entry.revisionId),
      photoIds: [],
      summary: calculateDaySummary(entries, [], []),
    },
    { member: buildCurrentMember('manager'), signedAt: NOW, receiptIndex: 0, refusedItemCount: 0 },
  );
  return { ...signature, ...overrides };
}
