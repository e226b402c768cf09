import type { Task } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Square } from '../../ui/layout/Box';
import { SPACING } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/theme-context';
import { useStatusChange } from './use-status-change';

export const TASK_MARK_SIZE = 30;

const BORDER_COLORS = { open: 'border', in_progress: 'info', done: 'success' } as const;
const CHECKED_STATES = { open: false, in_progress: 'mixed', done: true } as const;

/** Shows the status of `task`, and finishes or reopens it. The touch target is as tall as the row. */
export function TaskCheckbox({ task, isDisabled }: { task: Task; isDisabled: boolean }): ReactElement {
  const colors = useColors();
  const changeStatus = useStatusChange(task);
  const { status } = task;
  const borderColor = isDisabled && status === 'open' ? colors.strongSeparator : colors[BORDER_COLORS[status]];

  return (
    <Touchable
      role="checkbox"
      label={task.title}
      aria-checked={CHECKED_STATES[status]}
      disabled={isDisabled}
      style={styles.touchTarget}
      onPress={() => changeStatus(status === 'done' ? 'open' : 'done')}
    >
      <Square
        size={TASK_MARK_SIZE}
        fill={status === 'done' ? 'success' : 'transparent'}
        style={[styles.mark, { borderColor }]}
      >
        {status === 'done' && <Icon icon={Check} size={20} strokeWidth={3} color="surface" />}
        {status === 'in_progress' && <Column fill="info" style={styles.halfFill} />}
      </Square>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.md,
  },
  mark: { borderWidth: 2, borderRadius: 9 },
  halfFill: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 3,
    width: 10,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
  },
});
