import { type BottomTabScreenProps, useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { startTransition, Suspense, useCallback, useState } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, View } from 'react-native';

import { useAppDispatch } from '../../app/redux';
import { Screen } from '../../components/Screen';
import type { Size } from '../../components/useMeasuredSize';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { KeyChangeBanner } from '../../features/chat/components/KeyChangeBanner';
import { mapVisibilityChanged } from '../../features/map/mapSlice';
import { useSharedItems } from '../../features/map/useSharedItems';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import type { RoomTabParams } from '../../navigation/types';
import { useTheme } from '../../theme/theme';
import { RoomMap } from '../lazyComponents';
import { RoomHeader } from './components/RoomHeader';

export function MapScreen({ route }: BottomTabScreenProps<RoomTabParams, 'Map'>) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const tabBarHeight = useBottomTabBarHeight();
  const shared = useSharedItems(useRoom().id);
  const [size, setSize] = useState<Size>();
  const sharingCount =
    shared.items.filter(item => item.type === 'member').length + shared.lockedUsers.length;
  const subtitle = sharingCount > 0 ? `${sharingCount} sharing location` : 'Nobody sharing yet';

  useFocusEffect(
    useCallback(() => {
      dispatch(mapVisibilityChanged(true));
      return () => void dispatch(mapVisibilityChanged(false));
    }, [dispatch]),
  );

  function measureMap({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab has no size.
    if (layout.height > 0) {
      // Keeps the spinner while the map loads. A `Suspense` fallback would stay for at least 300 ms.
      startTransition(() => setSize({ width: layout.width, height: layout.height }));
    }
  }

  return (
    <Screen width="full">
      <RoomHeader subtitle={shared.isLoaded ? subtitle : undefined} />
      <TalkBar />
      <KeyChangeBanner style={{ marginHorizontal: 16, marginBottom: 8 }} />
      <View testID="map-area" onLayout={measureMap} style={{ flex: 1 }}>
        <Suspense>
          {size ? (
            <RoomMap
              shared={shared}
              size={size}
              bottomInset={tabBarHeight}
              focusTarget={route.params}
            />
          ) : (
            <ActivityIndicator
              aria-label="Loading the map"
              color={colors.primary}
              style={{ flex: 1 }}
            />
          )}
        </Suspense>
      </View>
    </Screen>
  );
}
