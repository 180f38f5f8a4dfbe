import type { LiveContext } from '../../context.js';
import { requirePermission } from '../../services/access/permissions.js';
import { joinMedia, leaveMedia } from '../../services/live/participants.js';
import { suspendMedia } from '../../services/live/suspendedListeners.js';
import type { EventHandlers } from './types.js';

export const mediaHandlers: EventHandlers<'media', LiveContext> = {
  'media.join': joinMedia,
  'media.suspend': suspendMedia,
  async 'media.leave'(context, userId, { roomId }) {
    await requirePermission(context.db, userId, roomId, 'view');
    await leaveMedia(context, userId, roomId);
  },
};
