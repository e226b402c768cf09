import { type ReactElement, useState } from 'react';
import { useAction } from '../../data/use-action';
import { Icon, type IconComponent } from '../../ui/Icon';
import { ListRow } from '../../ui/layout/ListRow';
import { OptionSheet } from '../../ui/sheets/OptionSheet';

interface PreferenceRowProps<Value extends string> {
  icon: IconComponent;
  title: string;
  options: readonly Value[];
  value: Value;
  formatOption: (value: Value) => string;
  saveValue: (value: Value) => Promise<void>;
}

export function PreferenceRow<Value extends string>({
  icon,
  title,
  options,
  value,
  formatOption,
  saveValue,
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = useAction(saveValue);

  return (
    <>
      <ListRow
        title={title}
        value={formatOption(value)}
        leading={<Icon icon={icon} color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options.map((option) => ({ value: option, title: formatOption(option) }))}
          value={value}
          onSelect={selectValue.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
