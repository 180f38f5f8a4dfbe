import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames, readFrameNumber } from '../../../dev/opusFrames.js';
import { connectWeriftClient } from '../../../test/connectWeriftClient.js';
import { readSyntheticFrames, SyntheticCamera } from '../../../test/SyntheticCamera.js';
import { createTestRelay, TestRelayRoom } from '../../../test/TestRelayRoom.js';
import { UdpProxy } from '../../../test/UdpProxy.js';

const relay = createTestRelay();
afterAll(() => relay.stop());

const OFFER_SHAPE = { audioTrackCount: 3, videoSlotCount: 2 };

function joinRoom(room, userIds) {
  userIds.forEach(userId => room.allowSending(userId));
  return Promise.all(userIds.map(userId => room.connect(userId, OFFER_SHAPE)));
}

async function startCamera(room, userId) {
  const camera = new SyntheticCamera(userId);
  room.allowSending(userId);
  await room.connectUplink(userId, 'camera', camera);
  return camera;
}

function subscribeViewer({ roomId }, senderId, maxLayer) {
  const subscriptions = [{ slotIndex: 1, senderId, kind: 'camera', maxLayer }];
  relay.setVideoSubscriptions({ roomId, userId: 'viewer', subscriptions });
}

async function openVideoRoom() {
  const room = new TestRelayRoom(relay, 'conference');
  const [viewer] = await joinRoom(room, ['viewer']);
  const camera = await startCamera(room, 'a');
  const getNewestFrame = () => readSyntheticFrames(viewer.videoPackets).at(-1);
  return { room, viewer, camera, getNewestFrame };
}

describe('audio', () => {
  it('forwards a speaker to everyone else', async () => {
    const [a, b] = await joinRoom(new TestRelayRoom(relay, 'conference'), ['a', 'b']);
    const frames = createNumberedFrames(5);

    a.sendFrames(frames);

    await expect.poll(() => b.audioFrames).toEqual(frames);
    expect(a.audioFrames).toEqual([]);
  });

  it('gives simultaneous speakers separate tracks', async () => {
    const [a, b, c] = await joinRoom(new TestRelayRoom(relay, 'conference'), ['a', 'b', 'c']);

    a.sendFrames(createNumberedFrames(1));
    b.sendFrames(createNumberedFrames(1));

    await expect.poll(() => c.audioPackets.map(packet => packet.trackIndex).sort()).toEqual([0, 1]);
  });

  it('drops the audio of a muted user who keeps sending', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    const [a, b, c] = await joinRoom(room, ['a', 'b', 'c']);
    room.allowSending('a', { audio: false });
    await relay.getStats();

    await a.playFrames(createNumberedFrames(5));
    b.sendFrames(createNumberedFrames(1, 100));

    await expect.poll(() => c.audioFrames.map(readFrameNumber)).toEqual([100]);
  });

  it('reports when a user starts and stops speaking', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    const changes = room.collectEvents('activeSpeakersChanged');
    const [a] = await joinRoom(room, ['a']);

    a.sendFrames(createNumberedFrames(5));

    await expect.poll(() => changes.map(change => change.userIds)).toEqual([['a'], []]);
  });
});

