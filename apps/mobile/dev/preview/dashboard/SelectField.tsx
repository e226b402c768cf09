import type { ReactElement } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly (readonly [value: NoInfer<Value>, label: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  function handleSelect(selectedIndex: number): void {
    const option = options[selectedIndex];
    if (option) onChange(option[0]);
  }

  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => handleSelect(event.target.selectedIndex)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
