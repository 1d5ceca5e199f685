import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGE_PALETTE = {
  track: colors.surface,
  border: colors.divider,
  text: colors.textSecondary,
  thumb: colors.primary,
  thumbText: colors.onPrimary,
};
const BAND_PALETTE = {
  track: colors.bandControl,
  border: colors.bandControl,
  text: colors.onPrimary,
  thumb: colors.surface,
  thumbText: colors.onPrimaryContainer,
};

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  isOnBand?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnBand = false,
}: SegmentedControlProps<Value>) {
  const palette = isOnBand ? BAND_PALETTE : PAGE_PALETTE;
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor: palette.track, borderColor: palette.border },
      ]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.thumb },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? palette.thumbText : palette.text}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
});
