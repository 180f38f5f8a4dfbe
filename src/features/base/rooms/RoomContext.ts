import { createContext, useContext } from 'react';

import type { Room } from '../../../api/generated';

export const RoomContext = createContext<Room | null>(null);

/** Returns the room of the enclosing `RoomProvider`. */
export function useRoom(): Room {
  const room = useContext(RoomContext);
  if (!room) {
    throw new Error('useRoom was called outside RoomProvider');
  }
  return room;
}
