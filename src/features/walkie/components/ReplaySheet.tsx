import Play from 'lucide-react-native/icons/play';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';

import type { MissedTurn, Room } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { formatCount, formatTime } from '../../../utils/format';
import { useToast } from '../../base/toast/useToast';
import { selectMissedTurns } from '../receiptsSlice';
import { replayTurns } from '../receiptThunks';
import { ReplayList } from './ReplayList';

const REPLAY_TEXTS = { title: 'Replay', message: 'Turns from the last 15 minutes.' };
const REPLAY_OFF_TEXTS = {
  title: 'Missed turns',
  message: 'Replay is off in this room, so ask them to say it again.',
};

function renderUnplayableTurn({ turnId, speaker, startedAt }: MissedTurn) {
  return (
    <ListRow
      key={turnId}
      leading={<Avatar profile={speaker} size={40} />}
      title={speaker.displayName}
      subtitle={`Missed at ${formatTime(startedAt)} · No replay`}
      subtitleColor="warning"
      trailing={<Icon icon={VolumeX} color="onSurfaceVariant" />}
    />
  );
}

/** The room's missed turns and, where Replay is on, its recent ones. */
export function ReplaySheet({ room, isOpen, onClose }: SheetProps & { room: Room }) {
  const dispatch = useAppDispatch();
  const { realtime } = useDependencies();
  const { showError } = useToast();
  const missedTurns = useAppSelector(state => selectMissedTurns(state, room.id));
  const playableTurnIds = missedTurns.filter(turn => turn.isReplayable).map(turn => turn.turnId);
  const unplayableTurns = missedTurns.filter(turn => !turn.isReplayable).reverse();
  const canReplay = room.permissions.includes('replay');

  function playTurns(turnIds: string[]) {
    onClose();
    dispatch(replayTurns(room.id, turnIds));
  }

  function dismissMissedTurns() {
    const turnIds = missedTurns.map(turn => turn.turnId);
    onClose();
    realtime.request({ type: 'receipt.dismiss', roomId: room.id, turnIds }).catch(showError);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} {...(canReplay ? REPLAY_TEXTS : REPLAY_OFF_TEXTS)}>
      {playableTurnIds.length > 0 && (
        <Button
          label={`Play ${formatCount(playableTurnIds.length, 'missed turn')}`}
          icon={Play}
          onPress={() => playTurns(playableTurnIds)}
        />
      )}
      {missedTurns.length > 0 && (
        <SectionHeader
          title={canReplay ? 'Recent turns' : formatCount(missedTurns.length, 'turn')}
          action={{ label: 'Clear missed', onPress: dismissMissedTurns }}
        />
      )}
      <View>
        {canReplay && (
          <ReplayList
            roomId={room.id}
            hasEmptyState={missedTurns.length === 0}
            onPlay={playTurns}
          />
        )}
        {unplayableTurns.map(renderUnplayableTurn)}
      </View>
    </Sheet>
  );
}
