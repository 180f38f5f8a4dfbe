import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { HttpClient } from '../../src/api/HttpClient';
import { RealtimeClient } from '../../src/api/RealtimeClient';
import { getEventAction } from '../../src/api/serverEvents';
import { rootReducer } from '../../src/app/rootReducer';
import { connectionLost } from '../../src/features/base/connection/connectionSlice';
import { addSynchronizationListener } from '../../src/features/base/connection/syncListeners';
import { roomsLoaded } from '../../src/features/base/rooms/roomsSlice';
import { selectIsCacheLoaded, selectShownEntries } from '../../src/features/chat/chatSelectors';
import { cacheLoaded, chatFocused } from '../../src/features/chat/chatSlice';
import { chatSyncPart } from '../../src/features/chat/chatSyncPart';
import { draftChanged } from '../../src/features/chat/draftsSlice';
import { addOutboxListeners } from '../../src/features/chat/listeners/outboxListeners';
import { addSyncListeners } from '../../src/features/chat/listeners/syncListeners';
import { sendDraft } from '../../src/features/chat/messageThunks';
import { selectUnsentMessageCount } from '../../src/features/chat/outboxSlice';

/** The app's own socket, outbox and resume code, without screens. It needs a global `WebSocket`. */
export class HeadlessChatClient {
  constructor(serverUrl, user, room, { dependencies, services, addListeners } = {}) {
    this.roomId = room.id;
    this.realtime = new RealtimeClient(serverUrl, {
      onEvent: event => this.store.dispatch(getEventAction(event.type)(event)),
      onDisconnect: () => this.store.dispatch(connectionLost()),
    });
    const extra = {
      http: new HttpClient(serverUrl),
      realtime: this.realtime,
      services: { crashReporter: { reportError: console.error }, ...services },
      syncParts: [chatSyncPart],
      ...dependencies,
    };
    const listeners = createListenerMiddleware({ extra });
    addOutboxListeners(listeners.startListening);
    addSynchronizationListener(listeners.startListening, selectIsCacheLoaded);
    addSyncListeners(listeners.startListening);
    addListeners?.(listeners.startListening);
    this.store = configureStore({
      reducer: rootReducer,
      preloadedState: { account: { user: { id: user.id } } },
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: { extraArgument: extra },
          immutableCheck: false,
          serializableCheck: false,
        }).prepend(listeners.middleware),
    });

    this.store.dispatch(roomsLoaded([room]));
    this.store.dispatch(cacheLoaded({}));
    this.store.dispatch(chatFocused({ roomId: room.id }));
    extra.http.setToken(user.token);
    this.realtime.setPriority('media');
    this.realtime.start(user.token);
  }

  sendText(text) {
    this.store.dispatch(draftChanged({ roomId: this.roomId, text }));
    this.store.dispatch(sendDraft(this.roomId, []));
  }

  countUnsentMessages() {
    return selectUnsentMessageCount(this.store.getState());
  }

  listShownBodies() {
    return selectShownEntries(this.store.getState(), this.roomId).map(entry => entry.body);
  }
}
