import CircleStop from 'lucide-react-native/icons/circle-stop';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Button } from '../../../ui/input/Button';
import { Column } from '../../../ui/layout/Box';
import { useDictationService } from '../dictation/dictation-context';

export function LockedControls({ isStopping, isCompact }: { isStopping: boolean; isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useDictationService();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const mainButtonSize = isCompact ? 'large' : 'huge';

  // This is not a sheet: iOS freezes when the recording ends by itself and two nested modals unmount together.
  if (isConfirmOpen) {
    return (
      <Column gap="sm">
        <Notice tone="danger" icon={Trash} title={t('dictation.cancelTitle')} text={t('dictation.cancelText')} />
        <Button
          label={t('dictation.keepRecording')}
          variant="solid"
          size={mainButtonSize}
          onPress={() => setIsConfirmOpen(false)}
        />
        <Button label={t('dictation.cancelConfirm')} variant="danger" onPress={recorder.cancelRecording} />
      </Column>
    );
  }

  return (
    <Column gap={isCompact ? 'sm' : 'gutter'}>
      {isCompact ? (
        <StatusLabel icon={Lock} text={t('dictation.shortLockedHint')} />
      ) : (
        <Notice icon={Lock} text={t('dictation.lockedHint')} />
      )}
      <Column gap="sm">
        <Button
          label={t('dictation.cancel')}
          variant="neutral"
          isDisabled={isStopping}
          onPress={() => setIsConfirmOpen(true)}
        />
        <Button
          label={t(isStopping ? 'dictation.stopping' : 'dictation.finish')}
          icon={CircleStop}
          size={mainButtonSize}
          isBusy={isStopping}
          onPress={recorder.finishRecording}
        />
      </Column>
    </Column>
  );
}
