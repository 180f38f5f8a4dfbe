import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../rooms/RoomContext';
import { useHistoryPaging } from '../hooks/useHistoryPaging';
import { useReadTracking } from '../hooks/useReadTracking';
import type { Timeline } from '../hooks/useTimeline';
import type { ChatRow } from '../lib/chatRows';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './message/MessageRow';
import { PagingIndicator } from './PagingIndicator';

const ESTIMATED_ROW_HEIGHT = 64;
const JUMP_BUTTON_MIN_DISTANCE = 160;

const getRowKey = (row: ChatRow) => row.rowKey;
const renderRow = ({ item }: { item: ChatRow }) => <MessageRow {...item} />;

function getDistanceFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  return contentSize.height - layoutMeasurement.height - contentOffset.y;
}

export function MessageList({ timeline }: { timeline: Timeline }) {
  const styles = useStyles();
  const roomId = useRoom().id;
  const { rows, listRef, initialPosition, scrollToLatest } = timeline;
  const olderPaging = useHistoryPaging(roomId, 'older');
  const newerPaging = useHistoryPaging(roomId, 'newer');
  const trackViewableRows = useReadTracking(roomId);
  const [initialScrollIndex] = useState(initialPosition);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  return (
    <>
      <LegendList
        ref={listRef}
        testID="message-list"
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
        onStartReached={olderPaging.loadPage}
        onEndReached={newerPaging.loadPage}
        onViewableItemsChanged={trackViewableRows}
        onScroll={({ nativeEvent }) =>
          setIsFarFromEnd(getDistanceFromEnd(nativeEvent) > JUMP_BUTTON_MIN_DISTANCE)
        }
        ListHeaderComponent={<PagingIndicator {...olderPaging} label="Load earlier messages" />}
        ListFooterComponent={<PagingIndicator {...newerPaging} label="Load newer messages" />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {(isFarFromEnd || newerPaging.hasMore) && <JumpToLatestButton onPress={scrollToLatest} />}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xs },
}));
