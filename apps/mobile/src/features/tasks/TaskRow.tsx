import { isTaskOverdue, type Task } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/use-now';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import type { Local } from '../../database/record-queries';
import { applyDisplaySpacing } from '../../i18n/slovak-spacing';
import type { Status } from '../../ui/feedback/StatusBadge';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Touchable } from '../../ui/input/Touchable';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { TASK_MARK_SIZE, TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  task: Local<Task>;
  /** The pending or the overdue label replaces it, except with `isSubtitleKept`. */
  subtitle: string | null;
  isSubtitleKept?: boolean;
  /** Limits `subtitle` to one line. */
  isSubtitlePreview?: boolean;
  subtitleColor?: 'info';
  isReadOnly?: boolean;
  isStruckThrough?: boolean;
  /** Decoration inside the row's touch target. */
  trailing: ReactNode;
  /** A control beside the row's touch target, or below it at a large font size. */
  action?: ReactNode;
}

function useUrgentStatus(task: Local<Task>): Status | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const formatRelativeDay = useRelativeDayFormat();

  if (task.isPending) return { tone: 'info', icon: Clock, text: t('sync.pending') };
  if (task.dueDate === null || !isTaskOverdue(task, today)) return undefined;
  return { tone: 'danger', icon: CircleAlert, text: t('tasks.wasDue', { day: formatRelativeDay(task.dueDate) }) };
}

export function TaskRow(props: TaskRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const {
    task,
    subtitle,
    subtitleColor,
    isSubtitleKept = false,
    isSubtitlePreview = false,
    isReadOnly = false,
    isStruckThrough = false,
    trailing,
    action,
  } = props;
  const navigation = useNavigation();
  const urgentStatus = useUrgentStatus(task);

  return (
    <Column fill="surface">
      <Row>
        <TaskCheckbox task={task} isDisabled={isReadOnly} />
        <Touchable
          label={[task.title, urgentStatus?.text, subtitle].filter(Boolean).join(', ')}
          style={styles.touchTarget}
          onPress={() => navigation.navigate('Task', { projectId: task.projectId, taskId: task.id })}
        >
          <Row gap="sm" paddingY="sm" style={styles.content}>
            <Column isFlexible>
              <Text
                variant="label"
                color={isStruckThrough ? 'textSecondary' : 'text'}
                numberOfLines={isLargeText ? 4 : 2}
                style={isStruckThrough && styles.struckTitle}
              >
                {applyDisplaySpacing(task.title)}
              </Text>
              {urgentStatus && (
                <StatusLabel color={urgentStatus.tone} icon={urgentStatus.icon} text={urgentStatus.text} />
              )}
              {(!urgentStatus || isSubtitleKept) && subtitle !== null && (
                <Text
                  variant="detail"
                  color={subtitleColor ?? 'textSecondary'}
                  weight={subtitleColor && 'semiBold'}
                  numberOfLines={isSubtitlePreview ? 1 : 2}
                >
                  {subtitle}
                </Text>
              )}
            </Column>
            {trailing}
          </Row>
        </Touchable>
        {action && !isLargeText && <Column style={styles.actionBeside}>{action}</Column>}
      </Row>
      {action && isLargeText && <Row style={styles.actionBelow}>{action}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flex: 1 },
  content: { minHeight: 64, paddingRight: SPACING.gutter },
  actionBeside: { paddingRight: SPACING.gutter },
  actionBelow: { paddingLeft: SPACING.gutter + TASK_MARK_SIZE + SPACING.md, paddingBottom: SPACING.md },
  struckTitle: { textDecorationLine: 'line-through' },
});
