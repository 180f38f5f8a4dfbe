import type { ModerationLogEntry } from '../../../api/generated';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';

type Entry = Pick<ModerationLogEntry, 'action' | 'actor' | 'target' | 'role'>;

/** Returns a sentence such as "Maya muted Theo" or "You made Ines a co-host". */
export function describeLogEntry({ action, actor, target, role }: Entry, viewerId: string): string {
  const subject = actor?.id === viewerId ? 'You' : (actor?.displayName ?? 'A deleted user');
  const object = target?.id === viewerId ? 'you' : (target?.displayName ?? 'a deleted user');
  const roleName =
    role === 'host' ? 'the host' : `a ${ROLE_LABELS[role ?? 'member'].toLowerCase()}`;
  const predicate = {
    mute: `muted ${object}`,
    unmute: `unmuted ${object}`,
    remove: `removed ${object}`,
    ban: `banned ${object}`,
    unban: `unbanned ${object}`,
    admit: `admitted ${object}`,
    deny: `didn’t let ${object} in`,
    role: `made ${object} ${roleName}`,
    raise_emergency: 'sent an emergency',
    clear_emergency: `cleared the emergency sent by ${object}`,
  }[action];
  return `${subject} ${predicate}`;
}
