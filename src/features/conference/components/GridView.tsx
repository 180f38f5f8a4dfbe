import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { type Size, useMeasuredSize } from '../../../components/useMeasuredSize';
import { useVideoSubscriptions } from '../../call/useVideoSubscriptions';
import { selectActiveSpeakerId, selectOtherTiles } from '../conferenceSelectors';
import { getTileFrames, paginateTiles } from '../lib/tileLayout';
import { getVideoRequests, type Tile } from '../lib/tiles';
import { useOwnTile } from '../useOwnTile';
import { PageControl } from './PageControl';
import { ParticipantTile } from './ParticipantTile';

/** Inside each page, so that pages slide to the edge of the screen. */
const PAGE_MARGIN = 12;

function positionTiles(tiles: Tile[], area: Size) {
  return getTileFrames(tiles.length, area).flatMap((frame, index) => {
    const tile = tiles[index];
    return tile ? { tile, frame } : [];
  });
}

/** Everyone at the same size, in pages. Only the current page receives video. */
export function GridView({ onSelect }: { onSelect: (tile: Tile) => void }) {
  const { size, onLayout } = useMeasuredSize();
  const listRef = useRef<FlatList<Tile[]>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const activeSpeakerId = useAppSelector(selectActiveSpeakerId);
  const pages = paginateTiles(useOwnTile(), useAppSelector(selectOtherTiles));
  const pageIndex = Math.max(0, Math.min(scrolledIndex, pages.length - 1));
  const area = { width: size.width - 2 * PAGE_MARGIN, height: size.height };
  const isMeasured = area.width > 0 && area.height > 0;

  const requests = (isMeasured ? positionTiles(pages[pageIndex] ?? [], area) : []).flatMap(
    ({ tile, frame }) => getVideoRequests(tile, frame),
  );
  useVideoSubscriptions([
    ...requests.filter(({ senderId }) => senderId === activeSpeakerId),
    ...requests.filter(({ senderId }) => senderId !== activeSpeakerId),
  ]);

  function renderPage({ item: tiles }: { item: Tile[] }) {
    return (
      <View style={[styles.page, area]}>
        {positionTiles(tiles, area).map(({ tile, frame }) => (
          <ParticipantTile
            key={tile.id}
            tile={tile}
            size={frame}
            onSelect={onSelect}
            style={[styles.tile, frame]}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={onLayout}>
        {isMeasured && (
          <FlatList
            // A rotation changes the offset of every page.
            key={size.width}
            ref={listRef}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEnabled={pages.length > 1}
            data={pages}
            renderItem={renderPage}
            initialScrollIndex={pageIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({
              index,
              length: size.width,
              offset: size.width * index,
            })}
            onScroll={({ nativeEvent }) =>
              setScrolledIndex(Math.round(nativeEvent.contentOffset.x / size.width))
            }
          />
        )}
      </View>
      {pages.length > 1 && (
        <PageControl
          pageIndex={pageIndex}
          pageCount={pages.length}
          onChange={index => listRef.current?.scrollToIndex({ index })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { marginHorizontal: PAGE_MARGIN },
  tile: { position: 'absolute' },
});
