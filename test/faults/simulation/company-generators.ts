import {
  type accountCommands,
  canMoveTool,
  type companyCommands,
  type memberCommands,
  PROJECT_DETAIL_NAMES,
  type projectCommands,
  TOOL_MOVE_KINDS,
  type toolCommands,
} from '@logbook/domain';
import { updateCompany } from '../../../apps/mobile/src/features/company/company-actions';
import { createMember, updateMember } from '../../../apps/mobile/src/features/members/member-actions';
import { updateProfile } from '../../../apps/mobile/src/features/profile/profile-actions';
import { updateProjectDetails } from '../../../apps/mobile/src/features/projects/details/details-actions';
import { getProjectDetails } from '../../../apps/mobile/src/features/projects/details/details-queries';
import {
  closeProject,
  deleteProject,
  reopenProject,
} from '../../../apps/mobile/src/features/projects/lifecycle/lifecycle-actions';
import {
  createProject,
  toggleProjectMember,
  updateProject,
} from '../../../apps/mobile/src/features/projects/project-actions';
import { createTool, moveTool, updateTool } from '../../../apps/mobile/src/features/tools/tool-actions';
import { createProjectInput } from '../../../apps/server/test/support/test-inputs';
import type { ActionGenerators } from './action-context';

type Commands = typeof memberCommands &
  typeof accountCommands &
  typeof companyCommands &
  typeof projectCommands &
  typeof toolCommands;

/** Keeps the phones working on the same projects. */
const MAX_ACTIVE_PROJECT_COUNT = 4;

export const companyGenerators: ActionGenerators<Commands> = {
  createMember: ({ runtime, random }) => createMember(runtime, { displayName: random.createText('Ján'), trade: null }),
  async updateMember(context) {
    const { runtime, random } = context;
    const member = await context.pickMember();
    const { displayName } = member;
    await updateMember(runtime, member, {
      displayName,
      trade: random.createText('Murár'),
      hourlyRate: 8 + random.pickInteger(9),
    });
  },
  updateProfile: ({ runtime, random }) => updateProfile(runtime, { displayName: random.createText('Peter') }),
  async updateCompany(context) {
    const changes = { name: context.random.createText('Stavby'), breakMinutes: context.random.pickItem([30, 45]) };
    await updateCompany(context.runtime, await context.pickRecord('company'), changes);
  },
  async createProject(context) {
    const { runtime, random, phoneUids } = context;
    if ((await context.listNewestRecords('project', { status: 'active' })).length >= MAX_ACTIVE_PROJECT_COUNT) return;
    const memberUids = phoneUids.filter(() => random.pickBoolean(80));
    await createProject(runtime, createProjectInput(runtime.companyId, { name: random.createText('Dom'), memberUids }));
  },
  async updateProject(context) {
    const { runtime, random, phoneUids } = context;
    const project = await context.pickActiveProject();
    if (random.pickBoolean()) await updateProject(runtime, project, { ...project, name: random.createText('Dom') });
    else await toggleProjectMember(runtime, project, random.pickItem(phoneUids));
  },
  async updateProjectDetails(context) {
    const { runtime, random } = context;
    const { id } = await context.pickActiveProject();
    const details = await getProjectDetails(runtime.store.database, id);
    const changes = { [random.pickItem(PROJECT_DETAIL_NAMES)]: random.createText('Údaj') };
    await updateProjectDetails(runtime, id, details, { ...details, ...changes });
  },
  closeProject: async (context) => closeProject(context.runtime, (await context.pickActiveProject()).id),
  async reopenProject(context) {
    await reopenProject(context.runtime, (await context.pickRecord('project', { status: 'closed' })).id);
  },
  async deleteProject(context) {
    await deleteProject(context.runtime, (await context.pickRecord('project', { status: 'closed' })).id);
  },
  createTool: ({ runtime, random }) =>
    createTool(runtime, {
      name: random.createText('Vŕtačka'),
      serial: null,
      rented: false,
      rentalEnd: null,
      projectId: null,
    }),
  async updateTool(context) {
    const { id: projectId } = await context.pickActiveProject();
    const changes = { name: context.random.createText('Píla'), rented: true, rentalEnd: context.today, projectId };
    await updateTool(context.runtime, await context.pickRecord('tool'), changes);
  },
  async moveTool(context) {
    const { runtime, random, member } = context;
    const tool = await context.pickRecord('tool');
    const kind = random.pickItem(TOOL_MOVE_KINDS.filter((candidate) => canMoveTool(member, tool, candidate)));
    const recipientUids = context.phoneUids.filter((uid) => uid !== tool.holderUid);
    await moveTool(runtime, tool, {
      kind,
      recipientUid: kind === 'handover' ? random.pickItem(recipientUids) : undefined,
    });
  },
};
