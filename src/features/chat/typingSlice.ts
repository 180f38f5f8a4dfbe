import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getEventAction } from '../../api/serverEvents';

interface TypingState {
  roomIdByUserId: Record<string, string>;
}

export const typingSlice = createSlice({
  name: 'typing',
  initialState: (): TypingState => ({ roomIdByUserId: {} }),
  reducers: {
    typingTimedOut(state, { payload: userId }: PayloadAction<string>) {
      delete state.roomIdByUserId[userId];
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('chat.typing'), (state, { payload }) => {
        state.roomIdByUserId[payload.userId] = payload.roomId;
      })
      .addCase(getEventAction('chat.message'), (state, { payload: { message } }) => {
        if (message.authorId) {
          delete state.roomIdByUserId[message.authorId];
        }
      });
  },
});

export const { typingTimedOut } = typingSlice.actions;
