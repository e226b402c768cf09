import { expect } from 'vitest';
import { downloadLogPages } from '../support/download-report';
import { test } from '../support/server-test';
import { createLogMaterial, getInstant } from '../support/test-inputs';
import { createEditInput, createRevisionKey, prepareSignature, signToday } from '../support/test-log';
import { closeTestShift, createTestLogEntry, createTestShift } from '../support/test-records';

test('marks an unsigned day', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);

  expect(await downloadLogPages(manager, projectId)).toEqual([expect.stringContaining('Nepodpísané')]);
});

test('prints the signature and the countersignature', async ({ manager, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await signToday(manager, projectId, { supervisorName: 'Олексій Ľubovňan' });

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toContain(
    'Za zhotoviteľa: Peter Hudák Podpísané 8. 1. 2027 o 20:00 Stavebný dozor: Олексій Ľubovňan Podpísané 8. 1. 2027 o 20:00 Vytvorené',
  );
});

test('prints the signed revision above the signature and a concurrent edit below it', async ({
  manager,
  owner,
  projectId,
}) => {
  const entry = await createTestLogEntry(manager, projectId, {
    formalText: 'Prvý text.',
    materials: [createLogMaterial({ qty: 3 })],
  });
  const signature = await prepareSignature(manager, projectId);
  await owner.updateLogEntry(createEditInput(entry, { materials: [createLogMaterial({ qty: 5 })] }));
  await manager.signDay(signature);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(
    /Prvý text\..*Betón – 3 m³.*Za zhotoviteľa.*Dodatky.*Opravený text\. Úprava podpísaného záznamu z 12:42 Materiál: Betón 5 m³/,
  );
});

test('prints a concurrent deletion as an addendum', async ({ manager, owner, projectId }) => {
  const entry = await createTestLogEntry(manager, projectId, { formalText: 'Prvý text.' });
  const signature = await prepareSignature(manager, projectId);
  await owner.deleteLogEntry(createRevisionKey(entry));
  await manager.signDay(signature);

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/12:42 Prvý text\..*Za zhotoviteľa.*Vymazanie podpísaného záznamu z 12:42/);
});

test('prints the signed crew, and a later check-out below the signature', async ({ manager, worker, projectId }) => {
  const shift = await createTestShift(worker, projectId, getInstant('7:00'));
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await closeTestShift(worker, shift, getInstant('15:30'));

  const [page] = await downloadLogPages(manager, projectId);

  expect(page).toMatch(/Jozef Baláž bez odchodu.*Za zhotoviteľa.*Dochádzka po podpise, 7:00 – 15:30.*Jozef Baláž 8 h/);
});

test('states the scope of two signatures that saw different entries', async ({ manager, owner, projectId }) => {
  await createTestLogEntry(manager, projectId);
  await signToday(manager, projectId);
  await createTestLogEntry(owner, projectId, { createdAt: getInstant('16:10') });
  await signToday(owner, projectId);

  const pages = await downloadLogPages(manager, projectId);

  expect(pages.join(' ')).toMatch(/Rozsah podpisov.*Záznamy: z 12:42 ·.*Záznamy: z 12:42, z 16:10 ·/);
});
