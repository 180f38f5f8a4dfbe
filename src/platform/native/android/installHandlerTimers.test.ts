import { createNativeEvent } from '../../../../test/createNativeEvent';
import { installHandlerTimers } from './installHandlerTimers';

const originalTimers = { setTimeout, clearTimeout };
const clearFrameTimer = jest.fn();
let nativeModule;

beforeEach(() => {
  nativeModule = { startTimer: jest.fn(), cancelTimer: jest.fn(), onTimeout: createNativeEvent() };
  globalThis.clearTimeout = clearFrameTimer;
  installHandlerTimers(nativeModule);
});
afterEach(() => Object.assign(globalThis, originalTimers));

test('runs a callback with its arguments when its native timer fires', () => {
  const callback = jest.fn();
  const timerId = setTimeout(callback, 120, 'argument');

  nativeModule.onTimeout.emit({ timerId });

  expect(nativeModule.startTimer.mock.calls).toEqual([[timerId, 120]]);
  expect(callback.mock.calls).toEqual([['argument']]);
});

test('ignores a timeout that was emitted before its cancellation arrived', () => {
  const callback = jest.fn();
  const timerId = setTimeout(callback, 120);

  clearTimeout(timerId);
  nativeModule.onTimeout.emit({ timerId });

  expect(nativeModule.cancelTimer).toHaveBeenCalledWith(timerId);
  expect(callback).not.toHaveBeenCalled();
});

test('cancels a timer that React Native started before the installation', () => {
  clearTimeout(7);

  expect(clearFrameTimer).toHaveBeenCalledWith(7);
});
