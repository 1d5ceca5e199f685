import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// The events that KeyboardAvoidingView follows, so that both change the layout in one frame.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** For overlays, which dismiss the keyboard when they mount. */
export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
