import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: '', isVisible: false },
  reducers: {
    toastShown: (_state, action: PayloadAction<string>) => ({
      message: action.payload,
      isVisible: true,
    }),
    toastDismissed(state) {
      state.isVisible = false;
    },
  },
});

export const { toastDismissed, toastShown } = toastSlice.actions;
