import { RequestError, type RequestErrorCode, toRequestError } from '../../../api/errors';
import type { MediaFile } from '../../../api/generated';
import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import { matchChange, type StartListening } from '../../../app/redux';
import { selectNeedsApproval } from '../../base/encryption/encryptionSelectors';
import { isEncryptedFile } from '../../base/files/encryptedFiles';
import { uploadRoomFile } from '../../base/files/fileTransfer';
import type { QueuedFile } from '../../base/files/toStoredFile';
import { addRoomWorker } from '../../base/rooms/addRoomWorker';
import { selectIsCacheLoaded, selectMessage } from '../chatSelectors';
import { sendMessageBody } from '../messageThunks';
import {
  type Cancellation,
  cancellationConfirmed,
  fileRejected,
  isWaitingForSpace,
  messageFailed,
  messageTransmitted,
  type OutgoingMessage,
  selectOutgoingMessage,
  uploadFinished,
  uploadProgressed,
} from '../outboxSlice';

const UPLOAD_STALL_TIMEOUT_MS = 10_000;
const TRANSIENT_ERROR_CODES: RequestErrorCode[] = [
  'approval_required',
  'no_connection',
  'rate_limited',
  'service_unavailable',
  'stale_room_key',
];
const REJECTED_FILE_ERROR_CODES: RequestErrorCode[] = [
  'empty_file',
  'file_too_large',
  'image_too_large',
  'invalid_image',
  'malformed_media',
];

/** `http.uploadFile` makes the three retries, so any error but an abort is final. */
async function uploadAttachment(
  message: OutgoingMessage,
  file: QueuedFile,
  signal: AbortSignal,
  { dispatch, extra: { services } }: ListenerApi,
): Promise<void> {
  const { roomId, clientMessageId, files, uploads } = message;
  function reportProgress(fileFraction: number): void {
    const fraction = (uploads.length + fileFraction) / files.length;
    dispatch(uploadProgressed({ clientMessageId, fraction }));
  }

  try {
    reportProgress(0);
    const localFile = await services.fileStore.findFile(file);
    if (!localFile) {
      throw new RequestError('file_unavailable', `The file store has no key ${file.key}`);
    }
    const options = { signal, onProgress: reportProgress };
    const upload = await dispatch(uploadRoomFile(roomId, localFile, options));
    dispatch(uploadFinished({ clientMessageId, upload: { ...upload, role: file.role } }));
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    const errorCode = toRequestError(error).code;
    dispatch(
      REJECTED_FILE_ERROR_CODES.includes(errorCode)
        ? fileRejected({ message, file, errorCode })
        : messageFailed({ clientMessageId, errorCode }),
    );
  }
}

/** The role of an encrypted file travels only inside the envelope. */
function toAttachmentFields(upload: MediaFile) {
  const { url, role } = upload;
  return isEncryptedFile(upload) ? { url } : { url, role };
}

/** The server's `chat.ack` takes the message off the queue. Until then it is safe to send again. */
async function postMessage(
  { roomId, clientMessageId, body, replyToId, mentionedUsers, uploads }: OutgoingMessage,
  { dispatch, getState, extra: { realtime } }: ListenerApi,
): Promise<void> {
  const quotedSignedId = selectMessage(getState(), roomId, replyToId)?.signedId;
  const content = { clientMessageId, replyToId, quotedSignedId, body, attachments: uploads };
  dispatch(messageTransmitted({ clientMessageId }));
  try {
    await dispatch(
      sendMessageBody(roomId, content, bodyFields =>
        realtime.request({
          type: 'chat.send',
          roomId,
          clientMessageId,
          ...bodyFields,
          replyToId,
          mentions: mentionedUsers.map(user => user.id),
          attachments: uploads.map(toAttachmentFields),
        }),
      ),
    );
  } catch (error) {
    const errorCode = toRequestError(error).code;
    if (TRANSIENT_ERROR_CODES.includes(errorCode)) {
      throw error;
    }
    dispatch(messageFailed({ clientMessageId, errorCode }));
  }
}

async function sendCancellation(
  cancellation: Cancellation,
  { dispatch, extra: { realtime } }: ListenerApi,
): Promise<void> {
  await realtime.request({ type: 'chat.cancel', ...cancellation });
  dispatch(cancellationConfirmed(cancellation));
}

export function addOutboxListeners(startListening: StartListening): void {
  const uploadControllers = new Map<string, AbortController>();

  // An upload whose connection died in an outage would block its room until the HTTP timeout. After
  // an abort, the worker starts it again.
  listenToEvent(startListening, 'connection.ready', async (_event, { delay, getState }) => {
    const earlierUploads = [...uploadControllers];
    const earlierProgress = getState().outbox.uploadProgress;
    if (earlierUploads.length === 0) {
      return;
    }
    await delay(UPLOAD_STALL_TIMEOUT_MS);
    for (const [clientMessageId, controller] of earlierUploads) {
      if (getState().outbox.uploadProgress[clientMessageId] === earlierProgress[clientMessageId]) {
        controller.abort();
      }
    }
  });

  // One worker does both, so that a cancellation cannot overtake its message.
  addRoomWorker<OutgoingMessage | Cancellation>(startListening, {
    selectIsLoaded: selectIsCacheLoaded,
    selectTask(state, roomId) {
      const cancellation = state.outbox.cancellations.find(entry => entry.roomId === roomId);
      if (cancellation) {
        return cancellation;
      }
      const oldestMessage = state.outbox.messages.find(
        message => message.roomId === roomId && !isWaitingForSpace(message),
      );
      return !oldestMessage || oldestMessage.errorCode || selectNeedsApproval(state, roomId)
        ? null
        : oldestMessage;
    },
    async runTask(message, listenerApi) {
      if (!('body' in message)) {
        return sendCancellation(message, listenerApi);
      }
      const nextFile = message.files[message.uploads.length];
      if (!nextFile) {
        return postMessage(message, listenerApi);
      }
      const controller = new AbortController();
      uploadControllers.set(message.clientMessageId, controller);
      await uploadAttachment(message, nextFile, controller.signal, listenerApi);
      uploadControllers.delete(message.clientMessageId);
    },
  });

  // Cancelling, leaving the room and signing out all remove the message.
  startListening({
    predicate: matchChange(state => state.outbox.messages),
    effect(_action, listenerApi) {
      uploadControllers.forEach((controller, clientMessageId) => {
        if (!selectOutgoingMessage(listenerApi.getState(), clientMessageId)) {
          controller.abort();
        }
      });
    },
  });
}
