import type { ReactElement } from 'react';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const size = useIsLargeText() ? 28 : 22;
  if (count === 0) return null;
  return (
    <Row
      fill="selected"
      radius="round"
      justify="center"
      style={{ minWidth: size, minHeight: size, paddingHorizontal: 6 }}
    >
      <Text variant="caption" weight="bold" color="onSelected" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </Row>
  );
}
