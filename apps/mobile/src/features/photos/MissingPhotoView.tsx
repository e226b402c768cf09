import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasFailedItems } from '../../data/use-unsent-items';
import { MissingItemView } from '../../ui/feedback/MissingItemView';
import { NavigationBar } from '../../ui/layout/NavigationBar';

export function MissingPhotoView(): ReactElement {
  const { t } = useTranslation();
  const hasFailedItems = useHasFailedItems();
  return (
    <>
      <NavigationBar leaveAction="close" />
      <MissingItemView
        title={t('photos.unavailable')}
        hint={t('photos.unavailableHint')}
        mayBeUnsent={hasFailedItems}
      />
    </>
  );
}
