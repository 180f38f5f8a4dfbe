import type { KeyValueStorage } from '../../src/platform/storage';

/** Each tab has its own `sessionStorage`, so two tabs are two phones. */
export function createTabStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(sessionStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(sessionStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(sessionStorage.removeItem(prefix + key)),
  };
}
