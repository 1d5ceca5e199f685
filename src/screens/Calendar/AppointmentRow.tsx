import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
import type { Appointment } from '../../services/api';
import { useClinicTimezone } from '../../store/hooks';
import { colors, spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';
import { AppointmentStatusBadge } from '../Appointments';

interface AppointmentRowProps {
  appointment: Appointment;
  onPress(appointmentId: string): void;
}

export const AppointmentRow = memo(function AppointmentRowContent({
  appointment,
  onPress,
}: AppointmentRowProps) {
  const timezone = useClinicTimezone();
  const hasLargeText = useHasLargeText();
  const isCancelled = appointment.status === 'cancelled';
  const badge = <AppointmentStatusBadge appointment={appointment} />;
  return (
    <Touchable
      onPress={() => onPress(appointment.id)}
      style={[styles.row, hasLargeText && styles.stackedRow]}
    >
      <Text variant="bodyStrong" style={isCancelled && styles.cancelled}>
        {toClinicTime(appointment.start_at, timezone)}
      </Text>
      {hasLargeText && badge}
      <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
        <Text
          variant="bodyStrong"
          numberOfLines={2}
          style={isCancelled && styles.cancelled}
        >
          {appointment.customer.name}
        </Text>
        <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {appointment.procedure_type} · {appointment.staff_name}
        </Text>
      </View>
      {!hasLargeText && <View style={styles.status}>{badge}</View>}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  stackedRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  texts: { flex: 1 },
  stackedTexts: { width: '100%' },
  status: { maxWidth: '35%' },
  cancelled: {
    color: colors.textSecondary,
    textDecorationLine: 'line-through',
  },
});
