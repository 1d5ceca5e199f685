import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` whenever the app returns to the foreground, such as from Settings. */
export function useAppActivation(listener: () => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        notifyListener();
      }
    });
    return () => subscription.remove();
  }, []);
}
