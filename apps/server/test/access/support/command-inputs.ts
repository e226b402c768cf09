import { randomUUID } from 'node:crypto';
import type { COMMANDS, DaySummary, LogEntryEdit, Weather } from '@logbook/domain';
import { createAbsenceInput } from '../../support/test-absences';
import {
  createCheckInInput,
  createLogEntryInput,
  createLogMaterial,
  createProjectInput,
  getInstant,
  ON_SITE_FIX,
  TODAY,
} from '../../support/test-inputs';
import { createEditInput, createRevisionKey, createVisitorEntryInput, STROKES } from '../../support/test-log';
import { createMaterialMoveInput, createTestDelivery } from '../../support/test-materials';
import { createMessageInput } from '../../support/test-messages';
import { createArrow, createPhotoInput } from '../../support/test-photos';
import { createTestLogEntry, createTestProject, createTestShift } from '../../support/test-records';
import { createTaskInput, createTestTask } from '../../support/test-tasks';
import { createTestTool, createToolInput, createToolMoveInput, takeTestTool } from '../../support/test-tools';
import type { TestSite } from './access-test';
import type { InputFactories } from './endpoint-inputs';
import {
  addAbsence,
  addClosedProject,
  addMemberWithoutAccount,
  addOpenShift,
  addOverlappingShifts,
  addPhotoRecord,
  createShiftKey,
} from './site-records';

const inAt = getInstant('7:00');
const outAt = getInstant('15:00');
const reason = 'Zabudol sa odhlásiť';
const weather: Weather = { tempC: -2, precipMm: 0, windKmh: 10, code: 3, source: 'provider' };

function createEntryContent(): Partial<LogEntryEdit> {
  return { materials: [createLogMaterial()], weather };
}

function createDaySummary({ worker: { uid } }: TestSite): DaySummary {
  return {
    firstInAt: inAt,
    lastOutAt: outAt,
    crew: [{ uid, displayName: 'Ján Nový', role: 'worker', trade: 'murár', workedMin: 450, exclusionReason: null }],
    weatherReadings: [weather],
  };
}

async function createTaskFields(site: TestSite) {
  return { assigneeUid: site.worker.uid, dueDate: TODAY, photoId: await addPhotoRecord(site, 'task') };
}

/** A shift to check out of, a photo, a task and a tool belong to `site.worker`. */
export const COMMAND_INPUTS: InputFactories<typeof COMMANDS> = {
  updateProfile: () => ({ displayName: 'Ján Starý', language: 'en' }),
  updateCompany: ({ companyId }) => ({
    companyId,
    name: 'Stavby',
    ico: '12345678',
    address: 'Trnava',
    breakMinutes: 30,
  }),
  createMember: ({ companyId }) => ({ companyId, uid: randomUUID(), displayName: 'Milan Oravec', trade: 'murár' }),
  updateMember: ({ companyId, worker }) => ({ companyId, uid: worker.uid, trade: 'tesár', hourlyRate: 12.5 }),

  createProject: ({ companyId, worker }) => createProjectInput(companyId, { memberUids: [worker.uid] }),
  updateProject: async ({ companyId, owner, worker }) => ({
    companyId,
    id: await createTestProject(owner, { memberUids: [worker.uid] }),
    name: 'Hala Nitra',
    addedMemberUids: [owner.uid],
    removedMemberUids: [worker.uid],
  }),
  updateProjectDetails: ({ companyId, projectId }) => ({ companyId, id: projectId, permit: 'SP 12/2026' }),
  closeProject: ({ companyId, projectId }) => ({ companyId, id: projectId }),
  reopenProject: addClosedProject,
  deleteProject: addClosedProject,

  checkIn: ({ projectId }) => createCheckInInput(projectId),
  checkOut: async ({ worker, projectId }) => ({
    ...(await createTestShift(worker, projectId, inAt)),
    outAt,
    fix: ON_SITE_FIX,
  }),
  checkInMember: async (site) => ({ ...(await createShiftKey(site)), inAt }),
  checkOutMember: async (site) => ({ ...(await addOpenShift(site)), outAt }),
  addShift: async (site) => ({ ...(await createShiftKey(site)), inAt, outAt, reason }),
  correctShift: async (site) => ({ ...(await addOpenShift(site)), inAt, outAt, reason }),
  confirmShift: async (site) => ({ ...(await addOpenShift(site)), outAt }),
  discardShift: async (site) => ({ ...(await addOpenShift(site)), reason }),
  keepShift: addOverlappingShifts,
  createAbsence: async (site) => createAbsenceInput((await addMemberWithoutAccount(site)).uid, { note: 'Svadba' }),
  deleteAbsence: addAbsence,

  createPhoto: ({ projectId }) => createPhotoInput(projectId, { caption: 'Výstuž', shapes: [createArrow([10, 10])] }),
  updatePhoto: async (site) => ({ projectId: site.projectId, id: await addPhotoRecord(site), caption: 'Debnenie' }),
  deletePhoto: async (site) => ({ projectId: site.projectId, id: await addPhotoRecord(site) }),
  linkPhotos: async (site) => ({
    projectId: site.projectId,
    logEntryId: (await createTestLogEntry(site.owner, site.projectId)).id,
    linkedIds: [await addPhotoRecord(site)],
    unlinkedIds: [await addPhotoRecord(site)],
  }),

  createTask: async (site) => createTaskInput(site.projectId, await createTaskFields(site)),
  updateTask: async (site) => ({
    ...(await createTestTask(site.owner, site.projectId)),
    ...(await createTaskFields(site)),
  }),
  changeTaskStatus: async ({ owner, worker, projectId }) => ({
    ...(await createTestTask(owner, projectId, { assigneeUid: worker.uid })),
    status: 'done',
  }),
  deleteTask: ({ owner, worker, projectId }) => createTestTask(owner, projectId, { assigneeUid: worker.uid }),
  sendMessage: async (site) => createMessageInput(site.projectId, { photoId: await addPhotoRecord(site, 'message') }),

  createLogEntry: ({ projectId }) => createLogEntryInput(projectId, createEntryContent()),
  updateLogEntry: async ({ owner, projectId }) =>
    createEditInput(await createTestLogEntry(owner, projectId), createEntryContent()),
  deleteLogEntry: async ({ owner, projectId }) => createRevisionKey(await createTestLogEntry(owner, projectId)),
  createVisitorEntry: ({ projectId }) => createVisitorEntryInput(projectId),
  signDay: async (site) => ({
    projectId: site.projectId,
    day: TODAY,
    id: randomUUID(),
    strokes: STROKES,
    supervisorName: null,
    revisionIds: [(await createTestLogEntry(site.owner, site.projectId)).revisionId],
    photoIds: [await addPhotoRecord(site)],
    summary: createDaySummary(site),
  }),

  createMaterialMove: ({ projectId }) => createMaterialMoveInput(projectId),
  updateMaterialMove: ({ owner, projectId }) => createTestDelivery(owner, projectId),
  deleteMaterialMove: async ({ owner, projectId }) => ({
    projectId,
    id: (await createTestDelivery(owner, projectId)).id,
  }),

  createTool: ({ companyId, projectId }) =>
    createToolInput(companyId, { projectId, serial: 'A-1', rented: true, rentalEnd: TODAY }),
  updateTool: async ({ owner, companyId, projectId }) => ({ companyId, id: await createTestTool(owner), projectId }),
  async moveTool({ owner, worker, projectId }) {
    const toolId = await createTestTool(owner);
    await takeTestTool(worker, toolId);
    return createToolMoveInput(owner, toolId, { kind: 'handover', fromUid: worker.uid, projectId });
  },
};
