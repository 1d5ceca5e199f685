import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing, type Tone, tones } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** The action wraps below a message that it would make narrower than this. */
const MIN_MESSAGE_WIDTH = 150;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** An inline message, which screen readers announce when it appears. */
export function Notice({
  message,
  tone = 'error',
  icon = 'alert-outline',
  action,
}: NoticeProps) {
  const { foreground, background } = tones[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(message);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <Text
          color={foreground}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="button" color={foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
