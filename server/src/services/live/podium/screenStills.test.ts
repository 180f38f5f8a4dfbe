import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { publishVideo } from '../../../../test/callActions.js';
import {
  createPodiumRoom,
  LISTENER_OFFER,
  SPEAKER_OFFER,
} from '../../../../test/createPodiumRoom.js';
import { encodeSlide } from '../../../../test/encodeSlide.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { SyntheticCamera } from '../../../../test/SyntheticCamera.js';
import { TestParticipant } from '../../../../test/TestParticipant.js';
import { createWebpImage } from '../../../relay/podium/StillCapturer.js';
import { StillQueue } from '../base/StillQueue.js';
import { createStill } from './createStill.js';

const server = await startTestServer({ variables: { RELAY_MAX_VIEWERS_PER_EDGE: '0' } });
afterAll(() => server.stop());

const redSlide = await encodeSlide('red', 'Gate 3');
const blueSlide = await encodeSlide('blue', 'Gate 4');

async function shareScreen(host, keyFrame) {
  const screen = Object.assign(new SyntheticCamera('slides', [200_000]), { keyFrame });
  onTestFinished(() => screen.close());
  await publishVideo(host, 'screen', screen);
  return screen;
}

/** Returns a podium whose host shares `redSlide`, and whose `listener` has received it as a still. */
async function startScreenShare() {
  const { roomId, ...users } = await createPodiumRoom(server);
  const host = await TestParticipant.join(users.host, roomId, SPEAKER_OFFER);
  const listener = await TestParticipant.join(users.listener, roomId, LISTENER_OFFER);
  const otherListener = await TestParticipant.join(users.otherListener, roomId, LISTENER_OFFER);
  onTestFinished(() => users.host.delete(`/rooms/${roomId}`));
  const subscriptions = [{ slotIndex: 0, senderId: host.user.id, kind: 'screen', maxLayer: 0 }];
  const watchScreen = ({ socket }) =>
    socket.request({ type: 'video.subscribe', roomId, subscriptions });

  await host.socket.request({ type: 'stage.start', roomId });
  await watchScreen(listener);
  const screen = await shareScreen(host, redSlide);
  const firstStill = await receiveStill(listener);
  return { roomId, host, listener, otherListener, screen, firstStill, watchScreen };
}

/** Acknowledges and decodes the next still. */
async function receiveStill({ roomId, socket }) {
  const { imageBase64 } = await socket.waitForEvent('video.still');
  await socket.request({ type: 'video.stillAck', roomId });
  const image = sharp(Buffer.from(imageBase64, 'base64'));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const [red, , blue] = data;
  return { width: info.width, isRed: red > 240 && blue < 15, isBlue: blue > 240 && red < 15 };
}

describe('a listener beyond the viewer limit', () => {
  it('gets the screen as an image, and no video', async () => {
    const { firstStill, listener } = await startScreenShare();

    expect(firstStill).toMatchObject({ width: 720, isRed: true });
    expect(listener.media.videoPackets).toEqual([]);
  });

  it('gets the present picture when they ask late', async () => {
    const { otherListener, watchScreen } = await startScreenShare();

    await watchScreen(otherListener);

    expect(await receiveStill(otherListener)).toMatchObject({ isRed: true });
  });

  it('does not get the next slide after a ban, while others do', async () => {
    const { host, listener, otherListener, roomId, screen, watchScreen } = await startScreenShare();
    await watchScreen(otherListener);
    await receiveStill(otherListener);

    await host.user.moderateMember(roomId, 'ban', listener.user);
    screen.keyFrame = blueSlide;

    expect(await receiveStill(otherListener)).toMatchObject({ isBlue: true });
    expect(await listener.socket.listEvents('video.still')).toHaveLength(1);
  });

  it('gets nothing of a share that has ended', async () => {
    const { host, otherListener, roomId, watchScreen } = await startScreenShare();
    await host.socket.request({ type: 'video.unpublish', roomId, kind: 'screen' });

    await watchScreen(otherListener);
    await shareScreen(host, blueSlide);

    expect(await receiveStill(otherListener)).toMatchObject({ isBlue: true });
  });

  it('is told so again after messages were lost', async () => {
    const { listener } = await startScreenShare();
    listener.socket.events.length = 0;

    server.context.peers.reportMessageLoss();

    expect((await listener.socket.waitForEvent('video.full')).isFull).toBe(true);
  });

  it('is reported to the sharer until they leave', async () => {
    const { host, listener, roomId } = await startScreenShare();
    const getIsFull = async () => (await host.socket.listEvents('video.full')).at(-1).isFull;
    expect(await getIsFull()).toBe(true);

    await listener.socket.request({ type: 'media.leave', roomId });

    expect(await getIsFull()).toBe(false);
  });
});

