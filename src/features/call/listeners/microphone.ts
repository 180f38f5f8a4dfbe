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

async function startMicrophone(
  { dispatch, extra: { media, realtime }, pause }: ListenerApi,
  roomId: string,
): Promise<void> {
  if (!(await pause(dispatch(requestMicrophonePermission())))) {
    dispatch(microphoneSwitched(false));
    return;
  }
  await pause(media.microphone.open());
  await pause(media.startSending());
  realtime.send({ type: 'call.microphone', roomId, isOn: true });
}

async function stopMicrophone({
  extra: { media, realtime },
  getState,
}: ListenerApi): Promise<void> {
  const roomId = selectConnectedCallId(getState());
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
