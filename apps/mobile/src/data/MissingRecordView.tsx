import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '../sync/outbox';
import { MissingItemView } from '../ui/feedback/MissingItemView';
import { QueryView } from '../ui/feedback/QueryView';
import { useUnsentItems } from './use-unsent-items';

interface MissingRecordViewProps {
  /** Selects the texts. */
  feature: 'tasks' | 'tools';
  /** Returns whether `entry` creates the missing record. */
  isCreation: (entry: OutboxEntry) => boolean;
}

/** Says that a record was not saved if its creation is still in the outbox, and otherwise that it is gone. */
export function MissingRecordView({ feature, isCreation }: MissingRecordViewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryView query={useUnsentItems()}>
      {(unsentItems) =>
        unsentItems.some((item) => item.type === 'command' && isCreation(item.entry)) ? (
          <MissingItemView
            illustration="error"
            title={t(`${feature}.unsentTitle`)}
            hint={t('sync.unsentReasonHint')}
            mayBeUnsent
          />
        ) : (
          <MissingItemView title={t(`${feature}.missingTitle`)} hint={t(`${feature}.missingHint`)} />
        )
      }
    </QueryView>
  );
}
