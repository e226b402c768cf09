import type { Shift } from '@logbook/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Button } from '../../../ui/input/Button';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { discardShift } from './correction-actions';
import { ReasonField } from './ReasonField';
import type { SheetPage } from './sheet-page';

export function useDiscardPage(shift: Shift, onSaved: (successText: string) => void, onCancel: () => void): SheetPage {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const runtime = useRuntime();
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const saveDiscard = useAction(async () => {
    setIsSubmitted(true);
    if (reason.trim() === '') return;
    await discardShift(runtime, shift.id, reason.trim());
    onSaved(t('corrections.discard.saved'));
  });
  const explanation = <Text color="textSecondary">{t('corrections.discard.text')}</Text>;

  return {
    title: t('corrections.discard.title'),
    hasUnsavedInput: reason !== '',
    content: (
      <>
        {!isLargeText && explanation}
        <StatusLabel color="danger" icon={TriangleAlert} text={t('corrections.discard.warning')} />
        <ReasonField purpose="discard" value={reason} isSubmitted={isSubmitted} onChange={setReason} />
        {isLargeText && explanation}
      </>
    ),
    actions: (
      <>
        <Button
          label={t('corrections.discard.save')}
          variant="danger"
          isBusy={saveDiscard.isPending}
          onPress={saveDiscard.mutate}
        />
        <Button label={t('common.keep')} variant="solid" onPress={onCancel} />
      </>
    ),
  };
}
