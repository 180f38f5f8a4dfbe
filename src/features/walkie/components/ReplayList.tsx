import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { StoredTurn } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { formatAge, formatCount } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { selectMissedTurnIds, selectStoredTurns } from '../replaySlice';

interface Props {
  roomId: string;
  onPlay: (turnIds: string[]) => void;
}

export function ReplayList({ roomId, onPlay }: Props) {
  const { realtime } = useDependencies();
  const user = useCurrentUser();
  const turns = useAppSelector(selectStoredTurns);
  const missedTurnIds = useAppSelector(selectMissedTurnIds);
  const nowMs = useServerTime(10_000);
  const [result, setResult] = useState<{ error?: unknown }>();

  const loadTurns = useCallback(() => {
    realtime.request({ type: 'replay.list', roomId }).then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [realtime, roomId]);
  useEffect(loadTurns, [loadTurns]);

  function renderTurn({ turnId, speaker, startedAt, durationSec }: StoredTurn) {
    const isMissed = missedTurnIds.includes(turnId);
    const timing = `${Math.max(1, durationSec)} s · ${formatAge(nowMs - Date.parse(startedAt))}`;
    return (
      <ListRow
        key={turnId}
        leading={<Avatar profile={speaker} size={40} />}
        title={speaker.id === user.id ? 'You' : speaker.displayName}
        subtitle={isMissed ? `Missed · ${timing}` : timing}
        subtitleColor={isMissed ? 'warning' : undefined}
        trailing={<IconTile icon={Play} tone={isMissed ? 'warning' : 'primary'} shape="circle" />}
        onPress={() => onPlay([turnId])}
      />
    );
  }

  if (!result) {
    return <ListSkeleton rowCount={3} />;
  }
  if (result.error) {
    return <ErrorState error={result.error} onRetry={loadTurns} />;
  }
  if (turns.length === 0) {
    return (
      <EmptyState
        icon={History}
        title="Nothing to replay"
        message="When someone talks, you can hear it again here."
      />
    );
  }
  return (
    <>
      {missedTurnIds.length > 0 && (
        <Button
          label={`Play ${formatCount(missedTurnIds.length, 'missed turn')}`}
          icon={Play}
          onPress={() => onPlay(missedTurnIds)}
        />
      )}
      <View>{[...turns].reverse().map(renderTurn)}</View>
    </>
  );
}
