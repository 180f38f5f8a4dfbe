import { AccessibilityInfo, Vibration } from 'react-native';

import announcementSound from '../../../assets/sounds/recording.wav';
import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { waitUntil } from '../../app/waitUntil';
import { selectAudibleRoom, selectIsMediaConnected } from '../base/mediaSession/mediaSessionSlice';
import { refetchOnEvent } from '../base/rooms/audiencePacing';
import { toastShown } from '../base/toast/toastSlice';
import { selectCallRoom } from '../call/callSelectors';

const RECORDING_NOTICE = 'The room you’re in is being recorded';
const ABORT_NOTICES = {
  disk_full: 'Recording stopped. The server is out of space.',
  write_failed: 'Recording stopped. The server couldn’t save more of it.',
};
const ANNOUNCEMENT_DURATION_MS = 3000;
const SCREENS_WITH_INDICATOR = [
  'Rooms',
  'Live',
  'Chat',
  'Map',
  'Engage',
  'Recordings',
  'Recording',
];

function selectIsAudibleRoomRecorded(state: RootState): boolean {
  return Boolean(selectAudibleRoom(state)?.recordingStartedAt);
}

function selectCallRecordingStart(state: RootState): string | null {
  return selectCallRoom(state)?.recordingStartedAt ?? null;
}

export function addRecordingListeners(startListening: StartListening): void {
  refetchOnEvent(startListening, 'recording.changed', (_roomId, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Recordings']));
  });

  listenToEvent(startListening, 'recording.aborted', ({ reason }, { dispatch }) => {
    dispatch(toastShown(ABORT_NOTICES[reason]));
  });

  // A room stays audible on screens that have no indicator, such as Settings.
  startListening({
    predicate: matchChange(selectIsAudibleRoomRecorded),
    effect(_action, { dispatch, getState }) {
      if (!selectIsAudibleRoomRecorded(getState())) {
        return;
      }
      const screenName = getState().notifications.focusedScreen?.name;
      if (screenName && !SCREENS_WITH_INDICATOR.includes(screenName)) {
        dispatch(toastShown(RECORDING_NOTICE));
      } else {
        AccessibilityInfo.announceForAccessibility(RECORDING_NOTICE);
      }
    },
  });

  // A call continues while the phone is locked or in another app, so it is also announced aloud.
  startListening({
    predicate: matchChange(selectCallRecordingStart),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (!selectCallRecordingStart(listenerApi.getState())) {
        return;
      }
      // Until the call's audio session is active, an iPhone's silent switch mutes the sound.
      await waitUntil(listenerApi, selectIsMediaConnected);
      Vibration.vibrate();
      const sound = await listenerApi.extra.services.soundPlayer.loadSound(announcementSound);
      try {
        sound.play();
        await listenerApi.delay(ANNOUNCEMENT_DURATION_MS);
      } finally {
        sound.release();
      }
    },
  });
}
