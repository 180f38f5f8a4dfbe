import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { FakePeerConnection } from '../../../test/FakePeerConnection';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { userBlocked } from '../base/blocks/blocksSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { selectChannelNotice } from './lib/channelNotices';
import { selectHasTurn, selectIncomingSpeaker } from './playbackSelectors';
import { selectMissedTurns } from './receiptsSlice';
import { selectTalkAvailability } from './talkSelectors';
import { startPriorityTurn, toggleTalk } from './talkThunks';

const roomId = testRoom.id;
const turn = { turnId: 'turn-1', speaker: { id: 'user-2', displayName: 'Maya' } };

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const listSentEvents = type =>
  FakeWebSocket.getLatest().sentEvents.filter(event => event.type === type);

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function startPlayback(kind = 'live') {
  const walkie = await createWalkieRuntime();
  FakeWebSocket.getLatest().sentEvents.length = 0;
  walkie.receiveEvent({ type: 'playback.started', ...turn, kind });
  const endPlayback = outcome =>
    walkie.receiveEvent({ type: 'playback.ended', ...turn, outcome, hasNext: false });
  return { ...walkie, endPlayback };
}

describe('a turn that is still playing after its release', () => {
  async function startLatePlayback() {
    const walkie = await startPlayback();
    walkie.receiveEvent({ type: 'turn.granted', ...turn });
    walkie.receiveEvent({ type: 'turn.end', ...turn });
    await advanceTime(1000);
    return walkie;
  }

  it('keeps the talk button busy', async () => {
    const { store } = await startLatePlayback();

    expect(selectTalkAvailability(store.getState(), roomId)).toBe('busy');
  });

  it('keeps its speaker when another member takes the floor', async () => {
    const { receiveEvent, store } = await startLatePlayback();

    receiveEvent({ type: 'turn.granted', turnId: 'turn-2', speaker: { id: 'user-3' } });

    expect(selectIncomingSpeaker(store.getState())).toEqual(turn.speaker);
  });

  it('is not missed', async () => {
    const { receiveEvent, store } = await startLatePlayback();

    receiveEvent({ type: 'receipt.missed', turns: [turn] });

    expect(selectMissedTurns(store.getState(), roomId)).toEqual([]);
  });

  it('has its end click after the audio', async () => {
    const { endPlayback, sounds } = await startLatePlayback();
    expect(sounds).toEqual(['granted']);

    endPlayback('delivered');
    await advanceTime(100);

    expect(sounds).toEqual(['granted', 'ended']);
  });
});

describe('a turn that the user takes over', () => {
  const listGateStates = () => listSentEvents('playback.gate').map(gate => gate.isOpen);

  async function takeFloor() {
    const walkie = await startPlayback();
    walkie.store.dispatch(startPriorityTurn(roomId, 'takeover'));
    await advanceTime(200);
    return walkie;
  }

  it('is not held if its playback ends at once', async () => {
    const { endPlayback } = await takeFloor();

    endPlayback('delivered');
    await advanceTime(1000);

    expect(listGateStates()).toEqual([]);
  });

  it("has the rest of its playback held until the user's turn ends", async () => {
    const { receiveEvent, store } = await takeFloor();
    await advanceTime(1000);
    receiveEvent({ type: 'playback.pending', turn: { ...turn, priority: 'normal', ageMs: 0 } });
    expect(listGateStates()).toEqual([false]);

    store.dispatch(toggleTalk());
    await advanceTime(500);

    expect(listGateStates()).toEqual([false, true]);
  });
});

describe('a confirmation', () => {
  it.each([
    ['delivered', 1],
    ['partial', 0],
    ['interrupted', 0],
  ])('after outcome "%s" is sent %d times', async (outcome, expectedCount) => {
    const { endPlayback } = await startPlayback();

    endPlayback(outcome);

    expect(listSentEvents('receipt.confirm')).toHaveLength(expectedCount);
  });

  it('is withheld if a phone call silenced part of the turn', async () => {
    const { emitAudioSessionEvent, endPlayback } = await startPlayback();

    emitAudioSessionEvent({ type: 'interruptionStarted' });
    emitAudioSessionEvent({ type: 'interruptionEnded' });
    endPlayback('delivered');

    expect(listSentEvents('receipt.confirm')).toEqual([]);
  });

  it('is repeated if the server still lists the turn as missed', async () => {
    const { endPlayback, receiveEvent, store } = await startPlayback();
    endPlayback('delivered');

    receiveEvent({ type: 'receipt.missed', turns: [turn] });

    expect(listSentEvents('receipt.confirm')).toHaveLength(2);
    expect(selectMissedTurns(store.getState(), roomId)).toEqual([]);
  });
});

