import fc from 'fast-check';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { createWalkieRuntime, startTurn, TURN_LIMIT_MS } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { listeningStopped } from '../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../base/preferences/preferencesSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { enterWalkieRoom } from './listeningThunks';
import { beginTouch, endTouch } from './talkThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function expectNoTurn({ floor, isSending }) {
  expect({ openTurnId: floor.openTurnId, isSending: isSending() }).toEqual({ isSending: false });
}

describe('a held turn', () => {
  it('takes the phone’s audio only until the room is quiet again', async () => {
    const walkie = await startTurn();
    const { start } = walkie.dependencies.services.audioSession;
    expect([start.mock.calls[0], start.mock.lastCall]).toEqual([['idle'], ['walkie']]);

    walkie.store.dispatch(endTouch());
    await advanceTime(5000);

    expect(start).toHaveBeenLastCalledWith('idle');
  });

  it('ends within 500 ms when the app goes to the background', async () => {
    const walkie = await startTurn();
    expect(walkie.isSending()).toBe(true);

    walkie.store.dispatch(foregroundChanged(false));
    await advanceTime(500);

    expectNoTurn(walkie);
  });

  it('ends when a phone call takes the audio', async () => {
    const walkie = await startTurn();

    walkie.emitAudioSessionEvent({ type: 'interruptionStarted' });
    await advanceTime(500);

    expectNoTurn(walkie);
  });

  it('clicks only after a slow microphone has opened', async () => {
    const { sounds } = await startTurn({ captureDelayMs: 2000 });
    expect(sounds).toEqual([]);

    await advanceTime(2000);

    expect(sounds).toEqual(['granted']);
  });

  it('is never requested when released before a slow microphone has opened', async () => {
    const { floor, store } = await startTurn({ captureDelayMs: 2000 });

    store.dispatch(endTouch());
    await advanceTime(3000);

    expect(floor.requestCount).toBe(0);
  });

  it('survives a socket that is silent for 8 s', async () => {
    const { isSending } = await startTurn();

    FakeWebSocket.prototype.send.mockImplementation(() => {});
    await advanceTime(8000);

    expect(isSending()).toBe(true);
  });

  it('ends like a release when the user stops listening', async () => {
    const { sounds, store } = await startTurn();

    store.dispatch(listeningStopped());
    await advanceTime(3000);

    expect(sounds).toEqual(['granted', 'ended']);
  });

  it('sounds the disconnection when the socket closes', async () => {
    const { closeSocket, sounds } = await startTurn();

    closeSocket();
    await advanceTime(3000);

    expect(sounds).toEqual(['granted', 'disconnected']);
  });
});

it.each([
  ['the user may no longer speak', { permissions: ['view'] }],
  ['the audible room is no longer a walkie room', { mode: 'podium' }],
])('closes the microphone when %s', async (_name, roomChanges) => {
  const { dependencies, store } = await createWalkieRuntime();

  store.dispatch(roomsLoaded([{ ...testRoom, ...roomChanges }]));

  expect(dependencies.services.webRtc.releaseStream).toHaveBeenCalledTimes(1);
});

it('sends the media offer of an entered room before anything renders', async () => {
  const { store } = await createWalkieRuntime();
  store.dispatch(listeningStopped());
  await advanceTime(1000);
  const steps = [];
  store.subscribe(() => steps.push('render'));
  FakeWebSocket.prototype.send.mockImplementation(json => steps.push(JSON.parse(json).type));

  store.dispatch(enterWalkieRoom(testRoom.id));
  await advanceTime(100);

  expect(steps.slice(0, steps.indexOf('render'))).toContain('media.join');
});

it('starts and ends a 3 s turn on time after twenty 100 ms presses', async () => {
  const walkie = await createWalkieRuntime();
  for (let pressCount = 0; pressCount < 20; pressCount += 1) {
    walkie.store.dispatch(beginTouch());
    await advanceTime(100);
    walkie.store.dispatch(endTouch());
    await advanceTime(100);
  }

  walkie.store.dispatch(beginTouch());
  await advanceTime(150);
  expect(walkie.isSending()).toBe(true);

  await advanceTime(2850);
  walkie.store.dispatch(endTouch());
  await advanceTime(500);
  expectNoTurn(walkie);
});

it('keeps a hands-free turn from one tap to the next', async () => {
  const walkie = await createWalkieRuntime();
  walkie.store.dispatch(preferencesChanged({ isHandsFree: true }));
  const sendingStates = [];

  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    walkie.store.dispatch(beginTouch());
    walkie.store.dispatch(endTouch());
    await advanceTime(1000);
    sendingStates.push(walkie.isSending());
  }

  expect(sendingStates).toEqual([true, false]);
});

it.each([
  ['resumes listening', [], testRoom.id],
  ['stays silent if the user had stopped listening', [listeningStopped()], null],
])('after a restart, %s', async (_name, actions, expectedRoomId) => {
  const { dependencies, store } = await createWalkieRuntime();
  actions.forEach(action => store.dispatch(action));
  await advanceTime(500);

  const { storage, webRtc } = dependencies.services;
  const restarted = await createTestRuntime({ storage, webRtc });

  expect(restarted.store.getState().mediaSession.audibleRoomId).toBe(expectedRoomId);
});

it('sends only during a press and within the limit, over random sequences', async () => {
  const stepMs = 40;
  const maxTailMs = 160;
  const commandsArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom('press', 'press', 'press', 'release', 'release', 'reconnect', 'mute'),
      stepCount: fc.constantFrom(0, 1, 1, 2, 3, 5, 10, 20, (1.1 * TURN_LIMIT_MS) / stepMs),
    }),
    { minLength: 10, maxLength: 20 },
  );

  const property = fc.asyncProperty(commandsArbitrary, async commands => {
    jest.clearAllTimers();
    const walkie = await createWalkieRuntime();
    let releasedAtMs = 0;
    let pressCount = 0;
    const sentMsByTurn = new Map();

    for (const { type, stepCount } of [...commands, { type: 'release', stepCount: 20 }]) {
      if (type === 'press' && releasedAtMs !== Infinity) {
        pressCount += 1;
        releasedAtMs = Infinity;
        walkie.store.dispatch(beginTouch());
      } else if (type === 'release') {
        releasedAtMs = Math.min(releasedAtMs, Date.now());
        walkie.store.dispatch(endTouch());
      } else if (type === 'reconnect') {
        walkie.dependencies.realtime.reconnect();
        walkie.acceptSocket();
      } else if (type === 'mute' && walkie.isSending()) {
        walkie.receiveEvent({
          type: 'turn.end',
          turnId: walkie.floor.openTurnId,
          reason: 'moderator',
          durationMs: 0,
        });
        walkie.floor.openTurnId = undefined;
      }

      for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
        await advanceTime(stepMs);
        if (walkie.isSending()) {
          const turnId = walkie.floor.openTurnId;
          sentMsByTurn.set(turnId, (sentMsByTurn.get(turnId) ?? 0) + stepMs);
          expect(turnId).toBeDefined();
          expect(Date.now() - releasedAtMs).toBeLessThanOrEqual(maxTailMs);
        }
      }
    }

    expectNoTurn(walkie);
    expect(walkie.floor.requestCount).toBeLessThanOrEqual(pressCount);
    expect(Math.max(...sentMsByTurn.values())).toBeLessThanOrEqual(TURN_LIMIT_MS + maxTailMs);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 30 });
});
