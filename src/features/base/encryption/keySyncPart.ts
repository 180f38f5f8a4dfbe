import { MAX_CURSOR_COUNT, type SyncPart } from '../connection/syncThunks';
import { keyCursorsSent, roomKeysConfirmed } from './encryptionSlice';
import { loadRoomKeys, selectLastLoadedEpoch } from './roomKeyThunks';

/** Covers the rooms whose keys the phone has. The key worker loads the others, and retries a failure. */
export const keySyncPart: SyncPart = (dispatch, getState, { envelopeSource }) => {
  const state = getState();
  const cursors = Object.entries(state.encryption.rooms)
    .slice(0, MAX_CURSOR_COUNT)
    .map(([roomId, { version }]) => {
      const afterEpoch = selectLastLoadedEpoch(state, roomId, envelopeSource);
      return [roomId, { version, afterEpoch }] as const;
    });
  dispatch(keyCursorsSent(cursors.map(([roomId]) => roomId)));

  return {
    cursors: { keys: Object.fromEntries(cursors) },
    async applyChanges({ keys: keysByRoom = {} }) {
      dispatch(roomKeysConfirmed(cursors.map(([id]) => id).filter(id => !keysByRoom[id])));
      await Promise.allSettled(
        cursors.flatMap(([roomId, { afterEpoch }]) => {
          const keys = keysByRoom[roomId];
          return keys ? dispatch(loadRoomKeys(roomId, { keys, afterEpoch })) : [];
        }),
      );
    },
  };
};
