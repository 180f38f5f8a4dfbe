import {
  enterPodium,
  listSentEvents,
  readyEvent,
  roomId,
  splashEvent,
} from '../../../test/enterPodium';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { api } from '../../api/generated';
import {
  listeningStarted,
  listeningStopped,
  mediaConnected,
} from '../base/mediaSession/mediaSessionSlice';
import { videoRequested } from '../call/callSlice';
import { recordOnStartSwitched } from './podiumSlice';
import { startPodium } from './podiumThunks';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('splash music', () => {
  it('does not restart when the splash is announced again', async () => {
    const { receiveEvent, sound } = await enterPodium();

    await receiveEvent(splashEvent);
    await receiveEvent(splashEvent);

    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it('stops after the remaining time', async () => {
    const { receiveEvent, sound } = await enterPodium();
    await receiveEvent(splashEvent);
    expect(sound.release).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(4200);

    expect(sound.release).toHaveBeenCalled();
  });
});

describe('the recording announcement', () => {
  const recordingStartedAt = '2027-01-02T09:00:00.000Z';

  it('plays when a recording starts', async () => {
    const { receiveEvent, sound, store } = await enterPodium();
    store.dispatch(mediaConnected({ roomId }));

    await receiveEvent({ type: 'recording.toggled', recordingStartedAt });

    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it("waits until a late joiner's audio is connected", async () => {
    const { sound, store } = await enterPodium({ recordingStartedAt });
    expect(sound.play).not.toHaveBeenCalled();

    store.dispatch(mediaConnected({ roomId }));
    await jest.advanceTimersByTimeAsync(0);

    expect(sound.play).toHaveBeenCalledTimes(1);
  });
});

describe('a host', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with recordsOnStart %s starts %i recordings by going live', async (isOn, expectedCount) => {
    const { countRequests, realtime, store } = await enterPodium({ state: 'idle' });
    jest.spyOn(realtime, 'request').mockResolvedValue();
    store.dispatch(recordOnStartSwitched(isOn));

    void store.dispatch(startPodium(roomId));
    await jest.advanceTimersByTimeAsync(0);

    expect(countRequests(`/rooms/${roomId}/recordings`)).toBe(expectedCount);
  });

  it('joins the audio unmuted by going live from outside it', async () => {
    const { realtime, store } = await enterPodium({ sendStates: ['live'] });
    jest.spyOn(realtime, 'request').mockResolvedValue();
    store.dispatch(listeningStopped());

    await store.dispatch(startPodium(roomId));

    expect(store.getState().podium.roomId).toBe(roomId);
    expect(store.getState().call.isMicrophoneOn).toBe(true);
  });

  it.each([
    ['stopping listening', listeningStopped()],
    ["entering another room's audio", listeningStarted('room-2')],
  ])('is offered to end after %s', async (_title, action) => {
    const { store } = await enterPodium({ permissions: ['view', 'controlBroadcast'] });

    store.dispatch(action);

    expect(store.getState().podium.unattendedRoomId).toBe(roomId);
  });

  it('is not offered to end while a co-host stays on stage', async () => {
    const { receiveEvent, store } = await enterPodium({
      permissions: ['view', 'controlBroadcast'],
    });
    await receiveEvent({
      type: 'call.participants',
      participants: [{ id: 'user-2', role: 'cohost' }],
    });

    store.dispatch(listeningStopped());

    expect(store.getState().podium.unattendedRoomId).toBeNull();
  });

  it('is told of the first raised hand', async () => {
    const { receiveEvent, store } = await enterPodium({ permissions: ['view', 'moderate'] });

    await receiveEvent({ type: 'hand.queue', totalCount: 1, users: [{ displayName: 'Sam' }] });

    expect(store.getState().toast.message).toBe('Sam raised a hand');
  });
});

describe('a listener', () => {
  it.each([
    ['refetches', 100, 1],
    ['does not refetch', 5000, 0],
  ])(
    '%s member lists when a room reaches %i members',
    async (_title, memberCount, expectedCount) => {
      const { receiveEvent } = await enterPodium();
      const invalidateTags = jest.spyOn(api.util, 'invalidateTags');

      await receiveEvent({ type: 'members.changed', memberCount });

      expect(invalidateTags).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    ['in a small audience checks a quiet connection within 3 s', 100, 1],
    ['in a large audience leaves a quiet connection for longer', 5000, 0],
  ])('%s', async (_title, memberCount, expectedCount) => {
    const { receiveEvent } = await enterPodium({ memberCount });
    await receiveEvent(readyEvent);
    FakeWebSocket.getLatest().sentEvents.length = 0;

    await jest.advanceTimersByTimeAsync(3000);

    expect(listSentEvents('connection.ping')).toHaveLength(expectedCount);
  });

  it('offers again after a random pause when the server is busy', async () => {
    const { receiveEvent } = await enterPodium();
    await receiveEvent(readyEvent);
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const [{ requestId }] = listSentEvents('media.join');

    await receiveEvent({ type: 'error', requestId, error: { code: 'rate_limited' } });

    await jest.advanceTimersByTimeAsync(1000);
    expect(listSentEvents('media.join')).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1100);
    expect(listSentEvents('media.join')).toHaveLength(2);
  });

  it('in a large audience reconnects after a random pause', async () => {
    await enterPodium({ memberCount: 5000 });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const closedSocket = FakeWebSocket.getLatest();

    closedSocket.onclose();

    await jest.advanceTimersByTimeAsync(1000);
    expect(FakeWebSocket.getLatest()).toBe(closedSocket);
    await jest.advanceTimersByTimeAsync(1100);
    expect(FakeWebSocket.getLatest()).not.toBe(closedSocket);
  });

  it('checks the socket as soon as the audio connection closes', async () => {
    const { connectMedia, receiveEvent } = await enterPodium({ memberCount: 5000 });
    const offerId = await connectMedia();

    await receiveEvent({ type: 'media.closed', offerId });

    expect(listSentEvents('connection.ping')).toHaveLength(1);
  });

  it('stays subscribed to a screen while switching to full screen', async () => {
    const { connectMedia, store } = await enterPodium();
    await connectMedia();
    const requests = [{ senderId: 'host-1', kind: 'screen', maxLayer: 0 }];

    for (const nextRequests of [requests, [], requests]) {
      store.dispatch(videoRequested(nextRequests));
    }
    await jest.advanceTimersByTimeAsync(1000);

    const counts = listSentEvents('video.subscribe').map(event => event.subscriptions.length);
    expect(counts).toEqual([1, 1]);
  });

  it('in a large audience fetches a changed room once, after a delay', async () => {
    const { countRequests, receiveEvent } = await enterPodium({ memberCount: 5000 });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await receiveEvent({ type: 'room.updated' });
    await receiveEvent({ type: 'room.updated' });
    expect(countRequests(`/rooms/${roomId}`)).toBe(0);

    await jest.advanceTimersByTimeAsync(11_000);
    expect(countRequests(`/rooms/${roomId}`)).toBe(1);
  });
});

it('fetches the stage again when connection.ready repeats on an open socket', async () => {
  await enterPodium();
  const previousCount = listSentEvents('stage.sync').length;

  FakeWebSocket.getLatest().receive(readyEvent);

  expect(listSentEvents('stage.sync')).toHaveLength(previousCount + 1);
});