describe('createStill', () => {
  const createSlideStill = async (title, quality, previousStill?) =>
    createStill(
      createWebpImage(await encodeSlide('white', title, { rowCount: 20, quality })),
      previousStill,
    );

  it.each([
    ['keeps the previous still for another encoding of its picture', 'Gate 3', 30, true],
    ['replaces it when one digit has changed', 'Gate 8', 60, false],
    ['replaces it with a much sharper encoding', 'Gate 3', 95, false],
  ])('%s', async (_name, title, quality, isKept) => {
    const previousStill = await createSlideStill('Gate 3', 60);

    const still = await createSlideStill(title, quality, previousStill);

    expect(still === previousStill).toBe(isKept);
  });

  it('reduces a large image to 150 KB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const image = await sharp({ create: { width: 800, height: 800, channels: 3, noise } })
      .webp({ effort: 0 })
      .toBuffer();

    const { imageBase64 } = await createStill(image, undefined);

    expect(image.length).toBeGreaterThan(300_000);
    expect(Buffer.byteLength(imageBase64, 'base64')).toBeLessThanOrEqual(150_000);
  });

  it('rejects a frame that does not decode', async () => {
    await expect(createStill(createWebpImage(Buffer.alloc(100)), undefined)).rejects.toThrow();
  });
});

describe('StillQueue', () => {
  function createQueue(...userIds) {
    const queue = new StillQueue();
    userIds.forEach(userId => queue.setReason(userId, 'viewerLimit', true));
    return queue;
  }

  it('gives each user a still once, in batches', () => {
    const queue = createQueue('a', 'b', 'c');

    const batches = [0, 1, 60_000].map(nowMs => queue.takeRecipients('first', 2, nowMs));

    expect(batches).toEqual([['a', 'b'], ['c'], []]);
  });

  it('serves a user without a still first, and then those who have waited longest', () => {
    const queue = createQueue('a', 'b');
    queue.takeRecipients('first', 2, 0);
    queue.takeRecipients('second', 1, 60_000);

    queue.setReason('joiner', 'viewerLimit', true);

    expect(queue.takeRecipients('third', 3, 120_000)).toEqual(['joiner', 'b', 'a']);
  });

  it.each([
    ['a fast link', 50, 2000],
    ['a slow link', 3000, 12_000],
    ['a lost acknowledgement', undefined, 30_000],
  ])('delays the next still after %s', (_name, acknowledgedAtMs, expectedAtMs) => {
    const queue = createQueue('a');
    queue.takeRecipients('first', 1, 0);

    if (acknowledgedAtMs) {
      queue.acknowledgeStill('a', acknowledgedAtMs);
    }

    expect(queue.takeRecipients('second', 1, expectedAtMs - 1)).toEqual([]);
    expect(queue.takeRecipients('second', 1, expectedAtMs)).toEqual(['a']);
  });

  it('repeats a still for a user who subscribes again, at most every 2 s', () => {
    const queue = createQueue('a');
    queue.takeRecipients('first', 1, 0);

    queue.remove('a');
    queue.setReason('a', 'viewerLimit', true);

    expect(queue.takeRecipients('first', 1, 1999)).toEqual([]);
    expect(queue.takeRecipients('first', 1, 2000)).toEqual(['a']);
  });

  it('keeps an admitted user whose downlink is too weak for video', () => {
    const queue = createQueue('a');
    queue.setReason('a', 'weakDownlink', true);

    queue.setReason('a', 'viewerLimit', false);

    expect(queue.has('a')).toBe(true);
  });
});
