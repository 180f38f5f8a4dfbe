import { getErrorCode, type RequestErrorCode } from '../../../api/errors';
import type { AccessReason } from '../../rooms/components/AccessNotice';

const DENIAL_REASONS: Partial<Record<RequestErrorCode, AccessReason>> = {
  banned: 'banned',
  broadcast_lapsed: 'lapsed',
  invite_expired: 'inviteExpired',
  invite_not_found: 'inviteNotFound',
  locked: 'locked',
  recently_denied: 'denied',
  room_full: 'full',
  room_not_found: 'notPublic',
};

/** Returns `undefined` for an error that the user can correct in the form. */
export function getJoinDenial(error: unknown): AccessReason | undefined {
  const code = getErrorCode(error);
  return code && DENIAL_REASONS[code];
}
