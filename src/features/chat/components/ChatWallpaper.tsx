import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme/theme';

const TILE_SIZE = 156;

const MOTIF_PATHS = {
  handset:
    'M18 22h14a3 3 0 0 1 3 3v20a3 3 0 0 1-3 3H18a3 3 0 0 1-3-3V25a3 3 0 0 1 3-3zM20 22V10M30 22v-4M20 28h10v5H20zM20 38h10M20 42h10',
  waveform: 'M64 19v4M70 14v14M76 9v24M82 16v10M88 19v4',
  tower:
    'M126 40l-8 24M126 40l8 24M120 58h12M120 30a9 9 0 0 0 0 13M132 30a9 9 0 0 1 0 13M115 25a16 16 0 0 0 0 23M137 25a16 16 0 0 1 0 23M126 36v.1',
  microphone: 'M68 64a5 5 0 0 1 10 0v9a5 5 0 0 1-10 0zM63 72a10 10 0 0 0 20 0M73 82v7M68 89h10',
  headset:
    'M12 106v-6a13 13 0 0 1 26 0v6M12 102h5v11h-2a3 3 0 0 1-3-3zM38 102h-5v11h2a3 3 0 0 0 3-3z',
  marker:
    'M122 126c-7-7-10-12-10-16a10 10 0 0 1 20 0c0 4-3 9-10 16zM119 110a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  signal: 'M50 136q4-14 8 0t8 0t8 0t8 0',
  accents:
    'M42 68v6M39 71h6M100 86v.1M144 86v6M141 89h6M92 112v.1M20 140v.1M138 144v.1M100 48v.1M52 44v.1',
};
const TILE_PATH = Object.values(MOTIF_PATHS).join('');

export const ChatWallpaper = memo(function ChatWallpaper() {
  const { colors } = useTheme();
  const patternId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_SIZE}
            height={TILE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={TILE_PATH}
              fill="none"
              stroke={colors.primary}
              strokeOpacity={0.12}
              strokeWidth={1.3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});
