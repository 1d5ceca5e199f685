import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress(): void;
  /** Makes the pill a radio button. Omit it for a plain action. */
  selected?: boolean;
  /** Several pills of the row may be selected at once. */
  isCheckbox?: boolean;
}

export function Pill({ label, onPress, selected, isCheckbox }: PillProps) {
  const choiceRole = isCheckbox ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected]}
    >
      <Text
        variant="bodyStrong"
        color={selected ? colors.onPrimary : colors.text}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function PillRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    minHeight: 40,
    minWidth: 44,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
