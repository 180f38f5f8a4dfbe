import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import { useCallback, useEffect, useState } from 'react';

import type { StoredTurn } from '../../../api/generated';
import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { formatAge } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { selectStoredTurns } from '../playbackSlice';
import { selectMissedTurns } from '../receiptsSlice';
import { syncReceipts } from '../receiptThunks';

interface Props {
  roomId: string;
  hasEmptyState: boolean;
  onPlay: (turnIds: string[]) => void;
}

export function ReplayList({ roomId, hasEmptyState, onPlay }: Props) {
  const dispatch = useAppDispatch();
  const { realtime } = useDependencies();
  const user = useCurrentUser();
  const turns = useAppSelector(state => selectStoredTurns(state, roomId));
  const missedTurns = useAppSelector(state => selectMissedTurns(state, roomId));
  const nowMs = useServerTime(10_000);
  const [result, setResult] = useState<{ error?: unknown }>();

  const loadTurns = useCallback(() => {
    dispatch(syncReceipts(roomId));
    realtime.request({ type: 'replay.list', roomId }).then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, [dispatch, realtime, roomId]);
  useEffect(loadTurns, [loadTurns]);

  function renderTurn({ turnId, speaker, startedAt, durationSec }: StoredTurn) {
    const isMissed = missedTurns.some(turn => turn.turnId === turnId);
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
  if (turns.length === 0 && hasEmptyState) {
    return (
      <EmptyState
        icon={History}
        title="Nothing to replay"
        message="When someone talks, you can hear it again here."
      />
    );
  }
  return [...turns].reverse().map(renderTurn);
}
