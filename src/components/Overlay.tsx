import { type ReactNode, use, useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AccessibilityLayer, useIsOverlayCovered } from './OverlayHost';
import { ProfileContext, useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsLocked } from '../store/lockSlice';
import { hideToast } from '../store/toastSlice';

interface OverlayProps {
  /** Called for the backdrop and for Android's back button. */
  onClose(): void;
  /** Positions the child within the space that the keyboard leaves. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The backdrop behind Dialog and Sheet. It is open for as long as it is mounted. */
export function Overlay({ onClose, style, children }: OverlayProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // A portal renders at its host, which may be above this context's provider.
  const profile = use(ProfileContext);
  // An overlay that opens under the lock has the latest back button listener.
  const isLocked = useAppSelector(selectIsLocked);
  const isCovered = useIsOverlayCovered();

  // A field under the overlay would keep the keyboard open. This runs before any child's autoFocus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // An earlier toast would cover the overlay's buttons.
  useEffect(() => {
    dispatch(hideToast());
  }, [dispatch]);

  return (
    <Portal>
      <AccessibilityLayer isCovered={isCovered}>
        <Modal
          visible
          onDismiss={isLocked ? undefined : onClose}
          overlayAccessibilityLabel={t('common.dismiss')}
          style={styles.wrapper}
          contentContainerStyle={styles.content}
        >
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.content, style]}
          >
            <Pressable
              accessible={false}
              focusable={false}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
            <ProfileContext value={profile}>{children}</ProfileContext>
          </KeyboardAvoidingView>
        </Modal>
      </AccessibilityLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  content: { flex: 1 },
});
