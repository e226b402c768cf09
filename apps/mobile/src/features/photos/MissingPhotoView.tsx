import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItemView } from '../../ui/feedback/MissingItemView';
import { NavigationBar } from '../../ui/layout/NavigationBar';

export function MissingPhotoView(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NavigationBar leaveAction="close" />
      <MissingItemView title={t('photos.unavailable')} hint={t('photos.unavailableHint')} mayBeUnsent />
    </>
  );
}
