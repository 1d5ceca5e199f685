import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  onPress(): void;
  /** Makes the pill a radio button. Omit it for a plain action. */
  selected?: boolean;
  /** Several pills of the row may be selected at once. */
  isCheckbox?: boolean;
}

export function Pill({
  label,
  icon,
  onPress,
  selected,
  isCheckbox,
}: PillProps) {
  const choiceRole = isCheckbox ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected]}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={selected ? colors.onPrimary : colors.text}
        />
      )}
      <Text
        variant="bodyStrong"
        style={styles.label}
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
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
