import type { LiveContext } from '../../context.js';
import { setMicrophoneState } from '../../services/live/call/callParticipants.js';
import { publishVideo, subscribeToVideo, unpublishVideo } from '../../services/live/call/video.js';
import { acknowledgeStill } from '../../services/live/podium/screenStills.js';
import type { EventHandlers } from './types.js';

export const callHandlers: EventHandlers<'call' | 'video', LiveContext> = {
  'call.microphone': setMicrophoneState,
  'video.publish': publishVideo,
  'video.unpublish': unpublishVideo,
  'video.subscribe': subscribeToVideo,
  'video.stillAck': acknowledgeStill,
};
