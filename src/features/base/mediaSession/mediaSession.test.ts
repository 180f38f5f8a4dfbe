import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { roomsLoaded } from '../rooms/roomsSlice';
import { listeningStarted, promptExplanationChanged } from './mediaSessionSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('leaves the audio instead of joining a call when a walkie room becomes a conference', async () => {
  const { store } = await createWalkieRuntime();
  const { sentEvents } = FakeWebSocket.getLatest();
  sentEvents.length = 0;

  store.dispatch(roomsLoaded([{ ...testRoom, mode: 'conference' }]));
  await jest.advanceTimersByTimeAsync(1000);

  const mediaEventTypes = sentEvents
    .map(({ type }) => type)
    .filter(type => type.startsWith('media.'));
  expect(mediaEventTypes).toEqual(['media.leave']);
});

describe('a replaced walkie connection', () => {
  async function replaceConnection(getStats) {
    const { connections, dependencies } = await createWalkieRuntime();
    connections[0].getStats = getStats;

    dependencies.media.closeConnection(testRoom.id);
    await jest.advanceTimersByTimeAsync(1000);

    return FakeWebSocket.getLatest().sentEvents.filter(({ type }) => type === 'media.join');
  }

  it('tells the relay how far its audio had arrived', async () => {
    const entry = { type: 'inbound-rtp', kind: 'audio', packetsReceived: 95, packetsLost: 5 };

    const joins = await replaceConnection(() => Promise.resolve([entry]));

    expect(joins).toMatchObject([{ previousPacketSpan: 0 }, { previousPacketSpan: 100 }]);
  });

  it('is replaced even if its statistics fail', async () => {
    expect(await replaceConnection(() => Promise.reject(new Error('No statistics')))).toHaveLength(
      2,
    );
  });

  it('is replaced even if its statistics never arrive', async () => {
    expect(await replaceConnection(() => new Promise(() => {}))).toHaveLength(2);
  });
});

it('mutes the room for the duration of a phone call', async () => {
  const { connections, emitAudioSessionEvent } = await createWalkieRuntime();

  emitAudioSessionEvent({ type: 'interruptionStarted' });
  expect(connections[0].incomingTrack.enabled).toBe(false);

  emitAudioSessionEvent({ type: 'interruptionEnded' });
  expect(connections[0].incomingTrack.enabled).toBe(true);
});

it('connects a listener on iOS only after explaining the microphone prompt', async () => {
  const { connections, dependencies, store } = await createWalkieRuntime();
  dependencies.services.webRtc.willPromptOnPlayback.mockResolvedValue(true);
  store.dispatch(roomsLoaded([testRoom, { ...testRoom, id: 'room-2', permissions: [] }]));

  store.dispatch(listeningStarted('room-2'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(connections).toHaveLength(1);

  store.dispatch(promptExplanationChanged(false));
  await jest.advanceTimersByTimeAsync(0);
  expect(connections).toHaveLength(2);
});

it('checks a silent socket under a wake lock when Android’s alarm fires', async () => {
  const { backgroundActivity, wakeLock } = (await createWalkieRuntime()).dependencies.services;
  wakeLock.releaseLock.mockClear();
  jest.setSystemTime(Date.now() + 60_000);

  backgroundActivity.addKeepAliveListener.mock.lastCall[0]();
  expect(wakeLock.acquireLock).toHaveBeenLastCalledWith('keepAlive', expect.any(Number));
  expect(FakeWebSocket.getLatest().sentEvents.at(-1).type).toBe('connection.ping');

  await jest.advanceTimersByTimeAsync(100);
  expect(wakeLock.releaseLock).toHaveBeenCalledWith('keepAlive');
});
