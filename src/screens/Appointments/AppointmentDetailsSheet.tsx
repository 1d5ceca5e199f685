import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppointmentStatusBadge } from './AppointmentStatusBadge';
import { formatAppointmentTimes } from './appointmentText';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FieldRow } from '../../components/FieldRow';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { Appointment } from '../../services/api';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import { toClinicDate } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';
import { SelectedCustomer } from '../Customers';

interface AppointmentDetailsSheetProps {
  appointment: Appointment;
  onOpenChart?(): void;
  onCancelAppointment(): void;
  onBookAgain(): void;
  onClose(): void;
}

function Detail({ label, value }: { label: string; value: string }) {
  return value === '' ? null : (
    <Field label={label}>
      <Text variant="bodyStrong">{value}</Text>
    </Field>
  );
}

/** An appointment that can no longer be changed. */
export function AppointmentDetailsSheet({
  appointment,
  onOpenChart,
  onCancelAppointment,
  onBookAgain,
  onClose,
}: AppointmentDetailsSheetProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const isBooked = appointment.status === 'booked';
  const action = isBooked
    ? {
        label: t('appointments.cancel.cancelOrRebook'),
        onPress: onCancelAppointment,
      }
    : { label: t('appointments.bookAgain'), onPress: onBookAgain };
  return (
    <Sheet
      title={t('appointments.detailsTitle')}
      action={{ ...action, disabled: isOffline }}
      notice={<OfflineNotice />}
      onClose={onClose}
    >
      <SelectedCustomer customer={appointment.customer} />
      <View style={styles.status}>
        <AppointmentStatusBadge appointment={appointment} />
      </View>
      <FieldRow>
        <Detail
          label={t('appointments.procedure')}
          value={appointment.procedure_type}
        />
        <Detail
          label={t('appointments.staff')}
          value={appointment.staff_name}
        />
      </FieldRow>
      <FieldRow>
        <Detail
          label={t('appointments.date')}
          value={formatIsoDate(
            toClinicDate(appointment.start_at, timezone),
            'withYear',
          )}
        />
        <Detail
          label={t('appointments.time')}
          value={formatAppointmentTimes(appointment, timezone)}
        />
      </FieldRow>
      <Detail
        label={t('appointments.phone')}
        value={appointment.customer.phone}
      />
      <Detail label={t('appointments.memo')} value={appointment.memo} />
      <Detail
        label={t('appointments.cancel.reason')}
        value={appointment.cancel_reason}
      />
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t(
          isBooked ? 'appointments.startPassed' : 'appointments.notBooked',
        )}
      />
      {onOpenChart && (
        <Button
          variant="outlined"
          icon="clipboard-account-outline"
          label={t('appointments.openChart')}
          onPress={onOpenChart}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start' },
});
