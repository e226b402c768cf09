import {
  findTimesError,
  formatDay,
  formatTime,
  getLocalDay,
  getNextInstantAtLocalTime,
  type Instant,
  type Shift,
} from '@logbook/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { useCurrentMinute } from '../../data/use-now';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import { useLanguage } from '../../i18n/use-language';
import { useSuccessFeedback } from '../../ui/feedback/use-feedback';
import { TimeField } from '../../ui/input/TimeField';
import { MessageSheet } from '../../ui/sheets/MessageSheet';
import { MAX_QUOTED_NAME_LENGTH, shortenName } from '../../ui/shorten-name';
import { useDetailJoin } from '../../ui/use-detail-join';
import { useHasRole } from '../members/current-member';
import { correctShift } from './editor/correction-actions';
import { closeForgottenShift } from './shift-actions';
import { useOvertimeStart } from './use-overtime-start';

/**
 * The time starts empty, because the app never invents a check-out. A worker's answer needs a manager's confirmation,
 * and a manager's answer is stored as their correction.
 */
export function ForgottenCheckOutSheet({ shift, onClose }: { shift: Shift; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const runtime = useRuntime();
  const role = useHasRole('manager') ? 'manager' : 'worker';
  const now = useCurrentMinute();
  const formatRelativeDay = useRelativeDayFormat();
  const showSuccess = useSuccessFeedback();
  const standardEnd = useOvertimeStart(shift);
  const [outAt, setOutAt] = useState<Instant | null>(null);
  const timesError = findTimesError({ inAt: shift.inAt, outAt }, now);
  const outDayText = formatDay(getLocalDay(outAt ?? shift.inAt), 'weekdayDayMonth', language);

  const saveCheckOut = useAction(async () => {
    if (outAt === null) return;
    if (role === 'manager') {
      const reason = t('corrections.presets.forgottenCheckOut');
      await correctShift(runtime, shift.id, { inAt: shift.inAt, outAt, reason });
    } else {
      await closeForgottenShift(runtime, shift.id, outAt);
    }
    showSuccess(t(`attendance.forgotten.${role}.saved`));
    onClose();
  });

  return (
    <MessageSheet
      icon={ClockAlert}
      tone="danger"
      title={t('attendance.forgotten.title')}
      text={t(`attendance.forgotten.${role}.text`, {
        project: shortenName(shift.projectName, MAX_QUOTED_NAME_LENGTH),
        day: formatRelativeDay(shift.day),
        time: formatTime(shift.inAt),
      })}
      buttons={[
        {
          label: t(`attendance.forgotten.${role}.save`),
          isBusy: saveCheckOut.isPending,
          isDisabled: outAt === null || timesError !== undefined,
          onPress: saveCheckOut.mutate,
        },
        { label: t('common.notNow'), variant: 'neutral', onPress: onClose },
      ]}
      hasUrgentContent
      onClose={onClose}
    >
      <TimeField
        label={joinDetails([t('attendance.checkOutLabel'), outDayText])}
        value={outAt ?? standardEnd}
        isEmpty={outAt === null}
        error={timesError && t(`errors.${timesError}`)}
        onChange={(minuteOfDay) => setOutAt(getNextInstantAtLocalTime(shift.inAt, minuteOfDay))}
      />
    </MessageSheet>
  );
}
