import { ScrollView, StyleSheet, View } from 'react-native';

import { DayList } from './DayList';
import { MonthGrid } from './MonthGrid';
import type { EditorActions } from './types';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useListCalendarDaysQuery } from '../../services/api';
import { useIsOffline } from '../../store/hooks';
import { radius, spacing, useLayout, useScaledWidth } from '../../styles';
import type { IsoDate } from '../../utils/dates';
import { getMonthStart } from '../../utils/monthGrid';

const SIDEBAR_WIDTH = 350;

interface MonthViewProps {
  date: IsoDate;
  staffId: string | null;
  actions: EditorActions;
  onSelectDate(date: IsoDate): void;
  onSwipe(monthOffset: number): void;
}

/** The month and the selected day's list: side by side in landscape, otherwise in one scrolling column. */
export function MonthView({
  date,
  staffId,
  actions,
  onSelectDate,
  onSwipe,
}: MonthViewProps) {
  const { isCompact, isShort, isWide } = useLayout();
  const hasSidebar = isWide || (isShort && !isCompact);
  const sidebarWidth = useScaledWidth(SIDEBAR_WIDTH);
  const isOffline = useIsOffline();
  const query = useListCalendarDaysQuery({
    month: getMonthStart(date),
    staffId: staffId ?? undefined,
  });

  const month = (
    <View style={[styles.month, !hasSidebar && styles.monthAboveList]}>
      {!query.currentData && !isOffline && (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      )}
      <MonthGrid
        selectedDate={date}
        days={query.currentData}
        onSelectDate={onSelectDate}
        onSwipe={onSwipe}
      />
    </View>
  );
  const listProps = { date, staffId, actions, onRefresh: query.refetch };

  return hasSidebar ? (
    <View style={[styles.wide, isShort && styles.short]}>
      <ScrollView style={styles.grid} contentContainerStyle={styles.month}>
        {month}
      </ScrollView>
      <View style={[styles.sidebar, { width: sidebarWidth }]}>
        {/* Another date starts at the top of its list. */}
        <DayList key={date} {...listProps} />
      </View>
    </View>
  ) : (
    <DayList {...listProps} header={month} />
  );
}

const styles = StyleSheet.create({
  wide: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  short: { paddingBottom: spacing.sm },
  grid: { flex: 1 },
  month: { flexGrow: 1, gap: spacing.sm },
  monthAboveList: { marginBottom: spacing.md },
  sidebar: {
    maxWidth: '50%',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
