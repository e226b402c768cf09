import { randomUUID } from 'node:crypto';
import { listMaterialMoves } from '@logbook/domain';
import type { LogDraft } from '../../../src/features/log/drafts/log-draft';
import { buildDraft } from '../../support/test-drafts';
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

export async function openLog(records: TestRecords = {}, options?: RenderOptions) {
  const app = await renderApp({ records, ...options });
  await openProject();
  return app;
}

export async function openEntryEditor(): Promise<void> {
  await pressButton(/Prebehla betonáž/);
  await pressButton('Edit entry');
}

export async function editEntry(text: string): Promise<void> {
  await openEntryEditor();
  await fillField('Entry text', text);
  await pressButton('Save changes');
}

/** Opens the draft from its row under "Needs attention" on Home. */
export async function openDraft(draft: Partial<LogDraft> = {}, options?: RenderOptions) {
  const app = await renderApp({ drafts: [buildDraft(draft)], ...options });
  await pressButton(/today 10:00$/);
  return app;
}
