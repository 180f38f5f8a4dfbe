import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch } from '../../app/redux';
import { videoRequested } from './callSlice';
import type { VideoRequest } from './lib/videoSlots';

/** Receives `requests`, most important first, while the screen is focused. Call it once per screen. */
export function useVideoSubscriptions(requests: VideoRequest[]): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  // Compared by value, because callers build the list on every render.
  const requestsJson = JSON.stringify(requests);

  useEffect(() => {
    if (isFocused) {
      dispatch(videoRequested(JSON.parse(requestsJson) as VideoRequest[]));
    }
  }, [dispatch, isFocused, requestsJson]);

  useEffect(() => {
    if (isFocused) {
      return () => void dispatch(videoRequested([]));
    }
  }, [dispatch, isFocused]);
}
