import { DEVICE_SECRET_KEY } from '../../src/services/device/deviceIdentity';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { logins, PREVIEW_UNIQUE_ID } from '../logins';
import { browserDocuments } from './documents';
import { createBrowserFiles } from './files';
import { browserImages } from './images';
import { createBrowserStorage } from './storage';

const seededDevices: Record<string, { secret: string } | undefined> =
  logins.devices;

/** A name in logins.json is that approved device. Any other name is a fresh install in each browser tab. */
export async function createBrowserDeviceServices(
  deviceName: string,
): Promise<DeviceServices> {
  const seededDevice = seededDevices[deviceName];
  const storage = seededDevice ? localStorage : sessionStorage;
  const keychain = createBrowserStorage(storage, `${deviceName}/keychain/`);
  if (seededDevice) {
    await keychain.setItem(DEVICE_SECRET_KEY, seededDevice.secret);
  }
  return {
    serverUrl: `${location.origin}/api`,
    httpAdapter: 'xhr',
    keychain,
    keyValueStorage: createBrowserStorage(storage, `${deviceName}/storage/`),
    documents: browserDocuments,
    files: createBrowserFiles(deviceName),
    images: browserImages,
    getDeviceDetails: async () => ({
      uniqueId: PREVIEW_UNIQUE_ID,
      model: 'Preview tablet',
    }),
    requestLocalNetworkAccess: async () => {},
    subscribeToReconnect(listener) {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
    openSocket(url, headers, handlers) {
      // A browser cannot set WebSocket headers, so the Vite proxy moves these parameters into headers.
      const socket = new WebSocket(`${url}?${new URLSearchParams(headers)}`);
      socket.onmessage = event => handlers.onMessage(event.data);
      socket.onclose = handlers.onClose;
      addEventListener('offline', handlers.onClose, { once: true });
      return socket;
    },
    openSettings: async () =>
      console.info('A device would open its Settings app now.'),
  };
}
