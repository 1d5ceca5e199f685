import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayGridModel } from './dayGridModel';
import { getDrawnEnd, toClockTime, toMinutes } from './dayLayout';
import { getFrame, getTop, type TimeScale } from './timeScale';
import { Text } from '../../components/Text';
import { useAppSelector, useClinicTimezone } from '../../store/hooks';
import { colors, eventKindTones, spacing, tones } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';

function listHourStarts({ hours }: TimeScale): number[] {
  return Array.from(
    { length: (hours.end - hours.start) / minutesInHour },
    (_, index) => hours.start + index * minutesInHour,
  );
}

export function HourLabels({ scale }: { scale: TimeScale }) {
  return listHourStarts(scale).map(minute => (
    <Text
      key={minute}
      aria-hidden
      variant="caption"
      color={colors.textSecondary}
      style={[styles.hourLabel, { top: getTop(scale, minute) }]}
    >
      {toClockTime(minute)}
    </Text>
  ));
}

interface GridBackgroundProps {
  model: DayGridModel;
  scale: TimeScale;
}

/** What lies behind the columns: opening hours, hour lines and event bands. */
export function GridBackground({ model, scale }: GridBackgroundProps) {
  const { t } = useTranslation();
  return (
    <>
      {model.openRanges.map(range => (
        <View
          key={range.start}
          style={[getFrame(scale, range), styles.fullWidth, styles.open]}
        />
      ))}
      {listHourStarts(scale).map(minute => (
        <View
          key={minute}
          style={[
            styles.fullWidth,
            styles.hourLine,
            { top: getTop(scale, minute) },
          ]}
        />
      ))}
      {model.bands.map(({ event, laneIndex, laneCount, ...range }) => {
        const { foreground, background } = tones[eventKindTones[event.kind]];
        const frame = {
          ...getFrame(scale, { start: range.start, end: getDrawnEnd(range) }),
          left: `${(100 * laneIndex) / laneCount}%`,
          width: `${100 / laneCount}%`,
          backgroundColor: background,
        } as const;
        return (
          <View key={event.id} style={frame}>
            <Text
              variant="captionStrong"
              color={foreground}
              numberOfLines={1}
              style={styles.bandLabel}
            >
              {t(`common.eventKinds.${event.kind}`)} · {event.title}
            </Text>
          </View>
        );
      })}
    </>
  );
}

/** The only part of the grid that renders again each minute. */
export function CurrentTimeLine({ scale }: { scale: TimeScale }) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const time = toClinicTime(currentMinute, timezone);
  const minute = toMinutes(time);
  if (minute < scale.hours.start || minute >= scale.hours.end) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('calendar.currentTime', { time })}
      style={[
        styles.fullWidth,
        styles.currentTime,
        { top: getTop(scale, minute) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { position: 'absolute', left: 0, right: 0 },
  open: { backgroundColor: colors.surface },
  hourLine: { height: 1, backgroundColor: colors.divider },
  hourLabel: { position: 'absolute', right: spacing.sm, marginTop: -9 },
  bandLabel: { paddingHorizontal: spacing.md, paddingVertical: 6 },
  currentTime: {
    height: 2,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
});
