import type { Instant } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstantFormat } from '../../data/use-instant-format';
import { ConfirmSheet } from '../../ui/sheets/ConfirmSheet';

interface DiscardItemSheetProps {
  /** With `recordedAt`, names the item. */
  title: string;
  recordedAt: Instant;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an unsent item is deleted from the phone. */
export function DiscardItemSheet({ title, recordedAt, onConfirm, onClose }: DiscardItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useInstantFormat();

  return (
    <ConfirmSheet
      title={t('sync.discardTitle')}
      text={t('sync.discardText', { title, time: formatInstant(recordedAt) })}
      confirmLabel={t('sync.discardItem')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
