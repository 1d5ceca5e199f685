import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertsNotice } from './AlertsNotice';
import { type RoomOption, useRoomOptions } from './useAssignmentOptions';
import { changeVisit } from './visitCommands';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../components/useHasLargeText';
import type { Visit, VisitStatus } from '../../services/api';
import { useAppDispatch, useIsOffline } from '../../store/hooks';
import { colors, radius, spacing, tones } from '../../styles';

interface RoomDialogProps {
  visit: Visit;
  status: VisitStatus;
  onClose(): void;
}

/** Moves the visit to `status` in the chosen room. One tap chooses and closes. */
export function RoomDialog({ visit, status, onClose }: RoomDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const options = useRoomOptions();
  const stepTitleKey =
    status === 'waiting'
      ? 'today.rooms.titles.waiting'
      : 'today.rooms.titles.in_progress';

  function renderOption({ value, label, icon, detail, isFree }: RoomOption) {
    const isCurrent = visit.status !== 'expected' && value === visit.room_id;
    return (
      <Touchable
        key={String(value)}
        disabled={isOffline}
        onPress={() => {
          onClose();
          dispatch(changeVisit(visit, { status, room_id: value }));
        }}
        style={[
          styles.option,
          hasLargeText && styles.fullWidth,
          isCurrent && styles.current,
        ]}
      >
        <Icon
          name={icon}
          size={22}
          color={isOffline ? colors.outline : colors.primary}
        />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          {detail !== undefined && (
            <Text
              variant="caption"
              color={isFree ? tones.success.foreground : colors.textSecondary}
              numberOfLines={2}
            >
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Dialog
      title={t(
        status === visit.status ? 'today.rooms.titles.move' : stepTitleKey,
        { name: visit.customer_name },
      )}
      message={t('today.rooms.prompt')}
      onClose={onClose}
      actions={
        <Button
          variant="outlined"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      <AlertsNotice visit={visit} />
      <OfflineNotice />
      <View style={styles.grid}>{options.map(renderOption)}</View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
  fullWidth: { flexBasis: '100%' },
  current: { borderColor: colors.primary, backgroundColor: colors.background },
  labels: { flex: 1 },
});
