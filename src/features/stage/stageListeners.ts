import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../connection/connectionSlice';
import { addDocumentListeners } from '../documents/documentListeners';
import { addSplashListeners } from '../splash/splashListeners';
import { toastShown } from '../toast/toastSlice';
import { selectStageRoom, stageRoomChanged } from './stageSlice';

/** Changes whenever the stage has to be fetched again. A new moderator needs the raised hands. */
function selectSyncKey(state: RootState): string | undefined {
  const room = selectStageRoom(state);
  return room && selectIsOnline(state) ? `${room.id}:${room.membership.role}` : undefined;
}

const hasRoomChanged = matchChange(state => selectStageRoom(state)?.id);

function selectIsOnStage(state: RootState): boolean | undefined {
  return selectStageRoom(state)?.permissions.includes('present');
}

export function addStageListeners(startListening: StartListening): void {
  startListening({
    predicate: hasRoomChanged,
    effect(_action, listenerApi) {
      const {
        dispatch,
        extra: { realtime },
      } = listenerApi;
      const { roomId: previousRoomId, isHandRaised } = listenerApi.getState().stage;
      if (previousRoomId && isHandRaised) {
        realtime.send({ type: 'hand.lower', roomId: previousRoomId });
      }
      dispatch(stageRoomChanged(selectStageRoom(listenerApi.getState())?.id ?? null));
    },
  });

  startListening({
    predicate: matchChange(selectSyncKey),
    effect(_action, listenerApi) {
      const {
        extra: { realtime },
      } = listenerApi;
      const roomId = selectStageRoom(listenerApi.getState())?.id;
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

  // The queue is out of view in full screen, on other tabs and below a document on a small phone.
  startListening({
    predicate: matchChange(state => state.stage.handCount > 0),
    effect(_action, { dispatch, getState }) {
      const [firstUser] = getState().stage.handUsers;
      if (firstUser && selectStageRoom(getState())?.permissions.includes('moderate')) {
        dispatch(toastShown(`${firstUser.displayName} raised a hand`));
      }
    },
  });

  addDocumentListeners(startListening);
  addSplashListeners(startListening);
}
