export type RandomSource = (length: number) => Uint8Array;

/** The operating system's cryptography. JavaScript would take seconds for a large file. */
export interface Cryptography {
  getRandomBytes: RandomSource;
  /** AES-256-GCM. Resolves with the 12-byte nonce, the ciphertext and the 16-byte tag. */
  encryptBytes(key: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(key: Uint8Array, ciphertext: Uint8Array): Promise<Uint8Array>;
  /** SHA-256. */
  hashBytes(bytes: Uint8Array): Promise<Uint8Array>;
}
