import { formatDay, type Language, type taskCommands, type TaskFields } from '@logbook/domain';
import type { ContentFormatters } from '../../sync/command-content';

function formatTaskContent({ title, description, dueDate }: Partial<TaskFields>, language: Language): string {
  return [title, description, dueDate && formatDay(dueDate, 'weekdayDayMonth', language)].filter(Boolean).join(' · ');
}

export const taskContentFormatters: ContentFormatters<typeof taskCommands> = {
  createTask: formatTaskContent,
  updateTask: formatTaskContent,
  changeTaskStatus: ({ status }, _language, { t }) => t(`tasks.statuses.${status}`),
  deleteTask: () => '',
};
