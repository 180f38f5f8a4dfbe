import { StyleSheet } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { SwitchTrack } from '../../../components/SwitchTrack';
import { Touchable } from '../../../components/Touchable';
import { roomSwitchedOff, selectWalkieRoomIds } from '../../base/mediaSession/mediaSessionSlice';
import { switchRoomOn } from '../listeningThunks';

/** As tall as the row that it ends. */
export function ListeningSwitch({ room }: { room: Room }) {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectWalkieRoomIds(state).includes(room.id));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={`Listen to ${room.name}`}
      onPress={() => (isOn ? dispatch(roomSwitchedOff(room.id)) : dispatch(switchRoomOn(room.id)))}
      style={styles.target}
    >
      <SwitchTrack value={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingLeft: 8 },
});
