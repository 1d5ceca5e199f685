import { StyleSheet, type ViewStyle } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import { hideToast } from '../store/toastSlice';
import { selectUnsentCount } from '../store/uploadsSlice';
import {
  colors,
  MIN_TOUCH_SIZE,
  radius,
  RAIL_WIDTH,
  spacing,
  typography,
  useLayout,
} from '../styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 6_000;
const BOTTOM_TABS_CLEARANCE = 76;
const SHORT_TABS_CLEARANCE = 52;

export function ToastHost() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  const { isWide, isLandscapePhone } = useLayout();
  const insets = useSafeAreaInsets();
  const hasUploadsStrip = useAppSelector(state => selectUnsentCount(state) > 0);
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  const tabsClearance =
    (isLandscapePhone ? SHORT_TABS_CLEARANCE : BOTTOM_TABS_CLEARANCE) +
    (hasUploadsStrip ? MIN_TOUCH_SIZE : 0);
  const bottom = insets.bottom + (isWide ? spacing.lg : tabsClearance);
  // A centred toast would cover the buttons of a side sheet.
  const besideRail: ViewStyle = {
    alignItems: 'flex-start',
    paddingLeft: insets.left + RAIL_WIDTH + spacing.md,
  };
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => dispatch(hideToast())}
      action={
        toast.action && { ...toast.action, labelStyle: typography.button }
      }
      wrapperStyle={[styles.wrapper, isWide && besideRail, { bottom }]}
      style={styles.toast}
    >
      <Text
        color={colors.onPrimary}
        maxFontSizeMultiplier={1.5}
        numberOfLines={4}
      >
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingBottom: 0 },
  toast: { width: 440, maxWidth: '92%', borderRadius: radius.control },
});
