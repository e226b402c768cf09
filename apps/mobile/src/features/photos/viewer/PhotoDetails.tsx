import { formatDistance, type Photo } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useInstantFormat } from '../../../data/use-instant-format';
import { useUpload } from '../../../data/use-uploads';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Button } from '../../../ui/input/Button';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { shortenName } from '../../../ui/shorten-name';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { TYPOGRAPHY } from '../../../ui/theme/typography';
import { useFontScale } from '../../../ui/theme/use-scaled-font';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { useMember } from '../../members/member-queries';
import { isUploadRejected } from '../is-upload-rejected';
import { retryUpload } from '../photo-actions';
import { useUploadStatus } from '../use-upload-status';

const MAX_CAPTION_HEIGHT_FRACTION = 0.09;

/** Ends in the middle of a line, which shows that the caption continues. */
function useMaxCaptionHeight(): number {
  const windowHeight = useWindowDimensions().height;
  const lineHeight = TYPOGRAPHY.label.lineHeight * useFontScale(MAX_BAR_FONT_SCALE);
  return (Math.floor((windowHeight * MAX_CAPTION_HEIGHT_FRACTION) / lineHeight) + 0.6) * lineHeight;
}

function PositionLabel({ photo }: { photo: Photo }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (photo.offSiteDistanceM !== null) {
    const distance = formatDistance(photo.offSiteDistanceM, language);
    return <StatusLabel color="warning" icon={MapPinOff} text={t('photos.offSite', { distance })} />;
  }
  return photo.lat === null ? null : <StatusLabel color="success" icon={MapPinCheck} text={t('photos.onSite')} />;
}

function UploadLabel({ photo }: { photo: Photo }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const upload = useUpload(photo.id);
  const status = useUploadStatus(photo.id);
  const submitRetry = useAction(() => retryUpload(runtime, photo.id));

  if (!upload && photo.uploadState === 'queued')
    return <StatusLabel color="info" icon={Clock} text={t('photos.notUploaded')} />;
  if (!status) return null;
  if (isUploadRejected(upload)) {
    return <StatusLabel color={status.tone} icon={status.icon} text={t('photos.invalid')} />;
  }
  if (!status.canRetry) return <StatusLabel color={status.tone} icon={status.icon} text={status.text} />;
  return <Button label={status.text} icon={status.icon} variant="danger" size="small" onPress={submitRetry.mutate} />;
}

/** The caption, author, capture time, position and upload state. A long caption scrolls. */
export function PhotoDetails({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const maxCaptionHeight = useMaxCaptionHeight();
  const [captionHeight, setCaptionHeight] = useState(0);
  const formatInstant = useInstantFormat();
  const joinDetails = useDetailJoin();
  const authorName = useMember(photo.uid)?.displayName;
  const timeText = formatInstant(photo.takenAt);

  return (
    <Column gap="sm" justify="flex-end" style={styles.content}>
      {photo.caption !== null && (
        <Column>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            style={{ flexGrow: 0, maxHeight: maxCaptionHeight }}
            onContentSizeChange={(_width, height) => setCaptionHeight(height)}
          >
            <Text variant="label" selectable>
              {photo.caption}
            </Text>
          </ScrollView>
          {captionHeight > maxCaptionHeight && <Separator />}
        </Column>
      )}
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="detail" color="textSecondary">
          {joinDetails([authorName && shortenName(authorName), timeText])}
        </Text>
        <PositionLabel photo={photo} />
      </Row>
      <UploadLabel photo={photo} />
      {photo.isSigned && <StatusLabel icon={Lock} text={t('signing.signedPhoto')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The minimum height fits a caption, so that the photo does not move between pages with and without one.
  content: { minHeight: 56, paddingBottom: SPACING.xs },
});
