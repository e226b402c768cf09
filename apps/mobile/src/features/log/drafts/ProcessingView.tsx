import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { ScreenIntro } from '../../../ui/layout/ScreenIntro';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { isFullyTranscribed, type LogDraft } from './log-draft';
import { ProcessingSteps } from './ProcessingSteps';
import { TranscriptSection } from './TranscriptSection';
import { useDraftRecovery } from './use-draft-recovery';

export function ProcessingView({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { typeButton } = useDraftRecovery(draft);
  const isOffline = useSyncState((state) => state.status === 'offline');
  const intro = t(isOffline ? 'processing.queuedIntro' : 'processing.intro');
  // At a large font size, `intro` would push the running step out of view.
  const isIntroLast = useIsLargeText() && !isOffline;
  const openLog = (): void =>
    navigation.dispatch(
      StackActions.popTo('Project', { projectId: draft.projectId, screen: 'Log', params: { day: draft.day } }),
    );

  return (
    <>
      <ScrollContent>
        <ScreenIntro title={t(isOffline ? 'processing.queuedTitle' : 'processing.title')}>
          {isIntroLast ? undefined : intro}
        </ScreenIntro>
        <ProcessingSteps draft={draft} isOffline={isOffline} />
        {isIntroLast && <Text color="textSecondary">{intro}</Text>}
        <TranscriptSection draft={draft} />
      </ScrollContent>
      <ActionBar>
        {(isOffline || !isFullyTranscribed(draft)) && <Button {...typeButton} />}
        <Button label={t('processing.backToLog')} variant={isOffline ? 'primary' : 'neutral'} onPress={openLog} />
      </ActionBar>
    </>
  );
}
