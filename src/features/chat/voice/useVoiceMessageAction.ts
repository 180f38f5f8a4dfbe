import { type NavigationProp, useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { RoomTabParams } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectTalkAvailability } from '../../walkie/talkSelectors';
import { recordingRequested } from './voiceRecordingSlice';

/** Returns the Talk tab's offer of a voice message, while there is no connection for a turn. */
export function useVoiceMessageAction() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<RoomTabParams>>();
  const { id: roomId, permissions } = useRoom();
  const isOffline = useAppSelector(state => selectTalkAvailability(state, roomId) === 'offline');

  function startRecording() {
    navigation.navigate('Chat');
    dispatch(recordingRequested({ roomId }));
  }

  return isOffline && permissions.includes('chat')
    ? { label: 'Record a voice message', onPress: startRecording }
    : undefined;
}
