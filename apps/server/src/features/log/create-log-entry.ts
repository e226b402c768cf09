import {
  ApiError,
  createLogEntry,
  getLocalDay,
  getWeatherInstant,
  isRecordedOffSite,
  listMaterialMoves,
  type LogEntryInput,
} from '@logbook/domain';
import type { PreparationContext } from '../../database/command-handler';
import type { WriteContext, WriteStep } from '../../database/write-context';
import { insertMaterialMoves } from '../materials/material-move-queries';
import { findExpectedSite } from '../projects/find-expected-site';
import { getWritableProject } from '../projects/get-writable-project';
import { createProjectContentChange } from '../projects/project-records';
import { lookUpTown, lookUpWeather } from './location-lookups';
import { insertLogEntry, insertLogEntryRevision, listLogEntriesByIds } from './log-entry-queries';

async function saveLogEntry(context: WriteContext, input: LogEntryInput, town: string | null): Promise<void> {
  const { database, caller } = context;
  const project = await getWritableProject(context, input.projectId);
  const recordingDay = getLocalDay(context.recordedAt);
  if (input.day > recordingDay) throw new ApiError('invalid_input', `"day" must not be after ${recordingDay}`);

  // Confirming one draft again changes nothing, whatever its idempotency key.
  const [storedEntry] = await listLogEntriesByIds(database, caller.companyId, [input.id]);
  if (storedEntry?.revisionId === input.revisionId) return;

  const entry = createLogEntry(input, { authorUid: caller.uid, project, town });
  await insertLogEntry(database, caller.companyId, entry);
  await insertLogEntryRevision(context, entry);
  context.recordChange(createProjectContentChange('logEntry', entry));

  const moves = listMaterialMoves(entry);
  await insertMaterialMoves(database, caller.companyId, moves);
  for (const move of moves) context.recordChange(createProjectContentChange('materialMove', move));
}

/** Looks up missing weather for the site, and the town of an off-site position. */
export async function prepareLogEntry(preparation: PreparationContext, input: LogEntryInput): Promise<WriteStep> {
  const { services } = preparation;
  const site = await findExpectedSite(preparation, input.projectId);
  if (!site) return (context) => saveLogEntry(context, input, null);

  const [weather, town] = await Promise.all([
    input.weather ?? lookUpWeather(services, { lat: site.lat, lng: site.lng, recordedAt: getWeatherInstant(input) }),
    isRecordedOffSite(site, input.fix) ? lookUpTown(services, input.fix) : null,
  ]);
  return (context) => saveLogEntry(context, { ...input, weather }, town);
}
