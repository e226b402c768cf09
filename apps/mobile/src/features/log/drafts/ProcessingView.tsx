import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { ScreenIntro } from '../../../ui/layout/ScreenIntro';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { isFullyTranscribed, type LogDraft } from './log-draft';
import { ProcessingSteps } from './ProcessingSteps';
import { TranscriptSection } from './TranscriptSection';
import { useDraftRecovery } from './use-draft-recovery';

export function ProcessingView({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { typeButton } = useDraftRecovery(draft);
  const isOffline = useSyncState((state) => state.status === 'offline');
  const openLog = (): void =>
    navigation.dispatch(
      StackActions.popTo('Project', { projectId: draft.projectId, screen: 'Log', params: { day: draft.day } }),
    );

  return (
    <>
      <ScrollContent>
        <ScreenIntro title={t(isOffline ? 'processing.queuedTitle' : 'processing.title')}>
          {t(isOffline ? 'processing.queuedIntro' : 'processing.intro')}
        </ScreenIntro>
        <ProcessingSteps draft={draft} isOffline={isOffline} />
        <TranscriptSection draft={draft} />
      </ScrollContent>
      <ActionBar>
        {(isOffline || !isFullyTranscribed(draft)) && <Button {...typeButton} />}
        <Button label={t('processing.backToLog')} variant={isOffline ? 'primary' : 'neutral'} onPress={openLog} />
      </ActionBar>
    </>
  );
}
