import {
  type Instant,
  type LogEntryInput,
  type ProjectInput,
  RECORDED_AT_HEADER,
  type ShiftKey,
} from '@logbook/domain';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import type { TestServer } from './start-test-server';
import { createCheckInInput, createLogEntryInput, createProjectInput, ON_SITE_FIX } from './test-inputs';

/** Returns the request options of a command that the user performed at `recordedAt`. */
export function createRecordedAtOptions(recordedAt: Instant): { headers: Record<string, string> } {
  return { headers: { [RECORDED_AT_HEADER]: recordedAt } };
}

/** Returns the id of the new project. */
export async function createTestProject(manager: TestMember, overrides?: Partial<ProjectInput>): Promise<string> {
  const input = createProjectInput(manager.companyId, overrides);
  await getBody(manager.createProject(input));
  return input.id;
}

export async function removeProjectMember(manager: TestMember, projectId: string, uid: string): Promise<void> {
  await getBody(manager.updateProject({ companyId: manager.companyId, id: projectId, removedMemberUids: [uid] }));
}

export async function closeAndDeleteProject(manager: TestMember, projectId: string): Promise<void> {
  const key = { companyId: manager.companyId, id: projectId };
  await getBody(manager.closeProject(key));
  await getBody(manager.deleteProject(key));
}

/** Closes the project at any `closedAt`. It writes no change, so phones are not notified. */
export async function closeProjectRow(server: TestServer, projectId: string, closedAt: Instant): Promise<void> {
  await server.database
    .updateTable('projects')
    .set({ status: 'closed', closedAt })
    .where('id', '=', projectId)
    .execute();
}

export async function closeTestShift(member: TestMember, key: ShiftKey, outAt: Instant): Promise<void> {
  await getBody(member.checkOut({ ...key, outAt, fix: ON_SITE_FIX }, createRecordedAtOptions(outAt)));
}

/** Checks `member` in on site, and out when `outAt` is given. */
export async function createTestShift(
  member: TestMember,
  projectId: string,
  inAt: Instant,
  outAt?: Instant,
): Promise<ShiftKey> {
  const input = createCheckInInput(projectId, { inAt });
  const key = { projectId, id: input.id };
  await getBody(member.checkIn(input, createRecordedAtOptions(inAt)));
  if (outAt) await closeTestShift(member, key, outAt);
  return key;
}

export async function createTestLogEntry(
  manager: TestMember,
  projectId: string,
  overrides?: Partial<LogEntryInput>,
): Promise<LogEntryInput> {
  const input = createLogEntryInput(projectId, overrides);
  await getBody(manager.createLogEntry(input));
  return input;
}
