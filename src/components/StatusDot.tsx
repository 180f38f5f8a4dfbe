import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

export function StatusDot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={{ width: 7, height: 7, borderRadius: 4, backgroundColor: colors[color] }} />;
}
