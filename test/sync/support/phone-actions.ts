import { DEFAULT_WORK_RULES, type Project, type Task } from '@logbook/domain';
import { vi } from 'vitest';
import { findRecord } from '../../../apps/mobile/src/database/record-queries';
import { checkIn, checkOut } from '../../../apps/mobile/src/features/attendance/shift-actions';
import { sendMessage } from '../../../apps/mobile/src/features/chat/chat-actions';
import { confirmDraft, createTypedDraft } from '../../../apps/mobile/src/features/log/drafts/draft-actions';
import { findDraft } from '../../../apps/mobile/src/features/log/drafts/draft-table';
import type { LogDraft } from '../../../apps/mobile/src/features/log/drafts/log-draft';
import {
  createProject,
  type ProjectValues,
  updateProject,
} from '../../../apps/mobile/src/features/projects/project-actions';
import { createTask } from '../../../apps/mobile/src/features/tasks/task-actions';
import type { OutboxEntry } from '../../../apps/mobile/src/sync/outbox';
import { createProjectInput, getInstant, ON_SITE_FIX, TODAY } from '../../../apps/server/test/support/test-inputs';
import type { TestPhone } from './test-phone';

export async function getProject(phone: TestPhone, projectId: string): Promise<Project> {
  const project = await findRecord(phone.runtime.store.database, 'project', projectId);
  if (!project) throw new Error(`the phone has no project ${projectId}`);
  return project;
}

export async function getDraft(phone: TestPhone, draftId: string): Promise<LogDraft> {
  const draft = await findDraft(phone.runtime.store.database, draftId);
  if (!draft) throw new Error(`the phone has no draft ${draftId}`);
  return draft;
}

export async function getFirstOutboxEntry(phone: TestPhone): Promise<OutboxEntry> {
  const [entry] = await phone.listOutbox();
  if (!entry) throw new Error('the outbox is empty');
  return entry;
}

/** Returns the id of the new project. */
export function addProject({ runtime }: TestPhone, name: string): Promise<string> {
  return createProject(runtime, createProjectInput(runtime.companyId, { name }));
}

export async function editProject(phone: TestPhone, projectId: string, changes: Partial<ProjectValues>): Promise<void> {
  const project = await getProject(phone, projectId);
  await updateProject(phone.runtime, project, { ...project, ...changes });
}

/** Sets the phone's clock to `time`, such as `7:00`, and checks in on site. */
export async function checkInAt(phone: TestPhone, projectId: string, time: string): Promise<void> {
  phone.clock.setNow(getInstant(time));
  const project = await getProject(phone, projectId);
  await checkIn(phone.runtime, { project, rules: DEFAULT_WORK_RULES, inAt: getInstant(time), fix: ON_SITE_FIX });
}

export async function checkOutAt(phone: TestPhone, time: string): Promise<void> {
  phone.clock.setNow(getInstant(time));
  await checkOut(phone.runtime, { outAt: getInstant(time), fix: ON_SITE_FIX });
}

/** Types "liali sme betón" and runs one processing pass. Returns the id of the draft. */
export async function processTypedDraft(phone: TestPhone, projectId: string, day = TODAY): Promise<string> {
  const input = { projectId, day, typedText: 'liali sme betón', shouldFormat: true };
  const draftId = await createTypedDraft(phone.runtime, input);
  await phone.dictation.requestProcessing();
  return draftId;
}

export async function confirmUnchangedDraft(phone: TestPhone, draftId: string): Promise<void> {
  await confirmDraft(phone.runtime, draftId, (await getDraft(phone, draftId)).form);
}

/** Types and confirms one entry for each of `texts`, without formatting. */
export async function writeLogEntries(phone: TestPhone, projectId: string, texts: string[]): Promise<void> {
  for (const typedText of texts) {
    const draftId = await createTypedDraft(phone.runtime, { projectId, day: TODAY, typedText, shouldFormat: false });
    await confirmUnchangedDraft(phone, draftId);
  }
}

/** Repeats the sync as the engine's backoff would, without its delays. */
export async function syncUntilOutboxIsEmpty(phone: TestPhone): Promise<void> {
  async function isEmptyAfterSync(): Promise<boolean> {
    await phone.runSync();
    return (await phone.listOutbox()).length === 0;
  }
  await vi.waitUntil(isEmptyAfterSync, { timeout: 20_000 });
}

export function addTask({ runtime }: TestPhone, projectId: string, assigneeUid: string | null = null): Promise<Task> {
  return createTask(runtime, projectId, {
    title: 'Debnenie',
    description: null,
    assigneeUid,
    dueDate: null,
    photoId: null,
  });
}

export async function sendMessages({ runtime }: TestPhone, projectId: string, texts: string[]): Promise<void> {
  for (const text of texts) await sendMessage(runtime, { projectId, text, photoId: null });
}
