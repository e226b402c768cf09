import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';

export function DeletePhotoSheet({ onConfirm, onClose }: { onConfirm: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('photos.deleteTitle')}
      text={t('photos.deleteText')}
      confirmLabel={t('photos.deleteConfirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
