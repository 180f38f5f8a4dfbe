import type { LucideIcon } from 'lucide-react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'onSurface' }: Props) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} style={{ flexShrink: 0 }} aria-hidden />;
}
