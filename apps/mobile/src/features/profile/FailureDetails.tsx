import type { ErrorCode, Instant } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../data/is-retryable';
import { useAction } from '../../data/use-action';
import { useInstantFormat } from '../../data/use-instant-format';
import { Notice } from '../../ui/feedback/Notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Button } from '../../ui/input/Button';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { ReopenProjectButton } from '../projects/lifecycle/ReopenProjectButton';
import { useClosureState } from './use-closure-state';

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
  const formatInstant = useInstantFormat();
  const projectState = useClosureState(projectId);
  const closureState = errorCode === 'project_closed' ? projectState : undefined;
  const isReopeningPending = closureState === 'reopeningPending';
  // A retried entry keeps its position in the outbox, so it would be sent before a pending reopening.
  const canRetry = isRetryable(errorCode) && closureState !== 'canReopen' && !isReopeningPending;
  const causeText =
    errorText ?? t(closureState === 'notClosed' ? 'sync.wasProjectClosed' : `errors.${errorCode ?? 'unexpected'}`);
  const hasClosureHint = closureState === 'needsManager' || closureState === 'notClosed';
  const hintText = hasClosureHint ? t(`sync.closureHints.${closureState}`) : hint;
  const isLargeText = useIsLargeText();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const retryItem = useAction(onRetry);
  const discardItem = useAction(onDiscard);
  useAnnouncement(isReopeningPending ? t('sync.reopeningPending') : undefined);
  const discardButton = (
    <Button
      label={props.discardLabel ?? t(isReopeningPending ? 'sync.discardItem' : 'common.discard')}
      variant="danger"
      size="small"
      onPress={() => setIsConfirmOpen(true)}
    />
  );

  return (
    <>
      {isReopeningPending ? (
        <Notice tone="info" icon={Clock} title={t('sync.reopeningPending')} text={t('sync.reopeningHint')} />
      ) : (
        <Notice
          tone="danger"
          icon={CircleAlert}
          {...(hintText === undefined ? { text: causeText } : { title: causeText.replace(/\.$/, ''), text: hintText })}
        />
      )}
      {closureState === 'canReopen' && projectId !== undefined && (
        <ReopenProjectButton projectId={projectId} variant="solid" />
      )}

      <ControlRow>
        {!isLargeText && discardButton}
        {canRetry && <Button label={t('common.retry')} variant="solid" size="small" onPress={retryItem.mutate} />}
        {isLargeText && discardButton}
      </ControlRow>

      {isConfirmOpen && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          text={t('sync.discardText', { title, time: formatInstant(recordedAt) })}
          confirmLabel={t('sync.discardItem')}
          onConfirm={discardItem.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
