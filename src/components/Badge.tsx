import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, tones } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** The left edge marks a status; a plain fact, such as a room, has none. */
  hasEdge?: boolean;
}

export function Badge({ label, tone, icon, hasEdge = true }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {hasEdge && (
        <View style={[styles.edge, { backgroundColor: foreground }]} />
      )}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    opacity: 0.55,
  },
  label: { flexShrink: 1 },
});
