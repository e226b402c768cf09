import type { MaterialMoveFields, MaterialMoveUpdateInput } from '@logbook/domain';
import { describe, expect } from 'vitest';
import {
  createMaterialMove,
  deleteMaterialMove,
  updateMaterialMove,
} from '../../apps/mobile/src/features/materials/material-actions';
import { listNegativeStock, listStockItems } from '../../apps/mobile/src/features/materials/stock-queries';
import { closeProject, deleteProject } from '../../apps/mobile/src/features/projects/lifecycle/lifecycle-actions';
import { getBody } from '../../apps/server/test/support/api-client';
import { TODAY } from '../../apps/server/test/support/test-inputs';
import { createTestDelivery } from '../../apps/server/test/support/test-materials';
import { test as syncTest } from './support/sync-test';
import type { TestPhone } from './support/test-phone';

/** `phone` has pulled `delivery`, which is 10 m³ of concrete. */
const test = syncTest.extend<{ site: { phone: TestPhone; delivery: MaterialMoveUpdateInput } }>({
  async site({ openPhone, manager, projectId }, use) {
    const delivery = await createTestDelivery(manager, projectId);
    await use({ phone: await openPhone(manager), delivery });
  },
});

function recordMove(phone: TestPhone, projectId: string, overrides: Partial<MaterialMoveFields>) {
  return createMaterialMove(phone.runtime, projectId, {
    name: 'Betón',
    qty: 1,
    unit: 'm³',
    direction: 'used',
    day: TODAY,
    ...overrides,
  });
}

function listStock(phone: TestPhone, projectId: string) {
  return listStockItems(phone.runtime.store.database, projectId);
}

describe('the running totals', () => {
  test('count a move once after the server has confirmed it', async ({ site: { phone }, projectId }) => {
    await recordMove(phone, projectId, { qty: 2.5 });

    await phone.runSync();

    expect(await listStock(phone, projectId)).toMatchObject([{ inQty: 10, usedQty: 2.5, remainingQty: 7.5 }]);
  });

  test('merge spellings under the first one', async ({ site: { phone }, projectId }) => {
    await recordMove(phone, projectId, { name: 'BETON', qty: 0.1 });
    await recordMove(phone, projectId, { name: 'betón', qty: 0.2 });

    expect(await listStock(phone, projectId)).toMatchObject([{ name: 'Betón', usedQty: 0.3 }]);
  });

  test("follow a colleague's correction", async ({ site: { phone, delivery }, owner, projectId }) => {
    await recordMove(phone, projectId, { qty: 3 });
    await getBody(owner.updateMaterialMove({ ...delivery, qty: 4 }));

    await phone.runSync();

    expect(await listStock(phone, projectId)).toMatchObject([{ inQty: 4, usedQty: 3 }]);
  });

  test('drop the old name of a renamed move', async ({ site: { phone, delivery }, projectId }) => {
    await updateMaterialMove(phone.runtime, delivery, { ...delivery, name: 'Poter' });

    expect(await listStock(phone, projectId)).toMatchObject([{ name: 'Poter', inQty: 10 }]);
  });

  test('leave out a move whose deletion is pending', async ({ site: { phone, delivery }, projectId }) => {
    phone.setAirplaneMode(true);

    await deleteMaterialMove(phone.runtime, delivery);

    expect(await listStock(phone, projectId)).toEqual([]);
  });

  test('leave out a rejected move', async ({ site: { phone }, projectId }) => {
    await recordMove(phone, projectId, { day: '2027-02-01' });

    await phone.runSync();

    expect(await listStock(phone, projectId)).toMatchObject([{ usedQty: 0 }]);
  });

  test('are purged with a deleted project', async ({ site: { phone }, projectId }) => {
    await closeProject(phone.runtime, projectId);
    await deleteProject(phone.runtime, projectId);

    await phone.runSync();

    expect(await listStock(phone, projectId)).toEqual([]);
  });
});

describe('negative stock', () => {
  test.for([
    { usedKg: 1000, expected: [] },
    { usedKg: 1001, expected: [{ name: 'Štrk', materialCount: 1 }] },
  ])('compares 1 t delivered with $usedKg kg used', async ({ usedKg, expected }, { site: { phone }, projectId }) => {
    await recordMove(phone, projectId, { name: 'Štrk', qty: 1, unit: 't', direction: 'in' });
    await recordMove(phone, projectId, { name: 'Štrk', qty: usedKg, unit: 'kg' });

    expect(await listNegativeStock(phone.runtime.store.database)).toMatchObject(expected);
  });

  test('leaves out a closed project', async ({ site: { phone }, projectId }) => {
    await recordMove(phone, projectId, { qty: 11 });

    await closeProject(phone.runtime, projectId);

    expect(await listNegativeStock(phone.runtime.store.database)).toEqual([]);
  });
});
