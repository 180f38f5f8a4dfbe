import { LegendList, type OnViewableItemsChangedInfo } from '@legendapp/list/react-native';
import { useCallback, useEffect, useState } from 'react';

import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useHistoryPaging } from '../hooks/useHistoryPaging';
import { useReadTracking } from '../hooks/useReadTracking';
import type { Timeline } from '../hooks/useTimeline';
import type { ChatRow } from '../lib/chatRows';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './message/MessageRow';
import { PagingIndicator } from './PagingIndicator';
import { ReaderNotice } from './ReaderNotice';

const ESTIMATED_ROW_HEIGHT = 64;
/** The next page loads while one of this many rows at either end is on screen. */
const PREFETCH_ROW_COUNT = 15;
const LATEST_ROW_COUNT = 2;

const getRowKey = (row: ChatRow) => row.rowKey;
const renderRow = ({ item }: { item: ChatRow }) => <MessageRow {...item} />;

export function MessageList({ timeline }: { timeline: Timeline }) {
  const styles = useStyles();
  const roomId = useRoom().id;
  const { rows, listRef, initialPosition, scrollToLatest, setIsScrolledBack } = timeline;
  const [initialScrollIndex] = useState(initialPosition);
  const [viewableRows, setViewableRows] = useState<ChatRow[]>([]);
  const trackViewableRows = useCallback(
    ({ viewableItems }: OnViewableItemsChangedInfo<ChatRow>) =>
      setViewableRows(viewableItems.map(token => token.item)),
    [],
  );
  const isViewable = ({ rowKey }: ChatRow) => viewableRows.some(row => row.rowKey === rowKey);
  const isNearStart = rows.slice(0, PREFETCH_ROW_COUNT).some(isViewable);
  const isNearEnd = rows.slice(-PREFETCH_ROW_COUNT).some(isViewable);
  const isScrolledUp = viewableRows.length > 0 && !rows.slice(-LATEST_ROW_COUNT).some(isViewable);

  const olderPaging = useHistoryPaging(roomId, 'older', isNearStart || rows.length === 0);
  const newerPaging = useHistoryPaging(roomId, 'newer', isNearEnd);
  useReadTracking(roomId, viewableRows, timeline.unreadStatus === 'ready');
  const isScrolledBack = isScrolledUp || newerPaging.hasMore;
  useEffect(() => setIsScrolledBack(isScrolledBack), [isScrolledBack, setIsScrolledBack]);

  return (
    <>
      <LegendList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        // A row owns its download and its swipe.
        recycleItems={false}
        alignItemsAtEnd
        initialScrollIndex={initialScrollIndex}
        initialScrollAtEnd={!initialScrollIndex}
        maintainScrollAtEnd={!newerPaging.hasMore}
        maintainVisibleContentPosition
        onViewableItemsChanged={trackViewableRows}
        ListHeaderComponent={<PagingIndicator {...olderPaging} label="Load earlier messages" />}
        ListFooterComponent={
          <>
            {!newerPaging.hasMore && <ReaderNotice afterEpoch={rows.at(-1)?.epoch} />}
            <PagingIndicator {...newerPaging} label="Load newer messages" />
          </>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && <JumpToLatestButton onPress={scrollToLatest} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xs },
}));
