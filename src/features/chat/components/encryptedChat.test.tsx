import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createEpoch,
  createPhone,
  createRoomKeys,
  createSealedMessage,
  encryptedRoom,
  flushListeners,
  maya,
  roomId,
  startEncryptedApp,
  theo,
  viewer,
} from '../../../../test/encryptedRoom';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { renderChatView } from '../../../../test/renderChatView';

jest.mock('@legendapp/list/react-native', () => require('../../../../test/FakeLegendList'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function renderChat(responses) {
  const app = await startEncryptedApp(responses);
  renderChatView(app.runtime, { room: encryptedRoom });
  await act(flushListeners);
  return app;
}

describe('the row for a new reader', () => {
  const THEO_ROW = 'Theo can read messages from here on.';

  async function createHistory(nextRoster, firstRoster = [viewer, maya]) {
    const epochs = [await createEpoch(1, firstRoster), await createEpoch(2, nextRoster)];
    const messages = epochs.map(epoch => createSealedMessage(epoch.epoch, viewer, epoch, 'Hello'));
    return { keys: createRoomKeys(epochs), messages };
  }

  test('appears once for each epoch', async () => {
    await renderChat(await createHistory([viewer, maya, theo]));

    expect(screen.getAllByText(/from here on/).map(row => row.props.children)).toEqual([
      'Maya can read messages from here on.',
      THEO_ROW,
    ]);
  });

  test('appears before its epoch has a message', async () => {
    const { keys, messages } = await createHistory([viewer, maya, theo]);

    await renderChat({ keys, messages: messages.slice(0, 1) });

    expect(screen.getByText(THEO_ROW)).toBeOnTheScreen();
  });

  test('stays after a restart, when the server no longer reports the reader', async () => {
    const { keys, messages } = await createHistory([viewer, maya, theo]);
    const { services } = await startEncryptedApp({ keys, messages });
    const laterKeys = { ...keys, members: keys.members.slice(0, 2), shares: [], recipients: [] };

    await renderChat({ keys: laterKeys, messages, services });

    expect(screen.getByText(THEO_ROW)).toBeOnTheScreen();
  });

  test('names a listener who gets the map key', async () => {
    await renderChat(await createHistory([viewer, theo], [viewer, { ...theo, hasMapKey: false }]));

    expect(screen.getByText('Theo can see the map from here on.')).toBeOnTheScreen();
  });

  test('shows every name after a tap', async () => {
    const phones = ['Ana', 'Ben', 'Cleo', 'Dev'].map(name => createPhone(name, name));
    await renderChat(await createHistory([viewer, maya, ...phones]));

    fireEvent.press(screen.getByText(/^Ana, Ben and 2 others/));

    expect(screen.getByText(/^Ana, Ben, Cleo and Dev/)).toBeOnTheScreen();
  });
});

describe('a message that waited for a member who then changed phone', () => {
  let app;

  // Theo read the first message on the earlier phone.
  beforeEach(async () => {
    const epoch = await createEpoch(1, [viewer, theo]);
    const keys = createRoomKeys([epoch], [viewer, maya, createPhone(theo.userId, 'Theo')]);
    const { userId, identityKey } = theo;
    app = await renderChat({
      keys: { ...keys, replacedKeys: [{ userId, identityKey, lastReadSequence: 1 }] },
      messages: [1, 2].map(number => createSealedMessage(number, viewer, epoch, `Gate ${number}`)),
    });
  });

  test('tells the sender', () => {
    expect(screen.getAllByText(/^Theo changed phone/)).toHaveLength(1);
  });

  test.each([
    ['that member', theo, 1],
    ['someone who joined later', maya, 0],
  ])('does not count as read by %s', (_description, { userId }, expectedReadCount) => {
    const readPositions = [{ userId, sequence: 2 }];

    act(() => FakeWebSocket.getLatest().receive({ type: 'chat.read', roomId, readPositions }));

    expect(screen.queryAllByLabelText(/, Read\./)).toHaveLength(expectedReadCount);
  });

  test('is queued once after two taps on "Send again"', async () => {
    const button = screen.getByRole('button', { name: 'Send again' });

    fireEvent.press(button);
    fireEvent.press(button);
    await act(flushListeners);

    expect(app.store.getState().outbox.messages).toMatchObject([{ body: 'Gate 2' }]);
  });

  test('is not offered a second time', async () => {
    fireEvent.press(screen.getByText('Send again'));
    await act(flushListeners);

    expect(screen.queryByText('Send again')).toBeNull();
  });
});
