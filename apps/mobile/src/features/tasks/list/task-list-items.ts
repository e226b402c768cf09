import { addDays, type Day, getLocalDay, getWeekRange, groupBy, type Task } from '@logbook/domain';
import type { Local } from '../../../database/record-queries';

/** One day, or a named range of due dates. */
export type TaskSection = { day: Day } | { range: 'overdue' | 'thisWeek' | 'nextWeek' | 'later' | 'undated' };

export type TaskListItem = { key: string } & (
  { type: 'header'; section: TaskSection } | { type: 'task'; task: Local<Task>; isLastOfSection: boolean }
);

function getTaskSection({ doneAt, dueDate }: Task, today: Day): TaskSection {
  if (doneAt !== null) return { day: getLocalDay(doneAt) };
  if (dueDate === null) return { range: 'undated' };
  if (dueDate < today) return { range: 'overdue' };
  if (dueDate <= addDays(today, 1)) return { day: dueDate };

  const sunday = getWeekRange(today).to;
  if (dueDate <= sunday) return { range: 'thisWeek' };
  return { range: dueDate <= addDays(sunday, 7) ? 'nextWeek' : 'later' };
}

/** Inserts a header before each section of the sorted `tasks`. */
export function listTaskItems(tasks: Local<Task>[], today: Day): TaskListItem[] {
  const tasksBySection = groupBy(tasks, (task) => JSON.stringify(getTaskSection(task, today)));
  return [...tasksBySection].flatMap(([key, sectionTasks]): TaskListItem[] => [
    { type: 'header', key, section: getTaskSection(sectionTasks[0], today) },
    ...sectionTasks.map((task): TaskListItem => ({
      type: 'task',
      key: task.id,
      task,
      isLastOfSection: task === sectionTasks.at(-1),
    })),
  ]);
}
