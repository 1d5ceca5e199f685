import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { type Customer, useGetChartSummaryQuery } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';
import { AppointmentEditor } from '../Appointments';
import { StartConsentSheet } from '../Consent';
import { AddPhotosFlow } from '../Photos';

export function ChartActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { isCompact, isWide } = useLayout();
  const isOffline = useIsOffline();
  const [openAction, setOpenAction] = useState<'consent' | 'photo' | 'book'>();
  const visit = useGetChartSummaryQuery({ id: customer.id }).currentData?.visit;
  const closeAction = () => setOpenAction(undefined);
  return (
    <View style={[styles.actions, isCompact && styles.compactActions]}>
      <Button
        variant="outlined"
        icon="signature-freehand"
        iconOnly={!isWide}
        label={t('chart.actions.consent')}
        disabled={isOffline}
        onPress={() => setOpenAction('consent')}
      />
      <Button
        variant="outlined"
        icon="camera-outline"
        iconOnly={!isWide}
        label={t('chart.actions.photo')}
        onPress={() => setOpenAction('photo')}
      />
      <Button
        icon={isCompact ? 'calendar-plus' : 'plus'}
        iconOnly={isCompact}
        label={t('chart.actions.book')}
        disabled={isOffline}
        onPress={() => setOpenAction('book')}
      />
      {openAction === 'consent' && (
        <StartConsentSheet
          customerId={customer.id}
          procedureName={visit?.procedure_type ?? undefined}
          onClose={closeAction}
        />
      )}
      {openAction === 'photo' && (
        <AddPhotosFlow customer={customer} onClose={closeAction} />
      )}
      {openAction === 'book' && (
        <AppointmentEditor initialValues={{ customer }} onClose={closeAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  compactActions: { gap: spacing.xs },
});
