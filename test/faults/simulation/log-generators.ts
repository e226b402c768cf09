import {
  type logCommands,
  type materialCommands,
  type MaterialMoveFields,
  type SignatureStrokes,
  VISITOR_ROLES,
} from '@logbook/domain';
import { confirmDraft, createTypedDraft } from '../../../apps/mobile/src/features/log/drafts/draft-actions';
import { type EntryForm, parseEntryForm } from '../../../apps/mobile/src/features/log/editor/entry-form';
import { deleteLogEntry, updateLogEntry } from '../../../apps/mobile/src/features/log/entry/entry-actions';
import { getDayLog } from '../../../apps/mobile/src/features/log/log-queries';
import { signDay } from '../../../apps/mobile/src/features/log/signing/sign-day';
import { createVisitorEntry } from '../../../apps/mobile/src/features/log/visitor/create-visitor-entry';
import {
  createMaterialMove,
  deleteMaterialMove,
  updateMaterialMove,
} from '../../../apps/mobile/src/features/materials/material-actions';
import type { ActionContext, ActionGenerators } from './action-context';

// prettier-ignore
const STROKES: SignatureStrokes = [[[100, 300], [700, 100]]];

function pickMoveFields({ random, today }: ActionContext): MaterialMoveFields {
  return {
    name: random.pickItem(['Betón', 'betón', 'Cement', 'Štrk']),
    unit: random.pickItem(['kg', 't', 'm³'] as const),
    qty: (1 + random.pickInteger(80)) / 4,
    direction: random.pickItem(['in', 'used'] as const),
    day: today,
  };
}

function pickEntryForm(context: ActionContext): EntryForm {
  const { runtime, random } = context;
  const materials = Array.from({ length: random.pickInteger(3) }, () => {
    const { name, unit, qty, direction } = pickMoveFields(context);
    return { id: runtime.services.createId(), name, unit, direction, qtyText: String(qty), candidateNames: [] };
  });
  return { formalText: random.createText('Betonáž'), materials, machines: ['Žeriav'], weather: null, photoIds: [] };
}

export const logGenerators: ActionGenerators<typeof logCommands & typeof materialCommands> = {
  async createLogEntry(context) {
    const { runtime, today } = context;
    const { id: projectId } = await context.pickActiveProject();
    const draftId = await createTypedDraft(runtime, { projectId, day: today, typedText: 'betón', shouldFormat: false });
    await confirmDraft(runtime, draftId, pickEntryForm(context));
  },
  async updateLogEntry(context) {
    const { id } = await context.pickRecord('logEntry');
    await updateLogEntry(context.runtime, id, { edit: parseEntryForm(pickEntryForm(context)) });
  },
  deleteLogEntry: async (context) => deleteLogEntry(context.runtime, (await context.pickRecord('logEntry')).id),
  async createVisitorEntry(context) {
    const { runtime, random, today } = context;
    const { id: projectId } = await context.pickActiveProject();
    const visitor = { name: 'Eva Malá', role: random.pickItem(VISITOR_ROLES), organization: null, strokes: STROKES };
    await createVisitorEntry(runtime, { projectId, day: today, formalText: random.createText('Kontrola'), visitor });
  },
  async signDay(context) {
    const { runtime, random } = context;
    const entries = await context.listNewestRecords('logEntry');
    const entry = random.pickItem(entries.filter(({ isDeleted }) => !isDeleted));
    const dayLog = await getDayLog(runtime.store.database, runtime.companyId, entry);
    const supervisorName = dayLog.signatures.length > 0 ? 'Eva Malá' : null;
    await signDay(runtime, dayLog, { strokes: STROKES, supervisorName });
  },
  async createMaterialMove(context) {
    await createMaterialMove(context.runtime, (await context.pickActiveProject()).id, pickMoveFields(context));
  },
  async updateMaterialMove(context) {
    const move = await context.pickRecord('materialMove', { source: 'manual' });
    await updateMaterialMove(context.runtime, move, pickMoveFields(context));
  },
  async deleteMaterialMove(context) {
    await deleteMaterialMove(context.runtime, await context.pickRecord('materialMove', { source: 'manual' }));
  },
};
