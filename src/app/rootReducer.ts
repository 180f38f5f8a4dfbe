import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { accountSlice } from '../features/account/accountSlice';
import { blocksSlice } from '../features/blocks/blocksSlice';
import { callSlice } from '../features/call/callSlice';
import { chatSlice } from '../features/chat/chatSlice';
import { draftsSlice } from '../features/chat/draftsSlice';
import { outboxSlice } from '../features/chat/outboxSlice';
import { typingSlice } from '../features/chat/typingSlice';
import { conferenceSlice } from '../features/conference/conferenceSlice';
import { connectionSlice } from '../features/connection/connectionSlice';
import { documentSlice } from '../features/documents/documentSlice';
import { encryptionSlice } from '../features/encryption/encryptionSlice';
import { liveSlice } from '../features/live/liveSlice';
import { mapSlice } from '../features/map/mapSlice';
import { streetsSlice } from '../features/map/streets/streetsSlice';
import { notificationsSlice } from '../features/notifications/notificationsSlice';
import { preferencesSlice } from '../features/preferences/preferencesSlice';
import { replaySlice } from '../features/replay/replaySlice';
import { roomsSlice } from '../features/rooms/roomsSlice';
import { sessionSlice } from '../features/session/sessionSlice';
import { splashSlice } from '../features/splash/splashSlice';
import { stageSlice } from '../features/stage/stageSlice';
import { talkSlice } from '../features/talk/talkSlice';
import { toastSlice } from '../features/toast/toastSlice';
import { navigationSlice } from '../navigation/navigationSlice';
import { getRetainedState } from './retainedState';

const combinedReducer = combineSlices(
  accountSlice,
  api,
  blocksSlice,
  callSlice,
  chatSlice,
  conferenceSlice,
  connectionSlice,
  documentSlice,
  draftsSlice,
  encryptionSlice,
  liveSlice,
  mapSlice,
  navigationSlice,
  notificationsSlice,
  outboxSlice,
  preferencesSlice,
  replaySlice,
  roomsSlice,
  sessionSlice,
  splashSlice,
  stageSlice,
  streetsSlice,
  talkSlice,
  toastSlice,
  typingSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(state && getRetainedState(state, action), action);
}
