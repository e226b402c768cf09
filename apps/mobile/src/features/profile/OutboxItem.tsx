import { formatTime, getLocalDay } from '@logbook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import { useLanguage } from '../../i18n/use-language';
import { hasEntryFailed, type OutboxEntry } from '../../sync/outbox';
import { Notice } from '../../ui/feedback/Notice';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { Button } from '../../ui/input/Button';
import { Column, Row } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { formatCommandContent } from './format-command-content';
import { discardOutboxEntry, retryOutboxEntry } from './outbox-actions';

function FailureDetails({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const retryEntry = useAction(() => retryOutboxEntry(runtime, entry));
  const discardEntry = useAction(() => discardOutboxEntry(runtime, entry));

  return (
    <>
      <Notice tone="danger" icon={CircleAlert} text={t(`errors.${entry.errorCode ?? 'unexpected'}`)} />
      <ControlRow>
        <Button label={t('common.discard')} variant="danger" size="small" onPress={() => setIsConfirmOpen(true)} />
        <Button label={t('common.retry')} icon={RefreshCw} variant="neutral" size="small" onPress={retryEntry.mutate} />
      </ControlRow>
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          text={t('sync.discardText')}
          confirmLabel={t('sync.discardConfirm')}
          onConfirm={discardEntry.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}

/** An unsent write with its content, which stays readable and copyable after a rejection. */
export function OutboxItem({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  const content = formatCommandContent(entry, useLanguage());

  return (
    <Column fill="surface" radius="button" gap="sm" padding="gutter" style={{ marginTop: SPACING.sm }}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="headline">{t(`commands.${entry.name}`)}</Text>
        <Text variant="detail" color="textSecondary">
          {formatRelativeDay(getLocalDay(entry.recordedAt))} {formatTime(entry.recordedAt)}
        </Text>
      </Row>
      {content !== '' && <Text selectable>{content}</Text>}
      {hasEntryFailed(entry) ? (
        <FailureDetails key={entry.idempotencyKey} entry={entry} />
      ) : (
        <StatusLabel color="info" icon={Clock} text={t('sync.pending')} />
      )}
    </Column>
  );
}
