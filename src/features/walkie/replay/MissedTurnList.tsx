import History from 'lucide-react-native/icons/history';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollBody } from '../../../components/ScrollBody';
import { selectMissedTurns } from '../receiptsSlice';
import { TurnRow } from './TurnRow';

/** Replaces the timeline in a room without Replay. */
export function MissedTurnList({ roomId }: { roomId: string }) {
  const turns = useAppSelector(state => selectMissedTurns(state, roomId));

  return (
    <ScrollBody>
      {turns.length > 0 ? (
        <Banner icon={VolumeX} message="Replay is off in this room, so ask them to say it again." />
      ) : (
        <EmptyState
          icon={History}
          title="You’re all caught up"
          message="Replay is off in this room."
        />
      )}
      {turns
        .map(({ turnId: id, speaker, startedAt }, index) => (
          <TurnRow
            key={id}
            item={{ id, speaker, startedAt, isMissed: true }}
            isPlaying={false}
            isOldest={index === 0}
          />
        ))
        .reverse()}
    </ScrollBody>
  );
}
