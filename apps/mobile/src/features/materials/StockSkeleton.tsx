import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/feedback/Skeleton';
import { Column, Row } from '../../ui/layout/Box';
import { Separator } from '../../ui/layout/Separator';
import { useIsLargeText } from '../../ui/theme/theme-context';

const NAME_WIDTHS = ['62%', '78%', '50%', '70%', '56%', '74%'] as const;

/** Has the shape of `StockItemRow` rows. */
export function StockSkeleton(): ReactElement {
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  return (
    <Skeleton fill="surface">
      {NAME_WIDTHS.map((nameWidth) => (
        <Column key={nameWidth}>
          <Column gap="md" padding="gutter">
            <Row gap="md">
              <Column isFlexible gap="sm">
                <SkeletonBlock width={nameWidth} height={18 * fontScale} />
                <SkeletonBlock width="66%" height={12 * fontScale} />
                {isLargeText && <SkeletonBlock width="55%" height={18 * fontScale} />}
              </Column>
              {!isLargeText && <SkeletonBlock width={64} height={24} />}
            </Row>
            <SkeletonBlock width="100%" height={10} />
          </Column>
          <Separator />
        </Column>
      ))}
    </Skeleton>
  );
}
