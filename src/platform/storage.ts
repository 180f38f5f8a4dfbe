export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** For tokens and private keys. Readable on the Lock Screen once the phone has been unlocked. */
export type SecureStorage = KeyValueStorage;
