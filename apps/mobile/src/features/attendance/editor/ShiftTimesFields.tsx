import {
  addDays,
  formatTime,
  getInstantAtLocalTime,
  getLocalDay,
  getLocalMinuteOfDay,
  type Instant,
  type ShiftTimes,
} from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../ui/input/FieldFrame';
import { SelectionMark } from '../../../ui/input/SelectionMark';
import { TimeField } from '../../../ui/input/TimeField';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row } from '../../../ui/layout/Box';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';

interface ShiftTimesFieldsProps {
  times: ShiftTimes;
  /** Each is shown under its field while the field differs from it. */
  savedTimes?: ShiftTimes;
  /** Where the picker of a missing check-out starts. */
  suggestedOutAt: Instant;
  error: string | undefined;
  onChange: (changes: { inAt?: Instant; outAt?: Instant }) => void;
}

function SavedTime({ instant }: { instant: Instant | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="detail" color="textSecondary">
      {instant === null ? t('corrections.savedTimeMissing') : t('corrections.savedTime', { time: formatTime(instant) })}
    </Text>
  );
}

/** A check-out moves to the next day only through the checkbox, so that a mistyped time never becomes a 23 h shift. */
export function ShiftTimesFields({
  times: { inAt, outAt },
  savedTimes,
  suggestedOutAt,
  error,
  onChange,
}: ShiftTimesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const day = getLocalDay(inAt);
  const isNextDay = getLocalDay(outAt ?? suggestedOutAt) > day;

  function changeCheckOut(minuteOfDay: number, isOnNextDay: boolean): void {
    onChange({ outAt: getInstantAtLocalTime(isOnNextDay ? addDays(day, 1) : day, minuteOfDay) });
  }

  return (
    <>
      <ControlRow>
        <Column gap="xs">
          <TimeField
            label={t('attendance.checkInLabel')}
            value={inAt}
            onChange={(minuteOfDay) => onChange({ inAt: getInstantAtLocalTime(day, minuteOfDay) })}
          />
          {savedTimes && savedTimes.inAt !== inAt && <SavedTime instant={savedTimes.inAt} />}
        </Column>
        <Column gap="xs">
          <TimeField
            label={t('attendance.checkOutLabel')}
            value={outAt ?? suggestedOutAt}
            isEmpty={outAt === null}
            onChange={(minuteOfDay) =>
              changeCheckOut(minuteOfDay, isNextDay && minuteOfDay <= getLocalMinuteOfDay(inAt))
            }
          />
          {savedTimes && savedTimes.outAt !== outAt && <SavedTime instant={savedTimes.outAt} />}
        </Column>
      </ControlRow>
      <FieldError text={error} />
      {outAt !== null && (isNextDay || outAt <= inAt) && (
        <Touchable
          role="checkbox"
          label={t('corrections.nextDay')}
          aria-checked={isNextDay}
          onPress={() => changeCheckOut(getLocalMinuteOfDay(outAt), !isNextDay)}
        >
          <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
            <SelectionMark role="checkbox" isSelected={isNextDay} />
            <Text variant="label">{t('corrections.nextDay')}</Text>
          </Row>
        </Touchable>
      )}
    </>
  );
}
