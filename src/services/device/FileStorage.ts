/**
 * One private directory that survives restarts and stays out of backups. Contents are base64, and
 * are stored as given: encrypt clinic data first.
 */
export interface FileStorage {
  /** Rejects if the file is absent. */
  readFile(name: string): Promise<string>;
  writeFile(name: string, base64Content: string): Promise<void>;
  /** An absent file is not an error. */
  deleteFile(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}
