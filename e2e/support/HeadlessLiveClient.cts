import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { baseApi } from '../../src/api/baseApi';
import { HttpClient } from '../../src/api/HttpClient';
import { RealtimeClient } from '../../src/api/RealtimeClient';
import { getEventAction } from '../../src/api/serverEvents';
import { rootReducer } from '../../src/app/rootReducer';
import { cameraSwitched, microphoneSwitched } from '../../src/features/call/callSlice';
import { startScreenShare } from '../../src/features/call/callThunks';
import { addCallListeners } from '../../src/features/call/listeners';
import { connectionLost } from '../../src/features/connection/connectionSlice';
import { listeningStarted } from '../../src/features/live/liveSlice';
import { addLiveListeners } from '../../src/features/live/mediaListeners';
import { screenFocused } from '../../src/features/notifications/notificationsSlice';
import { selectOnAirDevices, selectOnAirStatus } from '../../src/features/onAir/onAirSelectors';
import { stopSending } from '../../src/features/onAir/onAirThunks';
import { addRoomListeners } from '../../src/features/rooms/roomListeners';
import { loadRoom } from '../../src/features/rooms/roomThunks';
import {
  addFloorListeners,
  addTransmissionListeners,
} from '../../src/features/talk/listeners/transmission';
import { talkInputReceived } from '../../src/features/talk/talkSlice';
import { MediaSession } from '../../src/media/MediaSession';

/** The app's own talk, call and connection logic, without screens. It needs a global `WebSocket`. */
export class HeadlessLiveClient {
  constructor(serverUrl, user, room, services) {
    this.room = room;
    this.realtime = new RealtimeClient(serverUrl, {
      onEvent: event => this.store.dispatch(getEventAction(event.type)(event)),
      onDisconnect: () => this.store.dispatch(connectionLost()),
    });
    const http = new HttpClient(serverUrl);
    const extra = { http, media: new MediaSession(services), realtime: this.realtime, services };
    const { middleware, startListening } = createListenerMiddleware({ extra });
    addLiveListeners(startListening);
    addCallListeners(startListening);
    addRoomListeners(startListening);
    addFloorListeners(startListening);
    addTransmissionListeners(startListening);
    this.store = configureStore({
      reducer: rootReducer,
      preloadedState: { account: { user: { id: user.id, limits: {} } } },
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: { extraArgument: extra },
          immutableCheck: false,
          serializableCheck: false,
        })
          .prepend(middleware)
          .concat(baseApi.middleware),
    });
    http.setToken(user.token);
    this.realtime.start(user.token);
  }

  /** Whether the socket and, in a room's audio, the media connection are open, and no press is pending. */
  get isSettled() {
    const { connection, live, talk } = this.store.getState();
    return (
      connection.status === 'online' &&
      (live.isMediaConnected || !live.audibleRoomId) &&
      ['idle', 'transmitting'].includes(talk.machine.status)
    );
  }

  /** Resolves when the events that the server has sent so far are handled and the room is current. */
  async synchronize() {
    await this.realtime.request({ type: 'connection.ping' });
    await this.store.dispatch(loadRoom(this.room.id));
  }

  enterAudio() {
    this.store.dispatch(listeningStarted(this.room.id));
  }

  /** Starts a hands-free turn, or switches on every device that the room's mode has. */
  async startSending() {
    const actionsByMode = {
      walkie: [talkInputReceived({ type: 'pressed', press: 'toggle' })],
      podium: [microphoneSwitched(true), startScreenShare()],
      conference: [microphoneSwitched(true), cameraSwitched(true), startScreenShare()],
    };
    await Promise.all(actionsByMode[this.room.mode].map(action => this.store.dispatch(action)));
  }

  pressStop() {
    this.store.dispatch(stopSending());
  }

  openScreen(name) {
    this.store.dispatch(screenFocused({ name, roomId: this.room.id }));
  }

  /** The devices that the on-air bar names under "You're on air". */
  listIndicatedDevices() {
    const state = this.store.getState();
    return selectOnAirStatus(state) === 'sending' ? selectOnAirDevices(state).toSorted() : [];
  }

  close() {
    this.realtime.stop();
    this.store.dispatch(baseApi.util.resetApiState());
  }
}
