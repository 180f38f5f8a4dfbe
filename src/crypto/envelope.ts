import { utf8ToBytes } from '@noble/hashes/utils.js';

import { decodeUtf8, encodeBase64, encodeFields } from './encoding';
import { type Identity, requireValidSignature } from './Identity';
import { decryptWithKey, deriveKey, encryptWithKey } from './symmetric';

const VERSION = 'sq1';
const SALT_LENGTH = 16;
const PADDING_BLOCK_LENGTH = 64;
const SPACE_BYTE = 0x20;
const EPOCH = '([1-9]\\d{0,8})';
const KEY_ID_PATTERN = new RegExp(`^${VERSION}\\.${EPOCH}(?:(m)|e${EPOCH})?\\.`);

/** What the author signs. A reader compares it with what the server says about the envelope. */
export interface Payload {
  kind: 'message' | 'location' | 'pin' | 'site' | 'document' | 'grant';
  authorId: string;
  /** By the server's clock. */
  sealedAtMs: number;
  content: unknown;
}

export interface OpenedEnvelope extends Payload {
  /** The identity key that signed the envelope. */
  authorKey: string;
  /** The signer of the grant through which the envelope was opened. */
  grantor?: Signer & { epoch: number };
}

export type Signer = Pick<OpenedEnvelope, 'authorId' | 'authorKey'>;

/** Names the key of an envelope: `7` is a room key, `7m` a map key, and `3e7` an edit key. */
interface KeyId {
  epoch: number;
  isMapKey?: boolean;
  /** The epoch in which a message of `epoch` was edited. */
  editEpoch?: number;
}

export interface RoomKey extends KeyId {
  roomId: string;
  secret: Uint8Array;
}

interface Header {
  keyId: string | number;
  authorKey: string;
  salt: string;
}

/** Returns null for text that is not an envelope of this version. */
export function readKeyId(envelope: string): KeyId | null {
  const [, epoch, mapSuffix, editEpoch] = KEY_ID_PATTERN.exec(envelope) ?? [];
  if (!epoch) {
    return null;
  }
  return {
    epoch: Number(epoch),
    isMapKey: mapSuffix !== undefined,
    editEpoch: editEpoch ? Number(editEpoch) : undefined,
  };
}

export function readEpoch(envelope: string): number | null {
  return readKeyId(envelope)?.epoch ?? null;
}

/** The id of a room key is signed as a number. */
function formatKeyId({ epoch, isMapKey, editEpoch }: KeyId): Header['keyId'] {
  if (isMapKey) {
    return `${epoch}m`;
  }
  return editEpoch ? `${epoch}e${editEpoch}` : epoch;
}

function parseEnvelope(envelope: string): Header & { ciphertext: string; signature: string } {
  const keyId = readKeyId(envelope);
  const [authorKey, salt, ciphertext, signature, ...excessParts] = envelope.split('.').slice(2);
  if (!keyId || !authorKey || !salt || !ciphertext || !signature || excessParts.length > 0) {
    throw new Error(`envelope does not have the format of version ${VERSION}`);
  }
  return { keyId: formatKeyId(keyId), authorKey, salt, ciphertext, signature };
}

function deriveKeyFromHeader({ roomId, secret }: RoomKey, header: Header): Uint8Array {
  const { keyId, authorKey, salt } = header;
  return deriveKey(secret, encodeFields('content', roomId, keyId, authorKey, salt));
}

function encodeSignedData(roomId: string, header: Header, ciphertext: string): Uint8Array {
  return encodeFields('envelope', roomId, header.keyId, header.authorKey, header.salt, ciphertext);
}

/** Trailing spaces, which JSON ignores, hide the exact length. */
function encodePayload(payload: Payload): Uint8Array {
  const bytes = utf8ToBytes(JSON.stringify(payload));
  const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_LENGTH);
  const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_LENGTH).fill(SPACE_BYTE);
  paddedBytes.set(bytes);
  return paddedBytes;
}

export function sealEnvelope(identity: Identity, roomKey: RoomKey, payload: Payload): string {
  const { publicKey: authorKey, getRandomBytes } = identity;
  const salt = encodeBase64(getRandomBytes(SALT_LENGTH));
  const header = { keyId: formatKeyId(roomKey), authorKey, salt };
  const contentKey = deriveKeyFromHeader(roomKey, header);
  const ciphertext = encryptWithKey(contentKey, encodePayload(payload), getRandomBytes);
  const signature = identity.signData(encodeSignedData(roomKey.roomId, header, ciphertext));
  return [VERSION, header.keyId, authorKey, salt, ciphertext, signature].join('.');
}

/** Returns the key that opens `envelope` and no other. */
export function deriveContentKey(roomKey: RoomKey, envelope: string): Uint8Array {
  return deriveKeyFromHeader(roomKey, parseEnvelope(envelope));
}

/** Throws if `envelope` was altered or belongs to another room. The caller checks `authorKey`. */
export function openEnvelope(
  roomId: string,
  contentKey: Uint8Array,
  envelope: string,
): OpenedEnvelope {
  const { ciphertext, signature, ...header } = parseEnvelope(envelope);
  requireValidSignature(header.authorKey, encodeSignedData(roomId, header, ciphertext), signature);
  const payload = JSON.parse(decodeUtf8(decryptWithKey(contentKey, ciphertext))) as Payload;
  return { ...payload, authorKey: header.authorKey };
}
