import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayHost } from './components/OverlayHost';
import { RecoveryView } from './components/RecoveryView';
import { i18n } from './i18n';
import { AppRoutes } from './routes/AppRoutes';
import { RecoveryBoundary } from './routes/RecoveryBoundary';
import {
  type AppServices,
  AppServicesContext,
  loadAppServices,
} from './services/AppServices';
import type { DeviceServices } from './services/device/DeviceServices';
import { type AppStore, createStore } from './store/createStore';
import { paperTheme } from './styles';

export interface Runtime {
  services: AppServices;
  store: AppStore;
}

export async function loadRuntime(
  device: DeviceServices,
  signal?: AbortSignal,
): Promise<Runtime> {
  const services = await loadAppServices(device);
  return { services, store: await createStore(services, signal) };
}

export function AppProviders({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}) {
  return (
    <AppServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </AppServicesContext>
  );
}

function RuntimeLoader({ device }: { device: DeviceServices }) {
  const [runtime, setRuntime] = useState<Runtime>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    // Android remounts the app when it recreates the activity. A store that stayed active would
    // later overwrite the sessions of its successor.
    const controller = new AbortController();
    loadRuntime(device, controller.signal).then(setRuntime, showBoundary);
    return () => controller.abort();
  }, [device, showBoundary]);

  return (
    runtime && (
      <AppProviders runtime={runtime}>
        <RecoveryBoundary>
          <OverlayHost>
            <AppRoutes />
          </OverlayHost>
        </RecoveryBoundary>
      </AppProviders>
    )
  );
}

export function App({ services }: { services: DeviceServices }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary FallbackComponent={RecoveryView}>
        <RuntimeLoader device={services} />
      </ErrorBoundary>
    </I18nextProvider>
  );
}
