import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { CustomerEditor } from './CustomerEditor';
import { CustomerResults } from './CustomerResults';
import { useCustomerSearch } from './useCustomerSearch';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import type { CustomerSummary } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isOffline = useIsOffline();
  const [text, setText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useCustomerSearch(text);
  const showsEmptyState = search.result?.customers.length === 0;

  const openChart = useCallback(
    ({ id }: CustomerSummary) =>
      navigation.navigate('Chart', { customerId: id }),
    [navigation],
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Customers')}>
        {!showsEmptyState && (
          <Button
            icon="plus"
            iconOnly={isCompact}
            label={t('customers.newCustomer')}
            disabled={isOffline}
            onPress={() => setIsCreating(true)}
          />
        )}
      </ScreenHeader>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <SearchField
          label={t('customers.search.label')}
          value={text}
          onChangeText={setText}
        />
        <CustomerResults
          search={search}
          onSelect={openChart}
          onCreate={() => setIsCreating(true)}
        />
      </KeyboardAvoidingView>
      {isCreating && (
        <CustomerEditor
          searchText={text}
          onSaved={openChart}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
});
