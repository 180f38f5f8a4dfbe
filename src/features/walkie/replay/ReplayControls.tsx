import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { View } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useToast } from '../../base/toast/useToast';
import { selectMissedTurns } from '../receiptsSlice';
import { useReplayPlayer } from './useReplayPlayer';

/** Stays below the timeline: plays or clears the missed turns, or stops a replay of several turns. */
export function ReplayControls({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const { realtime } = useDependencies();
  const { showError } = useToast();
  const { canPlay, playingTurnId, playTurns, stopReplay } = useReplayPlayer(roomId);
  const missedTurns = useAppSelector(state => selectMissedTurns(state, roomId));
  const requestedIds = useAppSelector(state => state.replay.turnIds);
  const playableIds = missedTurns.filter(turn => turn.isReplayable).map(turn => turn.turnId);

  function dismissMissedTurns() {
    const turnIds = missedTurns.map(turn => turn.turnId);
    realtime.request({ type: 'receipt.dismiss', roomId, turnIds }).catch(showError);
  }

  if (playingTurnId) {
    return (
      <View style={styles.controls}>
        <SectionHeader
          title={`Playing ${requestedIds.indexOf(playingTurnId) + 1} of ${requestedIds.length}`}
        />
        <Button label="Stop replay" icon={Square} variant="tonal" onPress={stopReplay} />
      </View>
    );
  }
  if (missedTurns.length === 0) {
    return null;
  }
  return (
    <View style={styles.controls}>
      <SectionHeader
        title={formatCount(missedTurns.length, 'missed turn')}
        action={{ label: 'Clear missed', onPress: dismissMissedTurns }}
      />
      {playableIds.length > 0 && (
        <Button
          label="Play all missed"
          icon={Play}
          disabled={!canPlay}
          onPress={() => playTurns(playableIds)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
