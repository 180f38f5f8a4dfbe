import { isAnyOf } from '@reduxjs/toolkit';

import type { VideoSubscription } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';
import { addRecordingPrefix } from '../base/rooms/addRecordingPrefix';
import { toastShown } from '../base/toast/toastSlice';
import {
  selectCallRoom,
  selectCanSend,
  selectConnectedCallId,
  selectHasEnabledDevice,
  selectIsCallOnScreen,
  selectIsSharingScreen,
  selectOwnParticipant,
} from './callSelectors';
import { callRoomChanged, cameraSwitched, microphoneSwitched, sendingStopped } from './callSlice';
import { addDeviceListeners } from './deviceListeners';
import { addResumptionListeners } from './resumptionListeners';

const NO_SUBSCRIPTIONS: VideoSubscription[] = [];
/** Opening full screen empties the subscriptions for a moment, which must not end the video. */
const UNSUBSCRIBE_DELAY_MS = 500;

const stillReceived = getEventAction('video.still');
const isDeviceSwitch = isAnyOf(cameraSwitched, microphoneSwitched);

/** `undefined` while disconnected, so that every new connection gets the subscriptions again. */
function selectActiveSubscriptions(state: RootState): VideoSubscription[] | undefined {
  if (!selectConnectedCallId(state)) {
    return undefined;
  }
  return selectIsForeground(state) ? state.call.subscriptions : NO_SUBSCRIPTIONS;
}

function selectActivityDescription(state: RootState): string | undefined {
  const room = selectCallRoom(state);
  if (!room) {
    return undefined;
  }
  const activity = room.mode === 'conference' ? 'In a call' : 'In a broadcast';
  const status = selectHasEnabledDevice(state) ? 'You’re on air' : activity;
  return addRecordingPrefix(room, `${status}: ${room.name}`);
}

export function addCallListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(state => selectCallRoom(state)?.id),
    effect(_action, listenerApi) {
      listenerApi.dispatch(callRoomChanged(selectCallRoom(listenerApi.getState())?.id ?? null));
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      callRoomChanged.match(action) || (selectCanSend(previousState) && !selectCanSend(state)),
    effect: (_action, { dispatch }) => void dispatch(sendingStopped()),
  });

  // A device that is switched on during a mute, or off air, must not start when that ends.
  startListening({
    predicate: (action, state) => isDeviceSwitch(action) && !selectCanSend(state),
    effect: (_action, { dispatch }) => void dispatch(sendingStopped()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSharingScreen(previousState) && !selectIsSharingScreen(state),
    effect: (_action, { extra }) => extra.media.screen.close(),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectOwnParticipant(previousState)?.isMutedByHost === false &&
      selectOwnParticipant(state)?.isMutedByHost === true &&
      !selectIsCallOnScreen(state),
    effect: (_action, { dispatch }) => void dispatch(toastShown('A host muted you.')),
  });

  startListening({
    predicate: matchChange(selectActiveSubscriptions),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const state = listenerApi.getState();
      const roomId = selectConnectedCallId(state);
      const subscriptions = selectActiveSubscriptions(state);
      if (!roomId || !subscriptions) {
        return;
      }
      if (subscriptions.length === 0 && selectIsForeground(state)) {
        await listenerApi.delay(UNSUBSCRIBE_DELAY_MS);
      }
      listenerApi.extra.realtime.send({ type: 'video.subscribe', roomId, subscriptions });
    },
  });

  startListening({
    actionCreator: stillReceived,
    effect({ payload: { roomId } }, { extra }) {
      extra.realtime.send({ type: 'video.stillAck', roomId });
    },
  });

  startListening({
    predicate: matchChange(selectActivityDescription),
    async effect(_action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      const { backgroundActivity } = extra.services;
      const description = selectActivityDescription(listenerApi.getState());
      const onStop = selectHasEnabledDevice(listenerApi.getState())
        ? () => dispatch(sendingStopped())
        : undefined;
      await (description
        ? backgroundActivity.start('call', description, onStop)
        : backgroundActivity.stop('call'));
    },
  });

  addResumptionListeners(startListening);
  addDeviceListeners(startListening);
}
