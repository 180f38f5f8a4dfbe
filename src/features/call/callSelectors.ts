import { createSelector } from '@reduxjs/toolkit';

import type { CallParticipant, Room, VideoKind, VideoSource } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectIsOnline } from '../base/connection/connectionSlice';
import { selectIsMediaConnected, selectAudibleRoom } from '../base/mediaSession/mediaSessionSlice';
import { isSameSource } from './lib/videoSlots';

export type Device = 'microphone' | VideoKind;

/** The audible room, if it is a conference or a podium. */
export function selectCallRoom(state: RootState): Room | undefined {
  const room = selectAudibleRoom(state);
  return room?.mode === 'walkie' ? undefined : room;
}

export function selectIsCallOnScreen(state: RootState): boolean {
  const screen = state.notifications.focusedScreen;
  return screen?.name === 'Live' && screen.roomId === selectCallRoom(state)?.id;
}

/** The id of the call's room while media can flow. */
export function selectConnectedCallId(state: RootState): string | undefined {
  return selectIsMediaConnected(state) ? selectCallRoom(state)?.id : undefined;
}

/** When this turns false, the microphone, camera and screen are switched off, and they stay off. */
export function selectCanSend(state: RootState): boolean {
  const room = selectCallRoom(state);
  // Offline and without a grant, nothing would record a withdrawal of the permission.
  const isRevocable = selectIsOnline(state) || state.mediaSession.sendGrantId !== null;
  return room !== undefined && room.sendStates.includes(room.state) && isRevocable;
}

export function selectParticipants(state: RootState): CallParticipant[] {
  return state.call.participants;
}

export function selectOwnParticipant(state: RootState): CallParticipant | undefined {
  return state.call.participants.find(({ id }) => id === state.account.user?.id);
}

export function selectScreenSharer(state: RootState): CallParticipant | undefined {
  return state.call.participants.find(({ isSharingScreen }) => isSharingScreen);
}

export function selectIsSpeaking(state: RootState, userId: string): boolean {
  return selectIsMediaConnected(state) && state.call.speakerIds.includes(userId);
}

export function selectIsMicrophoneOn(state: RootState): boolean {
  return state.call.isMicrophoneOn && selectCanSend(state);
}

export function selectIsCameraOn(state: RootState): boolean {
  return state.call.isCameraOn && selectCanSend(state);
}

export function selectIsSharingScreen(state: RootState): boolean {
  return state.call.streamIds.screen !== null;
}

/** The devices that are sent while the call is connected. */
export const selectEnabledDevices = createSelector(
  [selectIsMicrophoneOn, selectIsCameraOn, selectIsSharingScreen],
  (...isEnabled): Device[] =>
    (['microphone', 'camera', 'screen'] as const).filter((_device, index) => isEnabled[index]),
);

export function selectHasEnabledDevice(state: RootState): boolean {
  return selectEnabledDevices(state).length > 0;
}

export function selectSlotIndex(state: RootState, source: VideoSource): number | undefined {
  return selectIsMediaConnected(state)
    ? state.call.subscriptions.find(subscription => isSameSource(subscription, source))?.slotIndex
    : undefined;
}

/** Until this is true, the slot of `source` can still show another sender. */
export function selectIsVideoPlaying(state: RootState, source: VideoSource): boolean {
  const slotIndex = selectSlotIndex(state, source);
  return slotIndex !== undefined && isSameSource(state.call.slotSources[slotIndex], source);
}

export function selectStillUri(state: RootState, senderId: string): string | undefined {
  const still = state.call.screenStill;
  return still?.senderId === senderId ? still.uri : undefined;
}
