import { type Coordinates, formatDistance, formatSiteAddress } from '@logbook/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Move from 'lucide-react-native/icons/move';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { usePlatform } from '../../../platform/platform-context';
import { Notice } from '../../../ui/feedback/Notice';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/metrics';
import { MaxFontScaleContext, useIsLargeText } from '../../../ui/theme/theme-context';
import { MyLocationButton } from './MyLocationButton';
import { RadiusSlider } from './RadiusSlider';
import { SitePin } from './SitePin';

interface SiteMapPickerProps {
  /** `null` until the user has placed the pin. */
  pin: Coordinates | null;
  radiusM: number;
  onPinChange: (pin: Coordinates) => void;
  onRadiusChange: (radiusM: number) => void;
}

const SLOVAKIA_CENTER: Coordinates = { lat: 48.7, lng: 19.7 };
const MAP_HEIGHT = 200;

export function SiteMapPicker({ pin, radiusM, onPinChange, onRadiusChange }: SiteMapPickerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const { SiteMap } = usePlatform().views;
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const coordinates = pin && formatSiteAddress({ ...pin, address: '' });

  return (
    <Column fill="surface" radius="button" style={styles.card}>
      {hasLoadFailed && (
        <Notice
          icon={CloudOff}
          title={t('projects.mapUnavailable')}
          text={
            pin ? `${t('projects.pinKept')}\n${t('projects.coordinates', { coordinates })}` : t('projects.locationHint')
          }
        />
      )}
      <Column fill="surfaceMuted" style={{ height: MAP_HEIGHT }}>
        <SiteMap
          center={pin ?? SLOVAKIA_CENTER}
          radiusM={pin && radiusM}
          onCenterChange={onPinChange}
          onLoadError={() => setHasLoadFailed(true)}
        />
        <SitePin />
        {!hasLoadFailed && (
          <Row fill="surface" radius="badge" paddingX="sm" paddingY="xs" style={styles.hint}>
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <StatusLabel color="text" icon={Move} text={t('projects.moveMap')} />
            </MaxFontScaleContext>
          </Row>
        )}
        <Column style={styles.locationButton}>
          <MyLocationButton onLocate={onPinChange} />
        </Column>
      </Column>
      <Column gap="md" paddingX="gutter" paddingY="md">
        <Row gap="sm" isWrapping={isLargeText}>
          <Column style={isLargeText ? { width: '100%' } : { flex: 1 }}>
            <Text variant="label">{t('projects.radius')}</Text>
            <Text variant="detail" color="textSecondary">
              {t('projects.radiusHint')}
            </Text>
          </Column>
          <Text variant="largeTitle" aria-live="polite">
            {formatDistance(radiusM, language)}
          </Text>
        </Row>
        <RadiusSlider radiusM={radiusM} onChange={onRadiusChange} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', marginTop: SPACING.xs },
  hint: {
    position: 'absolute',
    left: 10,
    bottom: 10,
    maxWidth: '75%',
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  locationButton: { position: 'absolute', right: 10, bottom: 10 },
});
