import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice';
import { Button } from '../input/Button';

/** Takes the place of a sheet's actions, because iOS cannot close two nested modals together. */
export function DiscardPrompt({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        icon={Trash}
        title={t('common.discardChangesTitle')}
        text={t('common.discardChangesText')}
      />
      <Button label={t('common.discardChanges')} variant="danger" onPress={onDiscard} />
      <Button label={t('common.keepEditing')} variant="solid" onPress={onKeep} />
    </>
  );
}
