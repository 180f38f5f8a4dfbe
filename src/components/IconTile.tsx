import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

const FILLED_COLORS = { foreground: 'onPrimary', background: 'primary' } as const;

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Fills the tile with `primary`, which replaces `tone`. */
  isFilled?: boolean;
  /** A fill that is the same in both themes, which replaces `tone`. */
  accentColor?: string;
  shape?: 'square' | 'circle';
}

/** An icon on a tinted background. */
export function IconTile({
  icon,
  size = 36,
  tone = 'primary',
  isFilled,
  accentColor,
  shape = 'square',
}: Props) {
  const { colors } = useTheme();
  const { foreground, background } = isFilled ? FILLED_COLORS : TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accentColor ?? colors[background],
      }}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.48)}
        color={accentColor ? 'onAccent' : foreground}
      />
    </View>
  );
}
