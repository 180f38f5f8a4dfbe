import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../../api/generated';
import type { QueuedFile } from '../base/files/toStoredFile';
import { roomsRemoved } from '../base/rooms/roomsSlice';
import type { RoomAction } from './chatSlice';
import { omitFile } from './lib/attachments';
import { describeFileError } from './lib/draftValidation';
import { fileRejected } from './outboxSlice';

export interface Draft {
  text: string;
  /** Picked from the list, which tells two members with the same name apart. */
  mentionedUsers: Profile[];
  /** The id only, so that a stored draft keeps no text of an expired message. */
  replyToId: string | null;
  files: QueuedFile[];
  /** Why a file was left out, in the user's words. */
  errorMessage: string | null;
  /** Set when a queued message comes back because the server rejected its file. */
  hasReturnedMessage?: boolean;
}

interface DraftsState {
  byRoomId: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = {
  text: '',
  mentionedUsers: [],
  replyToId: null,
  files: [],
  errorMessage: null,
};

function getDraft(state: DraftsState, roomId: string): Draft {
  return state.byRoomId[roomId] ?? EMPTY_DRAFT;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: (): DraftsState => ({ byRoomId: {} }),
  reducers: {
    draftChanged(state, { payload: { roomId, ...changes } }: RoomAction<Partial<Draft>>) {
      state.byRoomId[roomId] = { ...getDraft(state, roomId), ...changes };
    },
    draftSent(state, { payload: roomId }: PayloadAction<string>) {
      delete state.byRoomId[roomId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(fileRejected, (state, { payload: { message, file, errorCode } }) => {
        const draft = getDraft(state, message.roomId);
        state.byRoomId[message.roomId] = {
          text: [message.body, draft.text].filter(Boolean).join('\n'),
          mentionedUsers: [...message.mentionedUsers, ...draft.mentionedUsers],
          replyToId: draft.replyToId ?? message.replyToId,
          files: [...omitFile(message.files, file.key), ...draft.files],
          errorMessage: describeFileError(file.name, errorCode),
          hasReturnedMessage: true,
        };
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        roomIds.forEach(roomId => delete state.byRoomId[roomId]);
      });
  },
  selectors: {
    selectDraft: getDraft,
    selectIsDraftEmpty(state, roomId: string) {
      const { text, files } = getDraft(state, roomId);
      return text.trim() === '' && files.length === 0;
    },
  },
});

export const { draftChanged, draftSent } = draftsSlice.actions;
export const { selectDraft, selectIsDraftEmpty } = draftsSlice.selectors;
