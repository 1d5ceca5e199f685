import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BoardFilter } from './boardView';
import { useBoardLayout } from './useBoardLayout';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { useStaffOptions } from '../../components/useStaffOptions';

interface FilterBarProps {
  filter: BoardFilter;
  onChange(filter: BoardFilter): void;
}

/** The search field, and the staff filter where the header has no space to name it. */
export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { hasMenu, hasSidebar } = useBoardLayout();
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
          {hasMenu && (
            <Button
              variant="text"
              label={t('common.close')}
              accessibilityLabel={t('today.closeSearch')}
              onPress={() => onChange({ ...filter, name: null })}
            />
          )}
        </View>
      )}
      {filter.staffId !== null && !hasSidebar && (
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
