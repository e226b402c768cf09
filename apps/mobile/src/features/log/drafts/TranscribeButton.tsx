import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Button } from '../../../ui/input/Button';
import { useDictationService } from '../dictation/dictation-context';
import { requeueDraft } from './draft-actions';
import { isFullyTranscribed, type LogDraft } from './log-draft';

/** Present while `draft` has untranscribed audio and the phone can transcribe it. */
export function TranscribeButton({ draft }: { draft: LogDraft }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { requestProcessing } = useDictationService();
  const transcribeAudio = useAction(async () => {
    await requeueDraft(runtime, draft.id);
    void requestProcessing();
  });
  if (isFullyTranscribed(draft) || !runtime.services.speechRecognizer.supportsAudioFiles) return null;

  return (
    <Button
      label={t('dictation.transcribe')}
      icon={RefreshCw}
      variant="neutral"
      size="small"
      onPress={transcribeAudio.mutate}
    />
  );
}
