import { createWalkieRuntime, startTurn, TURN_LIMIT_MS } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testUser } from '../../../test/fixtures';
import { beginTouch, endTouch } from './talkThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
