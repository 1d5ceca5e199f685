import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { isDischarged, listDayItems } from './dayListItems';
import { DayListRow } from './DayListRow';
import type { EditorActions } from './types';
import { useDaySchedule } from './useDaySchedule';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useListFreeIntervalsQuery } from '../../services/api';
import { useClinicToday, useIsOffline } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';

interface DayListProps {
  date: IsoDate;
  staffId: string | null;
  actions: EditorActions;
  /** Scrolls with the list, above its card. */
  header?: ReactNode;
  /** Joins the list's own pull to refresh. */
  onRefresh(): PromiseLike<unknown>;
}

export function DayList({
  date,
  staffId,
  actions,
  header,
  onRefresh,
}: DayListProps) {
  const { t } = useTranslation();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const [showsDischarged, setShowsDischarged] = useState(false);
  const isPast = date < today;
  const { schedule, error, refetch } = useDaySchedule(date, staffId);
  // Today's free time shrinks without any change event.
  const freeQuery = useListFreeIntervalsQuery(
    { date },
    { pollingInterval: date === today ? millisecondsInMinute : 0 },
  );
  const freeIntervals = freeQuery.currentData;
  const items = useMemo(
    () => schedule && freeIntervals && listDayItems(schedule, freeIntervals),
    [schedule, freeIntervals],
  );
  // Today's discharged visits are collapsed, so that the next free time is near the top.
  const dischargedCount =
    date === today ? (items?.filter(isDischarged).length ?? 0) : 0;
  const isCollapsed = dischargedCount > 0 && !showsDischarged;
  const refetchAll = () =>
    Promise.all([refetch(), freeQuery.refetch(), onRefresh()]);
  const refreshProps = usePullToRefresh(refetchAll);

  const summary = schedule && [
    t('calendar.appointmentCount', {
      count: schedule.appointments.filter(
        ({ status }) => status !== 'cancelled',
      ).length,
    }),
    ...(staffId ? schedule.staff.map(member => member.display_name) : []),
  ];
  const bookAction = {
    label: t('calendar.newAppointment'),
    icon: 'plus',
    disabled: isOffline,
    onPress: () => actions.bookSlot({ date, staffId }),
  } as const;

  return (
    <FlatList
      {...refreshProps}
      data={isCollapsed ? items?.filter(item => !isDischarged(item)) : items}
      initialNumToRender={14}
      windowSize={7}
      contentContainerStyle={[styles.fill, header !== undefined && styles.page]}
      renderItem={({ item }) => (
        <View style={styles.card}>
          <DayListRow item={item} actions={actions} />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          <View style={[styles.card, styles.cardTop]}>
            <Text variant="section" role="heading">
              {formatIsoDate(date, 'long')}
            </Text>
            <View style={styles.summary}>
              <Text
                variant="caption"
                color={colors.textSecondary}
                style={styles.summaryText}
              >
                {summary?.join(' · ')}
              </Text>
              {dischargedCount > 0 && (
                <Button
                  variant="text"
                  label={t(
                    isCollapsed
                      ? 'calendar.showDischarged'
                      : 'calendar.hideDischarged',
                    { count: dischargedCount },
                  )}
                  onPress={() => setShowsDischarged(isCollapsed)}
                  style={styles.toggle}
                />
              )}
            </View>
          </View>
        </>
      }
      ListEmptyComponent={
        isCollapsed ? undefined : (
          <View style={styles.card}>
            {items ? (
              <StateView
                icon="calendar-blank-outline"
                title={t('calendar.emptyTitle')}
                message={t(
                  isPast
                    ? 'calendar.emptyPastMessage'
                    : 'calendar.emptyMessage',
                )}
                action={isPast ? undefined : bookAction}
              />
            ) : (
              <QueryFallback
                query={{ error: error ?? freeQuery.error, refetch: refetchAll }}
              />
            )}
          </View>
        )
      }
      ListFooterComponent={<View style={[styles.card, styles.cardBottom]} />}
      ListFooterComponentStyle={styles.fill}
    />
  );
}

// The card is drawn in parts, because its rows are separate cells of a virtualized list.
const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: { paddingBottom: spacing.lg },
  card: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  cardTop: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  cardBottom: {
    flexGrow: 1,
    minHeight: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  toggle: { marginVertical: -spacing.sm, marginRight: -spacing.lg },
  summaryText: { flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
