import { getEventAction } from '../../api/serverEvents';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../base/connection/connectionSlice';
import { listeningStopped, selectWalkieRoomIds } from '../base/mediaSession/mediaSessionSlice';
import { isOnStage } from '../base/rooms/isOnStage';
import { toastShown } from '../base/toast/toastSlice';
import { selectParticipants } from '../call/callSelectors';
import { addDocumentListeners } from './documents/documentListeners';
import { selectPodiumRoom, podiumRoomChanged, unattendedRoomChanged } from './podiumSlice';
import { addSplashListeners } from './splash/splashListeners';

/** Changes whenever the stage has to be fetched again. A new moderator needs the raised hands. */
function selectSyncKey(state: RootState): string | undefined {
  const room = selectPodiumRoom(state);
  return room && selectIsOnline(state) ? `${room.id}:${room.membership.role}` : undefined;
}

const hasRoomChanged = matchChange(state => selectPodiumRoom(state)?.id);

function selectIsOnStage(state: RootState): boolean | undefined {
  const room = selectPodiumRoom(state);
  return room && isOnStage(room);
}

/** The id of the audible broadcast, while it is live and the user is its only host on stage. */
function selectSolelyHostedRoomId(state: RootState): string | undefined {
  const room = selectPodiumRoom(state);
  const hasOtherHost = selectParticipants(state).some(
    ({ id, role }) => id !== room?.membership.userId && (role === 'host' || role === 'cohost'),
  );
  const isHosting = room?.state === 'live' && room.permissions.includes('controlBroadcast');
  return isHosting && !hasOtherHost ? room.id : undefined;
}

export function addPodiumListeners(startListening: StartListening): void {
  startListening({
    predicate: hasRoomChanged,
    effect(_action, listenerApi) {
      const {
        dispatch,
        extra: { realtime },
      } = listenerApi;
      const unattendedRoomId = selectSolelyHostedRoomId(listenerApi.getOriginalState());
      const { roomId: previousRoomId, isHandRaised } = listenerApi.getState().podium;
      if (previousRoomId && isHandRaised) {
        realtime.send({ type: 'hand.lower', roomId: previousRoomId });
      }
      dispatch(podiumRoomChanged(selectPodiumRoom(listenerApi.getState())?.id ?? null));
      if (unattendedRoomId) {
        dispatch(unattendedRoomChanged(unattendedRoomId));
      }
    },
  });

  startListening({
    // The server repeats `connection.ready` on an open socket that can have missed events.
    predicate: (action, ...states) =>
      getEventAction('connection.ready').match(action) ||
      matchChange(selectSyncKey)(action, ...states),
    effect(_action, listenerApi) {
      const {
        extra: { realtime },
      } = listenerApi;
      const roomId = selectPodiumRoom(listenerApi.getState())?.id;
      if (roomId && selectIsOnline(listenerApi.getState())) {
        realtime.send({ type: 'stage.sync', roomId });
        realtime.send({ type: 'doc.sync', roomId });
      }
    },
  });

  startListening({
    predicate: (...args) => matchChange(selectIsOnStage)(...args) && !hasRoomChanged(...args),
    effect(_action, listenerApi) {
      const { dispatch } = listenerApi;
      const message = selectIsOnStage(listenerApi.getState())
        ? 'You’re on stage. Unmute when you’re ready.'
        : 'You’re back in the audience.';
      dispatch(toastShown(message));
    },
  });

  // The queue is out of view in full screen and on other tabs.
  startListening({
    predicate: matchChange(state => state.podium.handCount > 0),
    effect(_action, { dispatch, getState }) {
      const [firstUser] = getState().podium.handUsers;
      if (firstUser && selectPodiumRoom(getState())?.permissions.includes('moderate')) {
        dispatch(toastShown(`${firstUser.displayName} raised a hand`));
      }
    },
  });

  // The end of a broadcast returns to the paused walkie rooms, after its closing music.
  startListening({
    predicate: (...args) =>
      hasRoomChanged(...args) || matchChange(state => selectPodiumRoom(state)?.state)(...args),
    async effect(
      _action,
      { cancelActiveListeners, condition, dispatch, getOriginalState, getState },
    ) {
      const [room, previousRoom] = [getState(), getOriginalState()].map(selectPodiumRoom);
      cancelActiveListeners();
      if (room?.state !== 'ended' || room.id !== previousRoom?.id) {
        return;
      }
      if (getState().splash.podium) {
        await condition((_nextAction, state) => !state.splash.podium);
      }
      if (selectWalkieRoomIds(getState()).length > 0) {
        dispatch(listeningStopped());
      }
    },
  });

  addDocumentListeners(startListening);
  addSplashListeners(startListening);
}
