import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, MIN_TOUCH_SIZE, radius, spacing, useLayout } from '../styles';

/** In a narrower window, such as iPad's Slide Over, only the selected tab has room for its label. */
const ALL_LABELS_MIN_WIDTH = 360;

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
  const { isLandscapePhone } = useLayout();
  const { width } = useWindowDimensions();
  const color = selected ? colors.onPrimaryContainer : colors.textSecondary;
  const labelText = (selected || width >= ALL_LABELS_MIN_WIDTH) && (
    <Text
      variant={selected ? 'captionStrong' : 'caption'}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
    >
      {label}
    </Text>
  );
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.content}>
        <View style={[styles.indicator, selected && styles.selected]}>
          <Icon name={icon} size={23} color={color} />
          {isLandscapePhone && labelText}
        </View>
        {!isLandscapePhone && labelText}
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="captionStrong" allowFontScaling={false}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, alignItems: 'center', paddingVertical: 7 },
  content: { alignItems: 'center', gap: 2 },
  indicator: {
    minWidth: MIN_TOUCH_SIZE,
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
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
