import { AccessibilityInfo } from 'react-native';

import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectAudibleRoom } from '../live/liveSelectors';
import { toastShown } from '../toast/toastSlice';

const RECORDING_NOTICE = 'The room you’re in is being recorded';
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

export function addRecordingListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'recording.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Recordings']));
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
}
