import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type EventFilter,
  groupByDay,
  matchesFilter,
  toDatedEvent,
} from './agenda';
import { AgendaList } from './AgendaList';
import { EventDetailsSheet } from './EventDetailsSheet';
import { EventEditor } from './EventEditor';
import { listCreatableKinds } from './eventPermissions';
import { MonthOverview } from './MonthOverview';
import { ScheduleFilters } from './ScheduleFilters';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  type ScheduleEvent,
  useLazyListAffectedAppointmentsQuery,
  useListScheduleEventsQuery,
} from '../../services/api';
import {
  useAppDispatch,
  useClinicTimezone,
  useClinicToday,
  useIsOffline,
  useProfile,
} from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { spacing, useLayout } from '../../styles';
import { addDaysToDate, type IsoDate } from '../../utils/dates';
import { getMonthStart } from '../../utils/monthGrid';

const SHOWN_MONTH_COUNT = 4;

type OpenSheet =
  | { type: 'details'; event: ScheduleEvent }
  | { type: 'editor'; event?: ScheduleEvent };

export function ScheduleScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact, isWide } = useLayout();
  const profile = useProfile();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const [chosenDate, setChosenDate] = useState<IsoDate>();
  const defaultFilter = { staffId: profile.staff_id, kind: null };
  const [filter, setFilter] = useState<EventFilter>(defaultFilter);
  const [sheet, setSheet] = useState<OpenSheet>();
  const [fetchAffectedAppointments] = useLazyListAffectedAppointmentsQuery();

  const fromDate = chosenDate ?? today;
  const toDate = addDaysToDate(getMonthStart(fromDate, SHOWN_MONTH_COUNT), -1);
  const query = useListScheduleEventsQuery({
    from: getMonthStart(fromDate),
    to: toDate,
  });
  const events = query.currentData;
  const datedEvents = useMemo(
    () =>
      (events ?? [])
        .filter(event => matchesFilter(event, filter))
        .map(event => toDatedEvent(event, timezone)),
    [events, filter, timezone],
  );
  const days = useMemo(
    () => groupByDay(datedEvents, fromDate),
    [datedEvents, fromDate],
  );
  const openEvent = useCallback(
    (event: ScheduleEvent) => setSheet({ type: 'details', event }),
    [],
  );
  const createEvent = () => setSheet({ type: 'editor' });
  const closeSheet = () => setSheet(undefined);
  const liveEvent =
    events?.find(event => event.id === sheet?.event?.id) ?? sheet?.event;

  /** Choosing today lets the list follow the clinic's date past midnight. */
  function chooseDate(date: IsoDate) {
    setChosenDate(date === today ? undefined : date);
  }

  /** Brings the event into the list, and opens it unless it is known to overlap no booking. */
  async function showSavedEvent(event: ScheduleEvent) {
    const { firstDate, lastDate } = toDatedEvent(event, timezone);
    if (lastDate < fromDate || firstDate > toDate) {
      chooseDate(firstDate);
    }
    if (!matchesFilter(event, filter)) {
      setFilter(defaultFilter);
    }
    const affected = await fetchAffectedAppointments({ id: event.id });
    if (affected.isSuccess && affected.data.length === 0) {
      closeSheet();
      dispatch(
        showToast({ message: t('schedule.saved', { title: event.title }) }),
      );
    } else {
      openEvent(event);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.Schedule')}>
        <Button
          icon="plus"
          iconOnly={isCompact}
          label={t('schedule.newEvent')}
          disabled={isOffline}
          onPress={createEvent}
        />
      </ScreenHeader>
      <ScheduleFilters
        filter={filter}
        onChangeFilter={setFilter}
        fromDate={fromDate}
        onChangeDate={chooseDate}
      />
      <View style={styles.columns}>
        <View style={styles.agenda}>
          {events ? (
            <AgendaList
              key={fromDate}
              days={days}
              fromDate={fromDate}
              toDate={toDate}
              refetch={query.refetch}
              onOpenEvent={openEvent}
              onCreateEvent={createEvent}
              onShowLater={() => chooseDate(addDaysToDate(toDate, 1))}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </View>
        {isWide && (
          <MonthOverview
            datedEvents={datedEvents}
            date={fromDate}
            onSelectDate={chooseDate}
          />
        )}
      </View>
      {sheet?.type === 'details' && liveEvent && (
        <EventDetailsSheet
          event={liveEvent}
          onEdit={() => setSheet({ type: 'editor', event: liveEvent })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'editor' && (
        <EventEditor
          event={liveEvent}
          initialKind={
            listCreatableKinds(profile).find(kind => kind === filter.kind) ??
            'personal'
          }
          initialDate={fromDate}
          onSaved={showSavedEvent}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  agenda: { flex: 1 },
});
