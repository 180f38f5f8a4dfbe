import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { RelayClient } from '../../dev/RelayClient.js';
import { VideoUplinkClient } from '../../dev/VideoUplinkClient.js';
import { createOfferSdp } from '../createOfferSdp.js';
import { SyntheticCamera } from '../SyntheticCamera.js';
import { createTestRelay, TestRelayRoom } from '../TestRelayRoom.js';
import { createErrorLog } from './createErrorLog.js';
import { mutateSdp } from './mediaMutations.js';
import { listMutatedPackets } from './mediaPackets.js';
import { sampleValues } from './mutations.js';

const OFFER_COUNT = 100;
const PACKET_COUNT = 300;

const { logger, takeErrors } = createErrorLog();
const relay = createTestRelay({}, logger);

// A crash of the worker, and an exception that it catches, are both logged.
afterEach(async () => {
  await relay.getStats();
  expect(takeErrors()).toEqual([]);
});
afterAll(() => relay.stop());

async function expectAnswerOrDenial(client, connect) {
  const outcomes = new Set();
  for (const offerSdp of sampleValues(mutateSdp(createOfferSdp(client)), OFFER_COUNT)) {
    const outcome = await connect(offerSdp).then(
      () => 'answered',
      error => error.code ?? error.stack,
    );
    outcomes.add(outcome);
  }
  expect(outcomes).toEqual(new Set(['answered', 'invalid_request']));
}

async function sendMutatedPackets(client, kind) {
  let rejectedCount = 0;
  for (const packet of listMutatedPackets(kind, PACKET_COUNT)) {
    try {
      client.sendPacket(packet);
    } catch {
      // The client's own SRTP refuses a header that is longer than its packet.
      rejectedCount += 1;
    }
    // Waiting for the worker keeps its receive buffer from overflowing.
    await relay.getStats();
  }
  expect(rejectedCount).toBeLessThan(PACKET_COUNT / 2);
}

async function openCall() {
  const room = new TestRelayRoom(relay, 'conference');
  const camera = new SyntheticCamera('sender');
  room.allowSending('sender');
  const viewer = await room.connect('viewer', { audioTrackCount: 3, videoSlotCount: 1 });
  await room.connectUplink('sender', 'camera', camera);
  const subscriptions = [{ slotIndex: 0, senderId: 'sender', kind: 'camera', maxLayer: 2 }];
  relay.setVideoSubscriptions({ roomId: room.roomId, userId: 'viewer', subscriptions });
  await expectVideo(viewer);
  return { camera, viewer };
}

async function expectVideo(viewer) {
  viewer.videoPackets.length = 0;
  await expect
    .poll(() => viewer.videoPackets.some(({ payload }) => payload.includes('sender')))
    .toBe(true);
}

describe('a mutated offer is answered or refused', () => {
  it('for a main connection', async () => {
    const { roomId } = new TestRelayRoom(relay, 'conference');

    await expectAnswerOrDenial(
      new RelayClient({ audioTrackCount: 3, videoSlotCount: 1 }),
      offerSdp => relay.connectPeer({ roomId, userId: 'sender', offerSdp }),
    );
  });

  it('for a video uplink', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    room.allowSending('sender');

    await expectAnswerOrDenial(new VideoUplinkClient(), offerSdp =>
      relay.connectVideoUplink({ roomId: room.roomId, userId: 'sender', kind: 'camera', offerSdp }),
    );
  });
});

describe('media continues after mutated packets', () => {
  it.each(['walkie', 'podium', 'conference'])('from a speaker in a %s room', async mode => {
    const room = new TestRelayRoom(relay, mode);
    const options = { audioTrackCount: mode === 'walkie' ? 1 : 3 };
    const frames = createNumberedFrames(5);
    if (mode !== 'walkie') {
      room.allowSending('speaker');
    }
    const speaker = await room.connect('speaker', options);
    const listener = await room.connect('listener', options);
    if (mode === 'walkie') {
      await room.startTurn('speaker');
    }

    await sendMutatedPackets(speaker, 'audio');
    await sendMutatedPackets(listener, 'audioFeedback');
    speaker.sendFrames(frames);

    await expect.poll(() => listener.audioFrames).toContainEqual(frames.at(-1));
  });

  it.each(['video', 'videoFeedback'])('from a camera: %s', async kind => {
    const { camera, viewer } = await openCall();

    await sendMutatedPackets(camera, kind);

    await expectVideo(viewer);
  });

  it('from a viewer', async () => {
    const { viewer } = await openCall();

    await sendMutatedPackets(viewer, 'videoFeedback');

    await expectVideo(viewer);
  });
});
