import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { type BoardView, VISIT_STATUSES } from './boardView';
import { RoomGrid } from './RoomGrid';
import { COLUMN_PADDING, StatusColumn } from './StatusColumn';
import type { BoardData } from './useBoard';
import { useBoardLayout } from './useBoardLayout';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { StateView } from '../../components/StateView';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { VisitStatus } from '../../services/api';
import { useIsOffline } from '../../store/hooks';

function RefreshableState({
  board,
  children,
}: {
  board: BoardData;
  children: ReactNode;
}) {
  const refreshProps = usePullToRefresh(board.query.refetch);
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {children}
    </ScrollView>
  );
}

interface BoardContentProps {
  board: BoardData;
  view: BoardView;
  selectedStatus: VisitStatus;
  onClearFilter(): void;
}

/** The columns, the rooms, or the state that replaces them. */
export function BoardContent({
  board,
  view,
  selectedStatus,
  onClearFilter,
}: BoardContentProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useBoardLayout();
  const { openDialog } = useBoardActions();
  const isOffline = useIsOffline();

  function renderBoard() {
    if (view === 'rooms') {
      return <RoomGrid board={board} />;
    }
    if (board.visits.length > 0) {
      const statuses = isSingleColumn ? [selectedStatus] : VISIT_STATUSES;
      return statuses.map(status => (
        <StatusColumn key={status} board={board} status={status} />
      ));
    }
    return (
      <RefreshableState board={board}>
        {board.allVisits.length > 0 ? (
          <StateView
            icon="account-search-outline"
            title={t('today.noMatches.title')}
            message={t('today.noMatches.message')}
            action={{ label: t('today.clearFilters'), onPress: onClearFilter }}
          />
        ) : (
          <StateView
            icon="view-column-outline"
            title={t('today.empty.title')}
            message={t('today.empty.message')}
            action={{
              label: t('today.book'),
              icon: 'plus',
              disabled: isOffline,
              onPress: () => openDialog({ kind: 'newAppointment' }),
            }}
          />
        )}
      </RefreshableState>
    );
  }

  if (!board.isLoaded) {
    return (
      <RefreshableState board={board}>
        <QueryFallback query={board.query} />
      </RefreshableState>
    );
  }
  return (
    <>
      {board.query.error && !isOffline && (
        <View style={styles.notice}>
          <ErrorNotice
            error={board.query.error}
            onRetry={board.query.refetch}
          />
        </View>
      )}
      <View style={styles.board}>{renderBoard()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  board: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: -COLUMN_PADDING,
    marginTop: COLUMN_PADDING,
  },
  state: { flexGrow: 1 },
  notice: { marginTop: 2 * COLUMN_PADDING },
});
