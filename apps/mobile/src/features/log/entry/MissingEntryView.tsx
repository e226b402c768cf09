import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFailedItems } from '../../../data/use-unsent-items';
import { MissingItemView } from '../../../ui/feedback/MissingItemView';

/** Shown when the entry's command was rejected, or its project has left the phone. */
export function MissingEntryView(): ReactElement {
  const { t } = useTranslation();
  const hasFailedItems = useHasFailedItems();
  return <MissingItemView title={t('entry.missingTitle')} hint={t('entry.missingHint')} mayBeUnsent={hasFailedItems} />;
}
