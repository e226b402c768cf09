import { addDays, capitalizeText, type Day } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../../data/use-now';
import { usePullToRefresh } from '../../../data/use-pull-to-refresh';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { useWeekdayFormat } from '../../../data/use-weekday-format';
import { Skeleton, SkeletonBlock } from '../../../ui/feedback/Skeleton';
import { Column, Row, Square } from '../../../ui/layout/Box';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { useBottomPadding } from '../../../ui/layout/use-bottom-padding';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import type { PhotoPage } from '../photo-lists';
import { PhotoTile } from '../PhotoTile';
import { type GridRow, listGridRows } from './grid-rows';

const TILE_GAP = 3;
const SKELETON_TILE_COUNT = 12;

/** A large font size needs wider tiles for their upload status. */
function useColumnCount(): number {
  return useIsLargeText() ? 2 : 3;
}

function useTileSize(): number {
  const columnCount = useColumnCount();
  return (useWindowDimensions().width - (columnCount - 1) * TILE_GAP) / columnCount;
}

function GridDayHeader({ day, photoCount }: { day: Day; photoCount: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const formatRelativeDay = useRelativeDayFormat();
  const formatWithWeekday = useWeekdayFormat();
  const dayText = formatWithWeekday(day);
  const isRecent = day === today || day === addDays(today, -1);

  return (
    <Column paddingX="gutter" paddingY="sm">
      <SectionHeader
        title={capitalizeText(isRecent ? `${formatRelativeDay(day)}, ${dayText}` : dayText)}
        detail={t('photos.count', { count: photoCount })}
      />
    </Column>
  );
}

export function PhotoGridSkeleton(): ReactElement {
  const { fontScale } = useWindowDimensions();
  const size = Math.floor(useTileSize());
  return (
    <Skeleton>
      <Column padding="gutter">
        <SkeletonBlock width="55%" height={18 * fontScale} />
      </Column>
      <Row isWrapping style={styles.row}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Square key={index} size={size} fill="surfaceMuted" />
        ))}
      </Row>
    </Skeleton>
  );
}

export function PhotoGrid({ pages, onEndReached }: { pages: PhotoPage[]; onEndReached: () => void }): ReactElement {
  const columnCount = useColumnCount();
  const navigation = useNavigation();
  const refresh = usePullToRefresh();
  const paddingBottom = useBottomPadding();
  const size = useTileSize();
  const rows = useMemo(() => listGridRows(pages, columnCount), [pages, columnCount]);

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'header') return <GridDayHeader day={row.day} photoCount={row.photoCount} />;
    return (
      <Row style={styles.row}>
        {/* A key by column lets FlashList recycle the tiles of a row. */}
        {row.photos.map((photo, columnIndex) => (
          <PhotoTile
            key={columnIndex}
            photo={photo}
            size={size}
            onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, projectId: photo.projectId })}
          />
        ))}
      </Row>
    );
  }

  return (
    <FlashList
      {...refresh}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});
