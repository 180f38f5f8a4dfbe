import { afterAll, expect, it, onTestFinished } from 'vitest';

import { publishVideo } from '../../../../test/callActions.js';
import {
  createPodiumRoom,
  LISTENER_OFFER,
  simulateListeners,
  SPEAKER_OFFER,
} from '../../../../test/createPodiumRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { readSyntheticFrames, SyntheticCamera } from '../../../../test/SyntheticCamera.js';
import { TestParticipant } from '../../../../test/TestParticipant.js';

/** With three real peers, this leaves the test server's edge worker capacity for one viewer. */
const SIMULATED_LISTENER_COUNT = 3477;

const server = await startTestServer();
afterAll(() => server.stop());

/** Returns a podium whose shared screen reaches `viewer`, and has no capacity for `listener`. */
async function createFullScreenShare() {
  const { roomId, ...users } = await createPodiumRoom(server);
  const host = await TestParticipant.join(users.host, roomId, SPEAKER_OFFER);
  const viewer = await TestParticipant.join(users.listener, roomId, LISTENER_OFFER);
  const listener = await TestParticipant.join(users.otherListener, roomId, LISTENER_OFFER);
  const screen = new SyntheticCamera('slides', [200_000]);
  await host.socket.request({ type: 'stage.start', roomId });
  await publishVideo(host, 'screen', screen);
  simulateListeners(server, roomId, SIMULATED_LISTENER_COUNT);
  onTestFinished(async () => {
    screen.close();
    await users.host.delete(`/rooms/${roomId}`);
    await expect.poll(() => server.context.liveRooms.rooms.size).toBe(0);
  });

  const setSubscriptions = ({ socket }, subscriptions) =>
    socket.request({ type: 'video.subscribe', roomId, subscriptions });
  const watchScreen = participant =>
    setSubscriptions(participant, [
      { slotIndex: 0, senderId: host.user.id, kind: 'screen', maxLayer: 0 },
    ]);
  await watchScreen(viewer);
  await viewer.socket.waitForEvent('video.slot');
  return { roomId, host, viewer, listener, setSubscriptions, watchScreen };
}

const getScreenLabel = ({ media }) => readSyntheticFrames(media.videoPackets)[0]?.label;

it.each(['listener', 'host'])('tells the %s when a listener is refused the screen', async role => {
  const share = await createFullScreenShare();

  await share.watchScreen(share.listener);

  await expect.poll(() => share[role].socket.listEvents('video.full')).toHaveLength(1);
});

it('keeps a viewer who subscribes again', async () => {
  const { viewer, watchScreen } = await createFullScreenShare();

  await watchScreen(viewer);

  expect(await viewer.socket.listEvents('video.full')).toEqual([]);
});

it('admits a listener after a viewer has stopped watching', async () => {
  const { listener, setSubscriptions, viewer, watchScreen } = await createFullScreenShare();

  await setSubscriptions(viewer, []);
  await watchScreen(listener);

  await expect.poll(() => getScreenLabel(listener)).toBe('slides');
});

it('admits a listener after a viewer has left', async () => {
  const { listener, roomId, viewer, watchScreen } = await createFullScreenShare();

  await viewer.socket.request({ type: 'media.leave', roomId });
  await watchScreen(listener);

  await expect.poll(() => getScreenLabel(listener)).toBe('slides');
});

it('takes the screen from a viewer when a new listener needs the capacity', async () => {
  const { host, roomId, viewer } = await createFullScreenShare();
  const joiner = await server.createUser();
  await joiner.post(`/invites/${(await host.user.createInvite(roomId)).code}/accept`, {});

  await TestParticipant.join(joiner, roomId, LISTENER_OFFER);

  await viewer.socket.waitForEvent('video.full');
  expect((await viewer.socket.waitForEvent('video.slot')).source).toBeNull();
});
