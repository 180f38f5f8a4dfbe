import type { PropsWithChildren } from 'react';

import type { RoomColor } from '../../../api/generated';
import { getRoomTheme, ThemeContext, useTheme } from '../../../theme/theme';

/** Makes `color` the `primary` colour of `children`. */
export function RoomTheme({ color, children }: PropsWithChildren<{ color: RoomColor }>) {
  const { isDark } = useTheme();
  return <ThemeContext value={getRoomTheme(color, isDark)}>{children}</ThemeContext>;
}
