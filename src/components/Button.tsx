import { createContext, use } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing, useLayout } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: {
    background: colors.primary,
    foreground: colors.onPrimary,
    border: colors.primary,
  },
  tonal: {
    background: colors.primaryContainer,
    foreground: colors.onPrimaryContainer,
    border: colors.primaryContainer,
  },
  outlined: {
    background: colors.surface,
    foreground: colors.onPrimaryContainer,
    border: colors.divider,
  },
  text: {
    background: colors.transparent,
    foreground: colors.onPrimaryContainer,
    border: colors.transparent,
  },
  danger: {
    background: colors.error,
    foreground: colors.onPrimary,
    border: colors.error,
  },
  dangerText: {
    background: colors.transparent,
    foreground: colors.error,
    border: colors.transparent,
  },
  onBand: {
    background: colors.bandControl,
    foreground: colors.onPrimary,
    border: colors.bandControl,
  },
};

const FillsRowContext = createContext(false);

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows only the icon; the label remains for screen readers. */
  iconOnly?: boolean;
  /** Replaces the label for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  loading?: boolean;
  /** Truncates a label that users wrote, such as a name. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

function getPalette(variant: ButtonVariant, disabled: boolean) {
  const palette = VARIANTS[variant];
  if (!disabled) {
    return palette;
  }
  if (variant === 'onBand') {
    return { ...palette, foreground: colors.brand };
  }
  const background =
    palette.background === colors.transparent
      ? colors.transparent
      : colors.divider;
  return { background, foreground: colors.outline, border: background };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  iconOnly = false,
  accessibilityLabel = label,
  disabled = false,
  loading = false,
  numberOfLines,
  style,
}: ButtonProps) {
  const { background, foreground, border } = getPalette(variant, disabled);
  const fillsRow = use(FillsRowContext);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        fillsRow && styles.filling,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={foreground} />}
      {!loading && icon && <Icon name={icon} color={foreground} />}
      {!iconOnly && (
        <Text
          variant="button"
          color={foreground}
          numberOfLines={numberOfLines}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * Buttons at the end of a row, main action last. Where they may not fit, they fill the row, so that
 * they stack in equal widths with the main action on top.
 */
export function ButtonRow({ style, ...props }: ViewProps) {
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  return (
    <FillsRowContext value={isCompact || fontScale > 1}>
      <View {...props} style={[styles.row, style]} />
    </FillsRowContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  filling: { flexGrow: 1, flexShrink: 1 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
