import type { ReactElement, ReactNode } from 'react';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value extends string> {
  title: string;
  options: { value: Value; title: string; subtitle?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Chooses one of `options` with one tap. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} isList onClose={onClose}>
      <ListGroup>
        {options.map(({ value: optionValue, ...row }) => (
          <ListRow
            key={optionValue}
            {...row}
            selection={{ role: 'radio', isSelected: optionValue === value }}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
