import { capitalizeText, type Day, type DayActivity, formatDay, getDayStatus } from '@logbook/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/use-language';
import { Touchable } from '../../../ui/input/Touchable';
import { Column } from '../../../ui/layout/Box';
import { MONTH_CELL_PADDING } from '../../../ui/layout/MonthGrid';
import { Text } from '../../../ui/Text';
import { RADIUS } from '../../../ui/theme/metrics';
import { DayMark } from './DayMark';

interface DayCellProps {
  activity: DayActivity;
  today: Day;
  /** A `week` cell also names its weekday. */
  variant: 'week' | 'month';
  isSelected: boolean;
  onSelect: (day: Day) => void;
}

const MONTH_FILL_BY_STATUS = {
  signed: 'successMuted',
  unsigned: 'surfaceInset',
  missing: 'warningMuted',
  empty: 'surface',
} as const;

/** Formats the state of a day in words, such as `2 záznamy, podpísaný`. */
export function formatDayActivity(activity: DayActivity, today: Day, t: TFunction): string {
  const status = getDayStatus(activity, today);
  const statusText = t(`log.dayStatuses.${status}`);
  return activity.entryCount === 0
    ? statusText
    : `${t('log.entryCount', { count: activity.entryCount })}, ${statusText}`;
}

export function DayCell({ activity, today, variant, isSelected, onSelect }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { day } = activity;
  const status = getDayStatus(activity, today);
  const fill = variant === 'week' ? 'background' : MONTH_FILL_BY_STATUS[status];
  const color = status === 'empty' ? 'textSecondary' : 'text';

  return (
    <Touchable
      role="radio"
      label={`${formatDay(day, 'weekdayDayMonth', language)}, ${formatDayActivity(activity, today, t)}`}
      aria-checked={isSelected}
      disabled={day > today}
      style={[styles.target, styles[variant]]}
      onPress={() => onSelect(day)}
    >
      <Column fill={isSelected ? 'selected' : fill} radius="field" align="center" style={styles.content}>
        {variant === 'week' && (
          <Text variant="caption" color={isSelected ? 'onSelected' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
            {capitalizeText(formatDay(day, 'shortWeekday', language))}
          </Text>
        )}
        <Text
          variant="headline"
          weight={status !== 'empty' || isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onSelected' : color}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(-2))}
        </Text>
        <DayMark status={status} isSelected={isSelected} />
      </Column>
    </Touchable>
  );
}

// The target includes the gap between cells, so that seven 48-point targets fit a 360-point window.
const styles = StyleSheet.create({
  target: { borderRadius: RADIUS.field, overflow: 'hidden' },
  week: { flex: 1, paddingHorizontal: 1 },
  month: { marginHorizontal: -MONTH_CELL_PADDING, paddingHorizontal: MONTH_CELL_PADDING },
  content: { paddingTop: 6, paddingBottom: 4 },
});
