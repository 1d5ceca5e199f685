import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../services/api';
import type { PagedQuery } from '../services/api/usePagedQuery';
import { colors, spacing } from '../styles';
import { Button } from './Button';
import { Text } from './Text';

interface PagedListFooterProps {
  query: Pick<PagedQuery<unknown>, 'error' | 'hasNextPage' | 'refetch'>;
}

/** The end of a paged list: a spinner while more rows follow, or their error with a retry button. */
export function PagedListFooter({ query }: PagedListFooterProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {query.error ? (
        <>
          <Text color={colors.textSecondary}>
            {getErrorMessage(query.error)}
          </Text>
          <Button
            variant="text"
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={query.refetch}
          />
        </>
      ) : (
        <ActivityIndicator
          color={colors.primary}
          aria-label={t('common.loading')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
});
