import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../ui/feedback/StateView';
import { NavigationBar } from '../../ui/layout/NavigationBar';

export function MissingPhotoView(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NavigationBar leaveAction="close" />
      <StateView illustration="empty" title={t('photos.unavailable')} hint={t('photos.unavailableHint')} />
    </>
  );
}
