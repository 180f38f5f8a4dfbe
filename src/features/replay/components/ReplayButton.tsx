import History from 'lucide-react-native/icons/history';
import { useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { CaptionedButton } from '../../../components/CaptionedButton';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../toast/useToast';
import { selectMissedTurnIds } from '../replaySlice';
import { ReplayList } from './ReplayList';

export function ReplayButton({ roomId, disabled }: { roomId: string; disabled: boolean }) {
  const { realtime } = useDependencies();
  const { showError } = useToast();
  const missedCount = useAppSelector(state => (disabled ? 0 : selectMissedTurnIds(state).length));
  const [isOpen, setIsOpen] = useState(false);

  function playTurns(turnIds: string[]) {
    setIsOpen(false);
    realtime.request({ type: 'replay.start', roomId, turnIds }).catch(showError);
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
        <ReplayList roomId={roomId} onPlay={playTurns} />
      </Sheet>
    </>
  );
}
