import { NavigationContainer } from '@react-navigation/native';
import { type ComponentProps, useMemo } from 'react';

import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';

export function ThemedNavigationContainer(props: ComponentProps<typeof NavigationContainer>) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return <NavigationContainer theme={navigationTheme} {...props} />;
}
