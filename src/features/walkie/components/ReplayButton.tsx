import History from 'lucide-react-native/icons/history';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { useMainNavigation } from '../../../navigation/types';
import { selectMissedTurns } from '../receiptsSlice';

/** With Replay off, it appears only while there are missed turns. */
export function ReplayButton({ room, disabled }: { room: Room; disabled: boolean }) {
  const missedCount = useAppSelector(state =>
    disabled ? 0 : selectMissedTurns(state, room.id).length,
  );
  const navigation = useMainNavigation();
  const canReplay = room.permissions.includes('replay');
  const caption = missedCount > 0 ? `${missedCount} missed` : 'Replay';

  if (!canReplay && missedCount === 0) {
    return null;
  }
  return (
    <CaptionedButton
      icon={canReplay ? History : VolumeX}
      caption={caption}
      aria-label={canReplay && missedCount > 0 ? `Replay, ${caption}` : caption}
      isHighlighted={missedCount > 0}
      disabled={disabled}
      onPress={() => navigation.navigate('Replay', { roomId: room.id })}
    />
  );
}
