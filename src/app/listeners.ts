import { addBillingListeners } from '../features/billing/billingListeners';
import { addBlockListeners } from '../features/blocks/blockListeners';
import { addCallListeners } from '../features/call/listeners';
import { addChatListeners } from '../features/chat/chatListeners';
import { addConferenceListeners } from '../features/conference/conferenceListeners';
import { addConnectionListeners } from '../features/connection/connectionListeners';
import { addEncryptionListeners } from '../features/encryption/listeners';
import { addScheduleListeners } from '../features/events/scheduleListeners';
import { addInviteListeners } from '../features/invites/inviteListeners';
import { addLiveListeners } from '../features/live/liveListeners';
import { addMapListeners } from '../features/map/mapListeners';
import { addStreetListeners } from '../features/map/streets/streetListeners';
import { addNotificationListeners } from '../features/notifications/notificationListeners';
import { addPollListeners } from '../features/polls/pollListeners';
import { addQuestionListeners } from '../features/questions/questionListeners';
import { addRecordingListeners } from '../features/recordings/recordingListeners';
import { addReplayListeners } from '../features/replay/replayListeners';
import { addReportListeners } from '../features/reports/reportListeners';
import { addRoomListeners } from '../features/rooms/roomListeners';
import { addSessionListeners } from '../features/session/sessionListeners';
import { addStageListeners } from '../features/stage/stageListeners';
import { addTalkListeners } from '../features/talk/listeners';
import type { StartListening } from './redux';

/** Side effects run here, outside React, so that they also run with no screen mounted. */
export function addAppListeners(startListening: StartListening): void {
  addBillingListeners(startListening);
  addBlockListeners(startListening);
  addChatListeners(startListening);
  addConnectionListeners(startListening);
  addEncryptionListeners(startListening);
  addInviteListeners(startListening);
  addReportListeners(startListening);
  addNotificationListeners(startListening);
  addPollListeners(startListening);
  addQuestionListeners(startListening);
  addLiveListeners(startListening);
  addCallListeners(startListening);
  addConferenceListeners(startListening);
  addRecordingListeners(startListening);
  addReplayListeners(startListening);
  addMapListeners(startListening);
  addRoomListeners(startListening);
  addScheduleListeners(startListening);
  addSessionListeners(startListening);
  addStageListeners(startListening);
  addStreetListeners(startListening);
  addTalkListeners(startListening);
}
