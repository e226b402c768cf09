import { formatTime } from '@logbook/domain';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { findLocationFix } from '../../platform/find-location-fix';
import { useSuccessFeedback } from '../../ui/feedback/use-feedback';
import { checkOut } from './shift-actions';
import { useWorkStatus } from './work-status';

/** A check-out is never blocked: without a fix within this timeout, it is saved without one. */
const FIX_TIMEOUT_MS = 4000;

export function useCheckOut(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showSuccess = useSuccessFeedback();
  const { refetch: refetchWorkStatus } = useWorkStatus();

  return useAction(async () => {
    const outAt = runtime.services.clock.getNow();
    await checkOut(runtime, { outAt, fix: await findLocationFix(runtime.services, FIX_TIMEOUT_MS) });
    // Keeps the button busy until the screen shows that the shift has ended.
    await refetchWorkStatus();
    showSuccess(t('attendance.checkedOut', { time: formatTime(outAt) }));
  });
}
