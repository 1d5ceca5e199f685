import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { AgendaDay } from './agenda';
import { AgendaDayCard } from './AgendaDayCard';
import { Button } from '../../components/Button';
import { StateView } from '../../components/StateView';
import { Text } from '../../components/Text';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { ScheduleEvent } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { colors, spacing } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';
import { getMonthStart } from '../../utils/monthGrid';

interface AgendaListProps {
  days: AgendaDay[];
  fromDate: IsoDate;
  toDate: IsoDate;
  refetch(): PromiseLike<unknown>;
  onOpenEvent(event: ScheduleEvent): void;
  onCreateEvent(): void;
  onShowLater(): void;
}

export function AgendaList({
  days,
  fromDate,
  toDate,
  refetch,
  onOpenEvent,
  onCreateEvent,
  onShowLater,
}: AgendaListProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refreshProps = usePullToRefresh(refetch);
  const to = formatIsoDate(toDate, 'withYear');

  function renderDay({ item, index }: { item: AgendaDay; index: number }) {
    const previousDay = days[index - 1];
    const showsMonth =
      !previousDay || previousDay.date < getMonthStart(item.date);
    return (
      <AgendaDayCard
        day={item}
        showsMonth={showsMonth}
        onOpenEvent={onOpenEvent}
      />
    );
  }

  return (
    <FlatList
      {...refreshProps}
      data={days}
      keyExtractor={day => day.date}
      renderItem={renderDay}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <StateView
          icon="calendar-clock-outline"
          title={t('schedule.empty.title')}
          message={t('schedule.empty.message', {
            from: formatIsoDate(fromDate, 'withYear'),
            to,
          })}
          action={{
            label: t('schedule.empty.action'),
            icon: 'plus',
            disabled: isOffline,
            onPress: onCreateEvent,
          }}
        />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {days.length > 0 && (
            <Text variant="caption" color={colors.textSecondary}>
              {t('schedule.shownUntil', { date: to })}
            </Text>
          )}
          <Button
            variant="text"
            label={t('schedule.showLater')}
            onPress={onShowLater}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The list is wider than its content, so that it does not clip the cards' shadows.
  list: { marginHorizontal: -spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  footer: { alignItems: 'center', paddingBottom: spacing.lg },
});
