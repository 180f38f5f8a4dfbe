import { assistantOperations } from './assistant.js';
import { authOperations } from './auth.js';
import { billingOperations } from './billing.js';
import { blockOperations } from './blocks.js';
import { directRoomOperations } from './directRooms.js';
import { emergencyOperations } from './emergencies.js';
import { encryptionOperations } from './encryption.js';
import { fileOperations } from './files.js';
import { healthOperations } from './health.js';
import { inviteOperations } from './invites.js';
import { mapOperations } from './map.js';
import { memberOperations } from './members.js';
import { messageOperations } from './messages.js';
import { moderationOperations } from './moderation.js';
import { notificationOperations } from './notifications.js';
import type { Operation } from './operation.js';
import { pollOperations } from './polls.js';
import { questionOperations } from './questions.js';
import { recordingOperations } from './recordings.js';
import { replayOperations } from './replay.js';
import { reportOperations } from './reports.js';
import { roomOperations } from './rooms.js';
import { scheduledEventOperations } from './scheduledEvents.js';
import { siteOperations } from './site.js';
import { streetMapOperations } from './streetMap.js';
import { syncOperations } from './sync.js';
import { usageOperations } from './usage.js';
import { userOperations } from './users.js';

/** Routes match in this order. */
export const operations: Operation[] = [
  ...assistantOperations,
  ...authOperations,
  ...billingOperations,
  ...blockOperations,
  ...directRoomOperations,
  ...emergencyOperations,
  ...encryptionOperations,
  ...fileOperations,
  ...healthOperations,
  ...inviteOperations,
  ...mapOperations,
  ...siteOperations,
  ...memberOperations,
  ...messageOperations,
  ...moderationOperations,
  ...notificationOperations,
  ...recordingOperations,
  ...replayOperations,
  ...reportOperations,
  ...pollOperations,
  ...questionOperations,
  ...roomOperations,
  ...scheduledEventOperations,
  ...streetMapOperations,
  ...syncOperations,
  ...usageOperations,
  ...userOperations,
];
