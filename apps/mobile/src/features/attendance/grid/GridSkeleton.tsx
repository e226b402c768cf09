import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../ui/feedback/Skeleton';
import { Column, Row } from '../../../ui/layout/Box';
import { Separator } from '../../../ui/layout/Separator';
import { SPACING } from '../../../ui/theme/metrics';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { GridColumns, GridHeader } from './GridColumns';

const TOTAL_WIDTHS = [48, 120, 88];
const NAME_WIDTHS = [104, 88, 108, 96, 80, 100, 92];

function CellSkeleton({ widths }: { widths: number[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" paddingY="xs">
      {widths.map((width, index) => (
        <SkeletonBlock key={index} width={width * fontScale} height={14 * fontScale} />
      ))}
    </Column>
  );
}

/** Has the shape of the day's totals and of its `ShiftRow` rows. */
export function GridSkeleton(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Skeleton>
        <Row gap="md" paddingX="gutter" isWrapping style={{ paddingBottom: SPACING.md }}>
          {TOTAL_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={isLargeText ? '100%' : width} height={44} />
          ))}
        </Row>
      </Skeleton>
      <GridHeader />
      <Skeleton fill="surface">
        {NAME_WIDTHS.map((nameWidth) => (
          <Column key={nameWidth}>
            <GridColumns
              member={<CellSkeleton widths={[nameWidth, 72]} />}
              times={<CellSkeleton widths={[40]} />}
              breakTime={<CellSkeleton widths={[44]} />}
              worked={<CellSkeleton widths={[68]} />}
            />
            <Separator />
          </Column>
        ))}
      </Skeleton>
    </>
  );
}
