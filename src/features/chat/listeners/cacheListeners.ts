import type { ListenerApi } from '../../../app/listenToEvent';
import { appStarted, matchChange, type RootState, type StartListening } from '../../../app/redux';
import { isStateReset } from '../../../app/retainedState';
import { waitUntil } from '../../../app/waitUntil';
import type { FileStore } from '../../../platform/files';
import { toStoredFile } from '../../base/files/toStoredFile';
import { roomsRemoved, selectActiveRoomIds } from '../../base/rooms/roomsSlice';
import { cacheLoaded } from '../chatSlice';
import { selectReferencedFiles } from '../fileSelectors';
import { ChatCache } from '../lib/ChatCache';

const SAVE_INTERVAL_MS = 250;

function listReferencedFileKeys(state: RootState): string[] {
  const sitePlans = Object.values(state.map.sitesByRoomId).flatMap(site => site?.plan?.image ?? []);
  return [...selectReferencedFiles(state), ...sitePlans].map(file => toStoredFile(file).key);
}

/** Considers only `knownKeys`, which it updates: a file that is being imported has no reference yet. */
async function deleteUnreferencedFiles(
  fileStore: FileStore,
  knownKeys: Set<string>,
  state: RootState,
): Promise<void> {
  const referencedKeys = new Set(listReferencedFileKeys(state));
  referencedKeys.forEach(key => knownKeys.add(key));
  for (const key of [...knownKeys].filter(knownKey => !referencedKeys.has(knownKey))) {
    await fileStore.deleteFile(key);
    knownKeys.delete(key);
  }
}

function hasContentChanged(state: RootState, savedState: RootState): boolean {
  return (
    state.chat.rooms !== savedState.chat.rooms ||
    state.outbox.messages !== savedState.outbox.messages ||
    state.map.sitesByRoomId !== savedState.map.sitesByRoomId ||
    state.roomMedia.messages !== savedState.roomMedia.messages ||
    state.drafts !== savedState.drafts
  );
}

/** Loads the cache, then mirrors the state to it for as long as the app runs. */
async function maintainCache(listenerApi: ListenerApi) {
  const { crashReporter, fileStore, storage } = listenerApi.extra.services;
  const cache = new ChatCache(storage);
  listenerApi.dispatch(
    cacheLoaded((await cache.loadChats().catch(crashReporter.reportError)) ?? {}),
  );
  const knownFileKeys = new Set(
    (await fileStore.listKeys().catch(crashReporter.reportError)) ?? [],
  );

  for (;;) {
    const savedState = listenerApi.getState();
    await cache.saveChats(savedState.chat.rooms).catch(crashReporter.reportError);
    await deleteUnreferencedFiles(fileStore, knownFileKeys, savedState).catch(
      crashReporter.reportError,
    );
    await waitUntil(listenerApi, state => hasContentChanged(state, savedState));
    // Android runs no timers in the background, and the process can end there at any time.
    await waitUntil(listenerApi, state => !state.connection.isForeground, SAVE_INTERVAL_MS);
  }
}

function listFormerRoomIds(state: RootState): string[] {
  if (!state.rooms.isLoaded) {
    return [];
  }
  const activeRoomIds = selectActiveRoomIds(state);
  return [
    ...Object.keys(state.chat.rooms),
    ...Object.keys(state.drafts.byRoomId),
    ...Object.keys(state.encryption.rooms),
    ...Object.keys(state.map.pinsByRoomId),
    ...Object.keys(state.map.sitesByRoomId),
    ...state.outbox.messages.map(message => message.roomId),
  ].filter(roomId => !activeRoomIds.includes(roomId));
}

export function addCacheListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, listenerApi) => maintainCache(listenerApi),
  });

  // The next account has nothing to load, and its synchronization waits for this.
  startListening({
    predicate: isStateReset,
    effect: (_action, listenerApi) => void listenerApi.dispatch(cacheLoaded({})),
  });

  // Includes the files that no message refers to, such as exports and splash music.
  startListening({
    predicate: isStateReset,
    async effect(_action, listenerApi) {
      const { fileStore } = listenerApi.extra.services;
      const fileKeys = new Set(await fileStore.listKeys());
      await deleteUnreferencedFiles(fileStore, fileKeys, listenerApi.getState());
    },
  });

  const hasRoomListChanged = matchChange(selectActiveRoomIds);
  startListening({
    predicate: (action, ...states) =>
      cacheLoaded.match(action) || hasRoomListChanged(action, ...states),
    effect(_action, listenerApi) {
      const roomIds = listFormerRoomIds(listenerApi.getState());
      if (roomIds.length > 0) {
        listenerApi.dispatch(roomsRemoved(roomIds));
      }
    },
  });
}
