import { randomUUID } from 'node:crypto';
import type { MaterialMoveInput, MaterialMoveUpdateInput } from '@logbook/domain';
import { getBody } from './api-client';
import type { TestMember } from './create-test-company';
import { getInstant, TODAY } from './test-inputs';

/** The default is a delivery of 10 m³ of concrete. */
export function createMaterialMoveInput(
  projectId: string,
  overrides: Partial<MaterialMoveInput> = {},
): MaterialMoveInput {
  const fields = { name: 'Betón', qty: 10, unit: 'm³', direction: 'in', day: TODAY } as const;
  return { projectId, id: randomUUID(), ...fields, at: getInstant('8:00'), ...overrides };
}

/** Delivers 10 m³ of concrete. */
export async function createTestDelivery(manager: TestMember, projectId: string): Promise<MaterialMoveUpdateInput> {
  const { at, ...move } = createMaterialMoveInput(projectId);
  await getBody(manager.createMaterialMove({ ...move, at }));
  return move;
}
