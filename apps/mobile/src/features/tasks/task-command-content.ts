import { formatDay, type Language, type taskCommands, type TaskFields } from '@logbook/domain';
import { tasks as englishTexts } from '../../i18n/en/tasks';
import { tasks as slovakTexts } from '../../i18n/sk/tasks';
import type { ContentFormatters } from '../../sync/command-content';

const STATUS_NAMES = { sk: slovakTexts.statuses, en: englishTexts.statuses };

function formatTaskContent({ title, description, dueDate }: Partial<TaskFields>, language: Language): string {
  return [title, description, dueDate && formatDay(dueDate, 'weekdayDayMonth', language)].filter(Boolean).join(' · ');
}

export const taskContentFormatters: ContentFormatters<typeof taskCommands> = {
  createTask: formatTaskContent,
  updateTask: formatTaskContent,
  changeTaskStatus: ({ status }, language) => STATUS_NAMES[language][status],
  deleteTask: () => '',
};
