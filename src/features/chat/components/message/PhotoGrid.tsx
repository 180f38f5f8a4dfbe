import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { useAppSelector } from '../../../../app/redux';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';
import { selectIsOnline } from '../../../base/connection/connectionSlice';
import type { Attachment } from '../../../base/files/toStoredFile';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { BUBBLE_PADDING, BUBBLE_RADIUS, MEDIA_INSET } from './bubbleTheme';

const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 2.5;
const DEFAULT_ASPECT_RATIO = 4 / 3;

interface Props {
  photos: Attachment[];
  /** Extends the grid to the top edge of the bubble. */
  isFirstChild: boolean;
  onPress?: (index: number) => void;
  onLongPress?: () => void;
}

/** One photo keeps its shape. Several form two columns, with a wide first tile for an odd count. */
export function PhotoGrid({ photos, isFirstChild, onPress, onLongPress }: Props) {
  const styles = useStyles();
  // A queued photo has no known size until it has been decoded.
  const [decodedRatio, setDecodedRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [hasFailed, setHasFailed] = useState(false);
  const shouldReload = useAppSelector(state => hasFailed && selectIsOnline(state));

  function getTileSize(photo: Attachment, index: number) {
    if (photos.length === 1) {
      const ratio =
        'url' in photo && photo.width && photo.height ? photo.width / photo.height : decodedRatio;
      return {
        width: '100%',
        aspectRatio: clamp(ratio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
      } as const;
    }
    return index === 0 && photos.length % 2 === 1 ? styles.wideTile : styles.squareTile;
  }

  return (
    <View style={[styles.grid, isFirstChild && styles.firstChild]}>
      {photos.map((photo, index) => (
        <Touchable
          key={index}
          aria-label={photos.length === 1 ? 'Photo' : `Photo ${index + 1} of ${photos.length}`}
          onPress={() => onPress?.(index)}
          onLongPress={onLongPress}
          style={[styles.tile, getTileSize(photo, index)]}
        >
          <Icon icon={ImageIcon} size={28} color="onSurfaceVariant" />
          <PhotoThumbnail
            key={String(shouldReload)}
            photo={photo}
            style={StyleSheet.absoluteFill}
            onLoad={({ source }) => setDecodedRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: MEDIA_INSET,
    marginTop: 2,
    marginHorizontal: MEDIA_INSET - BUBBLE_PADDING,
    borderRadius: BUBBLE_RADIUS - MEDIA_INSET,
    overflow: 'hidden',
  },
  firstChild: { marginTop: MEDIA_INSET - spacing.sm },
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  wideTile: { width: '100%', aspectRatio: 2 },
  squareTile: { width: '49.4%', aspectRatio: 1 },
}));
