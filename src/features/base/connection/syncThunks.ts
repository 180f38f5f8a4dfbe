import { nanoid } from '@reduxjs/toolkit';

import { RequestError, toRequestError } from '../../../api/errors';
import type { SyncChanges, SyncCursors } from '../../../api/generated';
import type { AppThunk } from '../../../app/redux';
import {
  synchronizationFailed,
  synchronizationFinished,
  synchronizationStarted,
} from './syncSlice';

/** The server's limit for each part. A room beyond it counts as one that the phone lacks. */
export const MAX_CURSOR_COUNT = 500;
/** The cursors of more rooms would delay a turn request on a slow link. */
const MAX_SOCKET_ROOM_COUNT = 20;

interface PreparedPart {
  cursors: SyncCursors;
  applyChanges(changes: SyncChanges): Promise<void> | void;
}

/** One feature's share of the synchronization. `app/syncParts.ts` lists them. */
export type SyncPart = AppThunk<PreparedPart | Promise<PreparedPart>>;

/** Prefers the open socket, because a second connection costs round trips and server time. */
function fetchChanges(cursors: SyncCursors): AppThunk<Promise<SyncChanges>> {
  return async (_dispatch, _getState, { http, realtime }) => {
    const roomCount = Object.keys(cursors.rooms ?? {}).length;
    // A phone without rooms is new, and gets everything.
    const isSmall = roomCount > 0 && roomCount <= MAX_SOCKET_ROOM_COUNT;
    const changes = isSmall ? await realtime.requestChanges(cursors) : null;
    return changes ?? http.request<SyncChanges>({ method: 'POST', url: '/sync', data: cursors });
  };
}

/** Fetches every part's changes at once. Never rejects: see `selectSyncErrorCode`. */
export function synchronizeState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, syncParts }) => {
    const { reportError } = services.crashReporter;
    const requestId = nanoid();
    // False after a newer request, a new connection or a sign-out.
    const isCurrent = () => getState().sync.requestId === requestId;
    dispatch(synchronizationStarted(requestId));
    try {
      const parts = await Promise.all(syncParts.map(async part => dispatch(part)));
      const cursors = parts.reduce<SyncCursors>((all, part) => ({ ...all, ...part.cursors }), {});
      const changes = await dispatch(fetchChanges(cursors));
      if (isCurrent()) {
        const results = parts.map(async part => part.applyChanges(changes));
        await Promise.all(results.map(result => result.catch(reportError)));
      }
      if (isCurrent()) {
        dispatch(synchronizationFinished());
      }
    } catch (error) {
      if (!(error instanceof RequestError)) {
        reportError(error);
      }
      if (isCurrent()) {
        dispatch(synchronizationFailed(toRequestError(error).code));
      }
    }
  };
}
