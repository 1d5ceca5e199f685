import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Customer } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';
import { AppointmentEditor } from '../Appointments';

export function ChartActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isOffline = useIsOffline();
  const [openAction, setOpenAction] = useState<'book'>();
  const closeAction = () => setOpenAction(undefined);
  return (
    <View style={[styles.actions, isCompact && styles.compactActions]}>
      <Button
        icon={isCompact ? 'calendar-plus' : 'plus'}
        iconOnly={isCompact}
        label={t('chart.actions.book')}
        disabled={isOffline}
        onPress={() => setOpenAction('book')}
      />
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
