import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Column, Row, Square } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme/metrics';
import { ColorSchemeContext, useIsLargeText } from '../../ui/theme/theme-context';
import type { UploadStatus } from './use-upload-status';

const MIN_LABELLED_TILE_SIZE = 100;
const MAX_NARROW_TILE_FONT_SCALE = 1.15;

/** The photo grid has wider tiles at a large font size. */
function useMaxFontScale(): number {
  return useIsLargeText() ? MAX_BAR_FONT_SCALE : MAX_NARROW_TILE_FONT_SCALE;
}

export function TileBadge({ icon, text }: { icon: IconComponent; text?: string }): ReactElement {
  const maxFontScale = useMaxFontScale();
  return (
    <Row fill="panel" radius="badge" gap="xs" style={styles.badge}>
      <Icon icon={icon} size={15} color="onPanel" />
      {text !== undefined && (
        <Text variant="caption" color="onPanel" maxFontSizeMultiplier={maxFontScale}>
          {text}
        </Text>
      )}
    </Row>
  );
}

/** Shows `status` over a tile of `tileSize`. A small tile gets only the icon. */
export function UploadOverlay({ status, tileSize }: { status: UploadStatus; tileSize: number }): ReactElement {
  const maxFontScale = useMaxFontScale();
  const text = tileSize >= MIN_LABELLED_TILE_SIZE ? status.shortText : undefined;

  if (status.tone !== 'danger') {
    return (
      <>
        <TileBadge icon={status.icon} text={text} />
        {status.percentage !== undefined && (
          <Column fill="scrim" style={styles.progressTrack}>
            <Column isFlexible fill="accent" style={{ width: `${status.percentage}%` }} />
          </Column>
        )}
      </>
    );
  }

  // The overlay lies on the photo, so its colours are the same in both themes.
  return (
    <ColorSchemeContext value="light">
      <Column fill="panel" style={[StyleSheet.absoluteFill, { opacity: 0.78 }]} />
      <Square size={text === undefined ? 36 : 48} fill="danger" radius="round">
        <Icon icon={status.icon} color="onPanel" />
      </Square>
      {text !== undefined && (
        <Text
          variant="detail"
          weight="semiBold"
          color="onPanel"
          align="center"
          maxFontSizeMultiplier={maxFontScale}
          style={styles.failureText}
        >
          {text}
        </Text>
      )}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', left: 6, bottom: 8, minHeight: 26, paddingHorizontal: 6 },
  failureText: { paddingHorizontal: SPACING.sm },
  progressTrack: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
