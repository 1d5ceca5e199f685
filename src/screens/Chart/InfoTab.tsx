import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AlertNotice } from './AlertNotice';
import { scrollStyles } from './ChartList';
import { getAge } from './chartText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { Customer } from '../../services/api';
import { useClinicToday, useIsOffline } from '../../store/hooks';
import { colors, spacing, useLayout } from '../../styles';
import { formatIsoDate } from '../../utils/dates';
import { CustomerEditor } from '../Customers';

function InfoField({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { isCompact } = useLayout();
  return (
    <Field
      label={label}
      style={[styles.field, isCompact && hasLargeText && styles.fullWidth]}
    >
      {value ? (
        <Text variant="bodyStrong" selectable>
          {value}
        </Text>
      ) : (
        <Text color={colors.textSecondary}>{t('chart.info.empty')}</Text>
      )}
    </Field>
  );
}

interface InfoTabProps {
  customer: Customer;
  onRefresh(): PromiseLike<unknown>;
  /** The sidebar's cards, where the window has no room for a sidebar. */
  children?: ReactNode;
}

export function InfoTab({ customer, onRefresh, children }: InfoTabProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const birthDate =
    customer.birth_date &&
    t('chart.info.birthDateWithAge', {
      date: formatIsoDate(customer.birth_date, 'withYear'),
      age: getAge(customer.birth_date, today),
    });
  return (
    <ScrollView
      refreshControl={<RefreshControl {...usePullToRefresh(onRefresh)} />}
      tabIndex={0}
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    >
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" role="heading">
            {t('chart.info.title')}
          </Text>
          <Button
            variant="tonal"
            icon="pencil-outline"
            label={t('chart.info.edit')}
            disabled={isOffline}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <OfflineNotice />
        <View style={styles.fields}>
          <InfoField label={t('customers.fields.name')} value={customer.name} />
          <InfoField
            label={t('chart.info.chartNumber')}
            value={customer.chart_no}
          />
          <InfoField label={t('chart.info.birthDate')} value={birthDate} />
          <InfoField
            label={t('customers.fields.sex')}
            value={t(`customers.sexes.${customer.sex}`)}
          />
          <InfoField
            label={t('customers.fields.phone')}
            value={customer.phone}
          />
          {customer.external_id !== null && (
            <InfoField
              label={t('chart.info.externalId')}
              value={customer.external_id}
            />
          )}
        </View>
        <View style={styles.fields}>
          <InfoField label={t('customers.fields.memo')} value={customer.memo} />
        </View>
        <Field label={t('customers.alerts.label')}>
          <AlertNotice alerts={customer.alerts} />
        </Field>
      </Card>
      {children}
      {isEditing && (
        <CustomerEditor
          customer={customer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  field: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
});
