import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBoardActions } from './BoardActions';
import { listByStatus } from './boardView';
import { DropTarget } from './drag/DropTarget';
import { RoomOccupant } from './RoomOccupant';
import type { BoardData } from './useBoard';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { NO_ROOM_ICON, ROOM_ICONS } from '../../components/roomIcons';
import { Text } from '../../components/Text';
import type { Room, Visit } from '../../services/api';
import { colors, radius, shadows, spacing } from '../../styles';

export function listOccupants(visits: Visit[], roomId: string | null): Visit[] {
  const roomVisits = visits.filter(visit => visit.room_id === roomId);
  return [
    ...listByStatus(roomVisits, 'in_progress'),
    ...listByStatus(roomVisits, 'waiting'),
  ];
}

interface RoomTileProps {
  board: BoardData;
  /** Null for the customers who have no room yet. */
  room: Room | null;
}

export function RoomTile({ board, room }: RoomTileProps) {
  const { t } = useTranslation();
  const { moveToRoom } = useBoardActions();
  const roomId = room?.id ?? null;
  const name = room?.name ?? t('today.rooms.none');
  const occupants = listOccupants(board.visits, roomId);
  // A filter must not make an occupied room look free.
  const occupantCount = listOccupants(board.allVisits, roomId).length;

  return (
    <DropTarget
      role="region"
      aria-label={name}
      label={name}
      onDrop={visit => moveToRoom(visit, roomId)}
      style={[styles.tile, occupantCount > 0 ? styles.occupied : styles.free]}
    >
      <View style={styles.header}>
        <Icon
          name={room ? ROOM_ICONS[room.kind] : NO_ROOM_ICON}
          color={colors.primary}
        />
        <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        {occupantCount === 0 && (
          <Badge label={t('today.rooms.free')} tone="success" />
        )}
      </View>
      {occupants.map(visit => (
        <RoomOccupant
          key={visit.id}
          visit={visit}
          hasNamesake={board.namesakeIds.has(visit.customer_id)}
        />
      ))}
      {occupantCount > occupants.length && (
        <Text variant="caption" color={colors.textSecondary}>
          {t('today.hiddenByFilter', {
            count: occupantCount - occupants.length,
          })}
        </Text>
      )}
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 6,
    padding: 13,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  occupied: {
    ...shadows.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  free: { borderStyle: 'dashed', borderColor: colors.brandLight },
  header: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flex: 1 },
});
