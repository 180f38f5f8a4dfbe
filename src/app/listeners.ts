import { addBlockListeners } from '../features/base/blocks/blockListeners';
import { addConnectionListeners } from '../features/base/connection/connectionListeners';
import { addEncryptionListeners } from '../features/base/encryption/listeners';
import { addMediaSessionListeners } from '../features/base/mediaSession/mediaSessionListeners';
import { addRoomListeners } from '../features/base/rooms/roomListeners';
import { addSessionListeners } from '../features/base/session/sessionListeners';
import { addBillingListeners } from '../features/billing/billingListeners';
import { addCallListeners } from '../features/call/callListeners';
import { addChatListeners } from '../features/chat/chatListeners';
import { addConferenceListeners } from '../features/conference/conferenceListeners';
import { addScheduleListeners } from '../features/engage/events/scheduleListeners';
import { addPollListeners } from '../features/engage/polls/pollListeners';
import { addQuestionListeners } from '../features/engage/questions/questionListeners';
import { addInviteListeners } from '../features/invites/inviteListeners';
import { addMapListeners } from '../features/map/mapListeners';
import { addStreetListeners } from '../features/map/streets/streetListeners';
import { addReportListeners } from '../features/members/reportListeners';
import { addNotificationListeners } from '../features/notifications/notificationListeners';
import { addPodiumListeners } from '../features/podium/podiumListeners';
import { addRecordingListeners } from '../features/recordings/recordingListeners';
import { addWalkieListeners } from '../features/walkie/listeners';
import { envelopeSource } from './envelopeSource';
import type { StartListening } from './redux';

/** Side effects run here, outside React, so that they also run with no screen mounted. */
export function addAppListeners(startListening: StartListening): void {
  addBillingListeners(startListening);
  addBlockListeners(startListening);
  addChatListeners(startListening);
  addConnectionListeners(startListening);
  addEncryptionListeners(startListening, envelopeSource);
  addInviteListeners(startListening);
  addReportListeners(startListening);
  addNotificationListeners(startListening);
  addPollListeners(startListening);
  addQuestionListeners(startListening);
  addMediaSessionListeners(startListening);
  addCallListeners(startListening);
  addConferenceListeners(startListening);
  addRecordingListeners(startListening);
  addMapListeners(startListening);
  addRoomListeners(startListening);
  addScheduleListeners(startListening);
  addSessionListeners(startListening);
  addPodiumListeners(startListening);
  addStreetListeners(startListening);
  addWalkieListeners(startListening);
}
