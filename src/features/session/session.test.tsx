import { act, render, screen } from '@testing-library/react-native';

import { createMemoryStorage, createTestRuntime } from '../../../test/createTestRuntime';
import { testRoom } from '../../../test/fixtures';
import { App } from '../../app/App';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { signOut } from './sessionThunks';

const RESPONSES = {
  'GET /rooms': { items: [testRoom], nextCursor: null },
  'DELETE /auth/session': '',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitForPersistence = () => act(() => jest.advanceTimersByTimeAsync(500));

it('shows the stored rooms after a restart, before the server answers', async () => {
  const { dependencies } = await createTestRuntime({}, RESPONSES);
  await waitForPersistence();

  render(<App {...await createTestRuntime({ storage: dependencies.services.storage })} />);

  expect(await screen.findByText(testRoom.name)).toBeVisible();
});

it('ignores a token that the keychain kept through a reinstall', async () => {
  render(<App {...await createTestRuntime({ storage: createMemoryStorage() })} />);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeVisible();
});

it('removes the token and the stored rooms on sign-out', async () => {
  const { store, dependencies } = await createTestRuntime({}, RESPONSES);
  await waitForPersistence();

  await store.dispatch(signOut());
  await waitForPersistence();

  expect(await dependencies.services.secureStorage.getItem('sessionToken')).toBeNull();
  expect(await dependencies.services.storage.getItem('v1:rooms')).not.toContain(testRoom.name);
});

it("keeps the phone's preferences on sign-out", async () => {
  const { store } = await createTestRuntime({}, RESPONSES);
  store.dispatch(preferencesChanged({ appearance: 'dark' }));

  await store.dispatch(signOut());

  expect(store.getState().preferences.appearance).toBe('dark');
});
