import { randomUUID } from 'node:crypto';
import { listMaterialMoves } from '@logbook/domain';
import { buildLogEntry, buildMaterialMove } from '../../support/test-entities';
import type { TestRecords } from '../../support/test-records';
import { buildSignature } from '../../support/test-signatures';
import { openProject } from './navigation-steps';
import { renderApp, type RenderOptions } from './render-app';
import { fillField, pressButton } from './user-steps';

export const ENTRY = buildLogEntry({
  materials: [{ id: randomUUID(), name: 'Betón', qty: 3, unit: 'm³', direction: 'used' }],
});
export const UNSIGNED_DAY = { logEntry: [ENTRY], materialMove: [buildMaterialMove(), ...listMaterialMoves(ENTRY)] };
export const SIGNED_DAY = { ...UNSIGNED_DAY, daySignature: [buildSignature([ENTRY])] };

export async function openLog(records: TestRecords, options?: RenderOptions) {
  const app = await renderApp({ records, ...options });
  await openProject();
  return app;
}

export async function openEditor(): Promise<void> {
  await pressButton(/Prebehla betonáž/);
  await pressButton('Edit entry');
}

export async function editEntry(text: string): Promise<void> {
  await openEditor();
  await fillField('Entry text', text);
  await pressButton('Save changes');
}
