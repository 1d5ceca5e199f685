import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { LockScreen } from './LockScreen';
import { useIdleLock } from './useIdleLock';
import { ActivityContext } from '../../components/ActivityContext';
import { useAppSelector } from '../../store/hooks';

/** Hides `children` behind the lock screen while the app is locked. They stay mounted, so typed text survives. */
export function LockGuard({ children }: { children: ReactNode }) {
  const reason = useAppSelector(state => state.lock.reason);
  const recordActivity = useIdleLock();

  function observeTouch() {
    recordActivity();
    return false;
  }

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={reason !== null}
        onStartShouldSetResponderCapture={observeTouch}
        onTouchMove={recordActivity}
        style={reason === null ? styles.visible : styles.hidden}
      >
        <ActivityContext value={recordActivity}>{children}</ActivityContext>
      </View>
      {reason !== null && <LockScreen reason={reason} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // On iOS, Fabric destroys the native views under `display: none`, and with them the navigation
  // controllers and scroll offsets. Android keeps them, and needs it to refuse keyboard focus.
  hidden: Platform.select<ViewStyle>({
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
