import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { Sheet } from '../../../components/Sheet';
import { selectMissedTurnIds } from '../replaySlice';
import { useTurnPlayer } from '../useTurnPlayer';
import { ReplayList } from './ReplayList';

export function ReplayButton({ roomId, disabled }: { roomId: string; disabled: boolean }) {
  const playTurns = useTurnPlayer(roomId);
  const missedCount = useAppSelector(state => (disabled ? 0 : selectMissedTurnIds(state).length));
  const [isOpen, setIsOpen] = useState(false);

  function handlePlay(turnIds: string[]) {
    setIsOpen(false);
    playTurns(turnIds);
  }

  return (
    <>
      <CaptionedButton
        icon={History}
        caption={missedCount > 0 ? `${missedCount} missed` : 'Replay'}
        aria-label={missedCount > 0 ? `Replay, ${missedCount} missed` : 'Replay'}
        isHighlighted={missedCount > 0}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Replay"
        message="Turns from the last 15 minutes."
      >
        <ReplayList roomId={roomId} onPlay={handlePlay} />
      </Sheet>
    </>
  );
}
