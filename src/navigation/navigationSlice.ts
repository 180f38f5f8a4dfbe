import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MainStackParams } from './types';

type Route = {
  [Name in keyof MainStackParams]: { name: Name; params: MainStackParams[Name] };
}[keyof MainStackParams];

interface NavigationState {
  requestedRoute: { name: string; params?: object } | null;
}

/** Navigation from outside React, such as a link or a notification. It waits for sign-in. */
export const navigationSlice = createSlice({
  name: 'navigation',
  initialState: (): NavigationState => ({ requestedRoute: null }),
  reducers: {
    routeRequested: (_state, action: PayloadAction<Route>) => ({ requestedRoute: action.payload }),
    routeOpened: () => ({ requestedRoute: null }),
  },
});

export const { routeOpened, routeRequested } = navigationSlice.actions;
