import { randomUUID } from 'node:crypto';
import type { Membership, ToolInput, ToolMoveInput } from '@logbook/domain';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import { getInstant } from './test-inputs';

export function createToolInput(companyId: string, overrides: Partial<ToolInput> = {}): ToolInput {
  const fields = { name: 'Aku vŕtačka', serial: null, rented: false, rentalEnd: null, projectId: null };
  return { companyId, id: randomUUID(), ...fields, ...overrides };
}

/** The default is `member` taking the tool from the store. */
export function createToolMoveInput(
  { companyId, uid }: Membership,
  toolId: string,
  overrides: Partial<ToolMoveInput> = {},
): ToolMoveInput {
  const key = { companyId, id: randomUUID(), toolId };
  return { ...key, kind: 'take', fromUid: null, toUid: uid, projectId: null, at: getInstant('7:00'), ...overrides };
}

/** Returns the id of the new tool. */
export async function createTestTool(manager: TestMember, overrides?: Partial<ToolInput>): Promise<string> {
  const input = createToolInput(manager.companyId, overrides);
  await getBody(manager.createTool(input));
  return input.id;
}

export async function takeTestTool(member: TestMember, toolId: string): Promise<void> {
  await getBody(member.moveTool(createToolMoveInput(member, toolId)));
}
