import type { Task } from '@logbook/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Local } from '../../database/record-queries';

/** Sorts the done `tasks` last. While the screen is focused, a status change moves no row under the finger. */
export function useDoneLastOrder(tasks: Local<Task>[]): Local<Task>[] {
  const isVisible = useIsFocused() && tasks.length > 0;
  const doneIds = tasks.filter((task) => task.status === 'done').map((task) => task.id);
  const [doneIdsSnapshot, setDoneIdsSnapshot] = useState<string[]>();
  if (isVisible && !doneIdsSnapshot) setDoneIdsSnapshot(doneIds);
  if (!isVisible && doneIdsSnapshot) setDoneIdsSnapshot(undefined);

  const lastIds = new Set(doneIdsSnapshot ?? doneIds);
  return [...tasks.filter(({ id }) => !lastIds.has(id)), ...tasks.filter(({ id }) => lastIds.has(id))];
}