describe('video', () => {
  it('switches a slot on a key frame, with continuous picture ids', async () => {
    const { room, viewer, getNewestFrame } = await openVideoRoom();
    await startCamera(room, 'b');
    subscribeViewer(room, 'a', 0);
    await expect.poll(getNewestFrame).toMatchObject({ label: 'a', layer: 0 });

    subscribeViewer(room, 'b', 2);

    await expect.poll(getNewestFrame).toMatchObject({ label: 'b', layer: 2 });
    const frames = readSyntheticFrames(viewer.videoPackets);
    expect(frames.find(frame => frame.label === 'b').isKeyFrame).toBe(true);
    expect(frames.map(frame => frame.pictureId)).toEqual(frames.map((_, index) => index + 1));
  });

  it('falls back to a lower layer when the sender stops the subscribed one', async () => {
    const { room, camera, getNewestFrame } = await openVideoRoom();
    subscribeViewer(room, 'a', 2);
    await expect.poll(getNewestFrame).toMatchObject({ layer: 2 });

    camera.activeLayerCount = 2;

    await expect.poll(getNewestFrame).toMatchObject({ layer: 1 });
  });

  it('asks the sender for the watched layers only', async () => {
    const { room } = await openVideoRoom();
    const demands = room.collectEvents('videoDemandChanged');

    subscribeViewer(room, 'a', 1);
    subscribeViewer(room, 'absent', 0);

    await expect.poll(() => demands.map(demand => demand.layerCount).slice(-2)).toEqual([2, 0]);
  });

  it('stops the slots of a camera whose permission is revoked', async () => {
    const { room } = await openVideoRoom();
    const changes = room.collectEvents('videoSlotChanged');
    subscribeViewer(room, 'a', 0);
    await expect.poll(() => changes).toMatchObject([{ slotIndex: 1, source: { senderId: 'a' } }]);

    room.allowSending('a', { camera: false });

    await expect.poll(() => changes.at(-1)).toMatchObject({ slotIndex: 1, source: null });
  });

  it('reports an uplink that loses many packets', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    const changes = room.collectEvents('videoUplinkQualityChanged');
    const proxy = new UdpProxy();
    room.allowSending('a');
    await room.connectUplink('a', 'camera', new SyntheticCamera('a'), proxy);

    proxy.uplink.conditions = { lossRatio: 0.4 };

    await expect.poll(() => changes).toMatchObject([{ userId: 'a', isWeak: true }]);
  });

  it('refuses an uplink without permission', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    room.allowSending('a', { screen: false });

    const connection = room.connectUplink('a', 'screen', new SyntheticCamera('a'));

    await expect(connection).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each([
    ['is not SDP', /^[^]*$/],
    ['lacks VP8', /a=rtpmap.*\r\n/g],
    ['lacks a fingerprint', /a=fingerprint.*\r\n/g],
    ['lacks ICE credentials', /a=ice-pwd.*\r\n/g],
  ])('refuses an uplink offer that %s', async (_name, removedPattern) => {
    const room = new TestRelayRoom(relay, 'conference');
    room.allowSending('a');
    const camera = new SyntheticCamera('a');
    const offerSdp = camera.createOffer().replace(removedPattern, '');
    camera.close();

    await expect(
      relay.connectVideoUplink({ roomId: room.roomId, userId: 'a', kind: 'camera', offerSdp }),
    ).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('weak downlink', () => {
  async function connectViewerWithFeedback({ roomId }, proxy) {
    onTestFinished(() => proxy.close());
    const connection = await connectWeriftClient(['audio', 'video', 'video'], async offerSdp =>
      proxy.routeAnswer(await relay.connectPeer({ roomId, userId: 'viewer', offerSdp })),
    );
    const packets = [];
    connection.getReceivers()[2].track.onReceiveRtp.subscribe(packet => packets.push(packet));
    return packets;
  }

  it('retransmits lost packets', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    const proxy = new UdpProxy();
    await startCamera(room, 'a');
    const packets = await connectViewerWithFeedback(room, proxy);
    subscribeViewer(room, 'a', 2);
    await expect.poll(() => packets).not.toEqual([]);

    proxy.downlink.conditions = { lossRatio: 0.05 };

    const listSequenceNumbers = () => packets.map(packet => packet.header.sequenceNumber);
    const expected = Array.from({ length: 100 }, (_, index) => listSequenceNumbers()[0] + index);
    await expect.poll(listSequenceNumbers).toEqual(expect.arrayContaining(expected));
  });

  it('steps down to the layer that fits a capped link', async () => {
    const room = new TestRelayRoom(relay, 'conference');
    const changes = room.collectEvents('downlinkChanged');
    await startCamera(room, 'a');
    const packets = await connectViewerWithFeedback(room, new UdpProxy({ bitsPerSecond: 200_000 }));

    subscribeViewer(room, 'a', 2);

    await expect.poll(() => changes).toMatchObject([{ userId: 'viewer', isWeak: true }]);
    await expect.poll(() => readSyntheticFrames(packets).at(-1)).toMatchObject({ layer: 0 });
  });
});
