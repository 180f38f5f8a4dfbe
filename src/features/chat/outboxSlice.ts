import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../api/errors';
import type { MediaFile, Message, Profile } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import type { QueuedFile } from '../base/files/toStoredFile';
import { roomsRemoved } from '../base/rooms/roomsSlice';

export interface OutgoingMessage extends Pick<
  Message,
  'roomId' | 'clientMessageId' | 'authorId' | 'body' | 'replyToId' | 'createdAt'
> {
  mentionedUsers: Profile[];
  files: QueuedFile[];
  /** One for each of the first `files`, so that a retry skips the finished uploads. */
  uploads: MediaFile[];
  /** A failed message holds back the later ones of its room, which keeps their order. */
  errorCode: RequestErrorCode | null;
  /** `chat.send` has left the phone, so the room can have the message already. */
  wasTransmitted?: boolean;
}

export type Cancellation = Pick<Message, 'roomId' | 'clientMessageId'>;

interface OutboxState {
  messages: OutgoingMessage[];
  /** Cancelled messages, until the server confirms that the room does not have them. */
  cancellations: Cancellation[];
  /** From 0 to 1, by the `clientMessageId` of each message whose files are uploading. */
  uploadProgress: Record<string, number>;
}

type MessageAction<Fields = unknown> = PayloadAction<{ clientMessageId: string } & Fields>;

/** Such a message lets later ones pass, and is sent again only when the user asks. */
export function isWaitingForSpace({ errorCode }: OutgoingMessage): boolean {
  return errorCode === 'storage_full' || errorCode === 'disk_full';
}

function findMessage(state: OutboxState, clientMessageId: string) {
  return state.messages.find(message => message.clientMessageId === clientMessageId);
}

function removeMessage(state: OutboxState, clientMessageId: string): void {
  state.messages = state.messages.filter(message => message.clientMessageId !== clientMessageId);
  delete state.uploadProgress[clientMessageId];
}

/** The messages that the server has not acknowledged, in sending order. Persisted. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): OutboxState => ({ messages: [], cancellations: [], uploadProgress: {} }),
  reducers: {
    messageQueued(state, action: PayloadAction<OutgoingMessage>) {
      state.messages.push(action.payload);
    },
    uploadProgressed(state, { payload }: MessageAction<{ fraction: number }>) {
      state.uploadProgress[payload.clientMessageId] = payload.fraction;
    },
    uploadFinished(state, { payload }: MessageAction<{ upload: MediaFile }>) {
      findMessage(state, payload.clientMessageId)?.uploads.push(payload.upload);
    },
    messageFailed(state, { payload }: MessageAction<{ errorCode: RequestErrorCode }>) {
      const message = findMessage(state, payload.clientMessageId);
      delete state.uploadProgress[payload.clientMessageId];
      if (!message) {
        return;
      }
      message.errorCode = payload.errorCode;
      // The server deletes an upload that stays unused for a day.
      if (payload.errorCode === 'file_unavailable') {
        message.uploads = [];
      }
    },
    messageRetried(state, { payload }: MessageAction) {
      const message = findMessage(state, payload.clientMessageId);
      if (message) {
        message.errorCode = null;
      }
    },
    messageTransmitted(state, { payload }: MessageAction) {
      const message = findMessage(state, payload.clientMessageId);
      if (message) {
        message.wasTransmitted = true;
      }
    },
    messageCancelled(state, { payload: { roomId, clientMessageId } }: PayloadAction<Cancellation>) {
      removeMessage(state, clientMessageId);
      state.cancellations.push({ roomId, clientMessageId });
    },
    cancellationConfirmed(state, { payload }: MessageAction) {
      state.cancellations = state.cancellations.filter(
        ({ clientMessageId }) => clientMessageId !== payload.clientMessageId,
      );
    },
    /** The server will never accept `file`. The rest of the message returns to the draft. */
    fileRejected(
      state,
      action: PayloadAction<{
        message: OutgoingMessage;
        file: QueuedFile;
        errorCode: RequestErrorCode;
      }>,
    ) {
      removeMessage(state, action.payload.message.clientMessageId);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('chat.ack'), (state, { payload }) => {
        removeMessage(state, payload.clientMessageId);
      })
      .addCase(getEventAction('connection.ready'), state => {
        for (const message of state.messages.filter(entry => !isWaitingForSpace(entry))) {
          message.errorCode = null;
        }
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        state.messages = state.messages.filter(message => !roomIds.includes(message.roomId));
        state.cancellations = state.cancellations.filter(({ roomId }) => !roomIds.includes(roomId));
      });
  },
  selectors: {
    selectUnsentMessageCount: state => state.messages.length,
    selectOutgoingMessage: findMessage,
  },
});

export const {
  cancellationConfirmed,
  fileRejected,
  messageCancelled,
  messageFailed,
  messageQueued,
  messageRetried,
  messageTransmitted,
  uploadFinished,
  uploadProgressed,
} = outboxSlice.actions;
export const { selectOutgoingMessage, selectUnsentMessageCount } = outboxSlice.selectors;
