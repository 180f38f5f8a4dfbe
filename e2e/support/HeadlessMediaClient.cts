import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { baseApi } from '../../src/api/baseApi';
import { HttpClient } from '../../src/api/HttpClient';
import { RealtimeClient } from '../../src/api/RealtimeClient';
import { getEventAction } from '../../src/api/serverEvents';
import { rootReducer } from '../../src/app/rootReducer';
import { connectionLost } from '../../src/features/base/connection/connectionSlice';
import { addSynchronizationListener } from '../../src/features/base/connection/syncListeners';
import { addMediaSessionListeners } from '../../src/features/base/mediaSession/mediaSessionListeners';
import {
  listeningStarted,
  listeningStopped,
} from '../../src/features/base/mediaSession/mediaSessionSlice';
import { addRoomListeners } from '../../src/features/base/rooms/roomListeners';
import { roomSyncPart } from '../../src/features/base/rooms/roomSyncPart';
import { loadRoom } from '../../src/features/base/rooms/roomThunks';
import { addCallListeners } from '../../src/features/call/callListeners';
import { cameraSwitched, microphoneSwitched } from '../../src/features/call/callSlice';
import { startScreenShare } from '../../src/features/call/callThunks';
import { screenFocused } from '../../src/features/notifications/notificationsSlice';
import { selectOnAirDevices, selectOnAirStatus } from '../../src/features/onAir/onAirSelectors';
import { stopSending } from '../../src/features/onAir/onAirThunks';
import { addFloorListeners } from '../../src/features/walkie/listeners/floor';
import { addTransmissionListeners } from '../../src/features/walkie/listeners/turn';
import { talkInputReceived } from '../../src/features/walkie/talkSlice';
import { MediaSession } from '../../src/media/MediaSession';

/** The app's own talk, call and connection logic, without screens. It needs a global `WebSocket`. */
export class HeadlessMediaClient {
  constructor(serverUrl, user, room, services, listenerGroups = []) {
    this.room = room;
    this.realtime = new RealtimeClient(serverUrl, {
      onEvent: event => this.store.dispatch(getEventAction(event.type)(event)),
      onDisconnect: () => this.store.dispatch(connectionLost()),
    });
    const http = new HttpClient(serverUrl);
    const extra = {
      http,
      media: new MediaSession(services),
      realtime: this.realtime,
      services: { crashReporter: { reportError: console.error }, ...services },
      syncParts: [roomSyncPart],
    };
    const { middleware, startListening } = createListenerMiddleware({ extra });
    addMediaSessionListeners(startListening);
    addCallListeners(startListening);
    addSynchronizationListener(startListening, () => true);
    addRoomListeners(startListening);
    addFloorListeners(startListening);
    addTransmissionListeners(startListening);
    listenerGroups.forEach(addListeners => addListeners(startListening));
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
    const { connection, mediaSession, talk } = this.store.getState();
    return (
      connection.status === 'online' &&
      (mediaSession.connectedRoomIds.length > 0 || !mediaSession.audibleRoomId) &&
      ['idle', 'transmitting'].includes(talk.machine.status)
    );
  }

  /** Resolves when the events that the server has sent so far are handled and the room is current. */
  async synchronize() {
    await this.realtime.request({ type: 'connection.ping' });
    await this.store.dispatch(loadRoom(this.room.id));
  }

  joinMedia() {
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
    this.store.dispatch(listeningStopped());
    this.store.dispatch(baseApi.util.resetApiState());
  }
}
