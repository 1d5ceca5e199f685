import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockScreen } from './LockScreen';
import { useIdleLock } from './useIdleLock';
import { ActivityContext } from '../../components/ActivityContext';
import { useAppSelector } from '../../store/hooks';

/**
 * Replaces `children` with the lock screen while the app is locked. They stay mounted, so typed text
 * survives; `display: none` removes them from view, keyboard focus and the accessibility tree.
 */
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
  hidden: { display: 'none' },
});
