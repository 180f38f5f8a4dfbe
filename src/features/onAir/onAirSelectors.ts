import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectAudibleRoom, selectIsRoomConnected } from '../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../base/rooms/roomsSlice';
import {
  type Device,
  selectCallRoom,
  selectCanSend,
  selectEnabledDevices,
} from '../call/callSelectors';
import { selectIsCheckRecording } from '../radioCheck/radioCheckSlice';
import { selectIsCapturedPress, selectTalkState, selectTalkStatus } from '../walkie/talkSlice';

/**
 * - `sending`: a device is being sent.
 * - `connecting`, `interrupted`: nothing is sent, but the listed devices can resume.
 * - `muted`: the user takes part in a call or broadcast with every device off.
 */
export type OnAirStatus = 'sending' | 'connecting' | 'interrupted' | 'muted';

const TURN_DEVICES: Device[] = ['microphone'];

/** Whether speech is being taken without the room's media connection. */
function selectIsCapturing(state: RootState): boolean {
  return selectIsCheckRecording(state) || selectIsCapturedPress(state);
}

/** Returns the room of the user's turn, or else their call or broadcast. A radio check has none. */
export function selectOnAirRoom(state: RootState): Room | undefined {
  if (selectIsCheckRecording(state)) {
    return undefined;
  }
  const talkState = selectTalkState(state);
  return 'turnId' in talkState ? selectRoom(state, talkState.roomId) : selectAudibleRoom(state);
}

/** The devices that are sent to that room, or will be without another action by the user. */
export function selectOnAirDevices(state: RootState): Device[] {
  const status = selectTalkStatus(state);
  return status === 'starting' || status === 'transmitting' || selectIsCapturing(state)
    ? TURN_DEVICES
    : selectEnabledDevices(state);
}

/** Returns `undefined` if the bar is hidden. It never depends on the screen. */
export function selectOnAirStatus(state: RootState): OnAirStatus | undefined {
  if (selectIsCapturing(state)) {
    return 'sending';
  }
  const devices = selectOnAirDevices(state);
  // The bar stays while the user is muted, so that muting moves nothing on the screen.
  const isParticipant = selectCallRoom(state)?.mode === 'conference' || selectCanSend(state);
  if (devices.length === 0 && !isParticipant) {
    return undefined;
  }
  const room = selectOnAirRoom(state);
  if (!room || !selectIsRoomConnected(state, room.id)) {
    return 'connecting';
  }
  if (devices.length === 0) {
    return 'muted';
  }
  const hasVideo = devices.some(device => device !== 'microphone');
  return state.mediaSession.isInterrupted && !hasVideo ? 'interrupted' : 'sending';
}
