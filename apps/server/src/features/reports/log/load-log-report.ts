import {
  ApiError,
  calculateStock,
  type Company,
  type Day,
  type DayContent,
  type DaySignature,
  getProjectDetailFields,
  groupBy,
  type LogReportQuery,
  type MaterialMove,
  type Photo,
  type Project,
  type ProjectDetailFields,
  resolveDayContent,
  type StockItem,
  type StockMove,
} from '@logbook/domain';
import type { Database } from '../../../database/tables';
import { listProjectShifts } from '../../attendance/shift-queries';
import { getCompany } from '../../company/company-queries';
import { listProjectSignatures } from '../../log/day-signature-queries';
import { listProjectLogEntries } from '../../log/log-entry-queries';
import { listProjectMaterialMoves } from '../../materials/material-move-queries';
import { listMembers } from '../../members/member-queries';
import { listPhotosByIds, listSitePhotos } from '../../photos/photo-queries';
import { listProjectDetails } from '../../projects/project-details-queries';
import { getProject } from '../../projects/project-queries';
import { createMemberNameLookup, type MemberNameLookup } from '../member-name-lookup';

export interface LogReportDay extends DayContent {
  day: Day;
  /** The current moves, which follow the addenda too. */
  moves: MaterialMove[];
  /** The stock at the end of the day, counted from the start of the project. Empty on a day without moves. */
  closingStock: StockItem[];
}

export interface LogReport {
  company: Company;
  project: Project;
  details: ProjectDetailFields;
  getMemberName: MemberNameLookup;
  /** The days that have an entry or a photo, oldest first. */
  days: LogReportDay[];
  /** From the start of the project to the end of the range. */
  moves: MaterialMove[];
}

function calculateClosingStockByDay(movesByDay: Map<Day, MaterialMove[]>): Map<Day, StockItem[]> {
  const stockByDay = new Map<Day, StockItem[]>();
  let closingStock: StockItem[] = [];
  for (const [day, dayMoves] of movesByDay) {
    const openingMoves = closingStock.map((item): StockMove => ({ ...item, qty: item.remainingQty, direction: 'in' }));
    closingStock = calculateStock([...openingMoves, ...dayMoves]);
    stockByDay.set(day, closingStock);
  }
  return stockByDay;
}

/** Returns the signed photos that another phone moved away from their day before the signature arrived. */
async function listMovedPhotos(
  snapshot: Database,
  companyId: string,
  { signatures, photos }: { signatures: DaySignature[]; photos: Photo[] },
): Promise<Photo[]> {
  const ids = signatures.flatMap(({ photoIds }) => photoIds).filter((id) => !photos.some((photo) => photo.id === id));
  return ids.length === 0 ? [] : listPhotosByIds(snapshot, companyId, ids);
}

function groupByDay<Item extends { day: Day }>(items: Item[]): Map<Day, Item[]> {
  return groupBy(items, (item) => item.day);
}

export async function loadLogReport(snapshot: Database, companyId: string, query: LogReportQuery): Promise<LogReport> {
  const project = await getProject(snapshot, companyId, query.projectId);
  const entriesByDay = groupByDay(await listProjectLogEntries(snapshot, project, query));
  const photosByDay = groupByDay(await listSitePhotos(snapshot, project, query));
  if (entriesByDay.size + photosByDay.size === 0) {
    throw new ApiError('nothing_to_export', `no log entry or photo from ${query.from} to ${query.to}`);
  }

  const members = await listMembers(snapshot, companyId);
  const shiftsByDay = groupByDay(await listProjectShifts(snapshot, project, query));
  const signaturesByDay = groupByDay(await listProjectSignatures(snapshot, project, query));
  const moves = await listProjectMaterialMoves(snapshot, project, query.to);
  const movesByDay = groupByDay(moves);
  const closingStockByDay = calculateClosingStockByDay(movesByDay);

  const days: LogReportDay[] = [];
  for (const day of [...new Set([...entriesByDay.keys(), ...photosByDay.keys()])].sort()) {
    const signatures = signaturesByDay.get(day) ?? [];
    const photos = photosByDay.get(day) ?? [];
    const content = resolveDayContent({
      entries: entriesByDay.get(day) ?? [],
      photos: [...photos, ...(await listMovedPhotos(snapshot, companyId, { signatures, photos }))],
      shifts: shiftsByDay.get(day) ?? [],
      signatures,
      members,
    });
    days.push({ ...content, day, moves: movesByDay.get(day) ?? [], closingStock: closingStockByDay.get(day) ?? [] });
  }

  const [details] = await listProjectDetails(snapshot, companyId, [project.id]);
  return {
    company: await getCompany(snapshot, companyId),
    project,
    details: getProjectDetailFields(details),
    getMemberName: createMemberNameLookup(members),
    days,
    moves,
  };
}
