import { envelopeSource } from '../../src/app/envelopeSource';
import { deriveContentKey, openEnvelope } from '../../src/crypto/envelope';
import { Keyring } from '../../src/crypto/Keyring';
import { selectIsOnline } from '../../src/features/base/connection/connectionSlice';
import { selectDecryptionContext } from '../../src/features/base/encryption/encryptionSelectors';
import { keySyncPart } from '../../src/features/base/encryption/keySyncPart';
import { addEncryptionListeners } from '../../src/features/base/encryption/listeners';
import { loadRoomKeys } from '../../src/features/base/encryption/roomKeyThunks';
import { sendEncrypted } from '../../src/features/base/encryption/sendingThunks';
import { userSyncPart } from '../../src/features/base/session/userSyncPart';
import { selectMessages } from '../../src/features/chat/chatSelectors';
import { chatSyncPart } from '../../src/features/chat/chatSyncPart';
import { editMessage } from '../../src/features/chat/messageThunks';
import { toReadableMap } from '../../src/features/map/lib/encryptedMap';
import { sendPosition } from '../../src/features/map/mapThunks';
import { nodeCryptography } from '../../test/nodeCryptography';
import { HeadlessChatClient } from './HeadlessChatClient.cts';

/** Adds the app's encryption code. Without `keychainItems` it is a new phone. */
export class HeadlessEncryptedClient extends HeadlessChatClient {
  constructor(serverUrl, user, room, keychainItems = {}) {
    const keyring = new Keyring();
    const keychain = new Map(Object.entries(keychainItems));
    const secureStorage = {
      getItem: async key => keychain.get(key) ?? null,
      setItem: async (key, value) => void keychain.set(key, value),
    };
    super(serverUrl, user, room, {
      dependencies: {
        envelopeSource,
        keyring,
        syncParts: [userSyncPart, chatSyncPart, keySyncPart],
      },
      services: { cryptography: nodeCryptography, secureStorage },
      addListeners: startListening => addEncryptionListeners(startListening, envelopeSource),
    });
    this.keyring = keyring;
    this.user = user;
  }

  isOnline() {
    return selectIsOnline(this.store.getState());
  }

  loadKeys() {
    return this.store.dispatch(loadRoomKeys(this.roomId));
  }

  getKeys() {
    return this.store.getState().encryption.rooms[this.roomId];
  }

  listMessages() {
    return selectMessages(this.store.getState(), this.roomId);
  }

  /** Tries every key that this phone holds, whichever epoch the envelope names. */
  canOpenEnvelope(envelope) {
    const { shares } = this.getKeys();
    const sources = shares.flatMap(share => [
      { share },
      { share, isMapKey: true },
      ...shares.map(editShare => ({ share, editShare })),
    ]);
    return sources.some(source => {
      try {
        const contentKey = deriveContentKey(this.keyring.getRoomKey(this.roomId, source), envelope);
        return Boolean(openEnvelope(this.roomId, contentKey, envelope));
      } catch {
        return false;
      }
    });
  }

  editMessage(message, body) {
    return this.store.dispatch(editMessage(message, body, []));
  }

  submitMeetPin(content) {
    const postMeetPin = body =>
      this.user.post(`/rooms/${this.roomId}/encrypted-meet-pins`, body).expect(201);
    return this.store.dispatch(sendEncrypted(this.roomId, { kind: 'pin', content }, postMeetPin));
  }

  async sharePosition(position) {
    const { body: membership } = await this.user.put(`/rooms/${this.roomId}/location-mode`, {
      mode: 'exact',
    });
    const room = { id: this.roomId, encrypted: true, membership };
    await this.store.dispatch(sendPosition(room, { ...position, measuredAtMs: Date.now() }));
  }

  /** Returns the pins that were in the room when its keys last loaded. */
  async listMeetPins() {
    const { body: roomMap } = await this.user.get(`/rooms/${this.roomId}/map`);
    return toReadableMap(roomMap, selectDecryptionContext(this.store.getState(), this.roomId)).pins;
  }
}
