import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ButtonStatus } from '../../platform/talkButtons';

/** The paired talk button's connection. `preferences.talkButton` says which button it is. */
interface HardwareButtonState {
  status: ButtonStatus;
  isPressed: boolean;
  /** Settings > Talk button has the focus. A press is shown there and starts no turn. */
  isTesting: boolean;
}

const initialState: HardwareButtonState = {
  status: 'searching',
  isPressed: false,
  isTesting: false,
};

export const hardwareButtonSlice = createSlice({
  name: 'hardwareButton',
  initialState,
  reducers: {
    buttonStatusChanged(state, { payload: status }: PayloadAction<ButtonStatus>) {
      state.status = status;
      // A disconnection is a release.
      state.isPressed &&= status === 'ready';
    },
    buttonPressChanged(state, action: PayloadAction<boolean>) {
      state.isPressed = action.payload;
    },
    buttonTestChanged(state, action: PayloadAction<boolean>) {
      state.isTesting = action.payload;
    },
  },
});

export const { buttonPressChanged, buttonStatusChanged, buttonTestChanged } =
  hardwareButtonSlice.actions;
