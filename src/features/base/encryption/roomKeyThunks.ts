import { RequestError, toRequestError } from '../../../api/errors';
import type { RoomKeys } from '../../../api/generated';
import type { AppThunk, RootState } from '../../../app/redux';
import { createDistribution } from '../../../crypto/keyDistribution';
import { matchesRoster } from '../../../crypto/roster';
import {
  type EnvelopeSource,
  selectNeedsApproval,
  selectNeedsOmittedShares,
  selectRoster,
  selectShouldLoadKeys,
} from './encryptionSelectors';
import {
  roomKeysFailed,
  roomKeysInvalidated,
  roomKeysLoaded,
  roomKeysRequested,
  selectRoomKeys,
} from './encryptionSlice';
import { publishIdentity, requireUserId } from './identityThunks';
import { type CheckedShare, checkRoomKeys } from './lib/rosterVerification';
import { findShare, hasUncheckedShares } from './lib/storedRoomKeys';

export function selectLastLoadedEpoch(
  state: RootState,
  roomId: string,
  envelopeSource: EnvelopeSource,
): number {
  const keys = selectRoomKeys(state, roomId);
  return keys &&
    !hasUncheckedShares(keys) &&
    !selectNeedsOmittedShares(state, roomId, envelopeSource)
    ? keys.latestEpoch
    : 0;
}

/**
 * Does nothing if the phone has the current keys, and every earlier one that it needs.
 * `synchronized` replaces the request, unless the keys have changed since its cursor was sent.
 */
export function loadRoomKeys(
  roomId: string,
  synchronized?: { keys: RoomKeys; afterEpoch: number },
): AppThunk<Promise<void>> {
  return (dispatch, getState, { envelopeSource, http, keyring }) =>
    keyring.runExclusively(`load:${roomId}`, async () => {
      if (!selectShouldLoadKeys(getState(), roomId, envelopeSource)) {
        return;
      }
      const viewerId = requireUserId(getState());
      try {
        await dispatch(publishIdentity());
        const status = getState().encryption.keyStatuses[roomId];
        const received = status === 'synchronizing' ? synchronized : undefined;
        dispatch(roomKeysRequested({ roomId }));
        const params = {
          afterEpoch:
            received?.afterEpoch ?? selectLastLoadedEpoch(getState(), roomId, envelopeSource),
        };
        const viewer = { userId: viewerId, identityKey: keyring.getIdentity().publicKey };
        const response =
          received?.keys ??
          (await http.request<RoomKeys>({ url: `/rooms/${roomId}/keys`, params }));
        const keys = await checkRoomKeys(roomId, viewer, response);
        requireUserId(getState(), viewerId);
        if (getState().encryption.identityKey !== viewer.identityKey) {
          throw new RequestError('stale_room_key', 'The identity was reset during the request');
        }
        dispatch(roomKeysLoaded({ roomId, viewerId, keys, ...params }));
      } catch (error) {
        dispatch(roomKeysFailed({ roomId, errorCode: toRequestError(error).code }));
        throw error;
      }
    });
}

/** Resolves with the newest share if exactly the current members hold it. */
function findCurrentShare(roomId: string): AppThunk<Promise<CheckedShare | null>> {
  return async (dispatch, getState, { keyring }) => {
    await dispatch(loadRoomKeys(roomId));
    const state = getState();
    if (selectNeedsApproval(state, roomId)) {
      throw new RequestError('approval_required', `A verified key changed in room ${roomId}`);
    }
    const keys = selectRoomKeys(state, roomId);
    const share = keys && findShare(keys, keys.latestEpoch);
    if (
      share?.rosterStatus !== 'verified' ||
      !matchesRoster(roomId, share, selectRoster(state, roomId))
    ) {
      return null;
    }
    try {
      keyring.getRoomKey(roomId, { share });
      return share;
    } catch {
      // An invalid share is replaced like an outdated one.
      return null;
    }
  };
}

function rotateRoomKey(roomId: string): AppThunk<Promise<CheckedShare | null>> {
  return async (dispatch, getState, { http, keyring }) => {
    const epoch = (selectRoomKeys(getState(), roomId)?.latestEpoch ?? 0) + 1;
    const roster = selectRoster(getState(), roomId);
    const data = await createDistribution(keyring.getIdentity(), roomId, epoch, roster);
    await http.request({ method: 'POST', url: `/rooms/${roomId}/keys`, data });
    dispatch(roomKeysInvalidated({ roomId }));
    return dispatch(findCurrentShare(roomId));
  };
}

/** Rejects with `stale_room_key` if another member or a membership change came first. */
export function getSendingShare(roomId: string): AppThunk<Promise<CheckedShare>> {
  return (dispatch, _getState, { keyring }) =>
    keyring.runExclusively(`rotate:${roomId}`, async () => {
      const share =
        (await dispatch(findCurrentShare(roomId))) ?? (await dispatch(rotateRoomKey(roomId)));
      if (!share) {
        throw new RequestError('stale_room_key', `Room ${roomId} changed during a rotation`);
      }
      return share;
    });
}
