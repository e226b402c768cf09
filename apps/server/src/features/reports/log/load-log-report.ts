import {
  ApiError,
  calculateStock,
  type Company,
  type Day,
  groupBy,
  type LogEntry,
  type LogReportQuery,
  type MaterialMove,
  type Member,
  type Project,
  type Shift,
  type StockItem,
  type StockMove,
} from '@logbook/domain';
import type { Database } from '../../../database/tables';
import { listProjectShifts } from '../../attendance/shift-queries';
import { getCompany } from '../../company/company-queries';
import { listProjectLogEntries } from '../../log/log-entry-queries';
import { listProjectMaterialMoves } from '../../materials/material-move-queries';
import { listMembers } from '../../members/member-queries';
import { getProject } from '../../projects/project-queries';

interface DayStock {
  /** The totals of the day's moves. */
  movedStock: StockItem[];
  /** The stock at the end of the day, counted from the start of the project. */
  closingStock: StockItem[];
}

export interface LogReportDay extends DayStock {
  day: Day;
  entries: LogEntry[];
  shifts: Shift[];
}

interface LogReport {
  company: Company;
  project: Project;
  members: Member[];
  /** The days that have an entry, oldest first. */
  days: LogReportDay[];
}

/** `moves` must be ordered by day. */
function calculateStockByDay(moves: MaterialMove[]): Map<Day, DayStock> {
  const stockByDay = new Map<Day, DayStock>();
  let closingStock: StockItem[] = [];
  for (const [day, dayMoves] of groupBy(moves, (move) => move.day)) {
    const openingMoves = closingStock.map((item): StockMove => ({ ...item, qty: item.remainingQty, direction: 'in' }));
    closingStock = calculateStock([...openingMoves, ...dayMoves]);
    stockByDay.set(day, { movedStock: calculateStock(dayMoves), closingStock });
  }
  return stockByDay;
}

export async function loadLogReport(snapshot: Database, companyId: string, query: LogReportQuery): Promise<LogReport> {
  const project = await getProject(snapshot, companyId, query.projectId);
  const entries = await listProjectLogEntries(snapshot, project, query);
  if (entries.length === 0) throw new ApiError('nothing_to_export', `no log entry from ${query.from} to ${query.to}`);

  const shiftsByDay = groupBy(await listProjectShifts(snapshot, project, query), (shift) => shift.day);
  const stockByDay = calculateStockByDay(await listProjectMaterialMoves(snapshot, project, query.to));
  const days = [...groupBy(entries, (entry) => entry.day)].map(([day, dayEntries]) => ({
    day,
    entries: dayEntries,
    shifts: shiftsByDay.get(day) ?? [],
    ...(stockByDay.get(day) ?? { movedStock: [], closingStock: [] }),
  }));
  return {
    company: await getCompany(snapshot, companyId),
    project,
    members: await listMembers(snapshot, companyId),
    days,
  };
}
