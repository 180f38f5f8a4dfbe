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

interface PreparedPart {
  cursors: SyncCursors;
  applyChanges(changes: SyncChanges): Promise<void> | void;
}

/** One feature's share of the synchronization. `app/syncParts.ts` lists them. */
export type SyncPart = AppThunk<PreparedPart | Promise<PreparedPart>>;

/** Fetches every part's changes in one request. Never rejects: see `selectSyncErrorCode`. */
export function synchronizeState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { http, services, syncParts }) => {
    const { reportError } = services.crashReporter;
    const requestId = nanoid();
    // False after a newer request, a new connection or a sign-out.
    const isCurrent = () => getState().sync.requestId === requestId;
    dispatch(synchronizationStarted(requestId));
    try {
      const parts = await Promise.all(syncParts.map(async part => dispatch(part)));
      const data = parts.reduce<SyncCursors>((all, part) => ({ ...all, ...part.cursors }), {});
      const changes = await http.request<SyncChanges>({ method: 'POST', url: '/sync', data });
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
