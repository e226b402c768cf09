import {
  type EntityByType,
  getCollationKey,
  getSearchText,
  getStockKey,
  type Instant,
  type RecordType,
  type Task,
} from '@logbook/domain';

type SortKeyFunctions = { [Type in RecordType]?: (entity: EntityByType[Type]) => string };

/** Sorts after every day, so that one index range holds the site photos and another the attachments. */
export const ATTACHMENT_KEY_PREFIX = 'attachment';

export function getDoneTaskSortKey(doneAt: Instant): string {
  return `done ${doneAt}`;
}

/** Sorts after every done task, by due date, with the undated tasks last. */
export function getUnfinishedTaskSortKey({ dueDate, createdAt, id }: Task): string {
  return `unfinished ${dueDate ?? 'undated'} ${createdAt} ${id}`;
}

export function getMessageSortKey(sequence: number): string {
  return String(sequence).padStart(10, '0');
}

/** A key that starts with the entity's day also supports the `days` filter of `listRecords`. */
const SORT_KEY_FUNCTIONS: SortKeyFunctions = {
  shift: (shift) => `${shift.day} ${shift.inAt}`,
  absence: (absence) => absence.to,
  photo: ({ kind, day, takenAt, id }) => `${kind === 'site' ? day : ATTACHMENT_KEY_PREFIX} ${takenAt} ${id}`,
  task: (task) => (task.doneAt === null ? getUnfinishedTaskSortKey(task) : getDoneTaskSortKey(task.doneAt)),
  message: (message) => getMessageSortKey(message.sequence),
  // `STOCK_MIGRATION` reads the stock key from here.
  materialMove: (move) => `${move.day} ${move.at}|${getStockKey(move)}`,
  tool: (tool) => getCollationKey(tool.name),
  // `searchLogEntries` reads the normalised text from here.
  logEntry: (entry) => `${entry.day} ${entry.createdAt}|${getSearchText(entry)}`,
  daySignature: (signature) => `${signature.day} ${signature.signedAt}`,
};

/** Returns an empty key for the types that screens sort by name. */
export function getSortKey<Type extends RecordType>(type: Type, entity: EntityByType[Type]): string {
  return SORT_KEY_FUNCTIONS[type]?.(entity) ?? '';
}
