import { type AlertTarget, getAlertThreadId } from '@logbook/domain';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/network-error';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findRecord } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import type { ScreenProps } from '../../navigation/routes';
import { isServerReachable, type SyncEngine } from '../../sync/sync-engine';
import { QueryView } from '../../ui/feedback/QueryView';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';

async function isTargetStored(database: Database, target: AlertTarget): Promise<boolean> {
  const record =
    target.kind === 'task'
      ? await findRecord(database, 'task', target.taskId)
      : await findRecord(database, 'project', target.projectId);
  return record !== undefined;
}

/** Runs a sync, and throws unless it completes a pull. */
async function completeSync(sync: SyncEngine): Promise<true> {
  const previousSyncedAt = sync.state.getState().lastSyncedAt;
  await sync.requestSync();
  const state = sync.state.getState();
  if (!isServerReachable(state) || state.lastSyncedAt === previousSyncedAt) {
    throw new NetworkError(`sync ended with status ${state.status} and no complete pull`);
  }
  return true;
}

/**
 * The loading screen of a tapped alert, which can arrive before its data. It opens the target once that is on
 * the phone, or once a sync has shown that it is gone.
 */
export function AlertScreen({ route, navigation }: ScreenProps<'Alert'>): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const { sync, uid } = useRuntime();
  const tapKey = [route.key, getAlertThreadId(target)];
  const syncQuery = useQuery({ queryKey: [uid, 'alertSync', ...tapKey], queryFn: () => completeSync(sync) });
  const { data: isStored = false } = useLocalQuery({
    key: ['isAlertTargetStored', ...tapKey],
    topics: ['project', 'task'],
    read: (database) => isTargetStored(database, target),
  });
  const canOpenTarget = isStored || syncQuery.isSuccess;

  useEffect(() => {
    if (!canOpenTarget) return;
    const { projectId } = target;
    // Unlike `replace`, this reuses the screen below when it already shows a project or a task.
    navigation.goBack();
    if (target.kind === 'task') navigation.navigate('Task', { projectId, taskId: target.taskId });
    else navigation.navigate('Project', { projectId, screen: 'Chat' });
  }, [navigation, target, canOpenTarget]);

  return (
    <Screen>
      <NavigationBar title={t(target.kind === 'task' ? 'tasks.task' : 'chat.title')} />
      <QueryView query={syncQuery}>{() => null}</QueryView>
    </Screen>
  );
}
