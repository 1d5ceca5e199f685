import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { MAX_CELL_FONT_SCALE, MonthCell } from './MonthCell';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import type { CalendarDay } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, spacing, useLayout } from '../../styles';
import { formatIsoDate, type IsoDate } from '../../utils/dates';
import {
  getMonthStart,
  isInMonth,
  listMonthWeeks,
} from '../../utils/monthGrid';

/** A touch becomes a swipe or a scroll once it has moved this far along one axis. */
const GESTURE_SLOP = 16;
const MIN_SWIPE_DISTANCE = 60;

interface MonthGridProps {
  selectedDate: IsoDate;
  days: CalendarDay[] | undefined;
  onSelectDate(date: IsoDate): void;
  onSwipe(monthOffset: number): void;
}

export function MonthGrid({
  selectedDate,
  days = [],
  onSelectDate,
  onSwipe,
}: MonthGridProps) {
  const layout = useLayout();
  const hasLargeText = useHasLargeText();
  const isCompact = layout.isCompact || layout.isShort || hasLargeText;
  const today = useClinicToday();
  const monthStart = getMonthStart(selectedDate);
  const weeks = useMemo(() => listMonthWeeks(monthStart), [monthStart]);
  const maxCount = Math.max(0, ...days.map(day => day.appointment_count));
  const [translateX] = useState(() => new Animated.Value(0));

  const swipe = usePanGesture({
    activeOffsetX: [-GESTURE_SLOP, GESTURE_SLOP],
    failOffsetY: [-GESTURE_SLOP, GESTURE_SLOP],
    onUpdate: ({ translationX }) => translateX.setValue(translationX),
    onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
        // The new month enters from the opposite side.
        translateX.setValue(-translationX);
      }
      Animated.spring(translateX, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    },
  });

  const gap = isCompact ? styles.compactGap : styles.gap;
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.viewport}>
        <View aria-hidden style={[styles.row, gap]}>
          {weeks[0]?.map(date => (
            <Text
              key={date}
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={[
                styles.column,
                isCompact ? styles.centered : styles.inset,
              ]}
            >
              {formatIsoDate(date, 'weekday')}
            </Text>
          ))}
        </View>
        <Animated.View
          role="radiogroup"
          aria-label={formatIsoDate(monthStart, 'month')}
          style={[styles.fill, gap, { transform: [{ translateX }] }]}
        >
          {weeks.map(week => (
            <View key={week[0]} style={[styles.row, styles.week, gap]}>
              {week.map(date => (
                <View key={date} style={styles.column}>
                  {isInMonth(date, monthStart) ? (
                    <MonthCell
                      date={date}
                      day={days.find(day => day.date === date)}
                      maxCount={maxCount}
                      isToday={date === today}
                      isSelected={date === selectedDate}
                      isCompact={isCompact}
                      onPress={onSelectDate}
                    />
                  ) : (
                    <Text
                      aria-hidden
                      variant="caption"
                      color={colors.textSecondary}
                      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
                      style={
                        isCompact ? styles.compactOutsideDay : styles.outsideDay
                      }
                    >
                      {Number(date.slice(-2))}
                    </Text>
                  )}
                </View>
              ))}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, gap: spacing.sm, padding: 1, overflow: 'hidden' },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  week: { flexGrow: 1 },
  column: { flex: 1 },
  gap: { gap: 6 },
  compactGap: { gap: 3 },
  centered: { textAlign: 'center' },
  outsideDay: { padding: spacing.sm },
  compactOutsideDay: { paddingTop: 6, textAlign: 'center' },
  inset: { paddingLeft: spacing.sm },
});
