import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { FieldProps } from '../../components/Field';
import { type Option, OptionsDialog } from '../../components/OptionsDialog';
import { PickerField } from '../../components/PickerField';
import { TextField } from '../../components/TextField';
import { useListProcedureTypesQuery } from '../../services/api';

/** No procedure type has an empty name. */
const OTHER_OPTION = '';

interface ProcedureFieldProps extends Omit<FieldProps, 'label'> {
  value: string;
  /** `defaultDurationMin` is undefined for a typed name. */
  onChange(name: string, defaultDurationMin?: number): void;
}

/** One of the clinic's procedure types, or any typed name. */
export function ProcedureField({
  value,
  onChange,
  ...fieldProps
}: ProcedureFieldProps) {
  const { t } = useTranslation();
  const { data: procedureTypes = [], isLoading } = useListProcedureTypesQuery();
  const [isOpen, setIsOpen] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const label = t('appointments.procedure');
  const hasChoices = isLoading || procedureTypes.length > 0;
  const options: Option<string>[] = [
    ...procedureTypes.map(({ name, default_duration_min }) => ({
      value: name,
      label: name,
      detail: t('common.minutes', { count: default_duration_min }),
    })),
    {
      value: OTHER_OPTION,
      label: t('appointments.otherProcedure'),
      detail: t('appointments.otherProcedureDetail'),
    },
  ];

  function selectOption(name: string) {
    const procedureType = procedureTypes.find(type => type.name === name);
    setIsTyping(!procedureType);
    if (procedureType) {
      onChange(name, procedureType.default_duration_min);
    }
  }

  return (
    <>
      {hasChoices && !isTyping ? (
        <PickerField
          {...fieldProps}
          label={label}
          valueLabel={value || undefined}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <TextField
          {...fieldProps}
          label={label}
          placeholder={t('appointments.procedurePlaceholder')}
          autoFocus={isTyping}
          selectTextOnFocus
          value={value}
          onChangeText={name => onChange(name)}
          trailing={
            hasChoices && (
              <Button
                variant="text"
                icon="chevron-down"
                iconOnly
                label={t('appointments.chooseProcedure')}
                onPress={() => setIsOpen(true)}
              />
            )
          }
        />
      )}
      {isOpen && (
        <OptionsDialog
          title={label}
          options={options}
          selectedValue={value || null}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
