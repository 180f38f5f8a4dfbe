import { api, type RoomMap } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import { type AppThunk, matchChange, type RootState, type StartListening } from '../../app/redux';
import { addExpiryListener } from '../base/connection/addExpiryListener';
import { trackItemVersions } from '../base/connection/itemVersions';
import { getExpiryMs } from '../base/rooms/locationSharing';
import { MEMBER_LIST_LIMIT } from '../base/rooms/useMembers';
import { selectBackgroundSharingRoom } from './mapSelectors';
import { meetPinCreated, meetPinRemoved, siteChanged } from './mapSlice';
import { addModeListeners } from './modeListeners';
import { addSharingListeners } from './sharingListeners';

/** A response that is on its way can be older than an event, so the event is applied after it. */
function waitForMapQuery(roomId: string) {
  return api.util.getRunningQueryThunk('getRoomMap', { roomId });
}

function replaceLocations(
  roomId: string,
  userId: string,
  userLocations: RoomMap['locations'],
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(waitForMapQuery(roomId));
    dispatch(
      api.util.updateQueryData('getRoomMap', { roomId }, roomMap => {
        const otherLocations = roomMap.locations.filter(location => location.userId !== userId);
        roomMap.locations = [...otherLocations, ...userLocations];
      }),
    );
  };
}

function selectNextExpiryMs(state: RootState): number {
  const locations = api.util
    .selectCachedArgsForQuery(state, 'getRoomMap')
    .flatMap(query => api.endpoints.getRoomMap.select(query)(state).data?.locations ?? []);
  return Math.min(...locations.map(getExpiryMs));
}

/** The server's `loc.removed` follows up to a minute later, and needs a connection. */
function removeExpiredLocations(nowMs: number): AppThunk {
  return (dispatch, getState) => {
    for (const query of api.util.selectCachedArgsForQuery(getState(), 'getRoomMap')) {
      dispatch(
        api.util.updateQueryData('getRoomMap', query, roomMap => {
          if (roomMap.locations.some(location => getExpiryMs(location) <= nowMs)) {
            roomMap.locations = roomMap.locations.filter(location => getExpiryMs(location) > nowMs);
          }
        }),
      );
    }
  };
}

/** Keeps one room's positions current while its map is closed, so that it can open offline. */
function addSubscriptionListener(startListening: StartListening): void {
  const { getRoomMap, listMembers } = api.endpoints;
  const selectRoomId = (state: RootState) => selectBackgroundSharingRoom(state)?.id;
  let subscriptions: { unsubscribe: () => void }[] = [];

  startListening({
    predicate: matchChange(selectRoomId),
    effect(_action, { dispatch, getState }) {
      const roomId = selectRoomId(getState());
      subscriptions.forEach(subscription => subscription.unsubscribe());
      subscriptions = roomId
        ? [
            dispatch(getRoomMap.initiate({ roomId })),
            dispatch(listMembers.initiate({ roomId, limit: MEMBER_LIST_LIMIT })),
          ]
        : [];
    },
  });
}

export function addMapListeners(startListening: StartListening): void {
  // First, so that an expired mode is off before a position is measured or sent for it.
  addModeListeners(startListening);
  addSharingListeners(startListening);
  addSubscriptionListener(startListening);
  addExpiryListener(startListening, {
    sliceNames: ['api'],
    selectNextExpiryMs,
    onExpiry: (nowMs, dispatch) => dispatch(removeExpiredLocations(nowMs)),
  });

  const acceptVersion = trackItemVersions(startListening);

  listenToEvent(
    startListening,
    'loc.updated',
    async ({ roomId, location, version }, { dispatch }) => {
      if (acceptVersion(`${roomId}:${location.userId}`, version)) {
        await dispatch(replaceLocations(roomId, location.userId, [location]));
      }
    },
  );

  listenToEvent(
    startListening,
    'loc.removed',
    async ({ roomId, userId, version }, { dispatch }) => {
      if (acceptVersion(`${roomId}:${userId}`, version)) {
        await dispatch(replaceLocations(roomId, userId, []));
      }
    },
  );

  listenToEvent(startListening, 'pin.created', async ({ roomId, pin }, { dispatch }) => {
    await dispatch(waitForMapQuery(roomId));
    dispatch(meetPinCreated(pin));
  });

  listenToEvent(startListening, 'pin.removed', async ({ roomId, pinId }, { dispatch }) => {
    await dispatch(waitForMapQuery(roomId));
    dispatch(meetPinRemoved({ roomId, pinId }));
  });

  listenToEvent(startListening, 'site.changed', async ({ roomId, site, version }, { dispatch }) => {
    if (acceptVersion(`${roomId}:site`, version)) {
      await dispatch(waitForMapQuery(roomId));
      dispatch(siteChanged({ roomId, site }));
    }
  });
}
