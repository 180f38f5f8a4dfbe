import fc from 'fast-check';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { createWalkieRuntime, TURN_LIMIT_MS } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { listeningStopped } from '../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../base/preferences/preferencesSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { toastShown } from '../base/toast/toastSlice';
import { beginTouch, endTouch } from './talkThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startTurn(options) {
  const walkie = await createWalkieRuntime(options);
  walkie.store.dispatch(beginTouch());
  await advanceTime(300);
  return walkie;
}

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

describe('while the socket is stalled', () => {
  const createTurn = turnId => ({
    turnId,
    speakerId: testUser.id,
    speaker: testUser,
    limitMs: TURN_LIMIT_MS,
    remainingMs: TURN_LIMIT_MS,
  });

  async function pressButton() {
    const walkie = await createWalkieRuntime();
    const commands = [];
    const channel = Object.assign(walkie.connections[0].dataChannel, {
      readyState: 'open',
      send: message => commands.push(JSON.parse(message)),
    });
    FakeWebSocket.prototype.send.mockImplementation(() => {});
    walkie.store.dispatch(beginTouch());
    await advanceTime(100);

    function receiveReply(turn, { sequence } = commands.at(-1)) {
      channel.onmessage({ data: JSON.stringify({ type: 'turn.reply', sequence, turn }) });
      return advanceTime(300);
    }
    return { ...walkie, commands, receiveReply };
  }

  async function pressButtonAgain() {
    const walkie = await pressButton();
    walkie.store.dispatch(endTouch());
    await advanceTime(10);
    walkie.store.dispatch(beginTouch());
    await walkie.receiveReply(null);
    return walkie;
  }

  it('repeats a request on the media connection until it is answered', async () => {
    const { commands, receiveReply } = await pressButton();

    await receiveReply(createTurn('turn-1'));

    expect(commands).toEqual(Array(3).fill({ ...commands[0], type: 'turn.request' }));
  });

  it.each([
    ['granted', createTurn('turn-1')],
    ['denied', null],
  ])('sounds "%s" for a reply on the media connection', async (expectedSound, turn) => {
    const { receiveReply, sounds } = await pressButton();

    await receiveReply(turn);

    expect(sounds).toEqual([expectedSound]);
  });

  it("sends no audio for an earlier press's grant on either path", async () => {
    const { commands, isSending, receiveEvent, receiveReply } = await pressButtonAgain();

    receiveEvent({ type: 'turn.granted', ...createTurn('turn-1') });
    await receiveReply(createTurn('turn-1'), commands[0]);

    expect(isSending()).toBe(false);
  });

  it('keeps a turn when the events of the previous one arrive', async () => {
    const { isSending, receiveEvent, receiveReply } = await pressButtonAgain();
    await receiveReply(createTurn('turn-2'));

    receiveEvent({ type: 'turn.granted', ...createTurn('turn-1') });
    receiveEvent({ type: 'turn.end', turnId: 'turn-1', reason: 'released' });
    receiveEvent({ type: 'turn.denied', reason: 'busy' });
    await advanceTime(300);

    expect(isSending()).toBe(true);
  });

  it("sends no audio for a grant that arrives after its turn's end", async () => {
    const { isSending, receiveEvent, receiveReply } = await pressButtonAgain();
    receiveEvent({ type: 'turn.granted', ...createTurn('turn-2') });
    receiveEvent({ type: 'turn.end', turnId: 'turn-2', reason: 'moderator' });

    await receiveReply(createTurn('turn-2'));

    expect(isSending()).toBe(false);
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

it('denies an offline press and does not send it after reconnecting', async () => {
  const { acceptSocket, closeSocket, floor, sounds, store } = await createWalkieRuntime();
  closeSocket();

  store.dispatch(beginTouch());
  await advanceTime(400);
  acceptSocket();
  await advanceTime(1000);

  expect(sounds).toEqual(['denied']);
  expect(floor.requestCount).toBe(0);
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

it('warns when a turn leaves 5 minutes of airtime', async () => {
  const { receiveEvent, store } = await createWalkieRuntime();

  receiveEvent({ type: 'user.updated', user: { ...testUser, airtimeTodaySec: 1505 } });

  expect(store.getState().toast.message).toBe('5 min of airtime left today');
});

it('warns during a turn when 1 minute of airtime is left', async () => {
  const { receiveEvent, store } = await createWalkieRuntime();
  receiveEvent({ type: 'user.updated', user: { ...testUser, airtimeTodaySec: 1737 } });
  store.dispatch(toastShown(''));

  store.dispatch(beginTouch());
  await advanceTime(3500);

  expect(store.getState().toast.message).toBe('1 min of airtime left today');
});

it('tells a user who lets go before the click to keep holding', async () => {
  const { store } = await startTurn({ captureDelayMs: 2000 });

  store.dispatch(endTouch());

  expect(store.getState().toast.message).toMatch(/^Keep holding/);
});

it.each([
  ['time_limit', 'Your turn reached its time limit.'],
  ['airtime', 'Your turn ended because today’s airtime ran out.'],
])('tells the speaker that the turn ended with reason "%s"', async (reason, expectedMessage) => {
  const { floor, receiveEvent, store } = await startTurn();

  receiveEvent({
    type: 'turn.end',
    turnId: floor.openTurnId,
    speakerId: testUser.id,
    reason,
  });

  expect(store.getState().toast.message).toBe(expectedMessage);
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

describe('after a 3 s turn', () => {
  const lossMessage = 'Part of that didn’t get through. Say it again.';

  it.each([
    ['all of it arrived', { receivedMs: 3000, hasGap: false }, ''],
    ['the relay found a gap', { receivedMs: 2500, hasGap: true }, lossMessage],
    ['its end never arrived', { receivedMs: 1500, hasGap: false }, lossMessage],
    ['no report arrives', undefined, 'That may not have got through. Say it again.'],
  ])('the cue and message say that %s', async (_name, completion, expectedMessage) => {
    const { floor, sounds, store } = await startTurn();
    floor.completion = completion;
    await advanceTime(2800);

    store.dispatch(endTouch());
    await advanceTime(10_500);

    expect(store.getState().toast.message).toBe(expectedMessage);
    expect(sounds.at(-1)).toBe(expectedMessage ? 'disconnected' : 'ended');
  });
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

describe('a turn that a host takes over', () => {
  async function interruptTurn() {
    const walkie = await startTurn();
    walkie.receiveEvent({
      type: 'turn.end',
      turnId: 'turn-1',
      speakerId: testUser.id,
      reason: 'takeover',
      durationMs: 300,
    });
    walkie.store.dispatch(endTouch());
    await advanceTime(100);
    return walkie;
  }

  it('stops sending, with a sound of its own', async () => {
    const { isSending, sounds } = await interruptTurn();

    expect([isSending(), sounds.at(-1)]).toEqual([false, 'interrupted']);
  });

  it.each([
    [4500, false],
    [5000, true],
  ])('lets a press after %i ms send: %s', async (delayMs, isSendingExpected) => {
    const { isSending, store } = await interruptTurn();
    await advanceTime(delayMs);

    store.dispatch(beginTouch());
    await advanceTime(300);

    expect(isSending()).toBe(isSendingExpected);
  });
});
