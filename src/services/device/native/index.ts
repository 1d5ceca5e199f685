import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import Config from 'react-native-config';
import { getModel, getUniqueId } from 'react-native-device-info';

import type { DeviceServices } from '../DeviceServices';
import { documents } from './documents';
import { files } from './files';
import { images } from './images';
import { keychain } from './keychain';
import { requestLocalNetworkAccess } from './localNetwork';

// By default NetInfo polls a Google URL, and reports a LAN without internet as unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

if (!Config.SERVER_URL) {
  throw new Error(
    'SERVER_URL is not set in the environment file of this build',
  );
}

if (!__DEV__ && !Config.SERVER_URL.startsWith('https://')) {
  throw new Error('SERVER_URL must be an https URL in a release build');
}

export const nativeDeviceServices: DeviceServices = {
  serverUrl: Config.SERVER_URL,
  httpAdapter: 'xhr',
  keychain,
  keyValueStorage: createAsyncStorage('dayward'),
  documents,
  files,
  images,
  getDeviceDetails: async () => ({
    uniqueId: await getUniqueId(),
    model: getModel(),
  }),
  requestLocalNetworkAccess,
  subscribeToReconnect: listener =>
    NetInfo.addEventListener(state => {
      if (state.isConnected) {
        listener();
      }
    }),
  openSocket(url, headers, handlers) {
    const socket = new WebSocket(url, null, { headers });
    socket.onmessage = event => handlers.onMessage(event.data);
    socket.onclose = handlers.onClose;
    return socket;
  },
  openSettings: () => Linking.openSettings(),
};
