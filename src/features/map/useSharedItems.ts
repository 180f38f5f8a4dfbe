import { useMemo } from 'react';

import { useGetRoomMapQuery } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { useCurrentUser } from '../account/useCurrentUser';
import { useServerTime } from '../connection/useServerTime';
import { selectReadingContext } from '../encryption/encryptionSelectors';
import { toReadableMap } from '../encryption/lib/encryptedMap';
import { useMembers } from '../rooms/useMembers';
import { listSharedItems } from './lib/mapItems';

const AGE_REFRESH_INTERVAL_MS = 15_000;

/** The only reader of received positions and pins. `mapListeners` keeps the query up to date. */
export function useSharedItems(roomId: string) {
  const viewerId = useCurrentUser().id;
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const mapQuery = useGetRoomMapQuery({ roomId }, { refetchOnMountOrArgChange: true });
  const { members, ...memberQuery } = useMembers(roomId);
  const readingContext = useAppSelector(state => selectReadingContext(state, roomId));
  const roomMap = members.length > 0 ? mapQuery.currentData : undefined;

  const items = useMemo(
    () =>
      roomMap
        ? listSharedItems(toReadableMap(roomMap, readingContext), members, viewerId, nowMs)
        : [],
    [roomMap, readingContext, members, viewerId, nowMs],
  );

  return {
    items,
    isLoaded: roomMap !== undefined,
    error: mapQuery.error ?? memberQuery.error,
    refetch: () => void Promise.all([mapQuery.refetch(), memberQuery.refetch()]),
  };
}

export type SharedItems = ReturnType<typeof useSharedItems>;
