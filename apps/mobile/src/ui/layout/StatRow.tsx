import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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
  /** Gives each stat a line of its own, and two at a large font size. */
  hasLongValues?: boolean;
}

/** The number of characters of a label and its value that fit on one line at a large font size. */
const MAX_LINE_LENGTH = 17;

/** Returns the number of characters in the values of `stats`, weighted by the font scale. */
export function useValuesLength(stats: Stat[]): number {
  const { fontScale } = useWindowDimensions();
  return stats.map(({ value }) => value).join('').length * fontScale;
}

export function StatRow({
  stats,
  valueVariant = 'headline',
  isInset,
  fill = 'surfaceInset',
  hasLongValues = false,
}: StatRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || hasLongValues;
  const hasLongLine = stats.some(({ label, value }) => label.length + value.length > MAX_LINE_LENGTH);
  const areValuesBelow = isLargeText && (hasLongValues || hasLongLine);
  const isOneLineEach = isStacked && !areValuesBelow;
  const stackedVariant = isLargeText ? 'label' : 'headline';
  const Container = isStacked ? Column : Row;

  return (
    <Container
      gap={stats.length > 3 ? 'sm' : 'md'}
      align="stretch"
      {...(isInset && { fill, radius: 'field', padding: 'md' })}
    >
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && !isStacked && <VerticalSeparator color={isInset ? 'strongSeparator' : 'separator'} />}
          <Column
            accessible
            aria-label={`${stat.label}: ${stat.value}`}
            style={isOneLineEach ? styles.line : [styles.cell, index === stats.length - 1 && styles.lastCell]}
          >
            <Text variant="caption" color="textSecondary">
              {stat.label}
            </Text>
            <Text
              variant={isStacked ? stackedVariant : valueVariant}
              color={stat.color}
              style={isOneLineEach && styles.lineValue}
            >
              {stat.value}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  // Shrinking every cell would split the words and times of the narrow ones.
  lastCell: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  lineValue: { marginLeft: 'auto' },
});
