import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing, useLayout } from '../styles';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SIDE_SHEET_WIDTH = 470;
const SLIDE_DURATION_MS = 200;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Asks before closing, so that typed text is not lost. */
  isDirty?: boolean;
  /** The main action, beside Close. It stays above the keyboard. */
  action?: {
    label: string;
    onPress(): void;
    disabled?: boolean;
    loading?: boolean;
  };
  /** Errors and reasons, pinned above the action so that they are always in view. */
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
  const { isCompact, pagePadding } = useLayout();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [translateX] = useState(() => new Animated.Value(SIDE_SHEET_WIDTH));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateX]);

  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();
  const padding = { paddingHorizontal: isCompact ? pagePadding : spacing.xxl };
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingRight: insets.right,
  };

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
            !isCompact && styles.side,
            safeArea,
            { transform: [{ translateX }] },
          ]}
        >
          <View style={[styles.header, padding]}>
            <Text variant="section" role="heading" style={styles.fill}>
              {title}
            </Text>
            <Button
              variant="text"
              icon="close"
              iconOnly
              label={t('common.closeNamed', { title })}
              onPress={requestClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, padding]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, styles.content, padding]}>
              {children}
            </View>
          )}
          {action && (
            <View style={[styles.footer, padding]}>
              {notice}
              <View style={styles.actions}>
                <Button
                  variant="outlined"
                  label={t('common.close')}
                  onPress={requestClose}
                />
                <Button {...action} style={styles.fill} />
              </View>
            </View>
          )}
        </Animated.View>
      </Overlay>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'flex-end', overflow: 'hidden' },
  sheet: { flex: 1, width: '100%', backgroundColor: colors.surface },
  side: { ...shadows.raised, width: SIDE_SHEET_WIDTH },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
