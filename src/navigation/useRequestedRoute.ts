import { CommonActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../app/redux';
import { routeOpened } from './navigationSlice';

/** Opens the route of a link or notification. Returns the props for the navigation container. */
export function useRequestedRoute() {
  const ref = useNavigationContainerRef();
  const dispatch = useAppDispatch();
  const route = useAppSelector(state => state.navigation.requestedRoute);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && route) {
      ref.dispatch(CommonActions.navigate(route.name, route.params, { pop: true }));
      dispatch(routeOpened());
    }
  }, [dispatch, isReady, ref, route]);

  return { ref, onReady: () => setIsReady(true) };
}
