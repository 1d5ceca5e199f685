import { StyleSheet } from 'react-native';

import { scaleTypography } from './scaleTypography';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radius, spacing } from '../../styles';

const ICONS = {
  checkbox: { selected: 'checkbox-marked', empty: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', empty: 'radiobox-blank' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof ICONS;
  label: string;
  isSelected: boolean;
  /** Without it, the row is read-only. */
  onPress?(): void;
  textScale?: number;
}

export function ChoiceRow({
  role,
  label,
  isSelected,
  onPress,
  textScale = 1,
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'empty']}
        size={Math.round(24 * textScale)}
        color={isSelected ? colors.primary : colors.textSecondary}
      />
      <Text style={[styles.label, scaleTypography('body', textScale)]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  label: { flex: 1 },
});
