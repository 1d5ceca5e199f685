import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing, useLayout, useScaledWidth } from '../styles';
import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useDiscardGuard } from './useDiscardGuard';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const SIDE_SHEET_WIDTH = 470;
const SLIDE_DURATION_MS = 200;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  /** The main action. It stays above the keyboard: in the footer, or in a short window's header. */
  action?: {
    label: string;
    /** Returns a promise if it validates asynchronously, as Formik's `submitForm` does. */
    onPress(): unknown;
    disabled?: boolean;
    loading?: boolean;
  };
  /** Errors and reasons, pinned below the content so that they are always in view. */
  notice?: ReactNode;
  /** False when the content is its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** An editor: a side sheet on tablets, and full screen on phones. */
export function Sheet({
  title,
  onClose,
  isDirty = false,
  action,
  notice,
  isScrollable = true,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { isCompact, isShort, pagePadding } = useLayout();
  const isFullScreen = isCompact || isShort;
  const sideWidth = useScaledWidth(SIDE_SHEET_WIDTH);
  const { fontScale } = useWindowDimensions();
  // The header also closes the sheet, and with large text a phone's action needs the whole row.
  const hasFooterClose = !isCompact || fontScale <= 1;
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  const { requestClose, discardDialog } = useDiscardGuard(isDirty, onClose);
  const [submitCount, setSubmitCount] = useState(0);
  const [translateX] = useState(() => new Animated.Value(sideWidth));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateX]);

  async function submitForm() {
    // The keyboard would cover the errors of the lower fields.
    Keyboard.dismiss();
    await action?.onPress();
    setSubmitCount(count => count + 1);
  }

  const padding = { paddingHorizontal: isCompact ? pagePadding : spacing.xxl };
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
    paddingLeft: isFullScreen ? insets.left : 0,
    paddingRight: insets.right,
  };
  const actionButton = action && (
    <Button
      {...action}
      style={isShort ? styles.headerAction : styles.fill}
      onPress={submitForm}
    />
  );

  return (
    <>
      <Overlay onClose={requestClose} style={styles.overlay}>
        <StatusBar barStyle="dark-content" />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            !isFullScreen && [shadows.raised, { width: sideWidth }],
            safeArea,
            { transform: [{ translateX }] },
          ]}
        >
          <View style={[styles.header, isShort && styles.shortHeader, padding]}>
            <Text
              variant="section"
              role="heading"
              numberOfLines={isShort ? 1 : undefined}
              style={styles.fill}
            >
              {title}
            </Text>
            {isShort && actionButton}
            <Button
              variant="text"
              icon="close"
              iconOnly
              label={t('common.closeNamed', { title })}
              onPress={requestClose}
            />
          </View>
          {isScrollable ? (
            <FormScrollView
              submitCount={submitCount}
              contentStyle={[styles.content, padding]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.fill, styles.content, padding]}>
              {children}
            </View>
          )}
          {action && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              style={styles.noticeArea}
              contentContainerStyle={[styles.notice, padding]}
            >
              {notice}
            </ScrollView>
          )}
          {action && !isShort && (
            <View style={[styles.footer, padding]}>
              {hasFooterClose && (
                <Button
                  variant="outlined"
                  label={t('common.close')}
                  onPress={requestClose}
                />
              )}
              {actionButton}
            </View>
          )}
        </Animated.View>
      </Overlay>
      {discardDialog}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', overflow: 'hidden' },
  sheet: {
    flex: 1,
    width: '100%',
    maxWidth: '100%',
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  shortHeader: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  headerAction: { minWidth: 120 },
  content: { gap: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
  noticeArea: { flexGrow: 0, flexShrink: 0, maxHeight: '40%' },
  notice: { gap: spacing.sm, paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  fill: { flex: 1 },
});
