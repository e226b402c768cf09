import { addDays, type ToolFields } from '@logbook/domain';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../data/use-now';
import { DayField } from '../../../ui/input/DayField';
import { SegmentedControl } from '../../../ui/input/SegmentedControl';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { SectionHeader } from '../../../ui/layout/SectionHeader';

const DEFAULT_RENTAL_DAY_COUNT = 7;

export function RentalFields({ control }: { control: Control<ToolFields> }): ReactElement {
  const { t } = useTranslation();
  const defaultEnd = addDays(useToday(), DEFAULT_RENTAL_DAY_COUNT);
  const { value: isRented, onChange: setIsRented } = useController({ control, name: 'rented' }).field;
  const { value: rentalEnd, onChange: setRentalEnd } = useController({ control, name: 'rentalEnd' }).field;
  const ownership = isRented ? 'rented' : 'owned';

  function selectOwnership(selectedOwnership: typeof ownership): void {
    if (selectedOwnership === ownership) return;
    setIsRented(selectedOwnership === 'rented');
    setRentalEnd(selectedOwnership === 'rented' ? defaultEnd : null);
  }

  return (
    <>
      <SectionHeader title={t('tools.ownership')} />
      <SegmentedControl
        options={[
          { value: 'owned', label: t('tools.sections.owned') },
          { value: 'rented', label: t('tools.sections.rented') },
        ]}
        value={ownership}
        onChange={selectOwnership}
      />
      {isRented && (
        <ListGroup>
          <ListRow
            title={t('tools.hasRentalEnd')}
            selection={{ role: 'checkbox', isSelected: rentalEnd !== null }}
            onPress={() => setRentalEnd(rentalEnd === null ? defaultEnd : null)}
          />
        </ListGroup>
      )}
      {rentalEnd !== null && <DayField label={t('tools.rentalEnd')} value={rentalEnd} onChange={setRentalEnd} />}
    </>
  );
}
