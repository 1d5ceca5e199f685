import { createContext, use } from 'react';

import { type ApiClient, createApiClient } from './api/apiClient';
import { createTokenStore, type TokenStore } from './api/tokenStore';
import {
  type DeviceIdentity,
  loadDeviceIdentity,
} from './device/deviceIdentity';
import type { DeviceServices, StringStorage } from './device/DeviceServices';
import { type Cache, createCache } from './storage/cache';
import { type Cipher, loadCipher } from './storage/cipher';
import { createEncryptedStorage } from './storage/encryptedStorage';
import {
  createDeviceEraser,
  eraseOrphanedData,
} from './storage/eraseDeviceData';
import { ImageCache } from './uploads/ImageCache';

/** The services that the app builds on DeviceServices. Thunks receive them as the third argument. */
export interface AppServices {
  device: DeviceServices;
  identity: DeviceIdentity;
  tokenStore: TokenStore;
  apiClient: ApiClient;
  cipher: Cipher;
  imageCache: ImageCache;
  encryptedStorage: StringStorage;
  cache: Cache;
  eraseDeviceData(): Promise<void>;
}

export async function loadAppServices(
  device: DeviceServices,
): Promise<AppServices> {
  await device.requestLocalNetworkAccess();
  const identity = await loadDeviceIdentity(device);
  const cipher = await loadCipher(device.keychain);
  await eraseOrphanedData(device, cipher);
  const tokenStore = createTokenStore(device.keychain);
  return {
    device,
    identity,
    tokenStore,
    apiClient: createApiClient(device, identity, tokenStore),
    cipher,
    imageCache: new ImageCache(),
    encryptedStorage: createEncryptedStorage(device.keyValueStorage, cipher),
    cache: createCache(device.keyValueStorage, cipher),
    eraseDeviceData: createDeviceEraser(device, cipher),
  };
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices requires an AppServicesContext provider');
  }
  return services;
}
