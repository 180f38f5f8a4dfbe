import { nanoid } from '@reduxjs/toolkit';

import type { InputLimits, Message, Profile } from '../../api/generated';
import type { AppThunk } from '../../app/redux';
import type { PickedFile } from '../../platform/photoPicker';
import { getServerTimeMs } from '../base/connection/serverTime';
import { sendEncrypted } from '../base/encryption/sendingThunks';
import { isEncryptedFile, toFileDescriptor } from '../base/files/encryptedFiles';
import { selectIsRoomEncrypted } from '../base/rooms/roomsSlice';
import { reactionSaved } from './chatSlice';
import { draftChanged, draftSent, selectDraft } from './draftsSlice';
import { omitPosters } from './lib/attachments';
import { validateFile, validateFileCount } from './lib/draftValidation';
import type { DecryptedMessage, MessagePlaintext } from './lib/encryptedMessages';
import { importPickedFile } from './lib/importPickedFile';
import { resolveMentions } from './lib/mentions';
import { messageQueued, type OutgoingMessage } from './outboxSlice';

/** Copies the acceptable files into the draft, and explains the others. */
export function addDraftFiles(
  roomId: string,
  pickedFiles: PickedFile[],
  limits: InputLimits,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const getDraftFiles = () => selectDraft(getState(), roomId).files;
    const errorMessages = new Set<string>();
    try {
      for (const pickedFile of pickedFiles) {
        const errorMessage =
          validateFile(pickedFile, limits) ??
          validateFileCount(omitPosters(getDraftFiles()).length + 1, limits);
        if (errorMessage) {
          errorMessages.add(errorMessage);
          continue;
        }
        const files = await importPickedFile(services, pickedFile);
        dispatch(draftChanged({ roomId, files: [...getDraftFiles(), ...files] }));
      }
    } finally {
      // The picker's copy would outlast the message.
      pickedFiles.forEach(file => services.fileUi.deletePickedCopy(file));
    }
    dispatch(draftChanged({ roomId, errorMessage: [...errorMessages].join('\n') || null }));
  };
}

export function queueMessage(
  content: Pick<OutgoingMessage, 'roomId' | 'body' | 'files' | 'replyToId' | 'mentionedUsers'>,
  clientMessageId = nanoid(),
): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    dispatch(
      messageQueued({
        ...content,
        clientMessageId,
        authorId: state.account.user?.id ?? null,
        createdAt: new Date(getServerTimeMs(state)).toISOString(),
        uploads: [],
        errorCode: null,
      }),
    );
  };
}

/** Moves the room's draft to the outbox. A second tap finds the draft empty. */
export function sendDraft(roomId: string, members: Profile[]): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), roomId);
    const { files, replyToId } = draft;
    const body = draft.text.trim();
    if (body === '' && files.length === 0) {
      return;
    }
    const mentionedUsers = resolveMentions(body, draft.mentionedUsers, members);
    dispatch(queueMessage({ roomId, body, files, replyToId, mentionedUsers }));
    dispatch(draftSent(roomId));
  };
}

/** Sends a copy of `file`, and leaves the room's draft unchanged. */
export function sendFile(roomId: string, file: PickedFile, body: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const files = await importPickedFile(services, file);
    dispatch(queueMessage({ roomId, body, files, replyToId: null, mentionedUsers: [] }));
  };
}

export function editMessage(
  message: DecryptedMessage,
  body: string,
  mentionedUsers: Profile[],
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { realtime }) => {
    const { roomId, id: messageId } = message;
    const mentions = mentionedUsers.map(user => user.id);
    return dispatch(
      sendMessageBody(roomId, { ...message, body }, bodyFields =>
        realtime.request({ type: 'chat.edit', roomId, messageId, ...bodyFields, mentions }),
      ),
    );
  };
}

/** Choosing the current reaction again removes it. */
export function toggleReaction(message: Message, chosenEmoji: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    const emoji = message.ownReaction === chosenEmoji ? null : chosenEmoji;
    const reaction = { roomId: message.roomId, messageId: message.id, emoji };
    await realtime.request({ type: 'chat.react', ...reaction });
    dispatch(reactionSaved(reaction));
  };
}

export function toggleMessagePin({
  roomId,
  id: messageId,
  pinned,
}: Message): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { realtime }) =>
    realtime.request({ type: 'chat.pin', roomId, messageId, pinned: !pinned });
}

export function deleteMessage({ roomId, id: messageId }: Message): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { realtime }) =>
    realtime.request({ type: 'chat.delete', roomId, messageId });
}

/** Passes `sendRequest` the body in the form that the room requires. An edit has a `keyEpoch`. */
export function sendMessageBody(
  roomId: string,
  {
    clientMessageId,
    replyToId,
    body,
    attachments,
    quotedSignedId,
    keyEpoch: originalEpoch,
  }: Omit<MessagePlaintext, 'files'> & Pick<DecryptedMessage, 'attachments' | 'keyEpoch'>,
  sendRequest: (fields: { body: string; keyEpoch?: number }) => Promise<void>,
): AppThunk<Promise<void>> {
  const files = attachments.filter(isEncryptedFile).map(toFileDescriptor);
  const content: MessagePlaintext = { clientMessageId, replyToId, quotedSignedId, body, files };
  return (dispatch, getState) =>
    selectIsRoomEncrypted(getState(), roomId)
      ? dispatch(
          sendEncrypted(
            roomId,
            { kind: 'message', content, originalEpoch },
            ({ envelope, keyEpoch }) => sendRequest({ body: envelope, keyEpoch }),
          ),
        )
      : sendRequest({ body });
}
