import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { listOccupants, RoomTile } from './RoomTile';
import { COLUMN_PADDING } from './StatusColumn';
import type { BoardData } from './useBoard';
import { useBoardLayout } from './useBoardLayout';
import { StateView } from '../../components/StateView';
import { useHasLargeText } from '../../components/useHasLargeText';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useAppSelector, usePermission } from '../../store/hooks';
import { spacing } from '../../styles';

export function RoomGrid({ board }: { board: BoardData }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSingleColumn } = useBoardLayout();
  const hasLargeText = useHasLargeText();
  const canAdminister = usePermission('administer');
  const refreshProps = usePullToRefresh(board.query.refetch);
  const rooms = useAppSelector(state => state.board.rooms);
  const visibleRooms = [null, ...rooms].filter(
    room =>
      (room && !room.archived) ||
      listOccupants(board.allVisits, room?.id ?? null).length > 0,
  );

  if (visibleRooms.length === 0) {
    const setUpAction = {
      label: t('today.rooms.setUp'),
      onPress: () =>
        navigation.navigate('Tabs', {
          screen: 'Admin',
          params: { section: 'rooms' },
        }),
    };
    return (
      <StateView
        icon="door-open"
        title={t('today.rooms.emptyTitle')}
        message={t(
          canAdminister
            ? 'today.rooms.setUpMessage'
            : 'today.rooms.emptyMessage',
        )}
        action={canAdminister ? setUpAction : undefined}
      />
    );
  }
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={isSingleColumn ? styles.list : styles.grid}
    >
      {visibleRooms.map(room => (
        <View
          key={room?.id ?? 'none'}
          style={[
            styles.cell,
            !isSingleColumn &&
              (hasLargeText ? styles.halfCell : styles.thirdCell),
          ]}
        >
          <RoomTile board={board} room={room} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    paddingBottom: spacing.lg,
  },
  cell: { padding: COLUMN_PADDING },
  halfCell: { width: '50%' },
  thirdCell: { width: '33.33%', minHeight: 128 },
});
