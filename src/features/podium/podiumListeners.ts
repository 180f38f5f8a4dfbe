import { getEventAction } from '../../api/serverEvents';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../base/connection/connectionSlice';
import { listeningStopped, selectWalkieRoomIds } from '../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import { addDocumentListeners } from './documents/documentListeners';
import { selectPodiumRoom, podiumRoomChanged } from './podiumSlice';
import { addSplashListeners } from './splash/splashListeners';

/** Changes whenever the stage has to be fetched again. A new moderator needs the raised hands. */
function selectSyncKey(state: RootState): string | undefined {
  const room = selectPodiumRoom(state);
  return room && selectIsOnline(state) ? `${room.id}:${room.membership.role}` : undefined;
}

const hasRoomChanged = matchChange(state => selectPodiumRoom(state)?.id);

function selectCanPresent(state: RootState): boolean | undefined {
  return selectPodiumRoom(state)?.permissions.includes('present');
}

export function addPodiumListeners(startListening: StartListening): void {
  startListening({
    predicate: hasRoomChanged,
    effect(_action, listenerApi) {
      const {
        dispatch,
        extra: { realtime },
      } = listenerApi;
      const { roomId: previousRoomId, isHandRaised } = listenerApi.getState().podium;
      if (previousRoomId && isHandRaised) {
        realtime.send({ type: 'hand.lower', roomId: previousRoomId });
      }
      dispatch(podiumRoomChanged(selectPodiumRoom(listenerApi.getState())?.id ?? null));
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
    predicate: (...args) => matchChange(selectCanPresent)(...args) && !hasRoomChanged(...args),
    effect(_action, listenerApi) {
      const { dispatch } = listenerApi;
      const message = selectCanPresent(listenerApi.getState())
        ? 'You’re on stage. Unmute when you’re ready.'
        : 'You’re back in the audience.';
      dispatch(toastShown(message));
    },
  });

  // The queue is out of view in full screen, on other tabs and below a document on a small phone.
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
