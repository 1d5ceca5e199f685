import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { canEditEvent } from './eventPermissions';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { EventCard } from '../../components/EventCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import {
  type Appointment,
  type ScheduleEvent,
  useListAffectedAppointmentsQuery,
} from '../../services/api';
import { useClinicTimezone, useIsOffline, useProfile } from '../../store/hooks';
import { spacing } from '../../styles';
import { formatTimeRange, toClinicDate } from '../../utils/clinicTime';
import { formatIsoDate } from '../../utils/dates';
import { AppointmentEditor } from '../Appointments';

interface EventDetailsSheetProps {
  event: ScheduleEvent;
  onEdit(): void;
  onClose(): void;
}

/** An event and the bookings that it overlaps, each one tap from its editor. */
export function EventDetailsSheet({
  event,
  onEdit,
  onClose,
}: EventDetailsSheetProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const isEditable = canEditEvent(event, useProfile());
  const query = useListAffectedAppointmentsQuery({ id: event.id });
  const refreshProps = usePullToRefresh(query.refetch);
  const [appointmentId, setAppointmentId] = useState<string>();
  const appointments = query.currentData;

  function renderAppointment({ item }: { item: Appointment }) {
    const date = formatIsoDate(toClinicDate(item.start_at, timezone), 'short');
    const times = formatTimeRange(item.start_at, item.end_at, timezone);
    const detailLines = [
      `${date}, ${times}`,
      `${item.procedure_type} · ${item.staff_name}`,
      item.customer.phone,
    ];
    return (
      <ListRow
        isOutlined
        leading={<Avatar name={item.customer.name} />}
        title={item.customer.name}
        detail={detailLines.filter(Boolean).join('\n')}
        badges={
          item.override_conflict && (
            <Badge tone="neutral" label={t('schedule.affected.overridden')} />
          )
        }
        onPress={() => setAppointmentId(item.id)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <Text variant="cardTitle">
        {formatIsoDate(toClinicDate(event.start_at, timezone), 'long')}
      </Text>
      <EventCard event={event} />
      {!isEditable && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message={t(`schedule.readOnly.${event.kind}`, {
            name: event.owner_name,
          })}
        />
      )}
      {appointments &&
        (appointments.length > 0 ? (
          <Notice
            tone="warning"
            message={t('schedule.affected.count', {
              count: appointments.length,
            })}
          />
        ) : (
          <Notice
            tone="success"
            icon="check-circle-outline"
            message={t('schedule.affected.none')}
          />
        ))}
    </View>
  );

  return (
    <>
      <Sheet
        title={t('schedule.event')}
        isScrollable={false}
        action={
          isEditable
            ? {
                label: t('schedule.editEvent'),
                onPress: onEdit,
                disabled: isOffline,
              }
            : undefined
        }
        notice={<OfflineNotice />}
        onClose={onClose}
      >
        <FlatList
          {...refreshProps}
          data={appointments}
          keyExtractor={appointment => appointment.id}
          renderItem={renderAppointment}
          ListHeaderComponent={header}
          ListEmptyComponent={
            appointments ? undefined : <QueryFallback query={query} />
          }
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </Sheet>
      {appointmentId && (
        <AppointmentEditor
          appointmentId={appointmentId}
          onClose={() => setAppointmentId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  // The list is wider than its content, so that it does not clip the cards' shadows.
  list: { marginHorizontal: -spacing.xs },
  listContent: { paddingHorizontal: spacing.xs },
});
