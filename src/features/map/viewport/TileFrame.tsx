import type { PropsWithChildren } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getWorldSize } from '../lib/projection';
import type { Tile } from '../lib/tiles';
import { readCamera, type ReadonlyCamera } from './sharedCamera';

/** In screen points. Hides the seam between two antialiased edges. */
const OVERLAP = 1;

interface Props {
  camera: ReadonlyCamera;
  tile: Tile;
  /** The size at which `children` are laid out. */
  size: number;
}

/** Moves and scales its children to cover `tile`. */
export function TileFrame({
  camera,
  tile: { zoom, column, row },
  size,
  children,
}: PropsWithChildren<Props>) {
  const position = useAnimatedStyle(() => {
    const current = readCamera(camera);
    const worldSize = getWorldSize(current.zoom);
    const tileSize = worldSize / 2 ** zoom;
    return {
      transform: [
        { translateX: (column + 0.5) * tileSize - current.x * worldSize - size / 2 },
        { translateY: (row + 0.5) * tileSize - current.y * worldSize - size / 2 },
        { scale: (tileSize + OVERLAP) / size },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: '50%', top: '50%', width: size, height: size },
        position,
      ]}
    >
      {children}
    </Animated.View>
  );
}
