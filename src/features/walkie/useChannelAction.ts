import { useDependencies } from '../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../app/redux';
import { useMainNavigation } from '../../navigation/types';
import { useRoom } from '../base/rooms/RoomContext';
import { useToast } from '../base/toast/useToast';
import { chooseTalkRoom } from './listeningThunks';
import { selectPlayback } from './playbackSlice';
import { selectTalkAvailability, selectTalkRoomId } from './talkSelectors';
import { useCurrentSpeaker } from './useCurrentSpeaker';

/** Returns the one thing that the user can do about the channel's state, if there is one. */
export function useChannelAction(): { label: string; onPress: () => unknown } | undefined {
  const { id: roomId, permissions } = useRoom();
  const { realtime, services } = useDependencies();
  const { showError } = useToast();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const availability = useAppSelector(state => selectTalkAvailability(state, roomId));
  const isTalkRoom = useAppSelector(selectTalkRoomId) === roomId;
  const playback = useAppSelector(selectPlayback);
  const speaker = useCurrentSpeaker(roomId);

  if (playback?.roomId === roomId && playback.kind === 'replay') {
    return { label: 'Stop replay', onPress: () => realtime.send({ type: 'replay.stop', roomId }) };
  }
  if (speaker?.openTurn && speaker.direction === 'incoming' && permissions.includes('moderate')) {
    const { turnId } = speaker.openTurn;
    return {
      label: 'End their turn',
      onPress: () => realtime.request({ type: 'turn.end', roomId, turnId }).catch(showError),
    };
  }
  if (availability === 'airtime') {
    return {
      label: 'Get unlimited airtime',
      onPress: () => navigation.navigate('Plans', { reason: 'airtime' }),
    };
  }
  if (availability === 'microphoneDenied') {
    return { label: 'Open Settings', onPress: () => services.systemUi.openSettings() };
  }
  if (availability !== 'notListening' && !isTalkRoom) {
    return { label: 'Make this my talk room', onPress: () => dispatch(chooseTalkRoom(roomId)) };
  }
  return undefined;
}
