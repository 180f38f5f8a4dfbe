import { getErrorCode, RequestError } from '../../../api/errors';
import type { EncryptedContent } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import { type Payload, type RoomKey, sealEnvelope } from '../../../crypto/envelope';
import { getServerTimeMs } from '../connection/serverTime';
import { roomKeysInvalidated, selectRoomKeys } from './encryptionSlice';
import { requireUserId } from './identityThunks';
import { findShare } from './lib/storedRoomKeys';
import { getSendingShare } from './roomKeyThunks';

const MAX_ATTEMPT_COUNT = 4;

interface OutgoingItem extends Pick<Payload, 'kind' | 'content'> {
  /** For a grant: the kind of the item that it opens. */
  grantedKind?: Payload['kind'];
  /** For an edit: the epoch in which the message was first sent. */
  originalEpoch?: number;
}

/** Resolves with a key that only those hold who may read `item`. */
function getSendingKey(roomId: string, item: OutgoingItem): AppThunk<Promise<RoomKey>> {
  return async (dispatch, getState, { keyring }) => {
    const share = await dispatch(getSendingShare(roomId));
    if (item.originalEpoch) {
      const keys = selectRoomKeys(getState(), roomId);
      const originalShare = keys && findShare(keys, item.originalEpoch);
      if (!originalShare) {
        throw new RequestError('forbidden', `No share of originalEpoch ${item.originalEpoch}`);
      }
      return keyring.getRoomKey(roomId, { share: originalShare, editShare: share });
    }
    const kind = item.grantedKind ?? item.kind;
    const isMapKey = kind === 'location' || kind === 'pin' || kind === 'site';
    if (isMapKey && !share.hasMapKey) {
      throw new RequestError('forbidden', `The share of epoch ${share.epoch} has no map key`);
    }
    return keyring.getRoomKey(roomId, { share, isMapKey });
  };
}

/** Seals `item` with the room's current key, and again if the server says that the key changed. */
export function sendEncrypted(
  roomId: string,
  item: OutgoingItem,
  sendRequest: (content: EncryptedContent) => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyring }) => {
    const { kind, content } = item;
    const authorId = requireUserId(getState());
    for (let attempt = 1; ; attempt += 1) {
      try {
        const roomKey = await dispatch(getSendingKey(roomId, item));
        const payload = { kind, content, authorId, sealedAtMs: getServerTimeMs(getState()) };
        const envelope = sealEnvelope(keyring.getIdentity(), roomKey, payload);
        await sendRequest({ envelope, keyEpoch: roomKey.editEpoch ?? roomKey.epoch });
        return;
      } catch (error) {
        if (getErrorCode(error) !== 'stale_room_key' || attempt === MAX_ATTEMPT_COUNT) {
          throw error;
        }
        dispatch(roomKeysInvalidated({ roomId }));
      }
    }
  };
}

/** Creates `item` at `url`. Each attempt has a new envelope, so the plaintext identifies a repeat. */
export function postEncrypted(
  roomId: string,
  url: string,
  item: OutgoingItem,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { http }) => {
    const request = { method: 'POST', url };
    return http.idempotencyKeys.sendMutation({ ...request, body: item }, headers =>
      dispatch(sendEncrypted(roomId, item, data => http.request({ ...request, data, headers }))),
    );
  };
}
