// The server never opens keys or envelopes, so its tests use random bytes of the right lengths.
import { randomBytes } from 'node:crypto';

import type { EncryptedContent, KeyDistribution, RoomKeys } from '../src/schemas/encryption.js';
import type { TestUser } from './TestUser.js';

export function createRandomBase64(byteCount: number): string {
  return randomBytes(byteCount).toString('base64');
}

/** Publishes a new key, as a new phone does. */
export async function publishIdentityKey(user: TestUser): Promise<string> {
  const identityKey = createRandomBase64(64);
  await user.put('/me/identity-key', { identityKey }).expect(204);
  return identityKey;
}

export async function getRoomKeys(
  user: TestUser,
  roomId: string,
  afterEpoch = 0,
): Promise<RoomKeys> {
  const response = await user.get(`/rooms/${roomId}/keys`).query({ afterEpoch }).expect(200);
  return response.body as RoomKeys;
}

export async function buildDistribution(user: TestUser, roomId: string): Promise<KeyDistribution> {
  const { members, latestEpoch } = await getRoomKeys(user, roomId);
  return {
    epoch: latestEpoch + 1,
    version: 2,
    distributorKey: members.find(member => member.user.id === user.id)?.identityKey ?? '',
    rosterHash: createRandomBase64(32),
    commitment: createRandomBase64(32),
    signature: createRandomBase64(64),
    recipients: members.map(({ user: { id }, identityKey, hasMapKey }) => ({
      userId: id,
      identityKey,
      hasMapKey,
      wrappedKey: createRandomBase64(72),
    })),
  };
}

/** Resolves with content of the new epoch. */
export async function rotateRoomKey(user: TestUser, roomId: string): Promise<EncryptedContent> {
  const distribution = await buildDistribution(user, roomId);
  await user.post(`/rooms/${roomId}/keys`, distribution).expect(204);
  return { envelope: createRandomBase64(96), keyEpoch: distribution.epoch };
}

/** Makes `user` the only holder of a room key, and resolves with content under that key. */
export async function createFirstRoomKey(
  user: TestUser,
  roomId: string,
): Promise<EncryptedContent> {
  await publishIdentityKey(user);
  return rotateRoomKey(user, roomId);
}
