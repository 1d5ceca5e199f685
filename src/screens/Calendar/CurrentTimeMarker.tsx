import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toMinutes } from './dayLayout';
import { getTop, type TimeScale } from './timeScale';
import { Text } from '../../components/Text';
import { useAppSelector, useClinicTimezone } from '../../store/hooks';
import { colors, radius, spacing } from '../../styles';
import { toClinicTime } from '../../utils/clinicTime';

/** Returns null outside the scale's hours. Only its callers render again each minute. */
function useCurrentTimePosition(scale: TimeScale) {
  const timezone = useClinicTimezone();
  const currentMinute = useAppSelector(state => state.clock.currentMinute);
  const time = toClinicTime(currentMinute, timezone);
  const minute = toMinutes(time);
  const isVisible = minute >= scale.hours.start && minute < scale.hours.end;
  return isVisible ? { time, top: getTop(scale, minute) } : null;
}

export function CurrentTimeLabel({ scale }: { scale: TimeScale }) {
  const { t } = useTranslation();
  const position = useCurrentTimePosition(scale);
  return (
    position && (
      <View
        accessible
        role="img"
        aria-label={t('calendar.currentTime', { time: position.time })}
        style={[styles.label, { top: position.top }]}
      >
        <Text variant="captionStrong" color={colors.onPrimary}>
          {position.time}
        </Text>
      </View>
    )
  );
}

export function CurrentTimeLine({ scale }: { scale: TimeScale }) {
  const position = useCurrentTimePosition(scale);
  return position && <View style={[styles.line, { top: position.top }]} />;
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: spacing.xs,
    right: 0,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.error,
    transform: [{ translateY: '-50%' }],
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
});
