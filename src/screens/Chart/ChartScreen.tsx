import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { ChartContent } from './ChartContent';
import { BackButton } from './ChartHeader';
import type { ChartTab } from './ChartTabStrip';
import { CachedChartNotice } from './offline/CachedChartNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toApiError, useGetCustomerQuery } from '../../services/api';
import { usePermission } from '../../store/hooks';
import { spacing } from '../../styles';

export interface ChartParams {
  customerId: string;
  /** A route parameter, so that it is restored with the navigation state after signing mode. */
  tab?: ChartTab;
}

type ChartScreenProps = NativeStackScreenProps<{ Chart: ChartParams }, 'Chart'>;

export function ChartScreen({ route, navigation }: ChartScreenProps) {
  const { t } = useTranslation();
  const canWriteNotes = usePermission('write_clinical_records');
  const { customerId, tab = canWriteNotes ? 'notes' : 'info' } = route.params;
  const query = useGetCustomerQuery({ id: customerId });
  const isDeleted = toApiError(query.error).code === 'not_found';
  const customer = isDeleted ? undefined : query.currentData;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen>
        <CachedChartNotice customerId={customerId} />
        {customer ? (
          <ChartContent
            customer={customer}
            selectedTab={tab}
            onSelectTab={selectedTab =>
              navigation.setParams({ tab: selectedTab })
            }
            onRefresh={query.refetch}
          />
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
