import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useMainNavigation } from '../../../navigation/types';

const NOTICES = {
  banned: {
    icon: Ban,
    tone: 'error',
    title: 'You’re banned from this room',
    message: 'No invite will work until a host lifts the ban.',
  },
  removed: {
    icon: UserMinus,
    tone: 'neutral',
    title: 'A host removed you',
    message: 'You can come back with an invite.',
  },
  denied: {
    icon: DoorClosed,
    tone: 'neutral',
    title: 'You weren’t let in',
    message:
      'A host declined your request. You can ask again after 24 hours, or with a new invite.',
  },
  left: {
    icon: DoorClosed,
    tone: 'neutral',
    title: 'You left this room',
    message: 'You can come back with an invite.',
  },
  directEnded: {
    icon: DoorClosed,
    tone: 'neutral',
    title: 'You ended this direct talk',
    message: 'They can’t reach you here unless you accept again.',
  },
  deleted: {
    icon: Trash,
    tone: 'neutral',
    title: 'This room was deleted',
    message: 'Its messages, files and recordings are gone for everyone.',
  },
  notMember: {
    icon: DoorClosed,
    tone: 'neutral',
    title: 'You’re no longer in this room',
    message: 'It was deleted, or a host removed you.',
  },
  notPublic: {
    icon: SearchX,
    tone: 'neutral',
    title: 'This room isn’t open any more',
    message: 'It was hidden or deleted.',
  },
  full: {
    icon: Users,
    tone: 'warning',
    title: 'This room is full',
    message: 'Ask the host to make space, then try again.',
  },
  lapsed: {
    icon: CirclePause,
    tone: 'warning',
    title: 'This broadcast is paused',
    message: 'The host’s plan doesn’t include broadcasts. You can join once they upgrade.',
  },
  locked: {
    icon: LockKeyhole,
    tone: 'warning',
    title: 'Too many wrong passwords',
    message: 'You can try again in 10 minutes. Ask a host for the password meanwhile.',
  },
  inviteExpired: {
    icon: Link2Off,
    tone: 'warning',
    title: 'This invite has expired',
    message: 'It ran out or was turned off. Ask the person who sent it for a new one.',
  },
  inviteNotFound: {
    icon: SearchX,
    tone: 'neutral',
    title: 'We can’t find that invite',
    message: 'The link may be incomplete, or the room was deleted.',
  },
} satisfies Record<string, ComponentProps<typeof EmptyState>>;

export type AccessReason = keyof typeof NOTICES;

/** Explains why the user is not in a room. */
export function AccessNotice({ reason, onRetry }: { reason: AccessReason; onRetry?: () => void }) {
  const navigation = useMainNavigation();

  return (
    <EmptyState {...NOTICES[reason]}>
      <Button label="Back to Rooms" onPress={() => navigation.popTo('Home', { screen: 'Rooms' })} />
      {onRetry && <Button label="Try again" variant="text" onPress={onRetry} />}
    </EmptyState>
  );
}
