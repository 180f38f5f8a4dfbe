import { useEffect, useEffectEvent, useState } from 'react';

import type { Room } from '../../api/generated';

/** Lets the stored chats load, which determine the order at launch. */
const FREEZE_DELAY_MS = 1000;

/** Moves the rooms of `leadingIds` to the front, in that order. */
function moveToFront(rooms: Room[], leadingIds: string[]): Room[] {
  const indexes = new Map(leadingIds.map((id, index) => [id, index]));
  const getRank = ({ id }: Room) => indexes.get(id) ?? leadingIds.length;
  return [...rooms].sort((first, second) => getRank(first) - getRank(second));
}

function sortByJoinTime(rooms: Room[]): Room[] {
  const getJoinTimeMs = (room: Room) => Date.parse(room.membership.joinedAt);
  return [...rooms].sort((first, second) => getJoinTimeMs(first) - getJoinTimeMs(second));
}

/**
 * Puts the pinned rooms first. The others keep their order while `isVisible`, and a new room is
 * appended, so that no row moves under or just before a touch.
 */
export function useRoomOrder(roomsByActivity: Room[], pinnedIds: string[], isVisible: boolean) {
  const [frozenIds, setFrozenIds] = useState<string[]>();
  const currentIds = roomsByActivity.map(room => room.id);
  const freezeOrder = () => setFrozenIds(ids => ids ?? currentIds);
  const handleFreezeTimeout = useEffectEvent(freezeOrder);

  useEffect(() => {
    const timer = isVisible ? setTimeout(() => handleFreezeTimeout(), FREEZE_DELAY_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setFrozenIds(undefined);
    };
  }, [isVisible]);

  const rooms = frozenIds
    ? moveToFront(sortByJoinTime(roomsByActivity), frozenIds)
    : roomsByActivity;
  return {
    rooms: moveToFront(rooms, pinnedIds),
    freezeOrder,
    refreshOrder: () => setFrozenIds(currentIds),
  };
}
