import { formatDay, type Language, type taskCommands, type TaskFields } from '@logbook/domain';
import { type ContentFormatters, joinContentParts } from '../../sync/command-content';

function formatTaskContent({ title, description, dueDate }: Partial<TaskFields>, language: Language): string {
  return joinContentParts([title, description, dueDate && formatDay(dueDate, 'weekdayDayMonth', language)]);
}

export const taskContentFormatters: ContentFormatters<typeof taskCommands> = {
  createTask: formatTaskContent,
  updateTask: formatTaskContent,
  changeTaskStatus: ({ status }, _language, { t }) =>
    t('tasks.newStatus', { status: t(`tasks.statuses.${status}`).toLowerCase() }),
  deleteTask: () => '',
};
