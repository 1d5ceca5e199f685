import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, spacing } from '../styles';
import { useFieldRef } from './FormScrollView';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, with the error or hint below it. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const fieldRef = useFieldRef(Boolean(error));
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      <Text variant="caption" color={colors.textSecondary}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text
          variant="caption"
          color={colors.error}
          role="alert"
          aria-live="polite"
        >
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color={colors.textSecondary}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
