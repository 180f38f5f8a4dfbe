import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { App } from '../../app/App';
import { preferencesChanged } from '../base/preferences/preferencesSlice';

const { ACTIVE, BEGAN, END, FAILED, UNDETERMINED } = State;
const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(100));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe("the Rooms list's talk button", () => {
  it.each([
    ['ignores a swipe', false, 'talk-hold', [BEGAN, FAILED], 0],
    ['ignores a hands-free swipe', true, 'talk-tap', [BEGAN, FAILED], 0],
    ['starts a turn on a hold', false, 'talk-hold', [BEGAN, ACTIVE], 1],
    ['starts a turn on a hands-free tap', true, 'talk-tap', [BEGAN, ACTIVE, END], 1],
  ])('%s', async (_name, isHandsFree, gestureId, states, expectedRequestCount) => {
    const walkie = await createWalkieRuntime();
    walkie.store.dispatch(preferencesChanged({ isHandsFree }));
    render(<App {...walkie} />);
    await advanceTime();
    const { handlerTag } = getByGestureTestId(gestureId);

    for (const [index, state] of states.entries()) {
      const event = { handlerTag, state, oldState: states[index - 1] ?? UNDETERMINED };
      act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
      await advanceTime();
    }

    expect(walkie.floor.requestCount).toBe(expectedRequestCount);
  });
});
