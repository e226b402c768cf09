import { addDays, type Day } from '../time/day';

/** The fields of the tool editor. */
export interface ToolFields {
  name: string;
  serial: string | null;
  rented: boolean;
  /** `null` for an owned tool, and for a rental without an agreed end. */
  rentalEnd: Day | null;
  projectId: string | null;
}

export interface Tool extends ToolFields {
  id: string;
  companyId: string;
  /** Set exactly when `status` is `issued`. */
  holderUid: string | null;
  status: 'in_store' | 'issued' | 'lost';
  /** The tool went back to its lessor or was written off. Its history stays. */
  archived: boolean;
  moveCount: number;
}

export type RentalStatus = 'running' | 'endsTomorrow' | 'endsToday' | 'overdue';

export function createStoredTool(input: ToolFields & Pick<Tool, 'id' | 'companyId'>): Tool {
  return { ...input, holderUid: null, status: 'in_store', archived: false, moveCount: 0 };
}

/** Returns `undefined` when `tool` has no rental end to meet. */
export function findRentalStatus(tool: Pick<Tool, 'rentalEnd' | 'archived'>, today: Day): RentalStatus | undefined {
  if (tool.rentalEnd === null || tool.archived) return undefined;
  if (tool.rentalEnd < today) return 'overdue';
  if (tool.rentalEnd === today) return 'endsToday';
  return tool.rentalEnd === addDays(today, 1) ? 'endsTomorrow' : 'running';
}
