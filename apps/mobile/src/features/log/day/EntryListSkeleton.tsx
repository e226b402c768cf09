import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../ui/feedback/Skeleton';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';

const LAST_LINE_WIDTHS = ['62%', '84%', '48%', '70%'] as const;

/** `hasDayHeading` adds a block of the height of `DayHeader`, for use where that is missing too. */
export function EntryListSkeleton({ hasDayHeading = false }: { hasDayHeading?: boolean }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Skeleton fill="surface">
      {hasDayHeading && (
        <>
          <Column paddingX="gutter" paddingY="lg">
            <SkeletonBlock width="55%" height={24 * fontScale} />
          </Column>
          <Separator />
        </>
      )}
      {LAST_LINE_WIDTHS.map((lastLineWidth) => (
        <Column key={lastLineWidth}>
          <Column gap="sm" padding="gutter">
            <SkeletonBlock width="38%" height={18 * fontScale} />
            <SkeletonBlock width="100%" height={14 * fontScale} />
            <SkeletonBlock width={lastLineWidth} height={14 * fontScale} />
            <Row gap="sm">
              <SkeletonBlock width="36%" height={28 * fontScale} />
              <SkeletonBlock width="24%" height={28 * fontScale} />
            </Row>
          </Column>
          <Separator />
        </Column>
      ))}
    </Skeleton>
  );
}
