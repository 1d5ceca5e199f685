import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { useRef } from 'react';

import { MainStack } from './MainStack';
import { OverlayHost } from '../components/OverlayHost';
import { ToastHost } from '../components/ToastHost';
import { SigningScreen } from '../screens/Consent';
import { useAppSelector } from '../store/hooks';
import { navigationTheme } from '../styles';

/** The staff screens, or signing mode instead of them. Leaving signing mode restores the last route. */
export function SessionNavigator() {
  const draft = useAppSelector(state => state.signing.draft);
  const navigationState = useRef<NavigationState>(undefined);

  if (draft) {
    return (
      <OverlayHost>
        <SigningScreen draft={draft} />
      </OverlayHost>
    );
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={navigationState.current}
      onStateChange={state => {
        navigationState.current = state;
      }}
    >
      <OverlayHost>
        <MainStack />
      </OverlayHost>
      <ToastHost />
    </NavigationContainer>
  );
}
