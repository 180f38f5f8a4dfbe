import { nanoid } from '@reduxjs/toolkit';

import { RequestError } from '../../api/errors';
import type { MediaFile, Message, Profile } from '../../api/generated';
import type { AppThunk, RootState } from '../../app/redux';
import { selectRoomKeys } from '../base/encryption/encryptionSlice';
import { downloadRoomFile } from '../base/files/fileTransfer';
import { type QueuedFile, toStoredFile } from '../base/files/toStoredFile';
import { selectRoomChat } from './chatSlice';
import type { DecryptedMessage } from './lib/encryptedMessages';
import { listUnreachedMembers } from './lib/readers';
import { queueMessage } from './messageThunks';

const ID_SEPARATOR = '+';

/** A copy's `clientMessageId` starts with this prefix, so the history records what was sent again. */
function getCopyPrefix({ clientMessageId }: Message): string {
  return clientMessageId.slice(clientMessageId.lastIndexOf(ID_SEPARATOR) + 1) + ID_SEPARATOR;
}

function selectHasCopy(state: RootState, message: Message): boolean {
  const prefix = getCopyPrefix(message);
  const isCopy = ({ authorId, clientMessageId }: Pick<Message, 'authorId' | 'clientMessageId'>) =>
    authorId === message.authorId && clientMessageId.startsWith(prefix);
  return (
    state.outbox.messages.some(isCopy) ||
    selectRoomChat(state, message.roomId).messages.some(isCopy)
  );
}

/**
 * The members who cannot open `message` on their new phone, until it is sent again. Returns a new
 * array on each call: pass `shallowEqual` to `useAppSelector`.
 */
export function selectUnreachedMembers(state: RootState, message: DecryptedMessage): Profile[] {
  const keys = selectRoomKeys(state, message.roomId);
  const members = keys ? listUnreachedMembers(keys, message) : [];
  return members.length > 0 && selectHasCopy(state, message) ? [] : members;
}

/** An upload belongs to one message, so a copy uploads its files again. */
function copyAttachment(attachment: MediaFile): AppThunk<Promise<QueuedFile>> {
  return async (dispatch, _getState, { services }) => {
    const source = await dispatch(downloadRoomFile(attachment, toStoredFile(attachment), {}));
    if (!source) {
      throw new RequestError('file_unavailable', `The download of ${attachment.url} left no file`);
    }
    const { name, mime, sizeBytes, role } = attachment;
    const file = { key: nanoid(), name, mime, sizeBytes, role };
    await services.fileStore.importFile(source.uri, file);
    return file;
  };
}

/** Queues a copy of `message` as a new message, which is sealed for the current members. */
export function resendMessage(message: DecryptedMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { roomId, body, replyToId, attachments, mentions } = message;
    const files = await Promise.all(attachments.map(file => dispatch(copyAttachment(file))));
    const state = getState();
    if (selectHasCopy(state, message)) {
      return;
    }
    // The other members have had their mention.
    const mentionedUsers = selectUnreachedMembers(state, message).filter(({ id }) =>
      mentions.includes(id),
    );
    const copyId = getCopyPrefix(message) + nanoid();
    dispatch(queueMessage({ roomId, body, files, replyToId, mentionedUsers }, copyId));
  };
}
