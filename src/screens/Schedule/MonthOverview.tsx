import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type DatedEvent, EVENT_KINDS } from './agenda';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MonthPicker } from '../../components/MonthPicker';
import { Text } from '../../components/Text';
import type { ScheduleEventKind } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, eventKindTones, radius, spacing, tones } from '../../styles';
import type { IsoDate } from '../../utils/dates';
import { getMonthStart, isInMonth } from '../../utils/monthGrid';

interface MonthOverviewProps {
  datedEvents: DatedEvent[];
  date: IsoDate;
  onSelectDate(date: IsoDate): void;
}

function KindDot({
  kind,
  color = tones[eventKindTones[kind]].foreground,
}: {
  kind: ScheduleEventKind;
  color?: string;
}) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** The month of `date`, with a dot for each kind of event on each day. */
export function MonthOverview({
  datedEvents,
  date,
  onSelectDate,
}: MonthOverviewProps) {
  const { t } = useTranslation();
  const today = useClinicToday();

  function renderMarker(day: IsoDate) {
    const dayEvents = datedEvents.filter(
      ({ firstDate, lastDate }) => firstDate <= day && day <= lastDate,
    );
    const kinds = EVENT_KINDS.filter(kind =>
      dayEvents.some(({ event }) => event.kind === kind),
    );
    return (
      <View style={styles.marker}>
        {kinds.map(kind => (
          <KindDot
            key={kind}
            kind={kind}
            color={day === date ? colors.onPrimary : undefined}
          />
        ))}
      </View>
    );
  }

  return (
    <ScrollView style={styles.sidebar} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <MonthPicker
          month={getMonthStart(date)}
          onChangeMonth={month =>
            onSelectDate(isInMonth(today, month) ? today : month)
          }
          value={date}
          onSelect={onSelectDate}
          renderMarker={renderMarker}
        />
        <View style={styles.legend}>
          {EVENT_KINDS.map(kind => (
            <View key={kind} style={styles.legendItem}>
              <KindDot kind={kind} />
              <Text variant="caption" color={colors.textSecondary}>
                {t(`schedule.kinds.${kind}`)}
              </Text>
            </View>
          ))}
        </View>
        <Button
          variant="tonal"
          label={t('common.today')}
          onPress={() => onSelectDate(today)}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0, width: 368, marginHorizontal: -spacing.xs },
  content: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  card: { gap: spacing.sm, padding: spacing.md },
  marker: { height: 6, flexDirection: 'row', gap: 3 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
