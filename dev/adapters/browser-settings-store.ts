import type { SettingsStore } from '../../src/ports/settings-store';

export function createBrowserSettingsStore(): SettingsStore {
  return {
    getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
  };
}
