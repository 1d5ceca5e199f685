import type { FileStorage } from '../../src/services/device/FileStorage';

export function createMemoryFiles(): FileStorage {
  const contentsByName = new Map<string, string>();
  return {
    async readFile(name) {
      const content = contentsByName.get(name);
      if (content === undefined) {
        throw new Error(`File ${name} does not exist`);
      }
      return content;
    },
    async writeFile(name, base64Content) {
      contentsByName.set(name, base64Content);
    },
    async deleteFile(name) {
      contentsByName.delete(name);
    },
    listFiles: async () => [...contentsByName.keys()],
    getFreeByteCount: async () => Infinity,
  };
}
