import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileStorage } from '../FileStorage';

// The system may purge Caches, which would lose photos that are not uploaded yet.
const DIRECTORY = `${DocumentDirectoryPath}/encrypted`;

function ensureDirectory(): Promise<void> {
  return mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: FileStorage = {
  readFile: name => readFile(`${DIRECTORY}/${name}`, 'base64'),
  async writeFile(name, base64Content) {
    await ensureDirectory();
    await writeFile(`${DIRECTORY}/${name}`, base64Content, 'base64');
  },
  deleteFile: name => deleteIfPresent(`${DIRECTORY}/${name}`),
  async listFiles() {
    await ensureDirectory();
    return readdir(DIRECTORY);
  },
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
