import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgendaDay } from './agenda';
import { Card } from '../../components/Card';
import { EventCard } from '../../components/EventCard';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ScheduleEvent } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, eventKindTones, radius, spacing, tones } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

interface AgendaDayCardProps {
  day: AgendaDay;
  /** True for the list's first day of each month. */
  showsMonth: boolean;
  onOpenEvent(event: ScheduleEvent): void;
}

export const AgendaDayCard = memo(
  ({ day: { date, events }, showsMonth, onOpenEvent }: AgendaDayCardProps) => {
    const { t } = useTranslation();
    const isToday = date === useClinicToday();
    return (
      <>
        {showsMonth && (
          <Text variant="cardTitle" role="heading" style={styles.month}>
            {formatIsoDate(date, 'month')}
          </Text>
        )}
        <Card style={styles.card}>
          <View style={[styles.date, isToday && styles.today]}>
            <Text
              variant="captionStrong"
              color={isToday ? colors.onPrimary : colors.textSecondary}
            >
              {isToday ? t('common.today') : formatIsoDate(date, 'weekday')}
            </Text>
            <Text
              variant="title"
              color={isToday ? colors.onPrimary : colors.text}
            >
              {Number(date.slice(-2))}
            </Text>
          </View>
          <View style={styles.events}>
            {events.map(event => {
              const { foreground, background } =
                tones[eventKindTones[event.kind]];
              return (
                <Touchable
                  key={event.id}
                  onPress={() => onOpenEvent(event)}
                  style={[styles.event, { backgroundColor: background }]}
                >
                  <View style={styles.eventText}>
                    <EventCard event={event} />
                  </View>
                  <Icon name="chevron-right" color={foreground} />
                </Touchable>
              );
            })}
          </View>
        </Card>
      </>
    );
  },
);

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  date: {
    minWidth: 60,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.primary },
  events: { flex: 1, gap: spacing.sm },
  event: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    borderRadius: radius.control,
  },
  eventText: { flex: 1 },
});
