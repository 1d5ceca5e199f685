import type { AxiosAdapter } from 'axios';

import type { DocumentServices } from './DocumentServices';
import type { FileStorage } from './FileStorage';
import type { ImageServices } from './ImageServices';

export interface StringStorage {
  /** Resolves to null only if the key is absent; a read failure rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

interface DeviceDetails {
  uniqueId: string;
  model: string;
}

export interface SocketHandlers {
  onMessage(data: string): void;
  onClose(): void;
}

/** Everything that the app needs from the platform. The entry point supplies it. */
export interface DeviceServices {
  serverUrl: string;
  httpAdapter: AxiosAdapter | 'xhr';
  /** Secrets. They stay on this device and out of backups. */
  keychain: StringStorage;
  /** Unencrypted. Store clinic data through EncryptedStorage. */
  keyValueStorage: StringStorage;
  documents: DocumentServices;
  files: FileStorage;
  images: ImageServices;
  getDeviceDetails(): Promise<DeviceDetails>;
  /** Resolves also after a denial, which blocks only a server on a private network. */
  requestLocalNetworkAccess(): Promise<void>;
  /** Calls `listener` when the device joins a network. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
  openSocket(
    url: string,
    headers: Record<string, string>,
    handlers: SocketHandlers,
  ): { close(): void };
  openSettings(): Promise<void>;
}
