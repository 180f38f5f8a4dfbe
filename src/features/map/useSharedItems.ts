import { useMemo } from 'react';

import { useGetRoomMapQuery } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { useServerTime } from '../base/connection/useServerTime';
import { selectDecryptionContext } from '../base/encryption/encryptionSelectors';
import { useMembers } from '../base/rooms/useMembers';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { isLockedItem, toReadableMap } from './lib/encryptedMap';
import { createSitePointItem, listSharedItems } from './lib/mapItems';
import { toReadableSite } from './lib/readableSite';
import { selectSiteItems, selectVisibleMeetPins } from './mapSelectors';
import { selectSite } from './mapSlice';

const AGE_REFRESH_INTERVAL_MS = 15_000;

/** The only reader of received positions, pins and sites. `mapListeners` keeps them up to date. */
export function useSharedItems(roomId: string) {
  const viewerId = useCurrentUser().id;
  const nowMs = useServerTime(AGE_REFRESH_INTERVAL_MS);
  const mapQuery = useGetRoomMapQuery({ roomId }, { refetchOnMountOrArgChange: true });
  const { members, ...memberQuery } = useMembers(roomId);
  const decryptionContext = useAppSelector(state => selectDecryptionContext(state, roomId));
  const pins = useAppSelector(state => selectVisibleMeetPins(state, roomId));
  const site = useAppSelector(state => selectSite(state, roomId));
  const siteItems = useAppSelector(state => selectSiteItems(state, roomId));
  const locations = mapQuery.currentData?.locations;

  const { plan, points } = useMemo(
    () => toReadableSite(site, decryptionContext),
    [site, decryptionContext],
  );
  const items = useMemo(() => {
    const readableMap = toReadableMap({ pins, locations: locations ?? [] }, decryptionContext);
    return [
      ...listSharedItems(readableMap, members, viewerId, nowMs),
      ...points.map(createSitePointItem),
    ];
  }, [pins, points, locations, decryptionContext, members, viewerId, nowMs]);
  const lockedUserIds = (locations ?? [])
    .filter(location => location.userId !== viewerId && isLockedItem(decryptionContext, location))
    .map(location => location.userId);

  return {
    items,
    plan,
    /** The members whose position this phone can read only after their next update. */
    lockedUsers: members.map(({ user }) => user).filter(({ id }) => lockedUserIds.includes(id)),
    hasLockedPin: pins.some(pin => isLockedItem(decryptionContext, pin)),
    hasLockedSite: siteItems.some(item => isLockedItem(decryptionContext, item)),
    isLoaded: locations !== undefined && members.length > 0,
    error: mapQuery.error ?? memberQuery.error,
    refetch: () => void Promise.all([mapQuery.refetch(), memberQuery.refetch()]),
  };
}

export type SharedItems = ReturnType<typeof useSharedItems>;
