import { setMicrophoneState } from '../../services/call/callParticipants.js';
import { publishVideo, subscribeToVideo, unpublishVideo } from '../../services/call/video.js';
import type { EventHandlers } from './types.js';

export const callHandlers: EventHandlers<'call' | 'video'> = {
  'call.microphone': setMicrophoneState,
  'video.publish': publishVideo,
  'video.unpublish': unpublishVideo,
  'video.subscribe': subscribeToVideo,
};
