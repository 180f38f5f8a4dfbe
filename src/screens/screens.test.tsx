import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking, Modal, TextInput } from 'react-native';

import { createTestRuntime, mockService } from '../../test/createTestRuntime';
import { createWalkieRuntime } from '../../test/createWalkieRuntime';
import { FakePeerConnection } from '../../test/FakePeerConnection';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import { RequestError } from '../api/errors';
import { getEventAction } from '../api/serverEvents';
import { App } from '../app/App';
import {
  callAnswered,
  joinDenied,
  listeningStopped,
} from '../features/base/mediaSession/mediaSessionSlice';
import { roomsLoaded } from '../features/base/rooms/roomsSlice';
import { toastShown } from '../features/base/toast/toastSlice';
import { routeRequested } from '../navigation/navigationSlice';

const roomId = testRoom.id;
const createdAt = '2027-01-02T09:00:00.000Z';
const otherUser = { id: 'user-2', displayName: 'Sam', avatarUrl: null };

const message = {
  id: 'message-1',
  clientMessageId: 'client-1',
  roomId,
  sequence: 1,
  authorId: otherUser.id,
  author: otherUser,
  body: 'Doors open at six',
  attachments: [],
  mentions: [],
  mentionNames: [],
  reactions: [{ emoji: '👍', count: 2 }],
  createdAt,
};
const poll = {
  id: 'poll-1',
  roomId,
  question: 'Break now?',
  options: ['Yes', 'No'],
  tallies: [0, 0],
  voteCount: 0,
  ownOptionIndex: null,
  createdAt,
};
const question = {
  id: 'question-1',
  roomId,
  authorId: otherUser.id,
  author: otherUser,
  text: 'Parking?',
  upvoteCount: 0,
  createdAt,
};
const pin = { id: 'pin-1', creatorId: otherUser.id, label: 'Gate B', lat: 43.77, lng: 11.25 };

const createPage = items => ({ items, nextCursor: null });
const dateTimePicker = {
  Input: ({ label, onChange }) => (
    <TextInput aria-label={label} onChangeText={text => onChange(new Date(text))} />
  ),
};

function createResponses(mode, roomFields) {
  return {
    'GET /invites/ABCDE23456': { ...testRoom, recordingStartedAt: createdAt, usesAi: true },
    'GET /me/usage': {
      storageBytes: { used: 1024 ** 3, limit: 1024 ** 3 },
      ownedRooms: { used: 100, limit: 100 },
      joinedRooms: { used: 101, limit: 500 },
      largestMessages: [
        { ...message, sizeBytes: 9, attachments: [{ name: 'plan.pdf', mime: 'application/pdf' }] },
      ],
    },
    'GET /rooms': createPage([{ ...testRoom, mode, ...roomFields }]),
    [`GET /rooms/${roomId}/members`]: createPage(
      [testUser, otherUser].map(user => ({ ...testRoom.membership, userId: user.id, user })),
    ),
    [`GET /rooms/${roomId}/polls`]: createPage([poll]),
    [`GET /rooms/${roomId}/map`]: { locations: [], pins: [pin], site: { plan: null, points: [] } },
    [`GET /rooms/${roomId}/chat`]: {
      eventId: 1,
      snapshotStartSequence: 0,
      messages: [message],
      removals: [],
      lastReadSequence: 0,
      readPositions: [],
    },
  };
}

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(50));

/** Jest computes no layout, and lists, the map and the talk button render only once measured. */
function emitLayoutEvents() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  screen.root
    .findAll(node => typeof node.type === 'string' && node.props.onLayout)
    .forEach(node => fireEvent(node, 'layout', { nativeEvent }));
}

/** The browser preview draws a string outside <Text>, but a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findStringsOutsideText);
}

async function renderRoute(route, mode = 'walkie', roomFields = {}, extraResponses = {}) {
  const webRtc = mockService({ createPeerConnection: () => new FakePeerConnection() });
  const webView = { BundledPage: () => null };
  const responses = { ...createResponses(mode, roomFields), ...extraResponses };
  const runtime = await createTestRuntime({ dateTimePicker, webRtc, webView }, responses);
  await advanceTime();
  runtime.store.dispatch(routeRequested(route));
  render(<App {...runtime} />);
  await advanceTime();
  emitLayoutEvents();
  await advanceTime();
  return { ...runtime, responses };
}

/** Also waits for a sheet to close, and for the next one to open. */
async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
}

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

