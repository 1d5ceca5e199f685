import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { StringStorage } from '../DeviceServices';

/** On iOS, react-native-device-info keeps the unique ID here. The device code depends on it. */
const UNIQUE_ID_SERVICE = 'deviceUID';

/** Stores each secret under its own keychain service. */
export const keychain: StringStorage = {
  async getItem(service) {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    const result = await setGenericPassword('dayward', value, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store service ${service}`);
    }
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
  async getAllKeys() {
    const services = await getAllGenericPasswordServices();
    return services.filter(service => service !== UNIQUE_ID_SERVICE);
  },
};
