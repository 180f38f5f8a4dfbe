import { blockSyncPart } from '../features/base/blocks/blockSyncPart';
import type { SyncPart } from '../features/base/connection/syncThunks';
import { keySyncPart } from '../features/base/encryption/keySyncPart';
import { roomSyncPart } from '../features/base/rooms/roomSyncPart';
import { userSyncPart } from '../features/base/session/userSyncPart';
import { profileSyncPart } from '../features/base/users/profileSyncPart';
import { chatSyncPart } from '../features/chat/chatSyncPart';
import { emergencySyncPart } from '../features/emergency/emergencySyncPart';
import { inviteSyncPart } from '../features/invites/inviteSyncPart';
import { notificationSyncPart } from '../features/notifications/notificationSyncPart';

/**
 * Everything that the app fetches on connecting, in the order in which it is applied. A feature
 * adds its part here and in the server's `loadChanges`, instead of sending a request of its own.
 */
export const syncParts: SyncPart[] = [
  userSyncPart,
  blockSyncPart,
  roomSyncPart,
  emergencySyncPart,
  inviteSyncPart,
  chatSyncPart,
  profileSyncPart,
  keySyncPart,
  notificationSyncPart,
];
