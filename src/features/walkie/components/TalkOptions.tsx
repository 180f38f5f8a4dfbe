import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { AudioRouteButton } from '../../base/mediaSession/AudioRouteButton';
import { roomSwitchedOff } from '../../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../../base/preferences/preferencesSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectListenedRoom } from '../talkSelectors';
import { ReplayButton } from './ReplayButton';

export function TalkOptions() {
  const room = useRoom();
  const dispatch = useAppDispatch();
  const isHandsFree = useAppSelector(state => state.preferences.isHandsFree);
  const isAudible = useAppSelector(state => selectListenedRoom(state, room.id) !== undefined);

  return (
    <View style={styles.row}>
      <AudioRouteButton hasCaption disabled={!isAudible} />
      <CaptionedButton
        role="switch"
        aria-checked={isHandsFree}
        icon={isHandsFree ? Lock : LockOpen}
        caption="Hands-free"
        isHighlighted={isHandsFree}
        onPress={() => dispatch(preferencesChanged({ isHandsFree: !isHandsFree }))}
      />
      <ReplayButton room={room} disabled={!isAudible} />
      <CaptionedButton
        icon={Power}
        caption="Stop listening"
        disabled={!isAudible}
        onPress={() => dispatch(roomSwitchedOff(room.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -8 },
});
