import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import {
  advanceTime,
  createPage,
  message,
  otherUser,
  pressButton,
  question,
  renderRoute,
  roomId,
} from '../../test/renderRoute';
import { RequestError } from '../api/errors';
import { getEventAction } from '../api/serverEvents';
import { listeningStopped } from '../features/base/mediaSession/mediaSessionSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
    expect(screen.queryByLabelText(/PDF options|Next page|Share your screen/)).toBeNull();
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
