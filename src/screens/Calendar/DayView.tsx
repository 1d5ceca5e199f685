import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { DayGrid } from './DayGrid';
import { buildDayGridModel } from './dayGridModel';
import type { EditorActions } from './types';
import { useDaySchedule } from './useDaySchedule';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import {
  useListAppointmentsQuery,
  useListOpeningHoursQuery,
} from '../../services/api';
import { useClinicTimezone } from '../../store/hooks';
import { spacing, useLayout } from '../../styles';
import { addDaysToDate, type IsoDate } from '../../utils/dates';

interface DayViewProps {
  date: IsoDate;
  staffId: string | null;
  actions: EditorActions;
}

export function DayView({ date, staffId, actions }: DayViewProps) {
  const { isShort } = useLayout();
  const timezone = useClinicTimezone();
  const { schedule, error, refetch } = useDaySchedule(date, staffId);
  const hoursQuery = useListOpeningHoursQuery();
  const openingHours = hoursQuery.data;
  const previousDateQuery = useListAppointmentsQuery({
    date: addDaysToDate(date, -1),
  });
  const previousAppointments = previousDateQuery.currentData;
  const model = useMemo(() => {
    if (!schedule || !openingHours || !previousAppointments) {
      return undefined;
    }
    const appointments = [
      ...previousAppointments.filter(
        ({ staff_id }) => staffId === null || staff_id === staffId,
      ),
      ...schedule.appointments,
    ];
    return buildDayGridModel(
      { ...schedule, appointments },
      openingHours,
      date,
      timezone,
    );
  }, [schedule, openingHours, previousAppointments, staffId, date, timezone]);
  const refetchAll = () =>
    Promise.all([refetch(), hoursQuery.refetch(), previousDateQuery.refetch()]);

  return (
    <Card style={[styles.card, isShort && styles.shortCard]}>
      {model ? (
        <DayGrid
          key={date}
          model={model}
          date={date}
          actions={actions}
          onRefresh={refetchAll}
        />
      ) : (
        <QueryFallback
          query={{
            error: error ?? hoursQuery.error ?? previousDateQuery.error,
            refetch: refetchAll,
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: spacing.lg, padding: 0, overflow: 'hidden' },
  shortCard: { marginBottom: spacing.sm },
});
