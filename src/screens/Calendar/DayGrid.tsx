import { type ComponentRef, useMemo, useRef, useState } from 'react';
import {
  Animated,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'react-redux';

import { CurrentTimeLabel, CurrentTimeLine } from './CurrentTimeMarker';
import { DayGridHeader } from './DayGridHeader';
import type { DayGridModel, GridColumn } from './dayGridModel';
import { floorToHour, SLOT_MINUTES, toMinutes } from './dayLayout';
import { GridBackground, HourLabels } from './GridLayers';
import { StaffColumn } from './StaffColumn';
import { getTop } from './timeScale';
import type { EditorActions } from './types';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { getServerTime } from '../../store/clockSlice';
import {
  useClinicTimezone,
  useClinicToday,
  useIsOffline,
} from '../../store/hooks';
import type { RootState } from '../../store/types';
import { colors, spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';
import type { IsoDate } from '../../utils/dates';

// Sizes at a font scale of 1.
const POINTS_PER_MINUTE = 1.9;
const AXIS_WIDTH = 52;
const MIN_COLUMN_WIDTH = 168;
const MIN_LANE_WIDTH = 96;

interface DayGridProps {
  model: DayGridModel;
  date: IsoDate;
  actions: EditorActions;
  onRefresh(): PromiseLike<unknown>;
}

function countLanes({ blocks }: GridColumn): number {
  return Math.max(1, ...blocks.map(block => block.laneCount));
}

/** Scrolls both ways, while the staff names stay above and the hours stay beside the columns. */
export function DayGrid({ model, date, actions, onRefresh }: DayGridProps) {
  const store = useStore<RootState>();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const isOffline = useIsOffline();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [viewportWidth, setViewportWidth] = useState(0);

  const { start, end } = model.hours;
  const scale = useMemo(
    () => ({
      hours: { start, end },
      pointsPerMinute: POINTS_PER_MINUTE * fontScale,
    }),
    [start, end, fontScale],
  );
  const axisWidth = AXIS_WIDTH * fontScale;
  const height = getTop(scale, end);
  const availableWidth = viewportWidth - axisWidth;
  const getColumnWidth = (column: GridColumn) =>
    Math.max(
      availableWidth / model.columns.length,
      Math.min(MIN_COLUMN_WIDTH * fontScale, availableWidth),
      countLanes(column) * MIN_LANE_WIDTH * fontScale,
    );

  function scrollToInitialTime() {
    const now = getServerTime(store.getState());
    const minute =
      date === today
        ? floorToHour(toMinutes(toClinicTime(now, timezone)) - SLOT_MINUTES)
        : (model.openRanges[0] ?? model.hours).start;
    scrollView.current?.scrollTo({ y: getTop(scale, minute), animated: false });
  }

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => {
        if (viewportWidth === 0) {
          scrollToInitialTime();
        }
        setViewportWidth(nativeEvent.layout.width);
      }}
    >
      <DayGridHeader
        model={model}
        axisWidth={axisWidth}
        scrollX={scrollX}
        getColumnWidth={getColumnWidth}
      />
      <ScrollView
        ref={scrollView}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.body}
      >
        <View style={{ width: axisWidth }}>
          <HourLabels scale={scale} />
          {date === today && <CurrentTimeLabel scale={scale} />}
        </View>
        <Animated.ScrollView
          horizontal
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { x: scrollX } } }],
            { useNativeDriver: true },
          )}
          style={styles.fill}
        >
          <View style={[styles.row, styles.closed, { height }]}>
            <GridBackground model={model} scale={scale} scrollX={scrollX} />
            {/* Behind the blocks, where it cannot strike through a name. */}
            {date === today && <CurrentTimeLine scale={scale} />}
            {model.columns.map(column => (
              <StaffColumn
                key={column.staffId}
                column={column}
                date={date}
                isBookable={date >= today && !isOffline}
                width={getColumnWidth(column)}
                scale={scale}
                actions={actions}
              />
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  body: { flexDirection: 'row', paddingTop: spacing.lg },
  closed: { backgroundColor: colors.surfaceMuted },
});
