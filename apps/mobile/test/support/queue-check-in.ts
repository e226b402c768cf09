import { DEFAULT_WORK_RULES } from '@logbook/domain';
import { checkIn } from '../../src/features/attendance/shift-actions';
import type { MemberRuntime } from '../../src/sync/member-runtime';
import { buildProject } from './test-entities';

/** Adds a check-in at 7:00 to the outbox, for a test that needs any unsent write. */
export async function queueCheckIn(runtime: MemberRuntime): Promise<void> {
  const inAt = '2027-01-08T06:00:00.000Z';
  await checkIn(runtime, { project: buildProject(), rules: DEFAULT_WORK_RULES, inAt, fix: null });
}
