import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radius, spacing, useLayout } from '../styles';

interface NavigationItemProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Makes the item a tab. Omit it for a plain action. */
  selected?: boolean;
  badgeCount?: number;
}

export function NavigationItem({
  label,
  icon,
  onPress,
  selected,
  badgeCount = 0,
}: NavigationItemProps) {
  const { isShort, isWide } = useLayout();
  const isInline = isShort && !isWide;
  const color = selected ? colors.onPrimaryContainer : colors.textSecondary;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.item, isInline && styles.inlineItem]}
    >
      <View style={[styles.indicator, selected && styles.selected]}>
        <Icon name={icon} size={23} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={selected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  inlineItem: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
  indicator: {
    width: MIN_TOUCH_SIZE,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.attention,
  },
});
