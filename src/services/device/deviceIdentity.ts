import { deriveDeviceCode } from './deviceCode';
import type { DeviceServices } from './DeviceServices';
import { loadOrCreateSecret } from '../storage/secrets';

export const DEVICE_SECRET_KEY = 'device-secret';

export interface DeviceIdentity {
  code: string;
  secret: string;
  model: string;
}

export async function loadDeviceIdentity(
  device: DeviceServices,
): Promise<DeviceIdentity> {
  const secret = await loadOrCreateSecret(device.keychain, DEVICE_SECRET_KEY);
  const { uniqueId, model } = await device.getDeviceDetails();
  return { code: deriveDeviceCode(uniqueId, secret), secret, model };
}
