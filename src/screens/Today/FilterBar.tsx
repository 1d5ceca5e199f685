import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardFilter } from './boardView';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useStaffOptions } from '../../components/useStaffOptions';
import { useLayout } from '../../styles';

interface FilterBarProps {
  filter: BoardFilter;
  onChange(filter: BoardFilter): void;
}

/** The search field, and the staff filter where the header has no space to name it. */
export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { isCompact, isShort, isWide } = useLayout();
  const staffName = useStaffOptions().find(
    option => option.value === filter.staffId,
  )?.label;
  return (
    <>
      {filter.name !== null && (
        <View style={[styles.bar, styles.search]}>
          <View style={styles.field}>
            <SearchField
              autoFocus
              label={t('today.findByName')}
              value={filter.name}
              onChangeText={name => onChange({ ...filter, name })}
            />
          </View>
          {(isCompact || isShort) && (
            <Button
              variant="text"
              label={t('common.close')}
              accessibilityLabel={t('today.closeSearch')}
              onPress={() => onChange({ ...filter, name: null })}
            />
          )}
        </View>
      )}
      {filter.staffId !== null && (!isWide || isShort) && (
        <View style={styles.bar}>
          <Notice
            tone="primary"
            icon="filter-variant"
            message={staffName ?? t('common.filterByStaff')}
            action={{
              label: t('common.allStaff'),
              onPress: () => onChange({ ...filter, staffId: null }),
            }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: 10 },
  search: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
});
