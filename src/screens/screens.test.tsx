import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';

import { createTestRuntime } from '../../test/createTestRuntime';
import { createWalkieRuntime } from '../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import {
  advanceTime,
  createResponses,
  createdAt,
  findStringsOutsideText,
  message,
  otherUser,
  poll,
  pressButton,
  renderRoute,
  roomId,
} from '../../test/renderRoute';
import { RequestError } from '../api/errors';
import { getEventAction } from '../api/serverEvents';
import { App } from '../app/App';
import { callAnswered, joinDenied } from '../features/base/mediaSession/mediaSessionSlice';
import { roomsLoaded } from '../features/base/rooms/roomsSlice';
import { toastShown } from '../features/base/toast/toastSlice';
import { routeRequested } from '../navigation/navigationSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['Live', 'walkie', 'Stop listening'],
  ['Live', 'podium', 'Not started yet'],
  ['Live', 'conference', 'Start call'],
  ['Chat', 'walkie', message.body],
  ['Map', 'walkie', 'Share location'],
  ['Engage', 'walkie', poll.question],
])('renders the %s tab of a %s room', async (tab, mode, expectedText) => {
  await renderRoute({ name: 'Room', params: { roomId, screen: tab } }, mode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

it.each([
  ['Home', { screen: 'Settings' }, 'Airtime today'],
  ['CreateRoom', undefined, 'Create room'],
  ['RadioCheck', undefined, 'Start the check to test it'],
  ['TalkButton', undefined, 'Bluetooth button'],
  ['Usage', undefined, /^Your storage is full/],
  ['RoomInfo', { roomId }, otherUser.displayName],
])('renders the %s screen', async (name, params, expectedText) => {
  await renderRoute({ name, params });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(findStringsOutsideText(screen.toJSON())).toEqual([]);
});

it('selects the mode that led to Plans once the plan includes it', async () => {
  const user = { ...testUser, tier: 'pro', limits: { ...testUser.limits, maxListeners: 500 } };
  await renderRoute({ name: 'CreateRoom' });
  const podiumCard = screen.getByLabelText(/^Broadcast/);
  fireEvent.press(podiumCard);

  act(() => FakeWebSocket.getLatest().receive({ type: 'user.updated', user }));
  await advanceTime();

  expect(podiumCard).toBeChecked();
});

it.each([
  ['a granted plan', null, 0],
  ['a store subscription', { store: 'app_store', tier: 'pro' }, 1],
])(
  'offers Manage subscription on Delete account only if needed: %s',
  async (_name, subscription, expectedCount) => {
    const runtime = await createTestRuntime({}, { 'GET /billing': { plans: [], subscription } });
    FakeWebSocket.getLatest().receive({ type: 'user.updated', user: { ...testUser, tier: 'pro' } });
    runtime.store.dispatch(routeRequested({ name: 'DeleteAccount' }));

    render(<App {...runtime} />);
    await advanceTime();
    await advanceTime();

    expect(screen.getByText('Delete my account')).toBeOnTheScreen();
    expect(screen.queryAllByText('Manage subscription')).toHaveLength(expectedCount);
  },
);

describe('New room', () => {
  it('shows its settings only after More options', async () => {
    await renderRoute({ name: 'CreateRoom' });
    expect(screen.queryByText('End-to-end encryption')).toBeNull();

    fireEvent.press(screen.getByText('More options'));
    await advanceTime();

    expect(screen.getByText('End-to-end encryption')).toBeOnTheScreen();
  });

  it('creates a hidden room if More options stays closed', async () => {
    const { dependencies } = await renderRoute({ name: 'CreateRoom' });
    fireEvent.changeText(screen.getByLabelText('Room name'), 'Road Trip');

    fireEvent.press(screen.getByText('Create room'));
    await advanceTime();

    expect(dependencies.http.request.mock.lastCall[0].data).toMatchObject({ hidden: true });
  });

  it('clears the refusal of a name when the name is edited', async () => {
    const { dependencies } = await renderRoute({ name: 'CreateRoom' });
    dependencies.http.request.mockRejectedValueOnce(new RequestError('name_not_allowed', ''));
    fireEvent.changeText(screen.getByLabelText('Room name'), 'Refused');
    fireEvent.press(screen.getByText('Create room'));
    await advanceTime();
    expect(screen.getByText(/^That name can’t appear/)).toBeOnTheScreen();

    fireEvent.changeText(screen.getByLabelText('Room name'), 'Road Trip');
    await advanceTime();

    expect(screen.queryByText(/^That name can’t appear/)).toBeNull();
  });
});

it.each([
  ['Medics', 'M'],
  ['north gate #2', 'N2'],
])('marks the walkie room "%s" with %s', async (name, expectedInitials) => {
  await renderRoute({ name: 'Home' }, 'walkie', { name, icon: null });

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('replaces Send with a disabled button in an audible room', async () => {
  await renderRoute({ name: 'Room', params: { roomId } });
  fireEvent.press(screen.getByText('Chat'));
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Record a voice message' })).toBeDisabled();
});

it('discloses a recording and AI before a typed code joins the room', async () => {
  await renderRoute({ name: 'JoinRoom' });
  fireEvent.changeText(screen.getByLabelText('Invite link or code'), 'abcde-23456');

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();
  await advanceTime();

  expect(screen.getByText('Being recorded')).toBeOnTheScreen();
  expect(screen.getByText(/^AI features are on/)).toBeOnTheScreen();
});

it('opens the invite link that starts a second Android activity', async () => {
  const runtime = await createTestRuntime({}, createResponses('walkie'));
  const { unmount } = render(<App {...runtime} />);
  await advanceTime();
  unmount();
  Linking.getInitialURL.mockResolvedValueOnce('https://squelch.app/join/ABCDE23456');

  render(<App {...runtime} />);
  await advanceTime();
  await advanceTime();

  expect(screen.getByText('Being recorded')).toBeOnTheScreen();
});

it('keeps a talk button on the Chat tab while the user types', async () => {
  await renderRoute({ name: 'Room', params: { roomId } });
  fireEvent.press(screen.getByText('Chat'));
  await advanceTime();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

  expect(screen.getByHintText(/start talking/)).toBeOnTheScreen();
});

it("opens a member's menu from the Talk tab", async () => {
  await renderRoute({ name: 'Room', params: { roomId } });

  fireEvent.press(screen.getByLabelText('Sam, away'));
  await advanceTime();

  expect(screen.getByText('Block')).toBeOnTheScreen();
});

describe('with an audible walkie room', () => {
  async function renderAfterActions(...actions) {
    const walkie = await createWalkieRuntime();
    actions.forEach(action => walkie.store.dispatch(action));
    await jest.advanceTimersByTimeAsync(300);
    render(<App {...walkie} />);
    await advanceTime();
  }

  it.each([
    [true, 'Play 1 missed'],
    [false, 'Show 1 missed'],
  ])('offers a missed turn with isReplayable %s on the Rooms list', async (isReplayable, label) => {
    const turns = [{ turnId: 'turn-1', speaker: otherUser, startedAt: createdAt, isReplayable }];

    await renderAfterActions(getEventAction('receipt.missed')({ roomId, turns }));

    expect(screen.getByLabelText(label)).toBeVisible();
  });

  it('leaves the missed turns out of the talk bar on their Replay screen', async () => {
    const turns = [{ turnId: 'turn-1', speaker: otherUser, startedAt: createdAt }];

    await renderAfterActions(
      getEventAction('receipt.missed')({ roomId, turns }),
      routeRequested({ name: 'Replay', params: { roomId } }),
    );

    expect(screen.getByText('1 missed turn')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Show 1 missed' })).toBeNull();
  });

  it('warns in the invite sheet that the room is full', async () => {
    await renderAfterActions(
      roomsLoaded([{ ...testRoom, memberCount: 15, maxMembers: 15 }]),
      routeRequested({ name: 'Room', params: { roomId } }),
    );

    fireEvent.press(screen.getByLabelText('Invite people'));
    await advanceTime();

    expect(screen.getByText(/^This room is full/)).toBeOnTheScreen();
  });
});

it('says that the call has ended after Join on a stale notification', async () => {
  const { store } = await renderRoute({ name: 'Room', params: { roomId } }, 'conference');
  act(() => void store.dispatch(callAnswered(roomId)));
  await advanceTime();

  act(() => void store.dispatch(joinDenied({ roomId, code: 'call_ended' })));
  await advanceTime();

  expect(screen.getByText('The call has ended')).toBeOnTheScreen();
});

describe('a toast that precedes a sheet', () => {
  async function showToastAndSheet() {
    const { store } = await renderRoute({ name: 'Room', params: { roomId, screen: 'Engage' } });
    act(() => void store.dispatch(toastShown('Saved')));
    await pressButton('Room menu');
  }

  it('moves above the sheet', async () => {
    await showToastAndSheet();

    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
    expect(screen.getAllByText('Saved')).toHaveLength(1);
  });

  it('leaves 4 s after it first appeared', async () => {
    await showToastAndSheet();

    await act(() => jest.advanceTimersByTimeAsync(2500));
    await act(() => jest.advanceTimersByTimeAsync(200));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('the first-run name screen', () => {
  async function renderNameScreen() {
    await renderRoute({ name: 'Home' }, 'walkie', {}, { 'DELETE /auth/session': null });
    const user = { ...testUser, displayName: '' };
    act(() => FakeWebSocket.getLatest().receive({ type: 'user.updated', user }));
    await advanceTime();
  }

  it('refuses a name of invisible characters', async () => {
    await renderNameScreen();
    fireEvent.changeText(screen.getByLabelText('Your name'), '\u200b\u3164');

    await pressButton('Continue');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });

  it('leads back to sign-in', async () => {
    await renderNameScreen();

    await pressButton('Back to sign-in');

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });
});

it('warns of an event that starts in the past', async () => {
  await renderRoute({ name: 'EventEditor', params: { roomId } });

  fireEvent.changeText(screen.getByLabelText('Start date'), '2020-01-01');
  await advanceTime();
  fireEvent.changeText(screen.getByLabelText('End date'), '2100-01-01');
  await advanceTime();

  expect(screen.getByText(/^That start was \d+ years ago/)).toBeOnTheScreen();
});
