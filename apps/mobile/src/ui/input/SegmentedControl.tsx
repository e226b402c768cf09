import type { ReactElement } from 'react';
import type { IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { ChoiceChip } from './ChoiceChip';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" fill="surfaceMuted" radius="field" align="stretch" isWrapping>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          unselectedColor="textSecondary"
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
