import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';

import { baseApi } from '../api/baseApi';
import { HttpClient } from '../api/HttpClient';
import { RealtimeClient } from '../api/RealtimeClient';
import { getEventAction } from '../api/serverEvents';
import type { AppConfig } from '../config/appConfig';
import { Keyring } from '../crypto/Keyring';
import { connectionLost } from '../features/base/connection/connectionSlice';
import { storageFailed } from '../features/base/session/sessionSlice';
import { MediaSession } from '../media/MediaSession';
import type { PlatformServices } from '../platform/services';
import { batchTalkActions } from './batchTalkActions';
import type { Dependencies } from './dependencies';
import { envelopeSource } from './envelopeSource';
import { addAppListeners } from './listeners';
import { createPersistenceEnhancer } from './persistence';
import type { AppDispatch } from './redux';
import { rootReducer, type RootState } from './rootReducer';
import { StorageReader } from './StorageReader';
import { syncParts } from './syncParts';

/** The whole app except its screens. */
export interface Runtime {
  store: Store<RootState> & { dispatch: AppDispatch };
  dependencies: Dependencies;
}

export function createRuntime(config: AppConfig, services: PlatformServices): Runtime {
  const dependencies: Dependencies = {
    config,
    services,
    envelopeSource,
    syncParts,
    http: new HttpClient(config.serverUrl, services.fileSystem),
    keyring: new Keyring(),
    media: new MediaSession(services),
    realtime: new RealtimeClient(config.serverUrl, {
      onEvent: event => store.dispatch(getEventAction(event.type)(event)),
      onDisconnect: () => store.dispatch(connectionLost()),
    }),
    storageReader: new StorageReader(error => {
      services.crashReporter.reportError(error);
      store.dispatch(storageFailed());
    }),
  };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra: dependencies,
    onError: services.crashReporter.reportError,
  });
  addAppListeners(listenerMiddleware.startListening);

  const store: Runtime['store'] = configureStore({
    reducer: rememberReducer<RootState>(rootReducer),
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole state on each action, which delays a turn.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(batchTalkActions, baseApi.middleware),
    // Prepended, so that `appStarted` passes through the middleware.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers().prepend(createPersistenceEnhancer(dependencies)),
  });

  return { store, dependencies };
}
