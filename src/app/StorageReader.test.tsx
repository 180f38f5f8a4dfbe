import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMemoryStorage, createUnstartedRuntime } from '../../test/createTestRuntime';
import { testRoom } from '../../test/fixtures';
import firstRelease from '../../test/storedData/1.0.json';
import { selectDraft } from '../features/chat/draftsSlice';
import { App } from './App';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitForRetries = () => act(() => jest.advanceTimersByTimeAsync(5000));

/** Launches with a draft and an unsent message. Reading `failingKey` fails `failureCount` times. */
function launchApp(failingKey, failureCount) {
  const fault = { remainingCount: failureCount };
  function createFailingStorage(entries) {
    const storage = createMemoryStorage(entries);
    const getItem = key =>
      key === failingKey && fault.remainingCount-- > 0
        ? Promise.reject(new Error('The device is locked'))
        : storage.getItem(key);
    return { ...storage, getItem };
  }
  const runtime = createUnstartedRuntime({
    storage: createFailingStorage(firstRelease.storage),
    secureStorage: createFailingStorage(firstRelease.keychain),
  });
  return { runtime, store: runtime.store, fault };
}

it.each(['storageKey', 'sessionToken', 'v1:outbox', 'v1:account'])(
  'loses nothing when one read of %s fails',
  async failingKey => {
    const { store } = launchApp(failingKey, 1);

    await waitForRetries();

    expect(store.getState()).toMatchObject({
      session: { status: 'signedIn' },
      outbox: { messages: [{ body: 'On my way' }] },
      drafts: { byRoomId: { [testRoom.id]: { text: 'Meet at' } } },
    });
  },
);

describe('a keychain that stays unreadable', () => {
  it('opens the draft once it can be read', async () => {
    const { store, fault } = launchApp('storageKey', Infinity);
    await waitForRetries();

    fault.remainingCount = 0;
    await waitForRetries();

    expect(selectDraft(store.getState(), testRoom.id).text).toBe('Meet at');
  });

  it('lets the user continue without its content', async () => {
    const { runtime, store } = launchApp('storageKey', Infinity);
    render(<App {...runtime} />);
    await waitForRetries();

    fireEvent.press(screen.getByText('Continue without it'));
    fireEvent.press(await screen.findByText('Delete and continue'));
    await waitForRetries();
    await waitForRetries();

    expect(store.getState().session.status).toBe('signedIn');
  });
});
