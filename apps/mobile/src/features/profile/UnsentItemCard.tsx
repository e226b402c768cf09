import type { Instant } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useInstantFormat } from '../../data/use-instant-format';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

interface UnsentItemCardProps {
  title: string;
  recordedAt: Instant;
  children: ReactNode;
}

export function UnsentItemCard({ title, recordedAt, children }: UnsentItemCardProps): ReactElement {
  const formatInstant = useInstantFormat();
  return (
    <Column fill="surface" radius="button" gap="sm" padding="gutter" style={{ marginTop: SPACING.sm }}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="headline">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {formatInstant(recordedAt)}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
