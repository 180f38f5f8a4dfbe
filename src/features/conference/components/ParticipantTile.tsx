import AudioLines from 'lucide-react-native/icons/audio-lines';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pin from 'lucide-react-native/icons/pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { Size } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { selectIsSpeaking } from '../../call/callSelectors';
import { RemoteVideo } from '../../call/components/RemoteVideo';
import { TileLabel } from '../../call/components/TileLabel';
import { selectPinnedTileId } from '../conferenceSelectors';
import { tilePinToggled } from '../conferenceSlice';
import { describeTile, getTileName, type Tile } from '../lib/tiles';
import { AvatarBackdrop } from './AvatarBackdrop';
import { FlipCameraButton, OwnVideo } from './OwnVideo';

/** A tile with a shorter side has no room for buttons. Its menu has the same actions. */
const MIN_REGULAR_SIDE = 140;
const MAX_AVATAR_SIZE = 120;

interface Props {
  tile: Tile;
  size: Size;
  onSelect: (tile: Tile) => void;
  /** The tile lies over another one. */
  isOverlay?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ParticipantTile({ tile, size, onSelect, isOverlay, style }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSpeaking = useAppSelector(state => selectIsSpeaking(state, tile.id));
  const isPinned = useAppSelector(state => selectPinnedTileId(state) === tile.id);
  const ringStyle = useAnimatedStyle(() => ({ opacity: withTiming(isSpeaking ? 1 : 0) }));

  const { width, height } = size;
  const isCompact = Math.min(width, height) < MIN_REGULAR_SIDE;
  const borderRadius = isCompact ? 16 : 20;
  const iconSize = isCompact ? 11 : 14;
  const avatarSize = Math.min(MAX_AVATAR_SIZE, 0.42 * width, 0.42 * height);
  const backdrop = <AvatarBackdrop profile={tile} avatarSize={avatarSize} />;

  return (
    <View style={[{ width, height, borderRadius }, style]}>
      <Touchable
        aria-label={describeTile(tile, { isSpeaking, isPinned })}
        accessibilityHint="Shows options, such as pinning"
        onPress={() => onSelect(tile)}
        onLongPress={() => dispatch(tilePinToggled(tile.id))}
        style={[styles.surface, { borderRadius }]}
      >
        {backdrop}
        {tile.isCameraOn && tile.isOwn && <OwnVideo isOverlay={isOverlay} />}
        {tile.isCameraOn && !tile.isOwn && (
          <RemoteVideo source={{ senderId: tile.id, kind: 'camera' }} fit="cover">
            {backdrop}
          </RemoteVideo>
        )}
        <TileLabel name={getTileName(tile)} isCompact={isCompact}>
          {!tile.isMicrophoneOn && (
            <Icon icon={MicOff} size={iconSize} color={tile.isMutedByHost ? 'error' : 'onMedia'} />
          )}
          {tile.isMicrophoneOn && isSpeaking && (
            <Icon icon={AudioLines} size={iconSize} color="receive" />
          )}
          {tile.hasWeakConnection && <Icon icon={WifiOff} size={iconSize} color="warning" />}
        </TileLabel>
        <Animated.View style={[styles.ring, { borderRadius }, ringStyle]} />
      </Touchable>
      {!isCompact && tile.isOwn && tile.isCameraOn && <FlipCameraButton />}
      {!isCompact && isPinned && (
        <IconButton
          icon={Pin}
          label="Unpin"
          variant="overlay"
          onPress={() => dispatch(tilePinToggled(tile.id))}
          style={styles.pinButton}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.receive,
    pointerEvents: 'none',
  },
  pinButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
}));
