import 'react-native-get-random-values';
import './src/i18n/intlPolyfills';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDeviceServices } from './src/services/device/native';

function NativeApp() {
  return <App services={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
