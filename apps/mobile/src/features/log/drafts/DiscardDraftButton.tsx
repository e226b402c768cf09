import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { discardDraft } from './draft-actions';

/** Discards the draft after a confirmation, and leaves its screen. */
export function DiscardDraftButton({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const discardAndLeave = useAction(async () => {
    await discardDraft(runtime, draftId);
    navigation.goBack();
  });

  return (
    <>
      <Button label={t('common.discard')} variant="danger" onPress={() => setIsConfirmOpen(true)} />
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('log.discardTitle')}
          text={t('log.discardText')}
          confirmLabel={t('log.discardConfirm')}
          onConfirm={discardAndLeave.mutate}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </>
  );
}
