import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../theme/theme';

/** Returns a pull-to-refresh control that spins until `refresh` has resolved. */
export function useRefreshControl(refresh: () => PromiseLike<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
