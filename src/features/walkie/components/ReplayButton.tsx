import History from 'lucide-react-native/icons/history';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';

import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { selectMissedTurns } from '../receiptsSlice';
import { ReplaySheet } from './ReplaySheet';

/** With Replay off, it appears only while there are missed turns. */
export function ReplayButton({ room, disabled }: { room: Room; disabled: boolean }) {
  const missedCount = useAppSelector(state =>
    disabled ? 0 : selectMissedTurns(state, room.id).length,
  );
  const [isOpen, setIsOpen] = useState(false);
  const canReplay = room.permissions.includes('replay');
  const caption = missedCount > 0 ? `${missedCount} missed` : 'Replay';

  return (
    <>
      {(canReplay || missedCount > 0) && (
        <CaptionedButton
          icon={canReplay ? History : VolumeX}
          caption={caption}
          aria-label={canReplay && missedCount > 0 ? `Replay, ${caption}` : caption}
          isHighlighted={missedCount > 0}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
      )}
      <ReplaySheet room={room} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
