import { formatShiftTimes, listOverlappingShifts, setShiftFlags, type Shift } from '@logbook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useLanguage } from '../../../i18n/use-language';
import { Button } from '../../../ui/input/Button';
import { OptionCard } from '../../../ui/input/OptionCard';
import { Column } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { useRelatedShifts } from '../shift-queries';
import { useShiftStatuses } from '../use-shift-statuses';
import { keepShift } from './correction-actions';
import type { SheetPage } from './sheet-page';

/** Returns `undefined` unless another shift overlaps `shift`. Several duplicates are resolved one pair at a time. */
export function useDuplicatePage(
  shift: Shift,
  onSaved: (successText: string) => void,
  onEditTimes: () => void,
): SheetPage | undefined {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const runtime = useRuntime();
  const { getPrimaryStatus } = useShiftStatuses();
  const [otherShift] = listOverlappingShifts(shift, useRelatedShifts(shift).data ?? []);
  const [isOtherKept, setIsOtherKept] = useState(shift.flags.includes('overlap'));

  const saveChoice = useAction(async ({ kept, duplicate }: { kept: Shift; duplicate: Shift }) => {
    await keepShift(runtime, kept, duplicate.id);
    onSaved(t('corrections.duplicate.saved'));
  });
  if (!otherShift) return undefined;

  const choice = isOtherKept ? { kept: otherShift, duplicate: shift } : { kept: shift, duplicate: otherShift };
  const explanation = (
    <Column paddingY="xs">
      <Text color="textSecondary">{t('corrections.duplicate.text')}</Text>
    </Column>
  );
  return {
    title: t('corrections.duplicate.title'),
    content: (
      <>
        {!isLargeText && explanation}
        {[otherShift, shift].map((option) => {
          const status = getPrimaryStatus(setShiftFlags(option, { overlap: false }));
          return (
            <OptionCard
              key={option.id}
              icon={status.icon}
              title={formatShiftTimes(option, language)}
              description={`${status.text}\n${option.projectName}`}
              isSelected={option === choice.kept}
              onSelect={() => setIsOtherKept(option === otherShift)}
            />
          );
        })}
        {isLargeText && explanation}
      </>
    ),
    actions: (
      <>
        <Button
          label={t('corrections.duplicate.save')}
          isBusy={saveChoice.isPending}
          onPress={() => saveChoice.mutate(choice)}
        />
        <Button label={t('corrections.duplicate.editTimes')} variant="neutral" onPress={onEditTimes} />
      </>
    ),
  };
}
