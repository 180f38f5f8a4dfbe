import Play from 'lucide-react-native/icons/play';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { selectMissedTurnIds, selectPlayback } from '../replaySlice';
import { useTurnPlayer } from '../useTurnPlayer';

/** Plays the audible room's missed turns. Renders nothing without any, or during a playback. */
export function MissedTurnsButton({
  roomId,
  style,
}: {
  roomId: string;
  style?: StyleProp<ViewStyle>;
}) {
  const playTurns = useTurnPlayer(roomId);
  const turnIds = useAppSelector(selectMissedTurnIds);
  const playback = useAppSelector(selectPlayback);

  if (turnIds.length === 0 || playback) {
    return null;
  }
  return (
    <Button
      label={`${turnIds.length} missed`}
      aria-label={`Play ${turnIds.length} missed`}
      icon={Play}
      variant="tonal"
      size="compact"
      style={style}
      onPress={() => playTurns(turnIds)}
    />
  );
}
