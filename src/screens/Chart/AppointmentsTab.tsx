import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartList } from './ChartList';
import { joinFacts } from './chartText';
import { useFormatInstant } from './useFormatInstant';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { api, type Appointment } from '../../services/api';
import { usePagedQuery } from '../../services/api/usePagedQuery';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { spacing } from '../../styles';
import { AppointmentEditor, AppointmentStatusBadge } from '../Appointments';

interface AppointmentRowProps {
  appointment: Appointment;
  isUpcoming: boolean;
  isFirstInSection: boolean;
  onOpen(appointmentId: string): void;
}

const AppointmentRow = memo(
  ({
    appointment,
    isUpcoming,
    isFirstInSection,
    onOpen,
  }: AppointmentRowProps) => {
    const { t } = useTranslation();
    const formatInstant = useFormatInstant();
    const facts = joinFacts(
      appointment.procedure_type,
      appointment.staff_name,
      t('common.minutes', { count: appointment.duration_min }),
    );
    const reason =
      appointment.status === 'cancelled' && appointment.cancel_reason;
    return (
      <View style={styles.row}>
        {isFirstInSection && (
          <Text variant="cardTitle" role="heading">
            {t(
              isUpcoming
                ? 'chart.appointments.upcoming'
                : 'chart.appointments.past',
            )}
          </Text>
        )}
        <ListRow
          leading={
            <IconCircle
              size={40}
              icon={isUpcoming ? 'calendar-outline' : 'history'}
              tone={isUpcoming ? 'primary' : 'neutral'}
            />
          }
          title={formatInstant(appointment.start_at, 'short')}
          badges={<AppointmentStatusBadge appointment={appointment} />}
          detail={
            reason
              ? `${facts}\n${t('chart.appointments.cancelReason', { reason })}`
              : facts
          }
          onPress={() => onOpen(appointment.id)}
        />
      </View>
    );
  },
);

interface AppointmentsTabProps {
  customerId: string;
  onBook(): void;
}

export function AppointmentsTab({ customerId, onBook }: AppointmentsTabProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const [openAppointmentId, setOpenAppointmentId] = useState<string>();
  const query = usePagedQuery(api.endpoints.listCustomerAppointments, {
    id: customerId,
  });

  // The API lists the latest first. Both sections start with the appointment nearest to now.
  const isUpcoming = (appointment: Appointment) =>
    Date.parse(appointment.end_at) > currentMinute;
  const upcoming = query.items?.filter(isUpcoming).reverse() ?? [];
  const items = query.items && [
    ...upcoming,
    ...query.items.filter(appointment => !isUpcoming(appointment)),
  ];

  return (
    <>
      <ChartList
        query={{ ...query, items }}
        renderItem={(appointment, index) => (
          <AppointmentRow
            appointment={appointment}
            isUpcoming={index < upcoming.length}
            isFirstInSection={index === 0 || index === upcoming.length}
            onOpen={setOpenAppointmentId}
          />
        )}
        emptyState={
          <StateView
            icon="calendar-blank-outline"
            title={t('chart.appointments.emptyTitle')}
            message={t('chart.appointments.emptyMessage')}
            action={{
              label: t('chart.appointments.book'),
              icon: 'plus',
              disabled: isOffline,
              onPress: onBook,
            }}
          />
        }
      />
      {openAppointmentId && (
        <AppointmentEditor
          appointmentId={openAppointmentId}
          onClose={() => setOpenAppointmentId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list's gap replaces ListRow's own margin.
  row: { gap: spacing.sm, marginBottom: -spacing.sm },
});
