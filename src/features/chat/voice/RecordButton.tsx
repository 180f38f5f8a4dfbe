import Voicemail from 'lucide-react-native/icons/voicemail';
import { useEffect, useState } from 'react';

import { useAppDispatch } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { useRoom } from '../../base/rooms/RoomContext';
import { recordingRequested } from './voiceRecordingSlice';

/** The button replaces Send, so it would receive the second half of a double tap. */
const ACTIVATION_DELAY_MS = 700;

/** The microphone icon and holding a button both mean live talk, so this uses neither. */
export function RecordButton() {
  const dispatch = useAppDispatch();
  const roomId = useRoom().id;
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <IconButton
      icon={Voicemail}
      label="Record a voice message"
      isReadOnly={!isActive}
      onPress={() => dispatch(recordingRequested({ roomId }))}
    />
  );
}
