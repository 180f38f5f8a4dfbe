import { setMicrophoneState } from '../../services/live/call/callParticipants.js';
import { publishVideo, subscribeToVideo, unpublishVideo } from '../../services/live/call/video.js';
import type { EventHandlers } from './types.js';

export const callHandlers: EventHandlers<'call' | 'video'> = {
  'call.microphone': setMicrophoneState,
  'video.publish': publishVideo,
  'video.unpublish': unpublishVideo,
  'video.subscribe': subscribeToVideo,
};
