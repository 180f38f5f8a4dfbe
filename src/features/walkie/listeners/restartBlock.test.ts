import { createWalkieRuntime, TURN_LIMIT_MS } from '../../../../test/createWalkieRuntime';
import { toggleTalk } from '../talkThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const tapButton = walkie => walkie.store.dispatch(toggleTalk());
const pressHeadset = walkie => walkie.emitSystemEvent({ type: 'transmissionStarted' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['a tap 1 s after the limit starts no turn', tapButton, 1000, 1],
  ['a headset press 1 s after the limit starts no turn', pressHeadset, 1000, 1],
  ['a tap 3 s after the limit starts a turn', tapButton, 3000, 2],
])('%s', async (_name, pressControl, delayMs, expectedRequestCount) => {
  const walkie = await createWalkieRuntime();
  pressControl(walkie);
  await advanceTime(TURN_LIMIT_MS + delayMs);

  pressControl(walkie);
  await advanceTime(3000);

  expect(walkie.floor.requestCount).toBe(expectedRequestCount);
});

it('starts no turn on a double tap that ends one', async () => {
  const walkie = await createWalkieRuntime();
  tapButton(walkie);
  await advanceTime(1000);

  tapButton(walkie);
  await advanceTime(150);
  tapButton(walkie);
  await advanceTime(1000);

  expect(walkie.floor.requestCount).toBe(1);
});
