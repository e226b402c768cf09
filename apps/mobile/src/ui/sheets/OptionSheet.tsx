import type { ReactElement, ReactNode } from 'react';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { BottomSheet } from './BottomSheet';

export const OPTION_LEADING_SIZE = 44;

export interface SheetOption<Value extends string> {
  value: Value;
  title: string;
  subtitle?: string;
  /** Limits `subtitle` to one line. */
  isSubtitlePreview?: boolean;
  /** A square of `OPTION_LEADING_SIZE`. */
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: SheetOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** A related row above the options. */
  firstRow?: ReactNode;
}

/** Chooses one of `options` with one tap. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
  firstRow,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <BottomSheet title={title} isList onClose={onClose}>
      <ListGroup leadingWidth={options[0]?.leading ? OPTION_LEADING_SIZE : undefined}>
        {firstRow}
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
