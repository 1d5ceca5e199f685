import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoardActions } from './BoardActions';
import type { BoardFilter, BoardView } from './boardView';
import type { BoardData } from './useBoard';
import { Button } from '../../components/Button';
import { type Option, OptionsDialog } from '../../components/OptionsDialog';
import { useStaffOptions } from '../../components/useStaffOptions';
import { useIsOffline } from '../../store/hooks';

export interface BoardControls {
  board: BoardData;
  view: BoardView;
  filter: BoardFilter;
  onChangeView(view: BoardView): void;
  onChangeFilter(filter: BoardFilter): void;
  onShowToday(): void;
}

/** The header's controls that do not fit on a phone. */
export function BoardMenu({
  board,
  view,
  filter,
  onChangeView,
  onChangeFilter,
}: BoardControls) {
  const { t } = useTranslation();
  const { openDialog } = useBoardActions();
  const isOffline = useIsOffline();
  const staffOptions = useStaffOptions();
  const [openList, setOpenList] = useState<'menu' | 'staff' | null>(null);
  const otherView = view === 'status' ? 'rooms' : 'status';

  const handlers = {
    walkIn: () => openDialog({ kind: 'walkIn' }),
    view: () => onChangeView(otherView),
    search: () => onChangeFilter({ ...filter, name: filter.name ?? '' }),
    staff: () => setOpenList('staff'),
    events: () => openDialog({ kind: 'events' }),
  };
  const todayOptions: Option<keyof typeof handlers>[] = [
    {
      value: 'walkIn',
      icon: 'walk',
      label: t('today.walkIn'),
      disabled: isOffline,
      detail: isOffline ? t('common.offlineReason') : undefined,
    },
    {
      value: 'view',
      icon: otherView === 'rooms' ? 'door-open' : 'view-column-outline',
      label: t(`today.showViews.${otherView}`),
    },
  ];

  return (
    <>
      <Button
        variant="onBand"
        icon="dots-horizontal"
        iconOnly
        label={t('today.moreOptions')}
        onPress={() => setOpenList('menu')}
      />
      {openList === 'menu' && (
        <OptionsDialog<keyof typeof handlers>
          title={t('today.moreOptions')}
          options={[
            ...(board.isToday ? todayOptions : []),
            { value: 'search', icon: 'magnify', label: t('today.findByName') },
            {
              value: 'staff',
              icon: 'filter-variant',
              label: t('common.filterByStaff'),
            },
            {
              value: 'events',
              icon: 'calendar-clock-outline',
              label: t('today.events.menuItem', { count: board.events.length }),
              disabled: !board.isLoaded,
            },
          ]}
          onSelect={value => handlers[value]()}
          onClose={() => setOpenList(null)}
        />
      )}
      {openList === 'staff' && (
        <OptionsDialog
          title={t('common.filterByStaff')}
          options={[
            { value: null, label: t('common.allStaff') },
            ...staffOptions,
          ]}
          selectedValue={filter.staffId}
          onSelect={staffId => onChangeFilter({ ...filter, staffId })}
          onClose={() => setOpenList(null)}
        />
      )}
    </>
  );
}
