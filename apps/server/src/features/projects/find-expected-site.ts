import type { Command, Geofence } from '@logbook/domain';
import type { PreparationContext } from '../../database/command-handler';
import { listProjects } from './project-queries';

function applyCommand(site: Geofence | undefined, command: Command): Geofence | undefined {
  if (command.name === 'createProject') return site ?? command.input;
  if (command.name === 'updateProject') return site && { ...site, ...command.input };
  return site;
}

/** Returns the site of `projectId` as it will be once the earlier commands of the same batch have run. */
export async function findExpectedSite(context: PreparationContext, projectId: string): Promise<Geofence | undefined> {
  const [storedProject] = await listProjects(context.services.database, context.caller.companyId, [projectId]);
  return context.earlierCommands
    .filter(({ input }) => 'id' in input && input.id === projectId)
    .reduce<Geofence | undefined>(applyCommand, storedProject);
}
