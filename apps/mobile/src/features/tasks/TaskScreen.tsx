import { canChangeTaskStatus, hasRole, isTaskOverdue, type Project, type Task } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SyncBanner } from '../../data/SyncBanner';
import { useToday } from '../../data/use-now';
import type { Local } from '../../database/record-queries';
import type { ScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/platform-context';
import { Notice } from '../../ui/feedback/Notice';
import { StatusBadge } from '../../ui/feedback/StatusBadge';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column, Row } from '../../ui/layout/Box';
import { MAX_TITLE_VARIANT_LENGTH } from '../../ui/layout/DetailHeader';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFirstPermissionRequest } from '../alerts/use-first-permission-request';
import { useCurrentMember } from '../members/current-member';
import { AttachedPhoto } from '../photos/attachments/AttachedPhoto';
import { TaskFacts } from './detail/TaskFacts';
import { TaskMenu } from './detail/TaskMenu';
import { TaskStatusActions } from './detail/TaskStatusActions';
import { useTask } from './task-queries';
import { TaskGate } from './TaskGate';

const STATUS_BADGES = {
  open: { icon: CircleDashed },
  in_progress: { tone: 'info', icon: Play },
  done: { tone: 'success', icon: Check },
} as const;

function TaskDetail({ task, project }: { task: Local<Task>; project: Project }): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const { width } = useWindowDimensions();
  const today = useToday();
  const isProjectActive = project.status === 'active';

  return (
    <>
      <NavigationBar
        title={t('tasks.task')}
        subtitle={project.name}
        trailing={isProjectActive && hasRole(member, 'manager') && <TaskMenu task={task} />}
      />
      <SyncBanner />
      <ScrollContent>
        <Column gap="sm" paddingY="sm">
          <Row gap="sm" isWrapping>
            <StatusBadge {...STATUS_BADGES[task.status]} text={t(`tasks.statuses.${task.status}`)} />
            {isTaskOverdue(task, today) && (
              <StatusBadge tone="danger" icon={CircleAlert} text={t('tasks.ranges.overdue')} />
            )}
            {task.isPending && <StatusBadge tone="info" icon={Clock} text={t('sync.pending')} />}
          </Row>
          <Text variant={task.title.length > MAX_TITLE_VARIANT_LENGTH ? 'headline' : 'title'} role="heading" selectable>
            {task.title}
          </Text>
          {task.description !== null && <Text selectable>{task.description}</Text>}
        </Column>
        <TaskFacts task={task} />
        {task.photoId !== null && (
          <AttachedPhoto photoId={task.photoId} size={width - 2 * SPACING.gutter} isUncropped />
        )}
      </ScrollContent>
      <ActionBar isUnderLongContent>
        {isProjectActive && canChangeTaskStatus(member, task) ? (
          <TaskStatusActions task={task} />
        ) : (
          <Notice icon={Lock} text={t(isProjectActive ? 'tasks.readOnlyHint' : 'errors.project_closed')} />
        )}
      </ActionBar>
    </>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactElement {
  const { projectId, taskId } = route.params;
  const { notifications } = usePlatform();
  const taskQuery = useTask(taskId);

  useFirstPermissionRequest();
  useEffect(() => notifications.muteAlerts({ kind: 'task', projectId, taskId }), [notifications, projectId, taskId]);

  return (
    <TaskGate projectId={projectId} taskId={taskId} taskQuery={taskQuery}>
      {(task, project) => <TaskDetail task={task} project={project} />}
    </TaskGate>
  );
}
