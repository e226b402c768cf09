import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useHeaderDayText } from '../../../data/use-header-day-text';
import { StatusBadge } from '../../../ui/feedback/StatusBadge';
import { Column, Row } from '../../../ui/layout/Box';
import { NameWithDetail } from '../../../ui/layout/NameWithDetail';
import { Screen } from '../../../ui/layout/Screen';
import { useBottomPadding } from '../../../ui/layout/use-bottom-padding';
import { EnterTransition } from '../../../ui/motion/EnterTransition';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { ColorSchemeContext, MaxFontScaleContext, useIsCompactHeight } from '../../../ui/theme/theme-context';
import { useProject } from '../../projects/project-queries';
import { useDictationService } from '../dictation/dictation-context';
import type { Recording } from '../dictation/recording-state';
import { HoldHints } from './HoldHints';
import { LevelMeter } from './LevelMeter';
import { LiveTranscript } from './LiveTranscript';
import { LockedControls } from './LockedControls';
import { RecordingTimer } from './RecordingTimer';

function RecordingView({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation();
  const dayText = useHeaderDayText(recording.day);
  const projectName = useProject(recording.projectId).data?.name;
  const paddingBottom = useBottomPadding();
  const isCompact = useIsCompactHeight();
  const isStopping = recording.stopReason !== null;
  const mode = recording.isLocked ? 'locked' : 'held';

  return (
    <Screen>
      <StatusBar barStyle="light-content" />
      <Column
        isFlexible
        gap={isCompact ? 'md' : 'lg'}
        paddingX="gutter"
        style={{ paddingTop: SPACING.md, paddingBottom }}
      >
        <Column>
          <Row gap="sm">
            <Text variant="headline" isFlexible role="heading">
              {t('log.newEntry')}
            </Text>
            <StatusBadge tone="danger" icon={CircleDot} text={t('dictation.recording')} />
          </Row>
          <NameWithDetail variant="caption" name={projectName} detail={dayText} />
        </Column>

        <LiveTranscript
          finalText={recording.finalText}
          partialText={recording.partialText}
          isAudioOnly={recording.isAudioOnly}
        />
        <LevelMeter levels={recording.levels} height={isCompact ? 28 : 76} />
        <RecordingTimer elapsedSeconds={recording.elapsedSeconds} isCompact={isCompact} />
        <EnterTransition key={isStopping ? 'stopping' : mode} kind="spring">
          {recording.isLocked ? (
            <LockedControls isStopping={isStopping} isCompact={isCompact} />
          ) : (
            <HoldHints level={recording.levels.at(-1) ?? 0} isStopping={isStopping} />
          )}
        </EnterTransition>
      </Column>
    </Screen>
  );
}

/**
 * Covers the app during a dictation. While the button is held this is a plain view, because presenting a screen or
 * a modal would cancel the touch. Once locked it is a modal, which traps the screen reader and Android's back button.
 */
export function RecordingOverlay(): ReactElement | null {
  const { recorder } = useDictationService();
  const recording = useStore(recorder.state, (state) => state.recording);
  if (!recording) return null;

  // The view does not scroll.
  const view = (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <RecordingView recording={recording} />
    </MaxFontScaleContext>
  );
  return (
    <ColorSchemeContext value="dark">
      <Column fill="background" style={StyleSheet.absoluteFill}>
        {recording.isLocked ? (
          <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={recorder.finishRecording}>
            {view}
          </Modal>
        ) : (
          view
        )}
      </Column>
    </ColorSchemeContext>
  );
}
