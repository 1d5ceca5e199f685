import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BoardActionsContext,
  type BoardDialog,
  useBoardActionsValue,
} from './BoardActions';
import { BoardContent } from './BoardContent';
import { BoardDialogHost } from './BoardDialogHost';
import { BoardHeader } from './BoardHeader';
import {
  type BoardFilter,
  type BoardView,
  EMPTY_FILTER,
  filterVisits,
  findNonEmptyStatus,
} from './boardView';
import { DragProvider } from './drag/DragProvider';
import { EventRow, EventSidebar } from './EventSidebar';
import { FilterBar } from './FilterBar';
import { StatusSummary } from './StatusSummary';
import { useBoard } from './useBoard';
import { useBoardLayout } from './useBoardLayout';
import { Screen } from '../../components/Screen';
import type { VisitStatus } from '../../services/api';
import { useClinicToday } from '../../store/hooks';
import { colors, useLayout } from '../../styles';
import type { IsoDate } from '../../utils/dates';
import { SetupReminder } from '../Admin';

/** How far the teal band reaches behind the first card. */
const BAND_OVERLAP = 36;

export function TodayScreen() {
  const { isShort, pagePadding } = useLayout();
  const { hasMenu, hasSidebar } = useBoardLayout();
  const today = useClinicToday();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [selectedView, setSelectedView] = useState<BoardView>('status');
  const [selectedStatus, setSelectedStatus] = useState<VisitStatus>('expected');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [dialog, setDialog] = useState<BoardDialog | null>(null);
  const actions = useBoardActionsValue(setDialog);
  const board = useBoard(selectedDate, filter);
  // Rooms show where customers are now, which has no meaning on another date.
  const view = board.isToday ? selectedView : 'status';

  // A selected date that is, or becomes, the clinic's date follows it across midnight.
  if (selectedDate === today) {
    setSelectedDate(null);
  }

  function showColumn(status: VisitStatus) {
    setSelectedStatus(status);
    setSelectedView('status');
  }

  /** A phone shows one column, so it moves to one that has a match. */
  function changeFilter(nextFilter: BoardFilter) {
    setFilter(nextFilter);
    if (nextFilter.name) {
      const matches = filterVisits(board.allVisits, nextFilter);
      setSelectedStatus(findNonEmptyStatus(matches, selectedStatus));
    }
  }

  return (
    <BoardActionsContext value={actions}>
      <Screen hasBand>
        <View
          style={[
            styles.header,
            isShort && styles.shortHeader,
            { marginHorizontal: -pagePadding, paddingHorizontal: pagePadding },
          ]}
        >
          <BoardHeader
            board={board}
            view={view}
            filter={filter}
            onChangeView={setSelectedView}
            onChangeFilter={changeFilter}
            onShowToday={() => setSelectedDate(null)}
          />
        </View>
        {!hasMenu && !hasSidebar && <EventRow board={board} />}
        <View style={styles.body}>
          <View style={styles.board}>
            <DragProvider>
              <StatusSummary
                board={board}
                selectedStatus={view === 'status' ? selectedStatus : null}
                onSelect={showColumn}
              />
              <SetupReminder />
              <FilterBar filter={filter} onChange={changeFilter} />
              <BoardContent
                board={board}
                view={view}
                selectedStatus={selectedStatus}
                onClearFilter={() => setFilter(EMPTY_FILTER)}
              />
            </DragProvider>
          </View>
          {hasSidebar && <EventSidebar board={board} />}
        </View>
      </Screen>
      {dialog && (
        <BoardDialogHost
          dialog={dialog}
          board={board}
          onSelectDate={setSelectedDate}
          onClose={() => setDialog(null)}
        />
      )}
    </BoardActionsContext>
  );
}

const styles = StyleSheet.create({
  // Extends the band when large text or wrapped buttons make the header taller than it.
  header: {
    paddingBottom: BAND_OVERLAP,
    marginBottom: -BAND_OVERLAP,
    backgroundColor: colors.primary,
  },
  shortHeader: {
    paddingBottom: BAND_OVERLAP / 2,
    marginBottom: -BAND_OVERLAP / 2,
  },
  body: { flex: 1, flexDirection: 'row', gap: 14 },
  board: { flex: 1 },
});
