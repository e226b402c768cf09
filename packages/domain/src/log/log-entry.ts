import type { MaterialMove } from '../materials/material-move';
import { type Geofence, isOnSite, type LocationFix } from '../projects/geofence';
import type { Project } from '../projects/project';
import { normalizeText } from '../text/search';
import type { Day } from '../time/day';
import { getInstantAtLocalTime, getLocalDay, type Instant, NOON_MINUTE_OF_DAY } from '../time/local-time';
import type { DetectedMaterial } from './formatted-log';
import type { Visitor } from './visitor';
import type { Weather } from './weather';

export interface LogMaterial extends DetectedMaterial {
  /** Also the id of the row's `MaterialMove`. */
  id: string;
}

/** The fields that the phone sends and the server stores. */
interface LogEntryContent {
  id: string;
  /** Identifies this version of the content; every edit has a new one. */
  revisionId: string;
  projectId: string;
  day: Day;
  /** Empty for a typed entry that was confirmed without formatting. */
  rawTranscript: string;
  formalText: string;
  materials: LogMaterial[];
  machines: string[];
  weather: Weather | null;
  /** When recording or typing began. Its day is later than `day` for a backdated entry. */
  createdAt: Instant;
}

/** When `weather` is `null`, the server looks it up. The server always determines the address. */
export interface LogEntryInput extends LogEntryContent {
  fix: LocationFix | null;
}

export interface VisitorEntryInput extends Pick<
  LogEntryContent,
  'id' | 'revisionId' | 'projectId' | 'day' | 'formalText' | 'createdAt'
> {
  visitor: Visitor;
}

/** The input of an entry by a member or by a visitor. */
export interface NewLogEntry extends LogEntryInput {
  visitor?: Visitor;
}

/** The fields that an edit or a deletion replaces. `editedAt` and `editedBy` are `null` in the first revision. */
export interface LogRevision extends Pick<
  LogEntryContent,
  'revisionId' | 'formalText' | 'materials' | 'machines' | 'weather'
> {
  editedAt: Instant | null;
  editedBy: string | null;
  isDeleted: boolean;
}

/** A confirmed entry. The statuses `processing`, `failed` and `draft` exist only on the author's phone. */
export interface LogEntry extends LogEntryContent, LogRevision {
  /** For a visitor's entry, the member on whose phone it was written. */
  authorUid: string;
  visitor: Visitor | null;
  /** Off-site coordinates are sent only to the author. */
  lat: number | null;
  lng: number | null;
  /** The project's address, or only the town when `isOffSite`. */
  address: string | null;
  isOffSite: boolean;
  status: 'saved';
  /** Append-only, in the order of receipt. */
  earlierRevisions: LogRevision[];
}

export function isBackdated(entry: Pick<LogEntry, 'day' | 'createdAt'>): boolean {
  return entry.day < getLocalDay(entry.createdAt);
}

/** Returns the instant whose weather belongs to `entry`: the recording time, or noon of a backdated day. */
export function getWeatherInstant(entry: Pick<LogEntry, 'day' | 'createdAt'>): Instant {
  return isBackdated(entry) ? getInstantAtLocalTime(entry.day, NOON_MINUTE_OF_DAY) : entry.createdAt;
}

/** An entry without a `fix` is not marked as off site. */
export function isRecordedOffSite(site: Geofence, fix: LocationFix | null): fix is LocationFix {
  return fix !== null && !isOnSite(site, fix);
}

/** Creates the saved entry. `town` is the town of `input.fix`, or `null` when it is unknown. */
export function createLogEntry(
  { fix, visitor, ...content }: NewLogEntry,
  { authorUid, project, town }: { authorUid: string; project: Project; town: string | null },
): LogEntry {
  const coordinates = { lat: fix?.lat ?? null, lng: fix?.lng ?? null };
  const isOffSite = isRecordedOffSite(project, fix);
  const address = isOffSite ? town : project.address || null;
  return {
    ...content,
    ...coordinates,
    authorUid,
    visitor: visitor ?? null,
    address,
    isOffSite,
    status: 'saved',
    editedAt: null,
    editedBy: null,
    isDeleted: false,
    earlierRevisions: [],
  };
}

/** A visitor writes only text. */
export function convertToEntryInput(input: VisitorEntryInput): NewLogEntry {
  return { ...input, rawTranscript: '', materials: [], machines: [], weather: null, fix: null };
}

/** Returns one move for each material of `entry` that has a quantity, and none for a deleted entry. */
export function listMaterialMoves(entry: LogEntry): MaterialMove[] {
  if (entry.isDeleted) return [];
  const { id: logEntryId, projectId, authorUid: createdBy, day, createdAt: at } = entry;
  return entry.materials.flatMap(({ id, name, qty, unit, direction }): MaterialMove[] =>
    qty === null || unit === null
      ? []
      : [{ id, projectId, name, qty, unit, direction, source: 'log', logEntryId, createdBy, day, at }],
  );
}

/** Returns the text that a search of the log compares with its normalised query. */
export function getSearchText({ formalText, materials, machines, visitor }: LogEntry): string {
  const materialNames = materials.map((material) => material.name);
  return normalizeText([formalText, ...materialNames, ...machines, visitor?.name, visitor?.organization].join(' '));
}
