import { addMinutes, calculateOvertimeStart, formatTime, type Instant, type Membership } from '@logbook/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import type { Database } from '../../database/tables';
import { listMemberOpenShifts, listRelatedShifts } from './shift-queries';

interface Reminder {
  projectName: string;
  inAt: Instant;
  deliverAt: Instant;
}

const NOTIFICATION_ID = 'shift-reminder';
const REMINDER_DELAY_MIN = 2 * 60;

async function findReminder(database: Database, membership: Membership): Promise<Reminder | null> {
  const shift = (await listMemberOpenShifts(database, membership)).at(-1);
  if (!shift) return null;
  const overtimeStart = calculateOvertimeStart(shift, await listRelatedShifts(database, membership.companyId, shift));
  return { projectName: shift.projectName, inAt: shift.inAt, deliverAt: addMinutes(overtimeStart, REMINDER_DELAY_MIN) };
}

/**
 * Keeps one local notification scheduled for two hours after the standard day of the member's open shift. It follows
 * the stored shift, so a manager's check-out or correction also updates it.
 */
export function ShiftReminder(): null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { notifications, clock, errorReporter } = runtime.services;
  const { data: currentReminder } = useLocalQuery({
    key: ['shiftReminder'],
    topics: ['shift'],
    read: (database) => findReminder(database, runtime),
  });

  const { mutate: updateNotification } = useMutation({
    // The scope runs updates in order, so that a cancellation cannot overtake one that waits for the permission prompt.
    scope: { id: NOTIFICATION_ID },
    async mutationFn(reminder: Reminder | null) {
      await notifications.cancelNotification(NOTIFICATION_ID);
      if (!reminder || reminder.deliverAt <= clock.getNow()) return;
      if (!(await notifications.requestPermission(t('common.notificationChannel')))) return;
      await notifications.scheduleNotification({
        id: NOTIFICATION_ID,
        title: t('attendance.reminderTitle'),
        body: t('attendance.reminderText', { project: reminder.projectName, time: formatTime(reminder.inAt) }),
        deliverAt: reminder.deliverAt,
      });
    },
    onError: (error) => errorReporter.reportError('storage', error),
  });

  useEffect(() => {
    if (currentReminder !== undefined) updateNotification(currentReminder);
  }, [currentReminder, updateNotification]);
  return null;
}
