import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconTile } from '../feedback/IconTile';
import { useAnnouncement } from '../feedback/use-announcement';
import { Button } from '../input/Button';
import { ScreenIntro } from '../layout/ScreenIntro';
import { useIsCompactHeight, useIsLargeText } from '../theme/theme-context';

export interface DiscardHandlers {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Replaces a sheet's body, because iOS cannot close two nested modals together. */
export function DiscardQuestion(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const iconSize = useIsCompactHeight() ? 48 : 72;
  useAnnouncement(t('common.discardChangesTitle'));
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <>
      {!isLargeText && <IconTile icon={Trash} tone="danger" size={iconSize} />}
      <ScreenIntro title={t('common.discardChangesTitle')}>{t('common.discardChangesText')}</ScreenIntro>
    </>
  );
}

export function DiscardButtons({ onDiscard, onKeep }: DiscardHandlers): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('common.discardChanges')} variant="danger" onPress={onDiscard} />
      <Button label={t('common.keepEditing')} variant="solid" onPress={onKeep} />
    </>
  );
}
