import { type ErrorCode, hasRole } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '../../data/is-retryable';
import { useAction } from '../../data/use-action';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { useIsLargeText } from '../../ui/theme/theme-context';
import { CurrentMemberContext } from '../members/current-member';

export interface FailureDetailsProps {
  errorCode: ErrorCode | null;
  /** Replaces the general text of `errorCode`. */
  errorText?: string;
  /** The next step, shown under the error. */
  hint?: string;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function FailureDetails({ errorCode, errorText, hint, onRetry, onDiscard }: FailureDetailsProps): ReactElement {
  const { t } = useTranslation();
  // The Sync screen also opens after access has ended, without a current member.
  const currentMember = use(CurrentMemberContext);
  const canReopenProject = currentMember !== null && hasRole(currentMember.member, 'manager');
  const reopenHint = t(canReopenProject ? 'sync.reopenHint' : 'sync.askToReopenHint');
  const causeText = errorText ?? t(`errors.${errorCode ?? 'unexpected'}`);
  const hintText = errorCode === 'project_closed' ? reopenHint : hint;
  const isLargeText = useIsLargeText();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const retryItem = useAction(onRetry);
  const discardItem = useAction(onDiscard);
  const discardButton = (
    <Button label={t('common.discard')} variant="danger" size="small" onPress={() => setIsConfirmOpen(true)} />
  );

  return (
    <>
      <Notice
        tone="danger"
        icon={CircleAlert}
        {...(hintText === undefined ? { text: causeText } : { title: causeText, text: hintText })}
      />
      <ControlRow weights={[2, 3]}>
        {!isLargeText && discardButton}
        {isRetryable(errorCode) && (
          <Button label={t('common.retry')} icon={RefreshCw} variant="solid" size="small" onPress={retryItem.mutate} />
        )}
        {isLargeText && discardButton}
      </ControlRow>
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          text={t('sync.discardText')}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={discardItem.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
