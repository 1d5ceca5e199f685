import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EVENT_KINDS, type EventFilter } from './agenda';
import { Button } from '../../components/Button';
import { DatePickerDialog } from '../../components/DatePickerDialog';
import { Pill } from '../../components/Pill';
import { StaffFilter } from '../../components/StaffFilter';
import { spacing, useLayout } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';

interface ScheduleFiltersProps {
  filter: EventFilter;
  onChangeFilter(filter: EventFilter): void;
  fromDate: IsoDate;
  onChangeDate(date: IsoDate): void;
}

export function ScheduleFilters({
  filter,
  onChangeFilter,
  fromDate,
  onChangeDate,
}: ScheduleFiltersProps) {
  const { t } = useTranslation();
  const { isShort, isWide, pagePadding } = useLayout();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  return (
    <View style={[styles.filters, (isWide || isShort) && styles.singleRow]}>
      <View style={styles.buttons}>
        {/* The wide layout chooses the date in its month overview. */}
        {!isWide && (
          <Button
            variant="outlined"
            icon="calendar-outline"
            label={t('schedule.fromDate', {
              date: formatIsoDate(fromDate, 'short'),
            })}
            onPress={() => setIsChoosingDate(true)}
          />
        )}
        <StaffFilter
          staffId={filter.staffId}
          onChange={staffId => onChangeFilter({ ...filter, staffId })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('schedule.filterByKind')}
        showsHorizontalScrollIndicator={false}
        style={{ marginRight: -pagePadding }}
        contentContainerStyle={[styles.kinds, { paddingRight: pagePadding }]}
      >
        {[null, ...EVENT_KINDS].map(kind => (
          <Pill
            key={kind ?? 'all'}
            label={t(`schedule.filters.${kind ?? 'all'}`)}
            selected={kind === filter.kind}
            onPress={() => onChangeFilter({ ...filter, kind })}
          />
        ))}
      </ScrollView>
      {isChoosingDate && (
        <DatePickerDialog
          title={t('schedule.chooseDate')}
          value={fromDate}
          onSelect={onChangeDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.md },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kinds: { gap: spacing.sm, paddingVertical: spacing.xs },
});
