import {
  formatQuantity,
  formatTemperature,
  formatTime,
  getSkyCondition,
  isBackdated,
  type LogEntry,
  type LogMaterial,
  type LogRevision,
  type MaterialDirection,
  type SkyCondition,
  type Visitor,
  type VisitorRole,
  type Weather,
} from '@logbook/domain';
import type { MemberNameLookup } from '../member-name-lookup';
import { formatDateTime, formatItemName, formatSingleLine, NO_VALUE } from '../report-texts';

const VISITOR_ROLE_NAMES: Record<VisitorRole, string> = {
  supervisor: 'stavebný dozor',
  client: 'stavebník',
  designer: 'projektant',
  surveyor: 'geodet',
  safetyCoordinator: 'koordinátor bezpečnosti',
  inspector: 'inšpektor',
};

const SKY_NAMES: Record<SkyCondition, string> = {
  clear: 'jasno',
  partlyCloudy: 'polooblačno',
  overcast: 'zamračené',
  fog: 'hmla',
  rain: 'dážď',
  snow: 'sneženie',
  thunderstorm: 'búrka',
};

export const WEATHER_SOURCE_NAMES: Record<Weather['source'], string> = {
  climate: 'dlhodobý priemer',
  provider: 'z meteorologickej služby',
  observed: 'pozorované na stavbe',
};

export const DIRECTION_NAMES: Record<MaterialDirection, string> = { in: 'dodávka', used: 'spotreba' };

export function findSkyName({ code, source }: Weather): string | undefined {
  return code === null || source === 'climate' ? undefined : SKY_NAMES[getSkyCondition(code)];
}

export function formatWeatherReading(weather: Weather): string {
  const values = [formatTemperature(weather.tempC, 'sk'), findSkyName(weather)].filter(Boolean);
  return `${values.join(', ')} (${WEATHER_SOURCE_NAMES[weather.source]})`;
}

/** A backdated entry has no time on its own day. */
export function formatEntryTime(entry: LogEntry): string {
  return isBackdated(entry) ? NO_VALUE : formatTime(entry.createdAt);
}

/** Names `entry` in a reference to it, such as `z 12:42`. */
export function formatEntryReference(entry: LogEntry): string {
  return `z ${isBackdated(entry) ? formatDateTime(entry.createdAt) : formatTime(entry.createdAt)}`;
}

export function formatAuthorName({ visitor, authorUid }: LogEntry, getMemberName: MemberNameLookup): string {
  return visitor ? formatSingleLine(visitor.name) : getMemberName(authorUid);
}

export function formatRevisionAuthor(version: LogEntry, getMemberName: MemberNameLookup): string {
  return version.editedBy === null ? formatAuthorName(version, getMemberName) : getMemberName(version.editedBy);
}

function formatVisitorNote({ role, organization }: Visitor): string {
  return formatSingleLine(`zápis návštevy: ${[VISITOR_ROLE_NAMES[role], organization].filter(Boolean).join(', ')}`);
}

/** Lists what is unusual about who wrote `entry`, when and where. */
export function listOriginNotes(entry: LogEntry): string[] {
  const notes: string[] = [];
  if (entry.visitor) notes.push(formatVisitorNote(entry.visitor));
  if (isBackdated(entry)) notes.push(`zapísané dodatočne ${formatDateTime(entry.createdAt)}`);
  if (entry.isOffSite) notes.push(entry.address ? `zapísané mimo stavby (${entry.address})` : 'zapísané mimo stavby');
  return notes;
}

function formatMaterial({ name, qty, unit, direction }: LogMaterial): string {
  const quantity = qty === null || unit === null ? 'bez množstva' : formatQuantity(qty, unit, 'sk');
  return `${formatItemName(name)} ${quantity} (${DIRECTION_NAMES[direction]})`;
}

export function formatMaterials({ materials }: LogRevision): string {
  return materials.map(formatMaterial).join(', ');
}

export function formatMachines({ machines }: LogRevision): string {
  return machines.map(formatItemName).join(', ');
}

/** Lists the materials, machines and weather of a revision that the day's tables do not cover. */
export function listRevisionFacts(revision: LogRevision): string[] {
  const facts: string[] = [];
  if (revision.materials.length > 0) facts.push(`Materiál: ${formatMaterials(revision)}`);
  if (revision.machines.length > 0) facts.push(`Stroje: ${formatMachines(revision)}`);
  if (revision.weather) facts.push(`Počasie: ${formatWeatherReading(revision.weather)}`);
  return facts;
}
