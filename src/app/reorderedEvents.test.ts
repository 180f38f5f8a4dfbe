import { createTestRuntime } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom } from '../../test/fixtures';
import { api } from '../api/generated';

const roomId = testRoom.id;
const id = 'item-1';
const EMPTY_PAGE = { items: [], nextCursor: null };
const RESPONSES = {
  [`GET /rooms/${roomId}/polls`]: EMPTY_PAGE,
  [`GET /rooms/${roomId}/questions`]: { ...EMPTY_PAGE, upvotedIds: [] },
  [`GET /rooms/${roomId}/map`]: { locations: [], pins: [] },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  {
    name: 'poll',
    query: ['polls', roomId],
    createUpdate: voteCount => ({
      type: 'poll.updated',
      polls: [{ id, roomId, voteCount }],
      deletedIds: [],
    }),
    deletion: { type: 'poll.updated', polls: [], deletedIds: [id] },
    listValues: data => data.pages[0].items.map(poll => poll.voteCount),
  },
  {
    name: 'question',
    query: ['questions', { roomId, sort: 'votes' }],
    createUpdate: upvoteCount => ({
      type: 'qa.updated',
      questions: [{ id, upvoteCount }],
      deletedIds: [],
    }),
    deletion: { type: 'qa.updated', questions: [], deletedIds: [id] },
    listValues: data => data.pages[0].items.map(question => question.upvoteCount),
  },
  {
    name: 'position',
    query: ['getRoomMap', { roomId }],
    createUpdate: lat => ({ type: 'loc.updated', location: { roomId, userId: id, lat } }),
    deletion: { type: 'loc.removed', userId: id },
    listValues: data => data.locations.map(location => location.lat),
  },
])('a $name', ({ query: [endpointName, queryArgument], createUpdate, deletion, listValues }) => {
  async function listValuesAfter(...events) {
    const { store } = await createTestRuntime({}, RESPONSES);
    const endpoint = api.endpoints[endpointName];
    await store.dispatch(endpoint.initiate(queryArgument));
    events.forEach(event => FakeWebSocket.getLatest().receive({ roomId, ...event }));
    await jest.advanceTimersByTimeAsync(0);
    return listValues(endpoint.select(queryArgument)(store.getState()).data);
  }

  const olderUpdate = { ...createUpdate(10), version: 1 };
  const newerUpdate = { ...createUpdate(30), version: 3 };

  it('takes a newer update', async () => {
    expect(await listValuesAfter(olderUpdate, newerUpdate)).toEqual([30]);
  });

  it('ignores an older update', async () => {
    expect(await listValuesAfter(newerUpdate, olderUpdate)).toEqual([30]);
  });

  it('stays deleted after an older update', async () => {
    expect(await listValuesAfter({ ...deletion, version: 2 }, olderUpdate)).toEqual([]);
  });

  it('ignores an older deletion', async () => {
    expect(await listValuesAfter(newerUpdate, { ...deletion, version: 2 })).toEqual([30]);
  });
});
