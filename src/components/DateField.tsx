import { useState } from 'react';

import { DatePickerDialog } from './DatePickerDialog';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { useClinicToday } from '../store/hooks';
import { formatIsoDate, type IsoDate } from '../utils/dates';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange(date: IsoDate): void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const currentYear = useClinicToday().slice(0, 4);
  const valueLabel =
    value === null
      ? undefined
      : formatIsoDate(
          value,
          value.startsWith(currentYear) ? 'short' : 'withYear',
        );
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueLabel={valueLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          title={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
