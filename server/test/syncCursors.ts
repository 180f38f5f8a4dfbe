import type { SyncCursors } from '../src/schemas/sync.js';

export const NEW_PHONE_CURSORS: Required<SyncCursors> = {
  user: '',
  blockedUsers: '',
  invites: '',
  emergencies: '',
  rooms: {},
  chats: { histories: [], previews: {} },
  profiles: { changedSince: null },
  keys: {},
  notifications: { shownIds: [], createdSince: null },
};
