import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { HardwareButton } from '../../../platform/talkButtons';
import type { VideoBackground } from '../../../platform/videoEffects';
import type { Appearance } from '../../../theme/ThemeProvider';

/** Settings of this phone. They survive sign-out. */
interface Preferences {
  appearance: Appearance;
  isHandsFree: boolean;
  talkButton: HardwareButton | null;
  areHeadsetButtonsEnabled: boolean;
  areSoundsEnabled: boolean;
  isVibrationEnabled: boolean;
  areNotificationsEnabled: boolean;
  isStayConnectedEnabled: boolean;
  joinsWithMicrophone: boolean;
  joinsWithCamera: boolean;
  videoBackground: VideoBackground;
}

const initialState: Preferences = {
  appearance: 'system',
  isHandsFree: false,
  talkButton: null,
  areHeadsetButtonsEnabled: false,
  areSoundsEnabled: true,
  isVibrationEnabled: true,
  areNotificationsEnabled: true,
  isStayConnectedEnabled: false,
  joinsWithMicrophone: true,
  joinsWithCamera: true,
  videoBackground: 'none',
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
