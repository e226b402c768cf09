import { groupBy, type LogEntry, normalizeText } from '@logbook/domain';
import type { Table } from '../pdf/table';
import { formatItemName } from '../report-texts';
import { formatEntryTime } from './entry-texts';

/** Lists each machine once, with the times of the entries that name it. */
export function createMachineTable(entries: LogEntry[]): Table {
  const mentions = entries.flatMap((entry) => entry.machines.map((name) => ({ name, time: formatEntryTime(entry) })));
  const mentionGroups = [...groupBy(mentions, (mention) => normalizeText(mention.name)).values()];
  return {
    title: 'Stroje a mechanizmy',
    columns: [
      { header: 'Názov', width: 102 },
      { header: 'Záznam', width: 55, align: 'right' },
    ],
    rows: mentionGroups.map((group) => {
      const times = new Set(group.map((mention) => mention.time));
      return [formatItemName(group[0].name), [...times].join(', ')];
    }),
  };
}
