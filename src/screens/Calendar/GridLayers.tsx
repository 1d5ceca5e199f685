import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import type { DayGridModel } from './dayGridModel';
import { getDrawnEnd, type MinuteRange, toClockTime } from './dayLayout';
import { getFrame, getTop, type TimeScale } from './timeScale';
import { Text } from '../../components/Text';
import { colors, eventKindTones, spacing, tones } from '../../styles';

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

/** Drawing in this order keeps a short band visible within a long one. */
function compareByLengthDescending(
  first: MinuteRange,
  second: MinuteRange,
): number {
  return second.end - second.start - (first.end - first.start);
}

interface GridBackgroundProps {
  model: DayGridModel;
  scale: TimeScale;
  /** The horizontal scroll offset, which keeps the bands' labels in view. */
  scrollX: Animated.Value;
}

/** What lies behind the columns: opening hours, hour lines and event bands. */
export function GridBackground({ model, scale, scrollX }: GridBackgroundProps) {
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
      {[...model.bands]
        .sort(compareByLengthDescending)
        .map(({ event, ...range }) => {
          const { foreground, background } = tones[eventKindTones[event.kind]];
          return (
            <View
              key={event.id}
              style={[
                getFrame(scale, {
                  start: range.start,
                  end: getDrawnEnd(range),
                }),
                styles.fullWidth,
                { backgroundColor: background },
              ]}
            >
              <Animated.View style={{ transform: [{ translateX: scrollX }] }}>
                <Text
                  variant="captionStrong"
                  color={foreground}
                  numberOfLines={1}
                  style={styles.bandLabel}
                >
                  {t(`common.eventKinds.${event.kind}`)} · {event.title}
                </Text>
              </Animated.View>
            </View>
          );
        })}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { position: 'absolute', left: 0, right: 0 },
  open: { backgroundColor: colors.surface },
  hourLine: { height: 1, backgroundColor: colors.divider },
  hourLabel: {
    position: 'absolute',
    right: spacing.sm,
    transform: [{ translateY: '-50%' }],
  },
  bandLabel: { paddingHorizontal: 10, paddingVertical: 5 },
});
