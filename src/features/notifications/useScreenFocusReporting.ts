import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../app/redux';
import { screenFocused } from './notificationsSlice';

/** Keeps the focused screen in the store, so that listeners skip notifications about that screen. */
export function useScreenFocusReporting(
  navigation: Pick<
    NavigationContainerRef<object>,
    'addListener' | 'getCurrentRoute' | 'getRootState'
  >,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    function reportFocus(): void {
      const name = navigation.getCurrentRoute()?.name;
      const params: { roomId?: string } = navigation.getRootState()?.routes.at(-1)?.params ?? {};
      dispatch(screenFocused(name ? { name, roomId: params.roomId } : null));
    }

    reportFocus();
    const unsubscribe = navigation.addListener('state', reportFocus);
    return () => {
      unsubscribe();
      dispatch(screenFocused(null));
    };
  }, [dispatch, navigation]);
}
