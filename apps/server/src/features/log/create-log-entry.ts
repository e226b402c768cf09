import { createLogEntry, getWeatherInstant, hasRevision, isRecordedOffSite, type NewLogEntry } from '@logbook/domain';
import type { PreparationContext } from '../../database/command-handler';
import type { WriteContext, WriteStep } from '../../database/write-context';
import { assertDayHasStarted } from '../../errors/assert-day-has-started';
import { findExpectedSite } from '../projects/find-expected-site';
import { getWritableProject } from '../projects/get-writable-project';
import { lookUpTown, lookUpWeather } from './location-lookups';
import { insertLogEntry, listLogEntriesByIds } from './log-entry-queries';
import { recordRevision } from './record-revision';

async function saveLogEntry(context: WriteContext, input: NewLogEntry, town: string | null): Promise<void> {
  const { database, caller } = context;
  const project = await getWritableProject(context, input.projectId);
  assertDayHasStarted(context, input.day);

  // Confirming one draft again changes nothing, regardless of its idempotency key.
  const [storedEntry] = await listLogEntriesByIds(database, caller.companyId, [input.id]);
  if (storedEntry && hasRevision(storedEntry, input.revisionId)) return;

  const entry = createLogEntry(input, { authorUid: caller.uid, project, town });
  await insertLogEntry(database, caller.companyId, entry);
  await recordRevision(context, entry);
}

/** Looks up missing weather for the site, and the town of an off-site position. */
export async function prepareLogEntry(preparation: PreparationContext, input: NewLogEntry): Promise<WriteStep> {
  const { services } = preparation;
  const site = await findExpectedSite(preparation, input.projectId);
  if (!site) return (context) => saveLogEntry(context, input, null);

  const [weather, town] = await Promise.all([
    input.weather ?? lookUpWeather(services, { lat: site.lat, lng: site.lng, recordedAt: getWeatherInstant(input) }),
    isRecordedOffSite(site, input.fix) ? lookUpTown(services, input.fix) : null,
  ]);
  return (context) => saveLogEntry(context, { ...input, weather }, town);
}