describe('the stage', () => {
  const hostFields = {
    permissions: ['view', 'speak', 'present', 'controlBroadcast'],
    sendStates: ['live'],
  };
  const file = { url: '/media/document-1', name: 'Plan.pdf' };
  const document = { id: 'document-1', file, pageCount: 12, pageIndex: 0, strokes: [] };

  async function renderStage({ role = 'host', ...roomFields }) {
    const { dependencies, store } = await renderRoute(
      { name: 'Room', params: { roomId } },
      'podium',
      {
        state: 'live',
        membership: { ...testRoom.membership, role },
        ...roomFields,
      },
    );
    async function dispatch(action) {
      act(() => void store.dispatch(action));
      await advanceTime();
    }
    const receiveEvent = event => dispatch(getEventAction(event.type)({ roomId, ...event }));
    const listUrls = () => dependencies.http.request.mock.calls.map(([{ url }]) => url);
    return { dispatch, receiveEvent, listUrls };
  }

  it('does not return to the opening splash after the user stops listening', async () => {
    const { dispatch } = await renderStage({ role: 'listener', permissions: ['view'] });

    await dispatch(listeningStopped());

    expect(screen.getByLabelText('Live now')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Opening screen')).toBeNull();
  });

  it('offers Go live to a host who is not in its audio', async () => {
    const { dispatch } = await renderStage({ ...hostFields, state: 'idle' });

    await dispatch(listeningStopped());

    expect(screen.getByLabelText('Go live')).toBeOnTheScreen();
  });

  it('gives a guest the microphone, but no control of the document', async () => {
    const { receiveEvent } = await renderStage({ role: 'guest', permissions: ['view', 'speak'] });

    await receiveEvent({ type: 'doc.state', document });

    expect(screen.getByLabelText('Unmute')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Document options|Next page|Share your screen/)).toBeNull();
  });

  it('offers an invite in the room menu while live', async () => {
    await renderStage({ ...hostFields, permissions: [...hostFields.permissions, 'invite'] });

    await pressButton('Room menu');
    await pressButton('Invite people');

    expect(screen.getByText('Show the code, or share the link.')).toBeOnTheScreen();
  });

  it('offers Unmute in full screen', async () => {
    const { receiveEvent } = await renderStage(hostFields);
    await receiveEvent({ type: 'doc.state', document });

    fireEvent.press(screen.getByLabelText('Full screen'));
    await advanceTime();

    expect(screen.queryByLabelText('End')).toBeNull();
    expect(screen.getByLabelText('Unmute')).toBeEnabled();
  });

  describe('in a large audience', () => {
    const listenerFields = { role: 'listener', permissions: ['view'], memberCount: 101 };
    const expectedUrls = [`/rooms/${roomId}/recordings`, `/rooms/${roomId}/events`];

    it('requests the latest recording and the next event', async () => {
      const { listUrls } = await renderStage({ ...listenerFields, state: 'idle' });

      expect(listUrls()).toEqual(expect.arrayContaining(expectedUrls));
    });

    it('delays those requests when the broadcast ends', async () => {
      const { random: getRandom } = Math;
      // A constant would make the generated ids collide.
      const random = jest.spyOn(Math, 'random').mockImplementation(() => 0.5 + getRandom() / 2);
      const { listUrls, receiveEvent } = await renderStage(listenerFields);
      random.mockRestore();

      await receiveEvent({ type: 'stage.changed', state: 'ended', splash: null });
      expect(listUrls()).not.toContain(expectedUrls[0]);

      await act(() => jest.advanceTimersByTimeAsync(404));
      await advanceTime();
      expect(listUrls()).toEqual(expect.arrayContaining(expectedUrls));
    });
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

describe('for a host', () => {
  const permissions = [...testRoom.permissions, 'moderate', 'editRoom', 'manageInvites'];
  const membersRequest = `GET /rooms/${roomId}/members`;
  const ban = expect.objectContaining({ data: { action: 'ban', targetId: otherUser.id } });

  async function renderAsHost(name, params, extraResponses) {
    const { dependencies, responses } = await renderRoute(
      { name, params: { roomId, ...params } },
      'conference',
      { ownerId: testUser.id, permissions },
      extraResponses,
    );
    return { request: dependencies.http.request, responses };
  }

  it('admits the only waiting person from the room itself', async () => {
    const member = { ...testRoom.membership, userId: otherUser.id, user: otherUser };
    const { request } = await renderAsHost(
      'Room',
      { screen: 'Engage' },
      { [membersRequest]: createPage([{ ...member, status: 'waiting' }]) },
    );

    await pressButton('Admit');

    expect(request).toHaveBeenCalledWith(
      expect.objectContaining({ data: { action: 'admit', targetId: otherUser.id } }),
    );
  });

  it('lists several waiting people before admitting any', async () => {
    await renderAsHost('Room', { screen: 'Engage' });

    await pressButton('See who');

    expect(screen.getByText('Waiting · 2')).toBeOnTheScreen();
  });

  it('does not offer to find a broadcast’s listener on the map', async () => {
    const member = { ...testRoom.membership, userId: otherUser.id, user: otherUser };
    await renderRoute(
      { name: 'RoomInfo', params: { roomId } },
      'podium',
      { ownerId: testUser.id, permissions },
      { [membersRequest]: createPage([{ ...member, role: 'listener' }]) },
    );

    await pressButton(/Sam/);

    expect(screen.getByText('Alert')).toBeOnTheScreen();
    expect(screen.queryByText('Show on map')).toBeNull();
  });

  it('bans a waiting person', async () => {
    const { request } = await renderAsHost('HostTools');

    await pressButton('Deny Sam');
    await pressButton(/^Ban from room/);

    expect(request).toHaveBeenCalledWith(ban);
  });

  it('bans the author of a message who has left', async () => {
    const { request } = await renderAsHost(
      'Room',
      { screen: 'Chat' },
      { [membersRequest]: createPage([]) },
    );
    fireEvent(screen.getByText(message.body), 'longPress');
    await advanceTime();

    await pressButton('Ban Sam');
    await pressButton('Ban');

    expect(request).toHaveBeenCalledWith(ban);
  });

  it('offers Ban in the sheet of a person who has left', async () => {
    await renderAsHost(
      'Room',
      { screen: 'Engage', params: { section: 'questions' } },
      {
        [membersRequest]: createPage([]),
        [`GET /rooms/${roomId}/questions`]: createPage([question]),
      },
    );

    await pressButton('Contact Sam');

    expect(screen.getByText('Ban from room')).toBeOnTheScreen();
  });

  it('offers to disconnect the listeners who block a change of mode', async () => {
    const { request } = await renderAsHost('EditRoom');
    fireEvent.press(screen.getByLabelText(/^Walkie/));
    request.mockRejectedValueOnce(new RequestError('room_in_use', ''));

    await pressButton('Save changes');
    await pressButton('Disconnect and save');

    expect(request.mock.lastCall[0].data).toMatchObject({
      mode: 'walkie',
      disconnectListeners: true,
    });
  });

  it('counts a use of the invite whose sheet is open', async () => {
    const invitesRequest = `GET /rooms/${roomId}/invites`;
    const invite = {
      id: 'invite-1',
      code: 'ABCDE23456',
      url: 'https://squelch.app/join/ABCDE23456',
      uses: 0,
      maxUses: 1,
      expiresAt: null,
    };
    const { responses } = await renderAsHost(
      'HostTools',
      { tab: 'invites' },
      {
        [invitesRequest]: createPage([invite]),
        // RTK Query refetches only once no request is pending.
        [`GET /rooms/${roomId}/reports`]: createPage([]),
        'GET /me/invites': createPage([]),
        'GET /me': testUser,
        'PUT /me/identity-key': null,
      },
    );
    await pressButton(/^ABCDE/);

    responses[invitesRequest] = createPage([{ ...invite, uses: 1 }]);
    act(() =>
      FakeWebSocket.getLatest().receive({ type: 'members.changed', roomId, memberCount: 3 }),
    );
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Used up' })).toBeOnTheScreen();
  });
});

describe("a person's sheet", () => {
  const event = {
    id: 'event-1',
    roomId,
    title: 'Soundcheck',
    startsAt: '2100-01-01T10:00:00Z',
    endsAt: '2100-01-01T11:00:00Z',
    rsvpCounts: { yes: 1, maybe: 0, no: 0 },
    attendeePreview: [],
  };
  const entries = [{ user: otherUser, rank: 1, score: 1, totalAnsweredMs: 900 }];
  const responses = {
    [`GET /rooms/${roomId}/leaderboard`]: { entries, quizCount: 1 },
    [`GET /rooms/${roomId}/questions`]: createPage([question]),
    [`GET /rooms/${roomId}/events`]: createPage([event]),
    [`GET /rooms/${roomId}/events/${event.id}/rsvps`]: createPage([
      { user: otherUser, answer: 'yes' },
    ]),
    [`GET /rooms/${roomId}/messages/${message.id}/reactions`]: createPage([
      { user: otherUser, emoji: '👍' },
    ]),
  };

  it.each([
    ['polls', [/^Rank 1, Sam/]],
    ['questions', ['Contact Sam']],
    ['events', ['1 going', /Sam/]],
  ])('opens from the %s of Engage', async (section, buttonNames) => {
    const params = { roomId, screen: 'Engage', params: { section } };
    await renderRoute({ name: 'Room', params }, 'walkie', {}, responses);

    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(screen.getByText('Show on map')).toBeOnTheScreen();
  });

  it('opens from the reactions of a message', async () => {
    await renderRoute(
      { name: 'Room', params: { roomId, screen: 'Chat' } },
      'walkie',
      {},
      responses,
    );
    fireEvent(screen.getByText(message.body), 'longPress');
    await advanceTime();
    await pressButton('Reactions');

    await pressButton('Sam');

    expect(screen.getByText('Show on map')).toBeOnTheScreen();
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
