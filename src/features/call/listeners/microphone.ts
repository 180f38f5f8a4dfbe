import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { requestMicrophonePermission } from '../../live/microphoneThunks';
import { toastShown } from '../../toast/toastSlice';
import { selectConnectedCallId, selectIsMicrophoneOn } from '../callSelectors';
import { microphoneSwitched } from '../callSlice';

/** The id of the room that is to hear the microphone. A phone call is never passed on to it. */
function selectTargetRoomId(state: RootState): string | undefined {
  return selectIsMicrophoneOn(state) && !state.live.isInterrupted
    ? selectConnectedCallId(state)
    : undefined;
}

async function startMicrophone(listenerApi: ListenerApi, roomId: string): Promise<void> {
  const {
    dispatch,
    extra: { media, realtime },
  } = listenerApi;
  if (!(await listenerApi.pause(dispatch(requestMicrophonePermission())))) {
    dispatch(microphoneSwitched(false));
    return;
  }
  await listenerApi.pause(media.microphone.open());
  await listenerApi.pause(media.startSending());
  realtime.send({ type: 'call.microphone', roomId, isOn: true });
}

async function stopMicrophone(listenerApi: ListenerApi): Promise<void> {
  const {
    extra: { media, realtime },
  } = listenerApi;
  const roomId = selectConnectedCallId(listenerApi.getState());
  if (roomId) {
    realtime.send({ type: 'call.microphone', roomId, isOn: false });
  }
  media.microphone.close();
  await media.stopSending();
}

export function addMicrophoneListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectTargetRoomId),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const roomId = selectTargetRoomId(listenerApi.getState());
      if (!roomId) {
        return stopMicrophone(listenerApi);
      }
      try {
        await startMicrophone(listenerApi, roomId);
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(microphoneSwitched(false));
        listenerApi.dispatch(toastShown('Couldn’t start your microphone.'));
        throw error;
      }
    },
  });
}
