import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { ConfirmSheet } from '../../../ui/sheets/ConfirmSheet';
import { useDictationService } from '../dictation/dictation-context';

export function LockedControls({ isStopping, isCompact }: { isStopping: boolean; isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useDictationService();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);

  return (
    <Column gap="gutter">
      {!isCompact && <Notice icon={Lock} text={t('dictation.lockedHint')} />}
      <Column gap="sm">
        <Button label={t('dictation.cancel')} variant="neutral" onPress={() => setIsConfirmOpen(true)} />
        <Button
          label={t('dictation.finish')}
          icon={CircleStop}
          size={isCompact ? 'large' : 'huge'}
          isBusy={isStopping}
          onPress={recorder.finishRecording}
        />
      </Column>
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('dictation.cancelTitle')}
          text={t('dictation.cancelText')}
          confirmLabel={t('dictation.cancelConfirm')}
          cancelLabel={t('dictation.keepRecording')}
          onConfirm={recorder.cancelRecording}
          onClose={() => setIsConfirmOpen(false)}
        />
      )}
    </Column>
  );
}
