import { capitalizeText } from '@logbook/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { usePlatform } from '../../../platform/platform-context';
import { Notice } from '../../../ui/feedback/Notice';
import { Column } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { useIsCompactHeight } from '../../../ui/theme/theme-context';
import type { Recording } from '../dictation/recording-state';
import { joinTranscripts } from '../drafts/log-draft';
import { TopFade } from './TopFade';

type LiveTranscriptProps = Pick<Recording, 'finalText' | 'partialText' | 'isAudioOnly'>;

/** The recogniser revises mostly its last words, so only those are dimmed. */
const UNSTABLE_WORD_COUNT = 3;
const FADE_HEIGHT = 16;

export const LiveTranscript = memo(function LiveTranscript({
  finalText,
  partialText,
  isAudioOnly,
}: LiveTranscriptProps): ReactElement {
  const { t } = useTranslation();
  const { supportsAudioFiles } = usePlatform().speechRecognizer;
  const isCompactHeight = useIsCompactHeight();
  const variant = isCompactHeight ? 'title' : 'transcript';
  const scrollRef = useRef<ScrollViewInstance>(null);
  const text = applyDisplaySpacing(capitalizeText(joinTranscripts([finalText, partialText])));
  const unstableText = applyDisplaySpacing(partialText.trim().split(' ').slice(-UNSTABLE_WORD_COUNT).join(' '));
  const stableText = text.slice(0, text.length - unstableText.length);
  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <Column isFlexible gap="sm">
      {isAudioOnly && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('dictation.audioOnlyTitle')}
          text={t(supportsAudioFiles ? 'dictation.audioOnlyText' : 'dictation.playbackOnlyText')}
        />
      )}
      {!isAudioOnly && !isCompactHeight && (
        <Text variant="caption" color="textSecondary">
          {t('dictation.liveTranscript')}
        </Text>
      )}
      <Column isFlexible>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={{ paddingTop: FADE_HEIGHT }}
          onLayout={scrollToEnd}
          onContentSizeChange={scrollToEnd}
        >
          <Text variant={variant} weight="semiBold">
            {stableText}
            <Text variant={variant} weight="medium" color="textSecondary">
              {text === '' && !isAudioOnly ? t('dictation.prompt') : text.slice(stableText.length)}
            </Text>
            {!isAudioOnly && (
              <Text variant={variant} weight="bold" color="accent">
                {'\u00a0|'}
              </Text>
            )}
          </Text>
        </ScrollView>
        <TopFade height={FADE_HEIGHT} />
      </Column>
    </Column>
  );
});
