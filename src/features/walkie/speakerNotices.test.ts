import { createWalkieRuntime, startTurn } from '../../../test/createWalkieRuntime';
import { testUser } from '../../../test/fixtures';
import { toastShown } from '../base/toast/toastSlice';
import { beginTouch, endTouch } from './talkThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
