import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Slot } from './types';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FreeInterval } from '../../services/api';
import { useClinicTimezone, useIsOffline } from '../../store/hooks';
import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../../styles';
import {
  formatTimeRange,
  toClinicDate,
  toClinicTime,
} from '../../utils/clinicTime';

interface FreeIntervalRowProps {
  interval: FreeInterval;
  staffName: string;
  onPress(slot: Slot): void;
}

export const FreeIntervalRow = memo(function FreeIntervalRowContent({
  interval: { staff_id, start_at, end_at },
  staffName,
  onPress,
}: FreeIntervalRowProps) {
  const { t } = useTranslation();
  const timezone = useClinicTimezone();
  const isOffline = useIsOffline();
  const period = formatTimeRange(start_at, end_at, timezone);
  return (
    <Touchable
      aria-label={t('calendar.bookFreeTime', { period, staffName })}
      onPress={() =>
        onPress({
          date: toClinicDate(start_at, timezone),
          time: toClinicTime(start_at, timezone),
          staffId: staff_id,
        })
      }
      disabled={isOffline}
      style={[styles.row, isOffline && styles.disabled]}
    >
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={colors.onPrimaryContainer}
          style={styles.text}
        >
          {period}{' '}
          <Text color={colors.textSecondary}>{t('calendar.free')}</Text>
        </Text>
        <Text
          variant="caption"
          color={colors.textSecondary}
          numberOfLines={1}
          style={styles.text}
        >
          {t('calendar.withStaff', { staffName })}
        </Text>
      </View>
      {!isOffline && <Icon name="plus" color={colors.onPrimaryContainer} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brand,
  },
  disabled: { borderColor: colors.divider },
  text: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
