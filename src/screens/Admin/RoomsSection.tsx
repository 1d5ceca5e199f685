import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomEditor } from './RoomEditor';
import { SECTION_ICONS } from './sections';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { ROOM_ICONS } from '../../components/roomIcons';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsList } from '../../components/SettingsList';
import { StateView } from '../../components/StateView';
import {
  getErrorMessage,
  type Room,
  useListRoomsQuery,
  useSetRoomOrderMutation,
} from '../../services/api';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';

export function RoomsSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const query = useListRoomsQuery();
  const [setRoomOrder, { isLoading: isReordering }] = useSetRoomOrderMutation();
  const [editor, setEditor] = useState<{ room?: Room }>();
  const activeRooms = query.data?.filter(room => !room.archived) ?? [];
  const rooms = query.data && [
    ...activeRooms,
    ...query.data.filter(room => room.archived),
  ];
  const addAction = {
    label: t('admin.rooms.add'),
    icon: 'plus',
    onPress: () => setEditor({}),
  } as const;

  async function moveRoom(room: Room, targetIndex: number) {
    // The next move must start from the stored order.
    if (isReordering || query.isFetching) {
      return;
    }
    const roomIds = activeRooms
      .map(({ id }) => id)
      .filter(id => id !== room.id);
    roomIds.splice(targetIndex, 0, room.id);
    const { error } = await setRoomOrder({ body: { room_ids: roomIds } });
    if (error) {
      dispatch(showToast({ message: getErrorMessage(error) }));
    }
  }

  function renderRoom(room: Room, index: number) {
    const moveButtons = (
      <>
        <Button
          variant="text"
          icon="arrow-up"
          iconOnly
          label={t('admin.rooms.moveUp', { name: room.name })}
          disabled={isOffline || index === 0}
          onPress={() => moveRoom(room, index - 1)}
        />
        <Button
          variant="text"
          icon="arrow-down"
          iconOnly
          label={t('admin.rooms.moveDown', { name: room.name })}
          disabled={isOffline || index === activeRooms.length - 1}
          onPress={() => moveRoom(room, index + 1)}
        />
      </>
    );
    return (
      <ListRow
        leading={
          <IconCircle
            size={40}
            icon={ROOM_ICONS[room.kind]}
            tone={room.archived ? 'neutral' : 'primary'}
          />
        }
        title={room.name}
        detail={t(`admin.rooms.kinds.${room.kind}`)}
        badges={
          room.archived && (
            <Badge tone="neutral" label={t('admin.rooms.archived')} />
          )
        }
        trailing={!room.archived && moveButtons}
        onPress={() => setEditor({ room })}
      />
    );
  }

  return (
    <>
      <SettingsList
        query={query}
        items={rooms}
        renderItem={renderRoom}
        header={
          <SectionHeader
            title={t('admin.rooms.title')}
            description={t(
              rooms?.length === 0
                ? 'admin.rooms.emptyDescription'
                : 'admin.rooms.description',
            )}
            action={rooms?.length ? addAction : undefined}
          />
        }
        emptyState={
          <StateView
            icon={SECTION_ICONS.rooms}
            title={t('admin.rooms.emptyTitle')}
            message={t('admin.rooms.emptyMessage')}
            action={addAction}
          />
        }
      />
      {editor && (
        <RoomEditor room={editor.room} onClose={() => setEditor(undefined)} />
      )}
    </>
  );
}
