import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { selectAudibleRoomId } from '../../base/mediaSession/mediaSessionSlice';

/** Keeps the audible room from falling silent when the user closes a recording. */
export function RoomAudioGuard() {
  const { IdlePlayer } = useDependencies().services.audioPlayer;
  return useAppSelector(selectAudibleRoomId) ? <IdlePlayer /> : null;
}
