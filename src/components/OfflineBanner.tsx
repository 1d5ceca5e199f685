import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import {
  useAppSelector,
  useClinicTimezone,
  useClinicToday,
} from '../store/hooks';
import { spacing, tones, useLayout } from '../styles';
import { toClinicDate, toClinicTime } from '../utils/clinicTime';
import { formatIsoDate } from '../utils/dates';

/** Gives the age of the data on screen. It takes the top safe area. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const { isWide, isShort, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const timezone = useClinicTimezone();
  const today = useClinicToday();
  const contactTime = useAppSelector(({ session, clock }) =>
    session.lastContactAt === null
      ? null
      : session.lastContactAt + clock.offsetMs,
  );

  function describeAge(serverTime: number) {
    const date = toClinicDate(serverTime, timezone);
    const time = toClinicTime(serverTime, timezone);
    return date === today ? time : `${formatIsoDate(date, 'short')} ${time}`;
  }

  const verticalPadding = isShort ? spacing.xs : spacing.md;
  const padding = {
    paddingTop: insets.top + verticalPadding,
    paddingBottom: verticalPadding,
    paddingRight: insets.right + pagePadding,
    paddingLeft: (isWide ? 0 : insets.left) + pagePadding,
  };
  return (
    <View role="status" aria-live="polite" style={[styles.banner, padding]}>
      <Icon name="cloud-off-outline" color={tones.warning.foreground} />
      <Text
        variant="captionStrong"
        color={tones.warning.foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.message}
      >
        {contactTime === null
          ? t('lock.offline.withoutData')
          : t('lock.offline.withData', { time: describeAge(contactTime) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  message: { flex: 1 },
});
