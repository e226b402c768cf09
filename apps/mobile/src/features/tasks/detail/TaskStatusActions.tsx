import type { Task } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/input/Button';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { useStatusChange } from '../use-status-change';

export function TaskStatusActions({ task }: { task: Task }): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useStatusChange(task);

  if (task.status === 'done') {
    return <Button label={t('tasks.reopen')} icon={RotateCcw} variant="neutral" onPress={() => changeStatus('open')} />;
  }
  return (
    <ControlRow weights={[2, 3]}>
      {task.status === 'open' ? (
        <Button label={t('tasks.start')} icon={Play} variant="neutral" onPress={() => changeStatus('in_progress')} />
      ) : (
        <Button label={t('tasks.pause')} icon={Pause} variant="neutral" onPress={() => changeStatus('open')} />
      )}
      <Button label={t('tasks.finish')} icon={Check} onPress={() => changeStatus('done')} />
    </ControlRow>
  );
}
