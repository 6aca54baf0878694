/** Unencrypted app-private strings. Never holds a key or a name from a vault. */
export interface SettingsStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
