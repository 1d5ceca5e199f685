import type { ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radius, spacing } from '../styles';

/** The outlined box that typed and chosen values share. */
export const inputStyles = {
  box: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.error },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.background },
} satisfies Record<string, ViewStyle>;
