import { randomUUID } from 'node:crypto';
import type { FormattedLog } from '@logbook/domain';
import { createDraft, type LogDraft } from '../../src/features/log/drafts/log-draft';
import type { EntryForm, MaterialRow } from '../../src/features/log/editor/entry-form';
import { NOW, PROJECT_ID, TODAY, WEATHER } from './test-entities';

export const FORMATTED_LOG: FormattedLog = {
  formalText: 'Prebehla betonáž.',
  materials: [{ name: 'Betón', qty: 3, unit: 'm³', direction: 'used' }],
  machines: ['Rýpadlo'],
};

/** The default is a usage of 3 m³ of concrete. */
export function buildMaterialRow(overrides: Partial<MaterialRow> = {}): MaterialRow {
  return {
    id: randomUUID(),
    name: 'Betón',
    qtyText: '3',
    unit: 'm³',
    direction: 'used',
    candidateNames: [],
    ...overrides,
  };
}

export function buildEntryForm(overrides: Partial<EntryForm> = {}): EntryForm {
  return { formalText: 'Prebehla betonáž.', materials: [], machines: [], weather: WEATHER, photoIds: [], ...overrides };
}

/** The default is a typed, formatted draft that waits for confirmation. */
export function buildDraft(overrides: Partial<LogDraft> = {}): LogDraft {
  const draft = createDraft({ id: randomUUID(), projectId: PROJECT_ID, day: TODAY, createdAt: NOW, status: 'draft' });
  return { ...draft, typedText: 'liali sme betón', form: buildEntryForm(), ...overrides };
}
