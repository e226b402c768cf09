import { randomUUID } from 'node:crypto';
import { createStoredTool, type Tool, type ToolMove } from '@logbook/domain';
import { COMPANY_ID, MEMBERSHIP, NOW } from './test-entities';

/** The default is an owned tool in the store. A `holderUid` makes it issued. */
export function buildTool(overrides: Partial<Tool> = {}): Tool {
  const fields = { name: 'Vŕtačka', serial: null, rented: false, rentalEnd: null, projectId: null };
  const tool = createStoredTool({ id: randomUUID(), companyId: COMPANY_ID, ...fields });
  return { ...tool, status: overrides.holderUid ? 'issued' : 'in_store', ...overrides };
}

/** The default is the signed-in member taking the tool from the store. */
export function buildToolMove(toolId: string, overrides: Partial<ToolMove> = {}): ToolMove {
  const { uid } = MEMBERSHIP;
  return {
    id: randomUUID(),
    toolId,
    sequence: 1,
    kind: 'take',
    fromUid: null,
    toUid: uid,
    byUid: uid,
    at: NOW,
    ...overrides,
  };
}
