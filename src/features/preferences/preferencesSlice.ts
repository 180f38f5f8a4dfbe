import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '../../theme/ThemeProvider';

/** Settings of this phone. They survive sign-out. */
export interface Preferences {
  appearance: Appearance;
  isHandsFree: boolean;
  areSoundsEnabled: boolean;
  isVibrationEnabled: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  isHandsFree: false,
  areSoundsEnabled: true,
  isVibrationEnabled: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
