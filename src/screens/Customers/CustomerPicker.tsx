import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerEditor } from './CustomerEditor';
import { CustomerResults } from './CustomerResults';
import { useCustomerSearch } from './useCustomerSearch';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import type { CustomerSummary } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { spacing } from '../../styles';

interface CustomerPickerProps {
  /** False where only an existing customer makes sense, as in a filter. */
  canCreate?: boolean;
  onSelect(customer: CustomerSummary): void;
}

/** Finds or creates a customer. It scrolls by itself, so its Sheet needs `isScrollable={false}`. */
export function CustomerPicker({
  canCreate = true,
  onSelect,
}: CustomerPickerProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useCustomerSearch(text);
  const showsEmptyState = search.result?.customers.length === 0;

  return (
    <View style={styles.picker}>
      <SearchField
        label={t('customers.search.label')}
        value={text}
        onChangeText={setText}
        autoFocus
      />
      <CustomerResults
        search={search}
        onSelect={onSelect}
        onCreate={canCreate ? () => setIsCreating(true) : undefined}
      />
      {canCreate && !showsEmptyState && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('customers.newCustomer')}
          disabled={isOffline}
          onPress={() => setIsCreating(true)}
        />
      )}
      {isCreating && (
        <CustomerEditor
          searchText={text}
          onSaved={onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.md },
});
