import { formatDay, formatDuration, formatSexagesimal, type Instant, isResolutionNeeded } from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Touchable } from '../../../ui/input/Touchable';
import { Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/metrics';
import { ICON_BY_ABSENCE_KIND } from '../absences/absence-icons';
import type { CalendarDay } from './member-month';

interface CalendarCellProps {
  calendarDay: CalendarDay;
  now: Instant;
  isSelected: boolean;
  onPress: () => void;
}

interface CellState {
  fill: ColorName;
  color: ColorName;
  /** Replaces the hours. */
  icon?: IconComponent;
  description?: string;
}

export function CalendarCell({ calendarDay, now, isSelected, onPress }: CalendarCellProps): ReactElement {
  const { t } = useTranslation();
  const { day, shifts, absence, workedMin, overtimeMin } = calendarDay;
  const dayText = formatDay(day, 'weekdayDayMonth', useLanguage());

  function getCellState(): CellState {
    if (shifts.some((shift) => isResolutionNeeded(shift, now))) {
      return { fill: 'dangerMuted', color: 'danger', icon: ClockAlert, description: t('attendance.unresolved') };
    }
    if (overtimeMin > 0) return { fill: 'infoMuted', color: 'info', description: t('attendance.overtimeDay') };
    if (workedMin > 0) return { fill: 'surface', color: 'text' };
    if (shifts.some((shift) => shift.status === 'open')) {
      return { fill: 'surface', color: 'success', icon: Timer, description: t('attendance.running') };
    }
    if (!absence) return { fill: 'transparent', color: 'text' };
    const description = t(`absences.kinds.${absence.kind}`);
    return { fill: 'surfaceMuted', color: 'text', icon: ICON_BY_ABSENCE_KIND[absence.kind], description };
  }

  const state = getCellState();
  const color = isSelected ? 'onSelected' : state.color;
  return (
    <Touchable
      role="radio"
      label={[dayText, workedMin > 0 && formatDuration(workedMin), state.description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      fill={isSelected ? 'selected' : state.fill}
      style={{ minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.xs, alignItems: 'center', borderRadius: RADIUS.field }}
      onPress={onPress}
    >
      <Row style={{ gap: 2, minHeight: 20 }}>
        <Text variant="caption" color={isSelected ? color : 'textSecondary'}>
          {Number(day.slice(-2))}
        </Text>
        {overtimeMin > 0 && <Icon icon={CirclePlus} size={14} color={color} />}
      </Row>
      {state.icon && <Icon icon={state.icon} size={18} color={color} />}
      {!state.icon && (workedMin > 0 || isSelected) && (
        <Text variant="control" weight="bold" color={color} maxFontSizeMultiplier={1.15}>
          {workedMin > 0 ? formatSexagesimal(workedMin) : '–'}
        </Text>
      )}
    </Touchable>
  );
}
