import { api } from '../src/api/generated';
import { sealEnvelope } from '../src/crypto/envelope';
import { createDistribution } from '../src/crypto/keyDistribution';
import { Keyring } from '../src/crypto/Keyring';
import { hashUserId } from '../src/crypto/roster';
import { selectDecryptionContext } from '../src/features/base/encryption/encryptionSelectors';
import { selectMessages } from '../src/features/chat/chatSelectors';
import { selectReaderChanges } from '../src/features/chat/readerSelectors';
import { toReadableMap } from '../src/features/map/lib/encryptedMap';
import { createChatResponses, createTestMessage } from './chatFixtures';
import { createMemoryStorage, createTestRuntime } from './createTestRuntime';
import { createMember, getShare } from './cryptoFixtures';
import { testRoom, testUser } from './fixtures';

// A mock server for an encrypted room. Keys, rosters and envelopes are real.

export const encryptedRoom = { ...testRoom, encrypted: true };
export const roomId = testRoom.id;
export const SENT_AT = testRoom.membership.joinedAt;

export const flushListeners = () => jest.advanceTimersByTimeAsync(500);

/** Each call makes new keys, like a new phone. */
export function createPhone(id, displayName) {
  return { ...createMember(id), user: { id, displayName, avatarUrl: null } };
}

export const viewer = createPhone(testUser.id, testUser.displayName);
/** The viewer has verified Maya. */
export const maya = createPhone('user-2', 'Maya');
export const theo = createPhone('user-3', 'Theo');

export async function createEpoch(epoch, roster, distributor = roster.at(-1)) {
  const distribution = await createDistribution(distributor.identity, roomId, epoch, roster);
  return { epoch, roster, distribution };
}

export function createKeyring({ identity }) {
  const keyring = new Keyring();
  keyring.setIdentity(identity);
  return keyring;
}

/** Seals with the viewer's key, so `author` need not be in the roster. */
export function sealItem(author, { distribution }, kind, content, isMapKey = false) {
  const share = getShare(distribution, viewer.userId);
  const roomKey = createKeyring(viewer).getRoomKey(roomId, { share, isMapKey });
  const payload = { kind, content, authorId: author.userId, sealedAtMs: Date.parse(SENT_AT) };
  return sealEnvelope(author.identity, roomKey, payload);
}

export function createSealedMessage(sequence, author, epoch, text, contentFields) {
  const { clientMessageId } = createTestMessage(sequence);
  const content = { clientMessageId, replyToId: null, body: text, files: [], ...contentFields };
  return createTestMessage(sequence, {
    authorId: author.userId,
    author: author.user,
    replyToId: content.replyToId,
    body: sealItem(author, epoch, 'message', content),
  });
}

export function toRecipient({ user, identityKey, hasMapKey = true }, epochs) {
  return { user, userHash: hashUserId(roomId, user.id), identityKey, hasMapKey, epochs };
}

/** Returns the response of an honest server to the viewer. */
export function createRoomKeys(epochs, members = epochs.at(-1).roster) {
  return {
    members: members.map(({ user, identityKey, hasMapKey }) => ({ user, identityKey, hasMapKey })),
    latestEpoch: epochs.at(-1).epoch,
    needsRotation: false,
    shares: epochs.map(({ distribution }) => getShare(distribution, viewer.userId)),
    recipients: epochs.flatMap(({ epoch, roster }) =>
      roster.map(phone => toRecipient(phone, [epoch])),
    ),
    replacedKeys: [],
    grantableItems: [],
  };
}

/** Starts the viewer's app. Without `keys`, the server never answers the request for them. */
export async function startEncryptedApp({ keys, messages, pins = [], locations = [], ...stored }) {
  const contact = { identityKey: maya.identityKey, formerKeys: [], status: 'verified' };
  const services = {
    storage: createMemoryStorage({
      'v1:account': JSON.stringify({ user: testUser }),
      ...stored.storage,
    }),
    secureStorage: createMemoryStorage({
      sessionToken: 'session-token',
      [`identity.${viewer.userId}`]: JSON.stringify(viewer.record),
      [`trust.${viewer.userId}`]: JSON.stringify({ contacts: { [maya.userId]: contact } }),
      ...stored.keychain,
    }),
    ...stored.services,
  };
  const responses = {
    ...createChatResponses(messages),
    'GET /rooms': { items: [encryptedRoom], nextCursor: null },
    'PUT /me/identity-key': undefined,
    [`GET /rooms/${roomId}/map`]: { pins, locations },
    ...(keys && { [`GET /rooms/${roomId}/keys`]: keys }),
  };
  const runtime = await createTestRuntime(services, responses);
  const { dispatch, getState } = runtime.store;
  await flushListeners();
  dispatch(api.endpoints.getRoomMap.initiate({ roomId }));
  await flushListeners();
  return {
    runtime,
    store: runtime.store,
    services,
    listMessages: () => selectMessages(getState(), roomId),
    listReaderChanges: () => selectReaderChanges(getState(), roomId),
    getMap: () => toReadableMap({ pins, locations }, selectDecryptionContext(getState(), roomId)),
  };
}
