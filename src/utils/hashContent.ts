import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { weakMapMemoize } from '@reduxjs/toolkit';

const HASH_LENGTH = 16;

/** Equals the server's `hashContent` for a value that is unchanged since the server sent it. */
export const hashContent = weakMapMemoize((value: object | null) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(value)))).slice(0, HASH_LENGTH),
);
