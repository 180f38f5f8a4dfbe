import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { describeTyping } from '../lib/chatLabels';
import { useOtherMembers } from './useOtherMembers';

export function useTypingLabel(room: Room): string | undefined {
  const users = useOtherMembers(room);
  return useAppSelector(({ typing }) =>
    describeTyping(
      users
        .filter(user => typing.roomIdByUserId[user.id] === room.id)
        .map(user => user.displayName),
    ),
  );
}
