import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ChartContent } from './ChartContent';
import { BackButton } from './ChartHeader';
import { CachedChartNotice } from './offline/CachedChartNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toApiError, useGetCustomerQuery } from '../../services/api';
import { spacing } from '../../styles';

export function ChartScreen({
  route,
}: StaticScreenProps<{ customerId: string }>) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const query = useGetCustomerQuery({ id: customerId });
  const isDeleted = toApiError(query.error).code === 'not_found';
  const customer = isDeleted ? undefined : query.currentData;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <CachedChartNotice customerId={customerId} />
        {customer ? (
          <ChartContent customer={customer} onRefresh={query.refetch} />
        ) : (
          <>
            <View style={styles.titleRow}>
              <BackButton />
              <Text variant="title" role="heading">
                {t('chart.title')}
              </Text>
            </View>
            <QueryFallback query={query} />
          </>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
});
