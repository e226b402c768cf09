import { addDays, type Tool } from '@logbook/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useToday } from '../../../data/use-now';
import { Button } from '../../../ui/input/Button';
import { ChoiceChip } from '../../../ui/input/ChoiceChip';
import { ChoiceGrid } from '../../../ui/input/ChoiceGrid';
import { DayField } from '../../../ui/input/DayField';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';
import { updateTool } from '../tool-actions';

const PRESET_DAY_COUNTS = [1, 3, 7, 30];
const DEFAULT_DAY_COUNT = 7;

export function ExtendRentalSheet({ tool, onClose }: { tool: Tool; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const baseDay = tool.rentalEnd !== null && tool.rentalEnd > today ? tool.rentalEnd : today;
  const [rentalEnd, setRentalEnd] = useState(addDays(baseDay, DEFAULT_DAY_COUNT));
  const isExtension = tool.rentalEnd === null || rentalEnd > tool.rentalEnd;
  const extendRental = useAction(() => updateTool(runtime, tool, { rentalEnd }).then(onClose));

  return (
    <BottomSheet
      title={t('tools.extendRental')}
      subtitle={tool.name}
      actions={
        <Button
          label={t('tools.extendRental')}
          isDisabled={!isExtension}
          isBusy={extendRental.isPending}
          onPress={extendRental.mutate}
        />
      }
      onClose={onClose}
    >
      {baseDay === today && (
        <Text variant="detail" color="textSecondary">
          {t('tools.countedFromToday')}
        </Text>
      )}
      <ChoiceGrid hasShortLabels>
        {PRESET_DAY_COUNTS.map((count) => (
          <ChoiceChip
            key={count}
            label={t('tools.addedDays', { count })}
            isSelected={rentalEnd === addDays(baseDay, count)}
            onPress={() => setRentalEnd(addDays(baseDay, count))}
          />
        ))}
      </ChoiceGrid>
      <DayField
        label={t('tools.rentalEnd')}
        value={rentalEnd}
        error={isExtension ? undefined : t('tools.notAnExtension')}
        onChange={setRentalEnd}
      />
    </BottomSheet>
  );
}
