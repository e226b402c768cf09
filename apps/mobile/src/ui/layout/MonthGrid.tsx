import { capitalizeText, type Day, formatDay, getWeekday, getWeekRange, listDays } from '@logbook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/use-language';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useIsNarrow } from '../theme/theme-context';
import { Column, Row } from './Box';

interface MonthGridProps<Item> {
  /** One item for each day of the month, in order. */
  items: Item[];
  renderCell: (item: Item) => ReactElement;
}

/** Rounded down, so that seven cells never exceed a row. */
const CELL_WIDTH_PERCENT = 14.28;
export const MONTH_CELL_PADDING = 1.5;

/** The weekday names, and under them a month in rows from Monday to Sunday. */
export function MonthGrid<Item extends { day: Day }>({ items, renderCell }: MonthGridProps<Item>): ReactElement {
  const language = useLanguage();
  // A narrow window needs a part of its gutters for seven touch targets.
  const overhang = useIsNarrow() ? SPACING.xs : MONTH_CELL_PADDING;
  const firstWeek = items[0] ? listDays(getWeekRange(items[0].day)) : [];

  return (
    <Column gap="xs" style={{ marginHorizontal: -overhang }}>
      <Row aria-hidden>
        {firstWeek.map((day) => (
          <Text key={day} variant="caption" color="textSecondary" align="center" isFlexible>
            {capitalizeText(formatDay(day, 'shortWeekday', language))}
          </Text>
        ))}
      </Row>
      <Row role="radiogroup" isWrapping>
        {items.map((item, index) => (
          <Column
            key={item.day}
            style={[styles.cell, index === 0 && { marginLeft: `${(getWeekday(item.day) - 1) * CELL_WIDTH_PERCENT}%` }]}
          >
            {renderCell(item)}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { width: `${CELL_WIDTH_PERCENT}%`, padding: MONTH_CELL_PADDING } });
