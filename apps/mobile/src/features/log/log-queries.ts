import {
  type DayContent,
  type DaySignature,
  getProjectScopeId,
  type LogEntry,
  type Photo,
  resolveDayContent,
} from '@logbook/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findRecord, listRecords, type Local } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import { listShifts } from '../attendance/shift-queries';
import { listMembers } from '../members/member-queries';
import { listDayPhotos } from '../photos/photo-lists';
import type { DayKey } from './day-key';
import { listDrafts } from './drafts/draft-table';
import type { LogDraft } from './drafts/log-draft';

export interface DayLog extends DayKey, DayContent<Local<LogEntry>, Local<Photo>, Local<DaySignature>> {
  drafts: LogDraft[];
}

export interface EntryDetail {
  entry: Local<LogEntry>;
  photos: Local<Photo>[];
  /** Those of the entry's day. */
  signatures: DaySignature[];
}

export function listDaySignatures(database: Database, { projectId, day }: DayKey): Promise<Local<DaySignature>[]> {
  return listRecords(database, 'daySignature', { scopeId: getProjectScopeId(projectId), days: { from: day, to: day } });
}

/** Adds the signed photos that another phone moved away from the day before the signature arrived. */
async function listPhotosWithSigned(
  database: Database,
  key: DayKey,
  signatures: DaySignature[],
): Promise<Local<Photo>[]> {
  const photos = await listDayPhotos(database, key.projectId, key.day);
  for (const id of signatures.flatMap((signature) => signature.photoIds)) {
    const movedPhoto = photos.some((photo) => photo.id === id) ? undefined : await findRecord(database, 'photo', id);
    if (movedPhoto) photos.push(movedPhoto);
  }
  return photos;
}

export async function getDayLog(database: Database, companyId: string, key: DayKey): Promise<DayLog> {
  const { projectId, day } = key;
  const days = { from: day, to: day };
  const drafts = await listDrafts(database);
  const signatures = await listDaySignatures(database, key);
  const content = resolveDayContent({
    entries: await listRecords(database, 'logEntry', { scopeId: getProjectScopeId(projectId), days }),
    photos: await listPhotosWithSigned(database, key, signatures),
    shifts: (await listShifts(database, companyId, days)).filter((shift) => shift.projectId === projectId),
    members: await listMembers(database),
    signatures,
  });
  return {
    ...content,
    projectId,
    day,
    drafts: drafts.filter(
      (draft) => draft.projectId === projectId && draft.day === day && draft.status !== 'recording',
    ),
  };
}

/** One query reads all lists, so that a confirmed draft turns into its entry in a single render. */
export function useDayLog({ projectId, day }: DayKey): UseQueryResult<DayLog> {
  const { companyId } = useRuntime();
  return useLocalQuery({
    key: ['dayLog', projectId, day],
    topics: ['logEntry', 'logDraft', 'photo', 'daySignature', 'shift', 'member'],
    read: (database) => getDayLog(database, companyId, { projectId, day }),
    keepsPreviousResult: true,
  });
}

export function useIsDaySigned({ projectId, day }: DayKey): boolean {
  const { data: isSigned = false } = useLocalQuery({
    key: ['isDaySigned', projectId, day],
    topics: ['daySignature'],
    read: async (database) => (await listDaySignatures(database, { projectId, day })).length > 0,
  });
  return isSigned;
}

export async function findEntryDetail(database: Database, entryId: string): Promise<EntryDetail | null> {
  const entry = await findRecord(database, 'logEntry', entryId);
  if (!entry) return null;
  const dayPhotos = await listDayPhotos(database, entry.projectId, entry.day);
  const photos = dayPhotos.filter((photo) => photo.logEntryId === entryId);
  return { entry, photos, signatures: await listDaySignatures(database, entry) };
}

export function useEntryDetail(entryId: string): UseQueryResult<EntryDetail | null> {
  return useLocalQuery({
    key: ['entryDetail', entryId],
    topics: ['logEntry', 'photo', 'daySignature'],
    read: (database) => findEntryDetail(database, entryId),
  });
}
