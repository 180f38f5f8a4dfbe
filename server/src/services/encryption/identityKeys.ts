import { createPublicKey, diffieHellman, generateKeyPairSync } from 'node:crypto';

import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { updateIdentityKey, upsertReplacedKeys } from '../../repositories/identityKeys.js';
import { listActiveRoomIds } from '../../repositories/memberships.js';
import { findRoom } from '../../repositories/rooms.js';

const AGREEMENT_KEY_OFFSET = 32;
const { privateKey: probeKey } = generateKeyPairSync('x25519');

/** No key can be wrapped to a point of small order, so one would stop a whole room from sending. */
function requireValidAgreementKey(identityKey: string): void {
  const x = Buffer.from(identityKey, 'base64').toString('base64url', AGREEMENT_KEY_OFFSET);
  try {
    const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: 'X25519', x } });
    diffieHellman({ privateKey: probeKey, publicKey });
  } catch (cause) {
    throw new ApiError('invalid_request', 'identityKey: Expected a valid X25519 key', { cause });
  }
}

export async function setIdentityKey(
  { db, hub }: ServerContext,
  userId: string,
  identityKey: string,
): Promise<void> {
  requireValidAgreementKey(identityKey);
  const hasChanged = await db.transaction(async transaction => {
    await upsertReplacedKeys(transaction, userId, identityKey);
    return updateIdentityKey(transaction, userId, identityKey);
  });
  if (!hasChanged) {
    return;
  }
  for (const roomId of await listActiveRoomIds(db, userId)) {
    const room = await findRoom(db, roomId);
    if (room?.encrypted) {
      hub.sendToRoom(roomId, { type: 'keys.changed', roomId });
    }
  }
}
