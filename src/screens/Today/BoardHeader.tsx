import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBoardActions } from './BoardActions';
import { BoardMenu, type BoardControls } from './BoardMenu';
import type { BoardData } from './useBoard';
import { useBoardLayout } from './useBoardLayout';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StaffFilter } from '../../components/StaffFilter';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { colors, useLayout } from '../../styles';
import { formatIsoDate } from '../../utils/dates';

const CONNECTION_BADGES = {
  live: { tone: 'success', icon: 'access-point' },
  reconnecting: { tone: 'warning', icon: 'sync' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
} as const;

function ConnectionBadge() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const status = useAppSelector(({ connection }) => {
    if (connection.isOffline) {
      return 'offline';
    }
    return connection.isStreamLive ? 'live' : 'reconnecting';
  });
  return isCompact && status === 'live' ? null : (
    <Badge
      {...CONNECTION_BADGES[status]}
      label={t(`today.connection.${status}`)}
    />
  );
}

function DateButton({ board }: { board: BoardData }) {
  const { t } = useTranslation();
  const { openDialog } = useBoardActions();
  const label = formatIsoDate(board.date, useHasLargeText() ? 'short' : 'long');
  return (
    <Touchable
      aria-label={`${label}. ${t('today.chooseDate')}`}
      hitSlop={{ top: 18, bottom: 8 }}
      onPress={() => openDialog({ kind: 'date' })}
      style={styles.date}
    >
      <Text color={colors.onPrimary} style={styles.dateLabel}>
        {label}
      </Text>
      <Icon name="menu-down" color={colors.onPrimary} />
    </Touchable>
  );
}

export function BoardHeader(controls: BoardControls) {
  const { board, view, filter, onChangeView, onChangeFilter, onShowToday } =
    controls;
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isSingleColumn, hasMenu } = useBoardLayout();
  const { openDialog } = useBoardActions();
  const isOffline = useIsOffline();
  const isSearching = filter.name !== null;

  return (
    <ScreenHeader
      isOnBand
      title={t(board.isToday ? 'common.today' : 'today.otherDate')}
      accessory={<ConnectionBadge />}
      subtitle={<DateButton board={board} />}
    >
      {!board.isToday && (
        <Button
          variant="onBand"
          icon="calendar-today-outline"
          iconOnly={isSingleColumn}
          label={t('today.backToToday')}
          onPress={onShowToday}
        />
      )}
      {hasMenu ? (
        <BoardMenu {...controls} />
      ) : (
        <>
          {board.isToday && (
            <SegmentedControl
              isOnBand
              options={[
                { value: 'status', label: t('today.views.status') },
                { value: 'rooms', label: t('today.views.rooms') },
              ]}
              value={view}
              onChange={onChangeView}
            />
          )}
          <StaffFilter
            variant="onBand"
            iconOnly={!isWide}
            staffId={filter.staffId}
            onChange={staffId => onChangeFilter({ ...filter, staffId })}
          />
          <Button
            variant="onBand"
            icon={isSearching ? 'magnify-close' : 'magnify'}
            iconOnly
            label={t(isSearching ? 'today.closeSearch' : 'today.findByName')}
            onPress={() =>
              onChangeFilter({ ...filter, name: isSearching ? null : '' })
            }
          />
          {board.isToday && (
            <Button
              variant="onBand"
              icon="walk"
              label={t('today.walkIn')}
              disabled={isOffline}
              onPress={() => openDialog({ kind: 'walkIn' })}
            />
          )}
        </>
      )}
      <Button
        variant="outlined"
        icon="plus"
        iconOnly={isSingleColumn}
        label={t('today.newAppointment')}
        disabled={isOffline}
        onPress={() => openDialog({ kind: 'newAppointment' })}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  dateLabel: { flexShrink: 1 },
});
