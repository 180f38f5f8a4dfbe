import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { useMainNavigation } from '../../../navigation/types';
import { selectIsRoomConnected } from '../../base/mediaSession/mediaSessionSlice';
import { selectMissedTurns } from '../receiptsSlice';
import { replayTurns } from '../receiptThunks';
import { useCurrentSpeaker } from '../useCurrentSpeaker';

/** Plays the room's missed turns, or lists them if any cannot be played. Hidden while someone talks. */
export function MissedTurnsButton({ room, style }: { room: Room; style?: StyleProp<ViewStyle> }) {
  const dispatch = useAppDispatch();
  const turns = useAppSelector(state => selectMissedTurns(state, room.id));
  const isConnected = useAppSelector(state => selectIsRoomConnected(state, room.id));
  const speaker = useCurrentSpeaker(room.id);
  const navigation = useMainNavigation();
  const turnIds = turns.map(turn => turn.turnId);
  const label = `${turns.length} missed`;
  const action =
    isConnected && turns.every(turn => turn.isReplayable)
      ? {
          'aria-label': `Play ${label}`,
          icon: Play,
          onPress: () => dispatch(replayTurns(room.id, turnIds)),
        }
      : {
          'aria-label': `Show ${label}`,
          icon: VolumeX,
          onPress: () => navigation.navigate('Replay', { roomId: room.id }),
        };

  return turns.length > 0 && !speaker ? (
    <Button
      label={label}
      variant="tonal"
      size="compact"
      maxFontSizeMultiplier={1.25}
      style={style}
      {...action}
    />
  ) : null;
}
