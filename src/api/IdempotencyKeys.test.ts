import { createTestRuntime } from '../../test/createTestRuntime';
import {
  createEpoch,
  createRoomKeys,
  encryptedRoom,
  maya,
  startEncryptedApp,
  viewer,
} from '../../test/encryptedRoom';
import { testRoom } from '../../test/fixtures';
import { createPoll } from '../features/engage/polls/pollsApi';
import { sendMeetPin } from '../features/map/mapThunks';
import { sendSitePoint } from '../features/map/site/siteThunks';
import { RequestError } from './errors';
import { api } from './generated';

const roomId = testRoom.id;
const pollValues = {
  question: 'Ready?',
  isQuiz: false,
  options: [{ text: 'Yes' }, { text: 'No' }],
  durationSec: 30,
};

let store, request;

beforeEach(async () => {
  jest.useFakeTimers();
  const runtime = await createTestRuntime();
  store = runtime.store;
  request = runtime.dependencies.http.request;
  request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));
});
afterEach(() => jest.clearAllTimers());

const callEndpoint = (name, input) => store.dispatch(api.endpoints[name].initiate(input));
const createInvite = maxUses => callEndpoint('createInvite', { roomId, newInvite: { maxUses } });
const startPoll = () => store.dispatch(createPoll(roomId, pollValues)).catch(() => {});

function countKeys(path) {
  const requests = request.mock.calls.flat().filter(({ url }) => url.endsWith(path));
  return new Set(requests.map(({ headers }) => headers['Idempotency-Key'])).size;
}

it('repeats the key when a timed poll is started again after a lost response', async () => {
  await startPoll();
  await jest.advanceTimersByTimeAsync(15_000);
  await startPoll();

  expect(countKeys('/polls')).toBe(1);
});

it.each([
  ['encrypted-meet-pins', point => sendMeetPin(encryptedRoom, point)],
  ['encrypted-site-points', point => sendSitePoint(roomId, point)],
])('repeats the key for %s, although the envelope differs', async (path, sendPoint) => {
  const keys = createRoomKeys([await createEpoch(1, [viewer, maya])]);
  const app = await startEncryptedApp({ keys });
  request = app.runtime.dependencies.http.request;
  request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));
  const point = { lat: 43.77, lng: 11.25, label: 'Gate B' };

  await app.store.dispatch(sendPoint(point)).catch(() => {});
  await app.store.dispatch(sendPoint(point)).catch(() => {});

  expect(countKeys(path)).toBe(1);
});

it('uses a new key for changed input', async () => {
  await createInvite(1);
  await createInvite(5);

  expect(countKeys('/invites')).toBe(2);
});

it('uses a new key after a success', async () => {
  request.mockResolvedValue({});

  await createInvite(1);
  await createInvite(1);

  expect(countKeys('/invites')).toBe(2);
});

it('uses a new key once the user has closed the first poll', async () => {
  await startPoll();
  await callEndpoint('closePoll', { roomId, pollId: 'poll-1' });
  await startPoll();

  expect(countKeys('/polls')).toBe(2);
});

it('uses a new key after an hour', async () => {
  await startPoll();
  await jest.advanceTimersByTimeAsync(61 * 60_000);
  await startPoll();

  expect(countKeys('/polls')).toBe(2);
});
