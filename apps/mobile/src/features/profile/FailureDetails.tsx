import { type ErrorCode, hasRole, type Instant } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../data/is-retryable';
import { useAction } from '../../data/use-action';
import { useInstantFormat } from '../../data/use-instant-format';
import { Notice } from '../../ui/feedback/Notice';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Button } from '../../ui/input/Button';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { CurrentMemberContext } from '../members/current-member';
import { ReopenProjectButton } from '../projects/lifecycle/ReopenProjectButton';
import { useProjects } from '../projects/project-queries';

export interface FailureDetailsProps {
  /** With `recordedAt`, names the item in the question before it is discarded. */
  title: string;
  recordedAt: Instant;
  projectId: string | undefined;
  errorCode: ErrorCode | null;
  /** Replaces the general text of `errorCode`. */
  errorText?: string;
  /** The next step, shown under the error. */
  hint?: string;
  discardLabel?: string;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function FailureDetails(props: FailureDetailsProps): ReactElement {
  const { title, recordedAt, projectId, errorCode, errorText, hint, onRetry, onDiscard } = props;
  const { t } = useTranslation();
  // The Sync screen also opens after access has ended, without a current member.
  const currentMember = use(CurrentMemberContext);
  const canReopenProject = currentMember !== null && hasRole(currentMember.member, 'manager');
  const formatInstant = useInstantFormat();
  const project = useProjects().data?.find(({ id }) => id === projectId);
  const wasProjectClosed = errorCode === 'project_closed';
  const closedProject = wasProjectClosed && project?.status === 'closed' ? project : undefined;
  const isReopened = wasProjectClosed && project?.status === 'active';
  // A retried entry keeps its position in the outbox, so it would be sent before a pending reopening.
  const isReopeningNeeded = canReopenProject && (closedProject !== undefined || (isReopened && project.isPending));
  const causeText =
    errorText ?? t(isReopened && !project.isPending ? 'sync.wasProjectClosed' : `errors.${errorCode ?? 'unexpected'}`);
  const hintText = closedProject && !canReopenProject ? t('sync.askToReopenHint') : hint;
  const isLargeText = useIsLargeText();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const retryItem = useAction(onRetry);
  const discardItem = useAction(onDiscard);
  const discardButton = (
    <Button
      label={props.discardLabel ?? t('common.discard')}
      variant="danger"
      size="small"
      onPress={() => setIsConfirmOpen(true)}
    />
  );

  return (
    <>
      <Notice
        tone="danger"
        icon={CircleAlert}
        {...(hintText === undefined ? { text: causeText } : { title: causeText, text: hintText })}
      >
        {closedProject && canReopenProject && <ReopenProjectButton projectId={closedProject.id} />}
      </Notice>
      {isReopened && project.isPending && <StatusLabel color="info" icon={Clock} text={t('sync.reopeningPending')} />}

      <ControlRow>
        {!isLargeText && discardButton}
        {isRetryable(errorCode) && !isReopeningNeeded && (
          <Button label={t('common.retry')} variant="solid" size="small" onPress={retryItem.mutate} />
        )}
        {isLargeText && discardButton}
      </ControlRow>

      {isConfirmOpen && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          text={t('sync.discardText', { title, time: formatInstant(recordedAt) })}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={discardItem.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
