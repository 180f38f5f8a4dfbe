import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';

import { listItems } from '../../../api/pagination';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { useServerTime } from '../../base/connection/useServerTime';
import { selectMissedTurns } from '../receiptsSlice';
import { listTimelineItems, type TimelineItem } from './listTimelineItems';
import { useReplayTimelineInfiniteQuery } from './replayApi';
import { TurnRow } from './TurnRow';
import { useReplayPlayer } from './useReplayPlayer';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;

export function ReplayTimeline({ roomId }: { roomId: string }) {
  const query = useReplayTimelineInfiniteQuery(roomId);
  const { canPlay, playingTurnId, playTurns, stopReplay } = useReplayPlayer(roomId);
  const missedTurns = useAppSelector(state => selectMissedTurns(state, roomId));
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const { data, hasNextPage: hasOlderTurns } = query;
  const items = useMemo(
    () => (data ? listTimelineItems(listItems(data), missedTurns, { hasOlderTurns, nowMs }) : []),
    [data, hasOlderTurns, missedTurns, nowMs],
  );

  function playFrom(firstItem: TimelineItem) {
    const followingItems = items.slice(0, items.indexOf(firstItem) + 1).reverse();
    playTurns(followingItems.flatMap(item => item.turn?.id ?? []));
  }

  function renderItem(item: TimelineItem) {
    const isPlaying = item.id === playingTurnId;
    const handlePress = isPlaying ? stopReplay : () => playFrom(item);
    return (
      <TurnRow
        item={item}
        isPlaying={isPlaying}
        isOldest={item === items.at(-1)}
        onPress={canPlay && item.turn ? handlePress : undefined}
      />
    );
  }

  return (
    <PagedList
      query={query}
      items={items}
      growsAtTop
      renderItem={renderItem}
      header={
        !canPlay &&
        items.length > 0 && (
          <Banner
            icon={WifiOff}
            tone="warning"
            message="Turns can be played once the room’s audio is connected."
          />
        )
      }
      emptyState={
        <EmptyState
          icon={History}
          title="Nothing to replay"
          message="When someone talks, you can hear it again here."
        />
      }
    />
  );
}
