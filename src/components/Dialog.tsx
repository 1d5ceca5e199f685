import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, spacing, type Tone } from '../styles';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  icon,
  tone,
  actions,
  onClose,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
  };
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, margins]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconCircle icon={icon} tone={tone} />}
          <View>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text color={colors.textSecondary}>{message}</Text>
            )}
          </View>
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  dialog: {
    ...shadows.raised,
    width: '100%',
    maxWidth: 460,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
});
