import { formatTime, type Photo } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RetryingImage } from '../../data/RetryingImage';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useUpload } from '../../data/use-uploads';
import type { Local } from '../../database/record-queries';
import { Icon } from '../../ui/Icon';
import { SelectionMark } from '../../ui/input/SelectionMark';
import { Touchable } from '../../ui/input/Touchable';
import { Column } from '../../ui/layout/Box';
import { RADIUS } from '../../ui/theme/metrics';
import { ColorSchemeContext } from '../../ui/theme/theme-context';
import { retryUpload } from './photo-actions';
import { ShapeLayer } from './ShapeLayer';
import { TileBadge, UploadOverlay } from './TileOverlays';
import { useThumbnailSource } from './use-thumbnail-source';
import { useUploadStatus } from './use-upload-status';

interface PhotoTileProps {
  photo: Local<Photo>;
  size: number;
  /** Makes `size` the width, and takes the height from the photo's aspect ratio. */
  isUncropped?: boolean;
  radius?: keyof typeof RADIUS;
  /** For a tile beside a label that already says that it is waiting. */
  isQueuedBadgeHidden?: boolean;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
}

const MIN_BADGED_TILE_SIZE = 100;

/** A thumbnail with its upload state. Unless the tile is a checkbox, pressing a failed upload retries it. */
export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { photo, size, isUncropped, radius, isQueuedBadgeHidden, isSelected, onPress } = props;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const upload = useUpload(photo.id);
  const status = useUploadStatus(photo.id);
  const submitRetry = useAction(() => retryUpload(runtime, photo.id));
  const isOverlayHidden = isQueuedBadgeHidden && status?.isQueued;
  const isCheckbox = isSelected !== undefined;
  const isAnnotated = photo.shapes.length > 0;
  const source = useThumbnailSource(photo.id, photo.thumbnailUrl);
  const height = isUncropped ? (size * photo.heightPx) / photo.widthPx : size;
  const labelParts = [
    t('photos.photoAt', { time: formatTime(photo.takenAt) }),
    photo.caption,
    isAnnotated && t('photos.annotated'),
    source ? status?.text : t('photos.notUploaded'),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={!onPress}
      fill="surfaceMuted"
      style={{ width: size, height, borderRadius: radius && RADIUS[radius] }}
      onPress={() => (status?.canRetry && !isCheckbox ? submitRetry.mutate() : onPress?.())}
    >
      <Column align="center" justify="center" gap="xs" style={{ height }}>
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Icon icon={source ? ImageIcon : Clock} color="border" />
        </Column>
        {source && <RetryingImage source={source} contentFit="cover" />}
        {(upload !== undefined || photo.isPending) && (
          <ShapeLayer shapes={photo.shapes} size={photo} contentFit="cover" />
        )}
        {status && !isOverlayHidden && <UploadOverlay status={status} tileSize={size} />}
        {!status && isAnnotated && size >= MIN_BADGED_TILE_SIZE && <TileBadge icon={PenLine} />}
        {isCheckbox && (
          <ColorSchemeContext value="light">
            <Column fill="surface" radius="badge" style={styles.selectionMark}>
              <SelectionMark role="checkbox" isSelected={isSelected} />
            </Column>
          </ColorSchemeContext>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selectionMark: { position: 'absolute', top: 4, right: 4 },
});
