import { useDependencies } from '../../app/dependencies';
import { useToast } from '../base/toast/useToast';

export function useTurnPlayer(roomId: string) {
  const { realtime } = useDependencies();
  const { showError } = useToast();

  return function playTurns(turnIds: string[]): void {
    realtime.request({ type: 'replay.start', roomId, turnIds }).catch(showError);
  };
}
