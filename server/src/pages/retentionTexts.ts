import { formatDuration } from 'date-fns/formatDuration';

import { DISK_REPLAY_MINUTES, MEMORY_REPLAY_MINUTES } from '../db/tables/rooms.js';
import { SESSION_IDLE_DAYS } from '../services/accounts/sessions.js';
import { SIGN_IN_DATA_RETENTION_HOURS } from '../services/accounts/signInCodes.js';
import { CHAT_LOG_RETENTION_DAYS } from '../services/chat/eventLog.js';
import { UNUSED_FILE_LIFETIME_HOURS } from '../services/files/files.js';
import { MAX_SHARING_HOURS } from '../services/map/locationSharing.js';
import { COPY_LIFETIME_HOURS } from '../services/moderation/reportCopies.js';
import { NOTIFICATION_LIFETIME_HOURS } from '../services/notifications/resolveDeliveries.js';
import { RETENTION_DAYS } from '../services/operator/retention.js';
import { LINK_LIFETIME_HOURS } from '../services/recordings/sharing.js';
import { REQUEST_RETENTION_HOURS } from '../services/requests/idempotency.js';
import { RECEIPT_RETENTION_HOURS } from '../services/rooms/receiptRetention.js';

const DURATIONS = {
  ...Object.fromEntries(Object.entries(RETENTION_DAYS).map(([name, days]) => [name, { days }])),
  sessions: { days: SESSION_IDLE_DAYS },
  signInData: { hours: SIGN_IN_DATA_RETENTION_HOURS },
  chatLog: { days: CHAT_LOG_RETENTION_DAYS },
  unusedFiles: { hours: UNUSED_FILE_LIFETIME_HOURS },
  memoryReplay: { minutes: MEMORY_REPLAY_MINUTES },
  diskReplay: { hours: DISK_REPLAY_MINUTES / 60 },
  receipts: { hours: RECEIPT_RETENTION_HOURS },
  shareLinks: { days: LINK_LIFETIME_HOURS / 24 },
  locationSharing: { hours: MAX_SHARING_HOURS },
  reportCopies: { days: COPY_LIFETIME_HOURS / 24 },
  notifications: { hours: NOTIFICATION_LIFETIME_HOURS },
  requests: { hours: REQUEST_RETENTION_HOURS },
};

/** The times of the privacy page, such as "30 days", from the constants that enforce them. */
export const RETENTION_TEXTS = Object.fromEntries(
  Object.entries(DURATIONS).map(([name, duration]) => [name, formatDuration(duration)]),
);
