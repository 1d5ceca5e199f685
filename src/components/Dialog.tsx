import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  radius,
  shadows,
  spacing,
  type Tone,
  useLayout,
  useScaledWidth,
} from '../styles';
import { ButtonRow } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const DIALOG_WIDTH = 460;
const SHORT_DIALOG_WIDTH = 600;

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
  const { isShort } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const maxWidth = useScaledWidth(isShort ? SHORT_DIALOG_WIDTH : DIALOG_WIDTH);
  const margin = isShort ? spacing.sm : spacing.lg;
  const padding = isShort ? spacing.lg : spacing.xxl;
  const safeArea = {
    paddingTop: insets.top + margin,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };
  const marginBottom = (isKeyboardVisible ? 0 : insets.bottom) + margin;
  // Above the keyboard of a short window, pinned actions would leave no height for the field.
  const areActionsPinned = !(isShort && isKeyboardVisible);

  return (
    <Overlay onClose={onClose} style={[styles.overlay, safeArea]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { maxWidth, marginBottom }]}
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop: padding }]}
        >
          {icon && !isShort && <IconCircle icon={icon} tone={tone} />}
          <View>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text color={colors.textSecondary}>{message}</Text>
            )}
          </View>
          {children}
          {!areActionsPinned && <ButtonRow>{actions}</ButtonRow>}
        </ScrollView>
        {actions && areActionsPinned && (
          <ButtonRow style={[styles.actions, { paddingBottom: padding }]}>
            {actions}
          </ButtonRow>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  dialog: {
    ...shadows.raised,
    width: '100%',
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.md,
  },
  actions: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm },
});
