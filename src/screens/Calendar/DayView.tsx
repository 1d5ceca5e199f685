import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { DayGrid } from './DayGrid';
import { buildDayGridModel } from './dayGridModel';
import type { EditorActions } from './types';
import { useDaySchedule } from './useDaySchedule';
import { Card } from '../../components/Card';
import { QueryFallback } from '../../components/QueryFallback';
import { useListOpeningHoursQuery } from '../../services/api';
import { useClinicTimezone } from '../../store/hooks';
import { spacing } from '../../styles';
import type { IsoDate } from '../../utils/dates';

interface DayViewProps {
  date: IsoDate;
  staffId: string | null;
  actions: EditorActions;
}

export function DayView({ date, staffId, actions }: DayViewProps) {
  const timezone = useClinicTimezone();
  const { schedule, error, refetch } = useDaySchedule(date, staffId);
  const hoursQuery = useListOpeningHoursQuery();
  const openingHours = hoursQuery.data;
  const model = useMemo(
    () =>
      schedule &&
      openingHours &&
      buildDayGridModel(schedule, openingHours, date, timezone),
    [schedule, openingHours, date, timezone],
  );
  const refetchAll = () => Promise.all([refetch(), hoursQuery.refetch()]);

  return (
    <Card style={styles.card}>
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
          query={{ error: error ?? hoursQuery.error, refetch: refetchAll }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginBottom: spacing.lg, padding: 0, overflow: 'hidden' },
});
