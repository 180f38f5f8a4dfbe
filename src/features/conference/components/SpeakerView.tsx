import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import { useCallback, useState } from 'react';
import { FlatList, useWindowDimensions, View, type ViewToken } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { CONFERENCE_SLOT_COUNT } from '../../base/mediaSession/trackLayout';
import { selectScreenSharer } from '../../call/callSelectors';
import { SharedScreen } from '../../call/components/SharedScreen';
import { TileLabel } from '../../call/components/TileLabel';
import type { VideoRequest } from '../../call/lib/videoSlots';
import { useVideoSubscriptions } from '../../call/useVideoSubscriptions';
import {
  selectActiveSpeakerId,
  selectOtherTiles,
  selectPinnedTileId,
} from '../conferenceSelectors';
import { TILE_GAP } from '../lib/tileLayout';
import { getVideoRequests, type Tile } from '../lib/tiles';
import { useOwnTile } from '../useOwnTile';
import { ParticipantTile } from './ParticipantTile';

const THUMBNAIL_SIZE = { width: 98, height: 104 };
const COMPACT_THUMBNAIL_SIZE = { width: 80, height: 84 };
const MIN_WIDTH_FOR_REGULAR_THUMBNAILS = 360;
const INSET_SIZE = { width: 104, height: 148 };
const COMPACT_INSET_SIZE = { width: 72, height: 96 };
const MIN_REGULAR_MAIN_TILE_SIDE = 420;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10 };

interface Props {
  isLandscape: boolean;
  onSelect: (tile: Tile) => void;
}

/** One large subject and a filmstrip. A pin comes before a shared screen, and that before a speaker. */
export function SpeakerView({ isLandscape, onSelect }: Props) {
  const styles = useStyles();
  const { size: mainTileSize, onLayout } = useMeasuredSize();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_REGULAR_THUMBNAILS;
  const ownTile = useOwnTile();
  const tiles = [ownTile, ...useAppSelector(selectOtherTiles)];
  const pinnedTileId = useAppSelector(selectPinnedTileId);
  const activeSpeakerId = useAppSelector(selectActiveSpeakerId);
  const sharer = useAppSelector(state => (pinnedTileId ? undefined : selectScreenSharer(state)));
  const [visibleIndexes, setVisibleIndexes] = useState<(number | null)[]>([]);
  const [isScreenEnlarged, setIsScreenEnlarged] = useState(false);
  // FlatList requires the same function on every render.
  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Tile>[] }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  const remoteSharer = sharer?.id === ownTile.id ? undefined : sharer;
  const mainTileId = sharer ? undefined : (pinnedTileId ?? activeSpeakerId ?? ownTile.id);
  const mainTile = tiles.find(({ id }) => id === mainTileId);
  const thumbnails =
    remoteSharer && isScreenEnlarged ? [] : tiles.filter(tile => tile !== mainTile);
  const hasOwnInset = mainTile?.isOwn === false && thumbnails.length === 1;
  const isMainTileCompact =
    Math.max(mainTileSize.width, mainTileSize.height) < MIN_REGULAR_MAIN_TILE_SIDE;

  const screenRequests: VideoRequest[] = remoteSharer
    ? [{ senderId: remoteSharer.id, kind: 'screen', maxLayer: 0 }]
    : [];
  useVideoSubscriptions(
    [
      ...(mainTile ? getVideoRequests(mainTile, mainTileSize) : screenRequests),
      ...thumbnails
        .filter((_, index) => visibleIndexes.includes(index))
        .flatMap(tile => getVideoRequests(tile, THUMBNAIL_SIZE)),
    ].slice(0, CONFERENCE_SLOT_COUNT),
  );

  return (
    <View style={[styles.view, isLandscape && styles.landscapeView]}>
      <View testID="main-tile" style={styles.fill} onLayout={onLayout}>
        {sharer && <SharedScreen sharer={sharer} style={styles.fill} />}
        {remoteSharer && (
          <>
            <TileLabel name={`${remoteSharer.displayName}’s screen`}>
              <Icon icon={ScreenShare} size={14} color="onMedia" />
            </TileLabel>
            <IconButton
              icon={isScreenEnlarged ? Minimize : Maximize}
              label={isScreenEnlarged ? 'Show people' : 'Enlarge screen'}
              variant="overlay"
              onPress={() => setIsScreenEnlarged(!isScreenEnlarged)}
              style={styles.enlargeButton}
            />
          </>
        )}
        {mainTile && (
          <ParticipantTile
            key={mainTile.id}
            tile={mainTile}
            size={mainTileSize}
            onSelect={onSelect}
            style={styles.mainTile}
          />
        )}
        {hasOwnInset && (
          <ParticipantTile
            tile={ownTile}
            size={isMainTileCompact ? COMPACT_INSET_SIZE : INSET_SIZE}
            onSelect={onSelect}
            isOverlay
            style={styles.inset}
          />
        )}
      </View>
      {!hasOwnInset && thumbnails.length > 0 && (
        <FlatList
          key={String(isLandscape)}
          horizontal={!isLandscape}
          showsHorizontalScrollIndicator={false}
          showsVerticalScrollIndicator={false}
          data={thumbnails}
          renderItem={({ item }) => (
            <ParticipantTile
              tile={item}
              size={isNarrow ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
              onSelect={onSelect}
            />
          )}
          windowSize={3}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={handleViewableItems}
          style={styles.filmstrip}
          contentContainerStyle={styles.filmstripContent}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  view: { flex: 1, gap: TILE_GAP, paddingHorizontal: spacing.md },
  landscapeView: { flexDirection: 'row' },
  fill: { flex: 1 },
  mainTile: { position: 'absolute' },
  enlargeButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  inset: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    boxShadow: `0 2px 12px ${colors.mediaOverlay}`,
  },
  filmstrip: { flexGrow: 0, flexShrink: 0 },
  filmstripContent: { flexGrow: 1, justifyContent: 'center', gap: TILE_GAP },
}));
