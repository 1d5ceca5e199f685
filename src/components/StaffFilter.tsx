import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant } from './Button';
import { OptionsDialog } from './OptionsDialog';
import { useStaffOptions } from './useStaffOptions';

interface StaffFilterProps {
  /** Null means all staff. */
  staffId: string | null;
  onChange(staffId: string | null): void;
  variant?: ButtonVariant;
  iconOnly?: boolean;
}

export function StaffFilter({
  staffId,
  onChange,
  variant = 'outlined',
  iconOnly,
}: StaffFilterProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('common.allStaff') },
    ...useStaffOptions(),
  ];
  const label =
    options.find(option => option.value === staffId)?.label ??
    t('common.filterByStaff');
  return (
    <>
      <Button
        variant={variant}
        icon="filter-variant"
        iconOnly={iconOnly}
        label={label}
        numberOfLines={1}
        style={styles.button}
        accessibilityLabel={`${t('common.filterByStaff')}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionsDialog
          title={t('common.filterByStaff')}
          options={options}
          selectedValue={staffId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: 240 },
});
