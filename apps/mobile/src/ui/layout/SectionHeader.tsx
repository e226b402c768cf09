import type { ReactElement, ReactNode } from 'react';
import { CountBadge } from '../feedback/CountBadge';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Row } from './Box';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  count?: number;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, count, children }: SectionHeaderProps): ReactElement {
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
      {children}
    </Row>
  );
}
