import { act, renderHook } from '@testing-library/react-native';

import { createTestRuntime, mockService } from '../../../../test/createTestRuntime';
import { testRoom } from '../../../../test/fixtures';
import { AppProviders } from '../../../app/AppProviders';
import { RoomContext } from '../../base/rooms/RoomContext';
import { useSplashFile } from './useSplashFile';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['a failed upload', 1],
  ['an oversized file', 2 ** 30],
])('deletes the picker’s copy of %s', async (_description, sizeBytes) => {
  const file = { uri: 'file:///tmp/theme.mp3', name: 'theme.mp3', mime: 'audio/mpeg', sizeBytes };
  const fileUi = mockService();
  const runtime = await createTestRuntime({ fileUi });
  const wrapper = ({ children }) => (
    <AppProviders {...runtime}>
      <RoomContext value={testRoom}>{children}</RoomContext>
    </AppProviders>
  );
  const { result } = renderHook(() => useSplashFile('splashMusicUrl', async () => [file]), {
    wrapper,
  });

  await act(() => result.current.replaceFile());

  expect(fileUi.deletePickedCopy).toHaveBeenCalledWith(file);
});
