import { formatSexagesimal } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { Skeleton, SkeletonBlock, SlowLoadContext } from '../../../ui/feedback/Skeleton';
import { DoneMark, STEP_MARKER_SIZE } from '../../../ui/feedback/StepMarker';
import { Icon } from '../../../ui/Icon';
import { Column, Row, Square } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { SPACING } from '../../../ui/theme/metrics';
import { useColors, useIsLargeText } from '../../../ui/theme/theme-context';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { formatWeather } from '../weather/weather-text';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { isFullyTranscribed, type LogDraft } from './log-draft';
import { useDraftAddress } from './use-draft-address';

/** A large font size hides a row's leading element, and `mark` is the step's only status. */
function StepRow({ mark, ...texts }: { title: string; subtitle?: string; mark: ReactElement }): ReactElement {
  return <ListRow {...texts} leading={mark} trailing={useIsLargeText() && mark} />;
}

function PendingMark({ isOffline }: { isOffline: boolean }): ReactElement {
  const colors = useColors();
  return (
    <Square size={STEP_MARKER_SIZE} radius="badge" fill={isOffline ? 'infoMuted' : undefined}>
      {isOffline ? <Icon icon={Clock} size={18} color="info" /> : <ActivityIndicator color={colors.text} />}
    </Square>
  );
}

function TextSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column
        gap="sm"
        paddingX="gutter"
        style={{ marginLeft: STEP_MARKER_SIZE + SPACING.md, paddingBottom: SPACING.gutter }}
      >
        <SkeletonBlock width="100%" height={14} />
        <SkeletonBlock width="90%" height={14} />
        <SkeletonBlock width="54%" height={14} />
        <Row gap="sm" paddingY="xs">
          <SkeletonBlock width={104} height={32} />
          <SkeletonBlock width={84} height={32} />
        </Row>
      </Column>
    </Skeleton>
  );
}

export function ProcessingSteps({ draft, isOffline }: { draft: LogDraft; isOffline: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const addressText = useDraftAddress(draft);
  const { weather } = draft.form;
  const isTranscribed = isFullyTranscribed(draft);
  const durationText =
    draft.durationSeconds > 0
      ? t('processing.duration', { duration: formatSexagesimal(draft.durationSeconds) })
      : undefined;
  const pendingMark = <PendingMark isOffline={isOffline} />;

  return (
    <>
      <ListGroup leadingWidth={STEP_MARKER_SIZE}>
        {draft.typedText === '' ? (
          <StepRow
            title={t(isTranscribed ? 'processing.transcriptSaved' : 'processing.audioSaved')}
            subtitle={durationText}
            mark={<DoneMark />}
          />
        ) : (
          <StepRow title={t('processing.textSaved')} mark={<DoneMark />} />
        )}
        {!isTranscribed && (
          <StepRow
            title={t('processing.transcription')}
            subtitle={t('processing.transcriptionHint')}
            mark={pendingMark}
          />
        )}
        <StepRow
          title={t('processing.weatherAndAddress')}
          subtitle={joinDetails([weather && formatWeather(weather, t, language), addressText])}
          mark={weather ? <DoneMark /> : pendingMark}
        />
        <Column>
          <StepRow
            title={t(isOffline ? 'processing.formattingQueued' : 'processing.formatting')}
            subtitle={t(isOffline ? 'processing.formattingQueuedHint' : 'processing.formattingHint')}
            mark={pendingMark}
          />
          <SlowLoadContext value>{!isOffline && !isLargeText && <TextSkeleton />}</SlowLoadContext>
        </Column>
      </ListGroup>
      <WeatherAttribution readings={[weather]} />
    </>
  );
}
