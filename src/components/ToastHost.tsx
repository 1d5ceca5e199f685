import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { hideToast } from '../store/toastSlice';
import { colors, radius, spacing, typography, useLayout } from '../styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 6_000;
const BOTTOM_TABS_CLEARANCE = 76;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  const bottom = insets.bottom + (isWide ? spacing.lg : BOTTOM_TABS_CLEARANCE);
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => dispatch(hideToast())}
      action={
        toast.action && { ...toast.action, labelStyle: typography.button }
      }
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
    >
      <Text color={colors.onPrimary}>{toast.message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingBottom: 0 },
  toast: { width: 440, maxWidth: '92%', borderRadius: radius.control },
});
