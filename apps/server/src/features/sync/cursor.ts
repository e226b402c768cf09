export interface ChangeReference {
  sequence: number;
  id: string;
}

export interface Cursor {
  /** The role for which the records were filtered. */
  role: string;
  /** The sequence number of the last change that the phone has received; 0 before the first. */
  sequence: number;
  /**
   * The newest visible change when the page was read. A page holds current records, so it reflects all changes up to
   * `head`, even when `sequence` is lower. `undefined` for a scope without a visible change.
   */
  head: ChangeReference | undefined;
}

const CURSOR_PATTERN = /^([a-z]+)\.(\d{1,15})(?:\.(\d{1,15})\.([0-9a-f-]{36}))?$/;

export function formatCursor({ role, sequence, head }: Cursor): string {
  return head ? `${role}.${sequence}.${head.sequence}.${head.id}` : `${role}.${sequence}`;
}

/** Returns `undefined` when `text` is not a cursor that this server could have issued. */
export function parseCursor(text: string): Cursor | undefined {
  const [, role, sequence, headSequence, headId] = CURSOR_PATTERN.exec(text) ?? [];
  if (!role || Number(sequence) > Number(headSequence ?? 0)) return undefined;
  const head = headId ? { sequence: Number(headSequence), id: headId } : undefined;
  return { role, sequence: Number(sequence), head };
}
