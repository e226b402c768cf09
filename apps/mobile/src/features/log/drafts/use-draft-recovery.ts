import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import type { ButtonProps } from '../../../ui/input/Button';
import { useDictationService } from '../dictation/dictation-context';
import { editDraftManually, retryDraft } from './draft-actions';
import { isFullyTranscribed, type LogDraft } from './log-draft';

/** Returns the retry and the manual-edit button of a draft that has failed or is queued offline. */
export function useDraftRecovery(draft: LogDraft): { retryButton: ButtonProps; typeButton: ButtonProps } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { requestProcessing } = useDictationService();

  const retryProcessing = useAction(async () => {
    await retryDraft(runtime, draft.id);
    void requestProcessing();
  });
  const editManually = useAction(async () => {
    await editDraftManually(runtime, draft.id);
    navigation.navigate('LogDraft', { draftId: draft.id });
  });

  return {
    retryButton: { label: t('common.retry'), icon: RefreshCw, onPress: retryProcessing.mutate },
    typeButton: {
      label: t(isFullyTranscribed(draft) ? 'log.editManually' : 'log.typeManually'),
      icon: Pencil,
      variant: 'neutral',
      onPress: editManually.mutate,
    },
  };
}
