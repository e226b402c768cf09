import type { projectCommands, ProjectInput, ProjectUpdateInput } from '@logbook/domain';
import type { CommandHandlers } from '../../database/command-handler';
import type { WriteContext } from '../../database/write-context';
import { updateShiftProjectName } from '../attendance/shift-queries';
import { createShiftChange } from '../attendance/shift-records';
import { closeProject, deleteProject, reopenProject } from './project-lifecycle';
import { addProjectMembers, removeProjectMembers } from './project-members';
import { getWritableProject } from './get-writable-project';
import { insertProject, updateProjectFields } from './project-queries';
import { createProjectChange } from './project-records';
import { updateProjectDetails } from './update-project-details';

async function createProject(context: WriteContext, { memberUids, ...project }: ProjectInput): Promise<void> {
  await insertProject(context.database, { ...project, companyId: context.caller.companyId });
  await addProjectMembers(context, project.id, memberUids);
  context.recordChange(createProjectChange(project.id));
}

async function updateProject(context: WriteContext, input: ProjectUpdateInput): Promise<void> {
  const { companyId, id, addedMemberUids = [], removedMemberUids = [], ...fields } = input;
  const project = await getWritableProject(context, id);

  await updateProjectFields(context.database, project, fields);
  await addProjectMembers(context, id, addedMemberUids);
  await removeProjectMembers(context, id, removedMemberUids);
  context.recordChange(createProjectChange(id));

  if (fields.name !== undefined && fields.name !== project.name) {
    const renamedShifts = await updateShiftProjectName(context.database, project, fields.name);
    for (const shift of renamedShifts) context.recordChange(createShiftChange(project.companyId, shift));
  }
}

export const projectCommandHandlers: CommandHandlers<typeof projectCommands> = {
  createProject,
  updateProject,
  updateProjectDetails,
  closeProject,
  reopenProject,
  deleteProject,
};
