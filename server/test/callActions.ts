import { randomUUID } from 'node:crypto';

import type { RelayClientOptions } from '../dev/RelayClient.js';
import type { VideoUplinkClient } from '../dev/VideoUplinkClient.js';
import type { VideoKind } from '../src/relay/MediaRelay.js';
import { TestParticipant } from './TestParticipant.js';
import type { TestUser } from './TestUser.js';

/** Joins a conference with the tracks that the app offers. */
export function joinCall(user: TestUser, roomId: string, options?: RelayClientOptions) {
  return TestParticipant.join(user, roomId, { audioTrackCount: 3, videoSlotCount: 8, ...options });
}

/** Rejects with an error whose message is the server's error code. */
export function publishVideo(
  { roomId, socket }: TestParticipant,
  kind: VideoKind,
  uplink: VideoUplinkClient,
): Promise<void> {
  return uplink.connect(async offerSdp => {
    const offerId = randomUUID();
    const reply = await socket.request({ type: 'video.publish', roomId, kind, offerId, offerSdp });
    if (reply.type === 'error') {
      throw new Error(reply.error.code);
    }
    return (await socket.waitForEvent('video.answer')).answerSdp;
  });
}

export function watchCameras(
  { roomId, socket }: TestParticipant,
  senders: TestParticipant[],
  maxLayer = 0,
) {
  const subscriptions = senders.map(({ user }, slotIndex) => ({
    senderId: user.id,
    kind: 'camera',
    slotIndex,
    maxLayer,
  }));
  return socket.request({ type: 'video.subscribe', roomId, subscriptions });
}

export function switchMicrophone({ roomId, socket }: TestParticipant, isOn: boolean) {
  return socket.request({ type: 'call.microphone', roomId, isOn });
}
