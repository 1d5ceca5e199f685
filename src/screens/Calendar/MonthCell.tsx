import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { i18n } from '../../i18n';
import type { CalendarDay } from '../../services/api';
import { colors, radius, shadows, spacing, tones } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';

/** A cell is a seventh of the screen's width, so larger text would not fit. The day list repeats it at full scale. */
export const MAX_CELL_FONT_SCALE = 1.3;

interface MonthCellProps {
  date: IsoDate;
  /** Undefined while the month loads. */
  day: CalendarDay | undefined;
  /** The month's highest appointment count, which fills the bar. */
  maxCount: number;
  isToday: boolean;
  isSelected: boolean;
  isCompact: boolean;
  onPress(date: IsoDate): void;
}

function describeDay(date: IsoDate, day: CalendarDay | undefined): string {
  return [
    formatIsoDate(date, 'long'),
    day &&
      i18n.t('calendar.appointmentCount', { count: day.appointment_count }),
    day?.has_director_absence && i18n.t('common.eventKinds.director_absence'),
    ...(day?.clinic_event_titles ?? []),
  ]
    .filter(Boolean)
    .join(', ');
}

export const MonthCell = memo(function MonthCellContent({
  date,
  day,
  maxCount,
  isToday,
  isSelected,
  isCompact,
  onPress,
}: MonthCellProps) {
  const count = day?.appointment_count;
  const countColor = count ? colors.onPrimaryContainer : colors.textSecondary;
  const barWidth = `${(100 * (count ?? 0)) / Math.max(maxCount, 1)}%` as const;
  return (
    <Touchable
      role="radio"
      aria-label={describeDay(date, day)}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isCompact ? styles.compactCell : styles.fullCell,
        isSelected && styles.selected,
      ]}
    >
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Text
          variant="captionStrong"
          color={isToday ? colors.onPrimary : colors.textSecondary}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={[styles.row, !isCompact && styles.count]}>
        {!isCompact && day && (
          <Icon name="account-outline" size={16} color={countColor} />
        )}
        <Text
          variant={count ? 'cardTitle' : 'body'}
          color={countColor}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {count ?? ' '}
        </Text>
      </View>
      {isCompact ? <EventIcons day={day} /> : <EventBadges day={day} />}
      {!isCompact && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: barWidth }]} />
        </View>
      )}
    </Touchable>
  );
});

function EventBadges({ day }: { day: CalendarDay | undefined }) {
  const { t } = useTranslation();
  const [title, ...otherTitles] = day?.clinic_event_titles ?? [];
  return (
    <View style={styles.badges}>
      {title !== undefined && (
        <Badge
          tone="event"
          label={
            otherTitles.length > 0
              ? t('calendar.moreEvents', { title, count: otherTitles.length })
              : title
          }
        />
      )}
      {day?.has_director_absence && (
        <Badge tone="error" label={t('calendar.director')} />
      )}
    </View>
  );
}

function EventIcons({ day }: { day: CalendarDay | undefined }) {
  return (
    <View style={[styles.row, styles.icons]}>
      {Boolean(day?.clinic_event_titles.length) && (
        <Icon name="star" size={12} color={tones.event.foreground} />
      )}
      {day?.has_director_absence && (
        <Icon name="account-off" size={12} color={tones.error.foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...shadows.card,
    flexGrow: 1,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  fullCell: { minHeight: 110, alignItems: 'flex-start', padding: spacing.xs },
  compactCell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  dayNumber: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: colors.primary },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  count: { paddingLeft: 3 },
  icons: { height: 12, marginTop: -2 },
  badges: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    gap: 2,
    marginHorizontal: -2,
    paddingBottom: spacing.xs,
  },
  track: {
    alignSelf: 'stretch',
    marginHorizontal: -2,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.brand },
});
