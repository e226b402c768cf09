import type { ReactElement } from 'react';
import { Row } from '../layout/Box';
import { Text } from '../Text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Row fill="selected" radius="round" justify="center" style={{ minWidth: 22, minHeight: 22, paddingHorizontal: 6 }}>
      <Text variant="caption" weight="bold" color="onSelected">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </Row>
  );
}
