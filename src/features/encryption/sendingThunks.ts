import { getErrorCode } from '../../api/errors';
import type { EncryptedContent, Message } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import { type Payload, sealEnvelope } from '../../crypto/envelope';
import { getServerTimeMs } from '../connection/serverTime';
import { selectIsRoomEncrypted } from '../rooms/roomsSlice';
import { roomKeysInvalidated } from './encryptionSlice';
import { requireUserId } from './identityThunks';
import { isEncryptedFile, toFileDescriptor } from './lib/encryptedFiles';
import type { MessagePlaintext } from './lib/encryptedMessages';
import { getSendingKey } from './roomKeyThunks';

const MAX_ATTEMPT_COUNT = 4;

/** Seals `item` with the room's current key, and again if the server says that the key changed. */
export function sendEncrypted(
  roomId: string,
  item: Pick<Payload, 'kind' | 'content'>,
  sendRequest: (content: EncryptedContent) => Promise<unknown>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyring }) => {
    const authorId = requireUserId(getState());
    for (let attempt = 1; ; attempt += 1) {
      try {
        const roomKey = await dispatch(getSendingKey(roomId));
        const payload = { ...item, authorId, sealedAtMs: getServerTimeMs(getState()) };
        const envelope = sealEnvelope(keyring.getIdentity(), roomKey, payload);
        await sendRequest({ envelope, keyEpoch: roomKey.epoch });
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

/** Passes `sendRequest` the body in the form that the room requires. */
export function sendMessageBody(
  roomId: string,
  {
    clientMessageId,
    replyToId,
    body,
    attachments,
  }: Omit<MessagePlaintext, 'files'> & Pick<Message, 'attachments'>,
  sendRequest: (fields: { body: string; keyEpoch?: number }) => Promise<void>,
): AppThunk<Promise<void>> {
  const files = attachments.filter(isEncryptedFile).map(toFileDescriptor);
  const content: MessagePlaintext = { clientMessageId, replyToId, body, files };
  return (dispatch, getState) =>
    selectIsRoomEncrypted(getState(), roomId)
      ? dispatch(
          sendEncrypted(roomId, { kind: 'message', content }, ({ envelope, keyEpoch }) =>
            sendRequest({ body: envelope, keyEpoch }),
          ),
        )
      : sendRequest({ body });
}
