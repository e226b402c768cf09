import { formatSexagesimal } from '@logbook/domain';
import TimerIcon from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../../ui/feedback/StatusBadge';
import { TickProgressBar } from '../../../ui/feedback/TickProgressBar';
import { useAnnouncement } from '../../../ui/feedback/use-announcement';
import { Column, Row } from '../../../ui/layout/Box';
import { EnterTransition } from '../../../ui/motion/EnterTransition';
import { Text } from '../../../ui/Text';
import { MAX_DICTATION_SECONDS, WARNING_SECONDS } from '../dictation/supervise-recording';

function formatTickLabel(seconds: number): string {
  return `${seconds / 60} min`;
}

export const RecordingTimer = memo(function RecordingTimer({
  elapsedSeconds,
  isCompact,
}: {
  elapsedSeconds: number;
  isCompact: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = Math.max(0, MAX_DICTATION_SECONDS - elapsedSeconds);
  const isNearLimit = elapsedSeconds >= WARNING_SECONDS;
  useAnnouncement(
    isNearLimit ? t('dictation.remaining', { seconds: MAX_DICTATION_SECONDS - WARNING_SECONDS }) : undefined,
  );

  return (
    <Column gap="xs">
      <Row gap="xs" justify="space-between" isWrapping>
        <Row accessible role="timer" align="baseline" gap="sm">
          <Text variant={isCompact ? 'largeTitle' : 'timer'} color={isNearLimit ? 'warning' : 'text'} isTabular>
            {formatSexagesimal(MAX_DICTATION_SECONDS - remainingSeconds)}
          </Text>
          <Text variant={isCompact ? 'headline' : 'title'} weight="medium" color="textSecondary">
            {t('dictation.ofLimit', { limit: formatSexagesimal(MAX_DICTATION_SECONDS) })}
          </Text>
        </Row>
        {isNearLimit && (
          <EnterTransition kind="quickFade">
            <StatusBadge
              tone="warning"
              icon={TimerIcon}
              text={t('dictation.remaining', { seconds: remainingSeconds })}
            />
          </EnterTransition>
        )}
      </Row>
      {!isCompact && (
        <TickProgressBar
          value={elapsedSeconds}
          maximum={MAX_DICTATION_SECONDS}
          minorStep={10}
          majorStep={60}
          trackFill="surfaceMuted"
          formatLabel={formatTickLabel}
        />
      )}
    </Column>
  );
});
