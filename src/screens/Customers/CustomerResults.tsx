import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CustomerRow } from './CustomerRow';
import type { CustomerSearch } from './useCustomerSearch';
import { QueryFallback } from '../../components/QueryFallback';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { CustomerSummary } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { colors, spacing } from '../../styles';

interface CustomerResultsProps {
  search: CustomerSearch;
  onSelect(customer: CustomerSummary): void;
  onCreate?(): void;
}

export function CustomerResults({
  search,
  onSelect,
  onCreate,
}: CustomerResultsProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refreshProps = usePullToRefresh(search.refetch);
  const { query, source, result } = search;
  const customers = result?.customers ?? [];
  const listRef = useRef<FlatList<CustomerSummary>>(null);

  // Remounting the list would also reset it, but would cancel a tap that is under way.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const matchesKey = result?.has_more ? 'firstMatches' : 'matches';
  const heading = t(
    `customers.search.${source === 'matches' ? matchesKey : source}`,
    { count: customers.length },
  );
  const emptyState = (
    <StateView
      icon="account-multiple-outline"
      title={t(`customers.search.${onCreate ? 'emptyTitle' : 'notFoundTitle'}`)}
      message={
        source === 'matches'
          ? t('customers.search.noMatchMessage', { query })
          : onCreate && t('customers.search.emptyMessage')
      }
      action={
        onCreate && {
          label: t('customers.newCustomer'),
          icon: 'plus',
          onPress: onCreate,
          disabled: isOffline,
        }
      }
    />
  );

  return (
    <FlatList
      ref={listRef}
      {...refreshProps}
      data={customers}
      renderItem={({ item }) => (
        <CustomerRow customer={item} onPress={onSelect} />
      )}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        customers.length > 0 ? (
          <Text variant="cardTitle" role="heading" aria-live="polite">
            {heading}
          </Text>
        ) : undefined
      }
      ListEmptyComponent={
        result ? emptyState : <QueryFallback query={search} />
      }
      ListFooterComponent={
        result?.has_more ? (
          <Text color={colors.textSecondary} style={styles.footer}>
            {t('customers.search.hasMore')}
          </Text>
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.lg },
  footer: { padding: spacing.md, textAlign: 'center' },
});
