import { type ErrorCode, formatTime, getLocalDay, type Instant } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import { Notice } from '../../ui/feedback/Notice';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface FailureDetailsProps {
  errorCode: ErrorCode | null;
  onRetry: () => Promise<void>;
  onDiscard: () => Promise<void>;
}

export function FailureDetails({ errorCode, onRetry, onDiscard }: FailureDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const retryItem = useAction(onRetry);
  const discardItem = useAction(onDiscard);

  return (
    <>
      <Notice tone="danger" icon={CircleAlert} text={t(`errors.${errorCode ?? 'unexpected'}`)} />
      <ControlRow>
        <Button label={t('common.discard')} variant="danger" size="small" onPress={() => setIsConfirmOpen(true)} />
        <Button label={t('common.retry')} icon={RefreshCw} variant="neutral" size="small" onPress={retryItem.mutate} />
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

interface UnsentItemCardProps {
  title: string;
  recordedAt: Instant;
  children: ReactNode;
}

export function UnsentItemCard({ title, recordedAt, children }: UnsentItemCardProps): ReactElement {
  const formatRelativeDay = useRelativeDayFormat();
  return (
    <Column fill="surface" radius="button" gap="sm" padding="gutter" style={{ marginTop: SPACING.sm }}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="headline">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {formatRelativeDay(getLocalDay(recordedAt))} {formatTime(recordedAt)}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
