import type { ReactElement, ReactNode } from 'react';
import { CountBadge } from '../feedback/CountBadge';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { Row } from './Box';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  count?: number;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, count, children }: SectionHeaderProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row
      justify="space-between"
      isWrapping={count === undefined}
      style={{ columnGap: SPACING.sm, paddingTop: SPACING.sm }}
    >
      <Text variant="headline" role="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" weight="semiBold" color="textSecondary">
          {detail}
        </Text>
      )}
      {count !== undefined && <CountBadge count={count} />}
      {children && <Row paddingY={isLargeText ? 'sm' : undefined}>{children}</Row>}
    </Row>
  );
}
