import { AppState } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';

import { createNativeEvent } from '../../../test/createNativeEvent';
import { androidScreenCapture } from './android/androidScreenCapture';
import {
  COUNTDOWN_TIMEOUT_MS,
  createIosScreenCapture,
  PICKER_TIMEOUT_MS,
} from './ios/createIosScreenCapture';

jest.mock('react-native-webrtc', () => ({ mediaDevices: { getDisplayMedia: jest.fn() } }));
jest.useFakeTimers();

const stream = { release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  mediaDevices.getDisplayMedia.mockResolvedValue(stream);
});

describe('Android', () => {
  test('a declined prompt resolves with null', async () => {
    mediaDevices.getDisplayMedia.mockRejectedValue({ message: 'NotAllowedError' });

    await expect(androidScreenCapture.start()).resolves.toBeNull();
  });

  test('a failed projection service rejects', async () => {
    mediaDevices.getDisplayMedia.mockRejectedValue({ message: 'AbortError' });

    await expect(androidScreenCapture.start()).rejects.toEqual({ message: 'AbortError' });
  });
});

describe('iOS', () => {
  const nativeModule = {
    showPicker: async () => {},
    stopBroadcast: jest.fn(),
    onBroadcastStart: createNativeEvent(),
  };
  const screenCapture = createIosScreenCapture(nativeModule);
  const closePicker = () => AppState.addEventListener.mock.lastCall[1]('active');

  test('captures when the countdown ends after the picker has closed', async () => {
    const result = screenCapture.start();

    closePicker();
    await jest.advanceTimersByTimeAsync(3000);
    nativeModule.onBroadcastStart.emit();

    await expect(result).resolves.toBe(stream);
  });

  test('a dismissed picker opens no capture', async () => {
    const result = screenCapture.start();

    closePicker();
    await jest.advanceTimersByTimeAsync(COUNTDOWN_TIMEOUT_MS);

    await expect(result).resolves.toBeNull();
    expect(mediaDevices.getDisplayMedia).not.toHaveBeenCalled();
  });

  test('an unanswered picker times out', async () => {
    const result = screenCapture.start();

    await jest.advanceTimersByTimeAsync(PICKER_TIMEOUT_MS);

    await expect(result).resolves.toBeNull();
  });

  test('stop ends the broadcast as well as the stream', () => {
    screenCapture.stop(stream);

    expect(nativeModule.stopBroadcast).toHaveBeenCalled();
    expect(stream.release).toHaveBeenCalled();
  });
});
