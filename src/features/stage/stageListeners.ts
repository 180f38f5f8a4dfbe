import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsOnline } from '../connection/connectionSlice';
import { addDocumentListeners } from '../documents/documentListeners';
import { addSplashListeners } from '../splash/splashListeners';
import { toastShown } from '../toast/toastSlice';
import { stageRoomChanged } from './stageActions';
import { selectStageRoom } from './stageSelectors';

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
    effect(_action, { dispatch, extra: { realtime }, getState }) {
      const { roomId: previousRoomId, isHandRaised } = getState().stage;
      if (previousRoomId && isHandRaised) {
        realtime.send({ type: 'hand.lower', roomId: previousRoomId });
      }
      dispatch(stageRoomChanged(selectStageRoom(getState())?.id ?? null));
    },
  });

  startListening({
    predicate: matchChange(selectSyncKey),
    effect(_action, { extra: { realtime }, getState }) {
      const roomId = selectStageRoom(getState())?.id;
      if (roomId && selectIsOnline(getState())) {
        realtime.send({ type: 'stage.sync', roomId });
        realtime.send({ type: 'doc.sync', roomId });
      }
    },
  });

  startListening({
    predicate: (...args) => matchChange(selectIsOnStage)(...args) && !hasRoomChanged(...args),
    effect(_action, { dispatch, getState }) {
      const message = selectIsOnStage(getState())
        ? 'You’re on stage. Unmute when you’re ready.'
        : 'You’re back in the audience.';
      dispatch(toastShown(message));
    },
  });

  addDocumentListeners(startListening);
  addSplashListeners(startListening);
}
