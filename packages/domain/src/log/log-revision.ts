import type { Instant } from '../time/local-time';
import type { LogEntry, LogRevision } from './log-entry';

export type LogRevisionKey = Pick<LogEntry, 'projectId' | 'day' | 'id' | 'revisionId'>;

export type LogEntryEdit = Pick<LogEntry, 'formalText' | 'materials' | 'machines' | 'weather'>;

interface RevisionOptions {
  revisionId: string;
  editedAt: Instant;
  editedBy: string;
  /** `null` deletes the entry. */
  edit: LogEntryEdit | null;
}

export function getCurrentRevision(entry: LogEntry): LogRevision {
  const { revisionId, formalText, materials, machines, weather, editedAt, editedBy, isDeleted } = entry;
  return { revisionId, formalText, materials, machines, weather, editedAt, editedBy, isDeleted };
}

/** Appends a revision. A deletion keeps the content, and an edit that arrives after a deletion restores the entry. */
export function reviseLogEntry(entry: LogEntry, { edit, ...revisionFields }: RevisionOptions): LogEntry {
  const earlierRevisions = [...entry.earlierRevisions, getCurrentRevision(entry)];
  // An offline edit has no weather when the phone has not yet received what the server looked up.
  const weather = edit?.weather ?? entry.weather;
  return { ...entry, ...edit, ...revisionFields, weather, isDeleted: edit === null, earlierRevisions };
}

/** Returns `entry` as it was at each of its revisions, oldest first. */
export function listEntryVersions<Entry extends LogEntry>(entry: Entry): Entry[] {
  const earlierVersions = entry.earlierRevisions.map((revision, index) => ({
    ...entry,
    ...revision,
    earlierRevisions: entry.earlierRevisions.slice(0, index),
  }));
  return [...earlierVersions, entry];
}

export function hasRevision(entry: LogEntry, revisionId: string): boolean {
  return [...entry.earlierRevisions, entry].some((revision) => revision.revisionId === revisionId);
}

export function getRevisionTime(version: LogEntry): Instant {
  return version.editedAt ?? version.createdAt;
}

export function getRevisionKind(revision: LogRevision): 'created' | 'edited' | 'deleted' {
  if (revision.isDeleted) return 'deleted';
  return revision.editedAt === null ? 'created' : 'edited';
}

export function omitDeletedEntries<Entry extends LogEntry>(entries: Entry[]): Entry[] {
  return entries.filter((entry) => !entry.isDeleted);
}
