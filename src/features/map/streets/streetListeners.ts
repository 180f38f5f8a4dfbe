import { RequestError } from '../../../api/errors';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { isStateReset } from '../../../app/retainedState';
import type { TileStore } from '../../../platform/tileStore';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { areaUpdated, selectSavedAreas, tileCacheTrimmed } from './streetsSlice';
import { downloadArea } from './tileThunks';

export const MAX_CACHE_BYTES = 64 * 2 ** 20;
/** Listing the cache is slow, so a trim makes room for many tiles. */
const TRIMMED_CACHE_BYTES = 0.75 * MAX_CACHE_BYTES;

function selectIsCacheFull(state: RootState): boolean {
  return state.streets.cacheSizeBytes > MAX_CACHE_BYTES;
}

/** Areas download one at a time. */
function selectDownloadingArea(state: RootState) {
  return selectSavedAreas(state).find(
    area => selectIsOnline(state) && area.status === 'downloading',
  );
}

/** Deletes the oldest files until at most `maxBytes` remain, and returns the remaining size. */
async function trimCache(tileStore: TileStore, maxBytes: number): Promise<number> {
  const files = await tileStore.listCachedFiles();
  let sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  for (const file of files.sort((first, second) => first.writtenAtMs - second.writtenAtMs)) {
    if (sizeBytes > maxBytes) {
      await tileStore.deleteCachedFile(file.name);
      sizeBytes -= file.sizeBytes;
    }
  }
  return sizeBytes;
}

export function addStreetListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsCacheFull(state) && !selectIsCacheFull(previousState),
    async effect(_action, { dispatch, extra }) {
      dispatch(tileCacheTrimmed(await trimCache(extra.services.tileStore, TRIMMED_CACHE_BYTES)));
    },
  });

  startListening({
    predicate: isStateReset,
    effect: (_action, { extra }) => extra.services.tileStore.deleteCache(),
  });

  startListening({
    predicate: matchChange(state => selectDownloadingArea(state)?.id),
    async effect(_action, { cancelActiveListeners, dispatch, getState, signal }) {
      cancelActiveListeners();
      const area = selectDownloadingArea(getState());
      if (!area) {
        return;
      }
      try {
        await dispatch(downloadArea(area, signal));
        dispatch(areaUpdated({ id: area.id, status: 'saved' }));
      } catch (error) {
        if (!signal.aborted) {
          const status = error instanceof RequestError ? 'downloadFailed' : 'writeFailed';
          dispatch(areaUpdated({ id: area.id, status }));
        }
      }
    },
  });

  // An area also leaves the list when its update is saved, and at sign-out.
  startListening({
    predicate: matchChange(state => selectSavedAreas(state).length),
    async effect(_action, { extra, getOriginalState, getState }) {
      const areaIds = selectSavedAreas(getState()).map(({ id }) => id);
      const removedAreas = selectSavedAreas(getOriginalState()).filter(
        ({ id }) => !areaIds.includes(id),
      );
      await Promise.all(removedAreas.map(({ id }) => extra.services.tileStore.deleteArea(id)));
    },
  });
}
