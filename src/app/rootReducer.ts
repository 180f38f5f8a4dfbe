import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { blocksSlice } from '../features/base/blocks/blocksSlice';
import { connectionSlice } from '../features/base/connection/connectionSlice';
import { syncSlice } from '../features/base/connection/syncSlice';
import { encryptionSlice } from '../features/base/encryption/encryptionSlice';
import { mediaSessionSlice } from '../features/base/mediaSession/mediaSessionSlice';
import { preferencesSlice } from '../features/base/preferences/preferencesSlice';
import { roomsSlice } from '../features/base/rooms/roomsSlice';
import { accountSlice } from '../features/base/session/accountSlice';
import { sessionSlice } from '../features/base/session/sessionSlice';
import { toastSlice } from '../features/base/toast/toastSlice';
import { usersSlice } from '../features/base/users/usersSlice';
import { callSlice } from '../features/call/callSlice';
import { chatSlice } from '../features/chat/chatSlice';
import { draftsSlice } from '../features/chat/draftsSlice';
import { outboxSlice } from '../features/chat/outboxSlice';
import { attachmentPlaybackSlice } from '../features/chat/playback/attachmentPlaybackSlice';
import { roomMediaSlice } from '../features/chat/roomMedia/roomMediaSlice';
import { typingSlice } from '../features/chat/typingSlice';
import { voiceRecordingSlice } from '../features/chat/voice/voiceRecordingSlice';
import { conferenceSlice } from '../features/conference/conferenceSlice';
import { alertsSlice } from '../features/direct/alertsSlice';
import { emergencySlice } from '../features/emergency/emergencySlice';
import { hardwareButtonSlice } from '../features/hardwareButton/hardwareButtonSlice';
import { mapSlice } from '../features/map/mapSlice';
import { streetsSlice } from '../features/map/streets/streetsSlice';
import { notificationsSlice } from '../features/notifications/notificationsSlice';
import { documentSlice } from '../features/podium/documents/documentSlice';
import { podiumSlice } from '../features/podium/podiumSlice';
import { splashSlice } from '../features/podium/splash/splashSlice';
import { radioCheckSlice } from '../features/radioCheck/radioCheckSlice';
import { captureSlice } from '../features/walkie/captureSlice';
import { linkSlice } from '../features/walkie/linkSlice';
import { playbackSlice } from '../features/walkie/playbackSlice';
import { receiptsSlice } from '../features/walkie/receiptsSlice';
import { replaySlice } from '../features/walkie/replay/replaySlice';
import { talkSlice } from '../features/walkie/talkSlice';
import { navigationSlice } from '../navigation/navigationSlice';
import { getRetainedState } from './retainedState';

const combinedReducer = combineSlices(
  accountSlice,
  alertsSlice,
  api,
  attachmentPlaybackSlice,
  blocksSlice,
  callSlice,
  captureSlice,
  chatSlice,
  conferenceSlice,
  connectionSlice,
  documentSlice,
  draftsSlice,
  emergencySlice,
  encryptionSlice,
  hardwareButtonSlice,
  mediaSessionSlice,
  linkSlice,
  mapSlice,
  navigationSlice,
  notificationsSlice,
  outboxSlice,
  playbackSlice,
  preferencesSlice,
  radioCheckSlice,
  receiptsSlice,
  replaySlice,
  roomMediaSlice,
  roomsSlice,
  sessionSlice,
  splashSlice,
  podiumSlice,
  streetsSlice,
  syncSlice,
  talkSlice,
  toastSlice,
  typingSlice,
  usersSlice,
  voiceRecordingSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(state && getRetainedState(state, action), action);
}
