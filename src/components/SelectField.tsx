import { useState } from 'react';

import type { FieldProps } from './Field';
import { type Option, OptionsDialog } from './OptionsDialog';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionsDialog
          title={fieldProps.label}
          options={options}
          selectedValue={value ?? null}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
