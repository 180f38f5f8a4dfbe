import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** A colour from `getAccentColor`, which replaces `tone`. */
  accentColor?: string;
  shape?: 'square' | 'circle';
}

/** An icon on a tinted background. */
export function IconTile({
  icon,
  size = 36,
  tone = 'primary',
  accentColor,
  shape = 'square',
}: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: shape === 'circle' ? size / 2 : size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: accentColor ?? colors[TONES[tone].background],
      }}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.48)}
        color={accentColor ? 'onAccent' : TONES[tone].foreground}
      />
    </View>
  );
}
