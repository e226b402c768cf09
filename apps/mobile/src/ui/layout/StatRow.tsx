import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { Column, Row } from './Box';
import { VerticalSeparator } from './Separator';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatRowProps {
  stats: Stat[];
  valueVariant?: 'title' | 'headline';
  /** Draws the row on its own fill, for use on a surface. */
  isInset?: boolean;
  /** The fill of an inset row. Pass `surface` on the screen's background. */
  fill?: 'surfaceInset' | 'surface';
}

export function StatRow({
  stats,
  valueVariant = 'headline',
  isInset,
  fill = 'surfaceInset',
}: StatRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;

  return (
    <Container gap="md" align="stretch" {...(isInset && { fill, radius: 'field', padding: 'md' })}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && !isLargeText && <VerticalSeparator />}
          <Column
            accessible
            aria-label={`${stat.label}: ${stat.value}`}
            style={isLargeText ? styles.line : styles.cell}
          >
            <Text variant="caption" color="textSecondary">
              {stat.label}
            </Text>
            <Text variant={valueVariant} color={stat.color}>
              {stat.value}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
