import {
  canConfirmationResolve,
  isCheckOutForgotten,
  isResolutionNeeded,
  isReviewNeeded,
  setCorrectedTimes,
  type Shift,
  type ShiftTimes,
} from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useCurrentMinute } from '../../../data/use-now';
import { Button } from '../../../ui/input/Button';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { CorrectionHistory } from '../CorrectionHistory';
import { ShiftStatusList } from '../ShiftStatusList';
import { useOvertimeStart } from '../use-overtime-start';
import { confirmShift, correctShift } from './correction-actions';
import { HoursPreview } from './HoursPreview';
import { ReasonField } from './ReasonField';
import type { SheetPage } from './sheet-page';
import { ShiftTimesFields } from './ShiftTimesFields';
import { useShiftPreview } from './use-shift-preview';

/** Offers to confirm a flagged `shift` as recorded, until the manager changes one of its times. */
export function useCorrectionPage(shift: Shift, onSaved: (successText: string) => void): SheetPage {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const now = useCurrentMinute();
  const suggestedOutAt = useOvertimeStart(shift);
  const [changedTimes, setChangedTimes] = useState<Partial<ShiftTimes>>({});
  const [reason, setReason] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const values = { inAt: shift.inAt, outAt: shift.outAt, ...changedTimes, reason: reason.trim() };
  const hasChanges = values.inAt !== shift.inAt || values.outAt !== shift.outAt;
  const { hours, errorText } = useShiftPreview(setCorrectedTimes(shift, values));
  const isConfirmable = isResolutionNeeded(shift, now)
    ? canConfirmationResolve(shift, shift.outAt)
    : isReviewNeeded(shift);
  const isConfirmation = isConfirmable && !hasChanges;

  function findMissingInputText(): string | undefined {
    if (values.outAt === null && isCheckOutForgotten(shift, now)) return t('corrections.checkOutMissing');
    return hasChanges ? undefined : t('corrections.nothingChanged');
  }

  const saveConfirmation = useAction(async () => {
    await confirmShift(runtime, shift);
    onSaved(t('corrections.confirm.saved'));
  });
  const saveCorrection = useAction(async () => {
    setIsSubmitted(true);
    if (errorText || findMissingInputText() || values.reason === '') return;
    await correctShift(runtime, shift.id, values);
    onSaved(t('corrections.correct.saved'));
  });

  return {
    title: t('corrections.correct.title'),
    hasUnsavedInput: hasChanges || reason !== '',
    content: (
      <>
        <ShiftStatusList shift={shift} />
        <ShiftTimesFields
          times={values}
          savedTimes={shift}
          suggestedOutAt={suggestedOutAt}
          error={errorText ?? (isSubmitted ? findMissingInputText() : undefined)}
          onChange={(changes) => setChangedTimes({ ...changedTimes, ...changes })}
        />
        {(values.outAt !== null || !isConfirmation) && <HoursPreview hours={hours} />}
        {!isConfirmation && (
          <ReasonField purpose="correct" value={reason} isSubmitted={isSubmitted} onChange={setReason} />
        )}
        {shift.corrections.length > 0 && <SectionHeader title={t('corrections.history')} />}
        <CorrectionHistory corrections={shift.corrections} />
      </>
    ),
    actions: isConfirmation ? (
      <Button
        label={t('corrections.confirm.save')}
        icon={Check}
        isBusy={saveConfirmation.isPending}
        onPress={saveConfirmation.mutate}
      />
    ) : (
      <Button label={t('corrections.correct.save')} isBusy={saveCorrection.isPending} onPress={saveCorrection.mutate} />
    ),
  };
}
