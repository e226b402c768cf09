import {
  ENDPOINTS,
  formattedLogSchema,
  FORMATTER_TIMEOUT_MS,
  getWeatherInstant,
  parseInput,
  type Weather,
  weatherSchema,
} from '@logbook/domain';
import { findRecord } from '../../../database/record-queries';
import type { MemberRuntime } from '../../../sync/member-runtime';
import { listStockItems } from '../../materials/stock-queries';
import { createMaterialRow, type EntryForm } from '../editor/entry-form';
import { getRawTranscript, type LogDraft } from './log-draft';

export type FormattedFields = Omit<EntryForm, 'weather' | 'photoIds'>;

const WEATHER_TIMEOUT_MS = 8000;

/** Returns the weather at the site, or `null` after any failure: an entry never depends on its weather. */
export async function fetchDraftWeather(
  { api, store }: MemberRuntime,
  draft: LogDraft,
  signal?: AbortSignal,
): Promise<Weather | null> {
  const project = await findRecord(store.database, 'project', draft.projectId);
  if (!project) return null;

  const query = { lat: project.lat, lng: project.lng, recordedAt: getWeatherInstant(draft) };
  try {
    const response = await api.fetchEndpoint(ENDPOINTS.getWeather, query, { signal, timeoutMs: WEATHER_TIMEOUT_MS });
    return parseInput(weatherSchema.prefs({ stripUnknown: true }), response);
  } catch {
    return null;
  }
}

/** Throws after 30 s and for malformed output. The materials are matched with the project's stock. */
export async function fetchFormattedFields(
  { api, store, services }: MemberRuntime,
  draft: LogDraft,
  signal: AbortSignal,
): Promise<FormattedFields> {
  const transcript = getRawTranscript(draft);
  const response = await api.fetchEndpoint(
    ENDPOINTS.formatTranscript,
    { transcript },
    { signal, timeoutMs: FORMATTER_TIMEOUT_MS },
  );
  const { formalText, materials, machines } = parseInput(formattedLogSchema.prefs({ stripUnknown: true }), response);
  const stock = await listStockItems(store.database, draft.projectId);
  return {
    formalText,
    machines,
    materials: materials.map((material) => createMaterialRow({ ...material, id: services.createId() }, stock)),
  };
}