describe('missed turns', () => {
  it.each([
    ['interrupted', [turn]],
    ['delivered', []],
  ])('after a replay with outcome "%s" are %j', async (outcome, expectedTurns) => {
    const { endPlayback, receiveEvent, store } = await startPlayback('replay');
    receiveEvent({ type: 'receipt.missed', turns: [turn] });

    endPlayback(outcome);

    expect(selectMissedTurns(store.getState(), roomId)).toEqual(expectedTurns);
  });

  it('are requested on joining', async () => {
    await createWalkieRuntime();

    expect(listSentEvents('receipt.sync')).toHaveLength(1);
  });

  it('are requested after a partial playback', async () => {
    const { endPlayback } = await startPlayback();

    endPlayback('partial');

    expect(listSentEvents('receipt.sync')).toHaveLength(1);
  });

  it('are requested when Replay is turned off', async () => {
    const { store } = await startPlayback();

    store.dispatch(roomsLoaded([{ ...testRoom, replayMinutes: 0 }]));

    expect(listSentEvents('receipt.sync')).toHaveLength(1);
  });
});

describe('a media connection that does not come up', () => {
  async function createBlockedRuntime() {
    const spy = jest.spyOn(FakePeerConnection.prototype, 'setRemoteDescription').mockReturnValue();
    const walkie = await createWalkieRuntime();
    await advanceTime(6000);
    return { ...walkie, unblockMedia: () => spy.mockRestore() };
  }

  it('is reported after 6 s, until a retry succeeds', async () => {
    const { store, unblockMedia } = await createBlockedRuntime();
    expect(selectTalkAvailability(store.getState(), roomId)).toBe('audioBlocked');

    unblockMedia();
    await advanceTime(4000);

    expect(selectTalkAvailability(store.getState(), roomId)).toBe('ready');
  });

  it('requests the missed turns when a turn ends', async () => {
    const { receiveEvent } = await createBlockedRuntime();
    FakeWebSocket.getLatest().sentEvents.length = 0;

    receiveEvent({ type: 'turn.end', ...turn });

    expect(listSentEvents('receipt.sync')).toHaveLength(1);
  });

  it('shows no speaker', async () => {
    const { receiveEvent, store } = await createBlockedRuntime();

    receiveEvent({ type: 'turn.granted', ...turn });

    expect(selectIncomingSpeaker(store.getState())).toBeUndefined();
  });
});

describe('a weak signal', () => {
  const getTitle = store => selectChannelNotice(store.getState(), roomId).title;

  it('is shown when the relay reports loss', async () => {
    const { receiveEvent, store } = await createWalkieRuntime();

    receiveEvent({ type: 'media.quality', isWeak: true });

    expect(getTitle(store)).toBe('Weak signal');
  });

  it.each([
    [[0, 1, 2, 2], 'Weak signal'],
    [[0, 1, 1, 2], 'Channel is free'],
    [[0, ...Array(12).fill(2)], 'Channel is free'],
  ])('with %j unanswered checks shows "%s"', async (unansweredCounts, expectedTitle) => {
    const { dependencies, store } = await createWalkieRuntime();
    const spy = jest.spyOn(dependencies.media, 'getCheckStatistics');

    for (const unansweredCount of unansweredCounts) {
      spy.mockResolvedValue({ unansweredCount, roundTripMs: 100 });
      await advanceTime(2500);
    }

    expect(getTitle(store)).toBe(expectedTitle);
  });
});

describe("a blocked user's turn", () => {
  async function grantBlockedTurn() {
    const { receiveEvent, store } = await createWalkieRuntime();
    store.dispatch(userBlocked(turn.speaker));
    receiveEvent({ type: 'turn.granted', ...turn });
    return store.getState();
  }

  it("takes none of the phone's audio", async () => {
    expect(selectHasTurn(await grantBlockedTurn())).toBe(false);
  });

  it('keeps the talk button busy', async () => {
    expect(selectTalkAvailability(await grantBlockedTurn(), roomId)).toBe('busy');
  });
});
