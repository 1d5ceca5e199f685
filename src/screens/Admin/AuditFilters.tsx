import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DatePickerDialog } from '../../components/DatePickerDialog';
import { OptionsDialog } from '../../components/OptionsDialog';
import { Sheet } from '../../components/Sheet';
import {
  type CustomerSummary,
  useListMembershipsQuery,
} from '../../services/api';
import { spacing } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';
import { CustomerPicker } from '../Customers';

export interface AuditFilter {
  customer?: CustomerSummary;
  staffId?: string;
  date?: IsoDate;
}

const FILTER_ICONS = {
  customer: 'account-outline',
  staffId: 'badge-account-outline',
  date: 'calendar-outline',
} as const;

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

/** One button per filter. It opens the picker while unset, and clears the filter while set. */
export function AuditFilters({ filter, onChange }: AuditFiltersProps) {
  const { t } = useTranslation();
  // Revoked members are included, unlike in StaffFilter, because their entries remain.
  const { data: memberships = [] } = useListMembershipsQuery();
  const [pickerName, setPickerName] = useState<keyof AuditFilter>();
  const closePicker = () => setPickerName(undefined);

  function applyFilter(change: AuditFilter) {
    closePicker();
    onChange({ ...filter, ...change });
  }

  function renderButton(
    name: keyof AuditFilter,
    valueLabel: string | undefined,
  ) {
    return valueLabel === undefined ? (
      <Button
        variant="outlined"
        icon={FILTER_ICONS[name]}
        label={t(`admin.auditLog.filters.${name}`)}
        onPress={() => setPickerName(name)}
      />
    ) : (
      <Button
        icon="close"
        label={valueLabel}
        accessibilityLabel={t('admin.auditLog.clearFilter', {
          value: valueLabel,
        })}
        onPress={() => applyFilter({ [name]: undefined })}
        style={styles.activeFilter}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderButton('customer', filter.customer?.name)}
      {renderButton(
        'staffId',
        memberships.find(({ id }) => id === filter.staffId)?.display_name,
      )}
      {renderButton(
        'date',
        filter.date && formatIsoDate(filter.date, 'withYear'),
      )}
      {pickerName === 'customer' && (
        <Sheet
          title={t('admin.auditLog.filterByCustomer')}
          isScrollable={false}
          onClose={closePicker}
        >
          <CustomerPicker
            canCreate={false}
            onSelect={customer => applyFilter({ customer })}
          />
        </Sheet>
      )}
      {pickerName === 'staffId' && (
        <OptionsDialog
          title={t('common.filterByStaff')}
          options={memberships.map(({ id, display_name, role, is_active }) => ({
            value: id,
            label: display_name,
            detail: is_active
              ? t(`common.roles.${role}`)
              : t('admin.staff.revoked'),
          }))}
          onSelect={staffId => applyFilter({ staffId })}
          onClose={closePicker}
        />
      )}
      {pickerName === 'date' && (
        <DatePickerDialog
          title={t('admin.auditLog.filterByDate')}
          value={null}
          onSelect={date => applyFilter({ date })}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  activeFilter: { maxWidth: '100%' },
});
