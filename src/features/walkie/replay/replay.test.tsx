import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { App } from '../../../app/App';
import { routeRequested } from '../../../navigation/navigationSlice';
import { listTimelineItems } from './listTimelineItems';

const speaker = { id: 'user-2', displayName: 'Sam', avatarUrl: null };

function createTurn(number, fields) {
  return {
    id: `turn-${number}`,
    speaker,
    startedAt: `2027-01-02T09:0${number}:00.000Z`,
    expiresAt: '2100-01-01T00:00:00.000Z',
    durationMs: 10_000,
    transcriptState: 'ready',
    transcript: `Words ${number}`,
    ...fields,
  };
}

function createMissedTurn(number, isReplayable = true) {
  const { id: turnId, startedAt } = createTurn(number);
  return { turnId, speaker, startedAt, isReplayable };
}

const advanceTime = (durationMs = 50) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findReplayRequest = () =>
  FakeWebSocket.getLatest().sentEvents.find(event => event.type === 'replay.start');

async function renderTimeline(turns) {
  const walkie = await createWalkieRuntime();
  const { request } = walkie.dependencies.http;
  request.mockImplementation(({ url, params }) =>
    url.endsWith('/turns')
      ? Promise.resolve({
          items: turns.filter(({ id }) => id === (params.turnId ?? id)),
          nextCursor: null,
        })
      : new Promise(() => {}),
  );
  walkie.store.dispatch(routeRequested({ name: 'Replay', params: { roomId: testRoom.id } }));
  render(<App {...walkie} />);
  await advanceTime();
  await advanceTime();
  async function receiveEvent(event) {
    act(() => walkie.receiveEvent(event));
    await advanceTime();
  }
  return { receiveEvent, request };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('plays from the tapped turn to the newest', async () => {
  await renderTimeline([3, 2, 1].map(number => createTurn(number)));

  fireEvent.press(screen.getByText('Words 2'));

  expect(findReplayRequest().turnIds).toEqual(['turn-2', 'turn-3']);
});

it('plays the missed turns that have audio', async () => {
  const { receiveEvent } = await renderTimeline([4, 3, 2].map(number => createTurn(number)));
  await receiveEvent({
    type: 'receipt.missed',
    turns: [createMissedTurn(1, false), createMissedTurn(2), createMissedTurn(4)],
  });

  fireEvent.press(screen.getByLabelText('Play all missed'));

  expect(findReplayRequest().turnIds).toEqual(['turn-2', 'turn-4']);
});

it('asks for older missed turns once the listed ones have been heard', async () => {
  const { receiveEvent } = await renderTimeline([createTurn(1)]);
  await receiveEvent({ type: 'receipt.missed', turns: [createMissedTurn(1)] });
  const { sentEvents } = FakeWebSocket.getLatest();
  sentEvents.length = 0;

  await receiveEvent({ type: 'playback.ended', turnId: 'turn-1', outcome: 'delivered' });
  await advanceTime(1000);

  expect(sentEvents.map(event => event.type)).toContain('receipt.sync');
});

it('continues the progress of a resumed turn', async () => {
  const { receiveEvent } = await renderTimeline([createTurn(1)]);

  await receiveEvent({
    type: 'playback.started',
    kind: 'replay',
    turnId: 'turn-1',
    speaker,
    positionMs: 4000,
  });
  await advanceTime(1000);

  expect(screen.getByLabelText('Played')).toHaveAccessibilityValue({ now: 50 });
});

it('loads only the turn that has changed', async () => {
  const turns = [createTurn(1, { transcriptState: 'pending', transcript: null })];
  const { receiveEvent, request } = await renderTimeline(turns);
  turns[0] = createTurn(1);
  request.mockClear();

  await receiveEvent({ type: 'replay.updated', turnId: 'turn-1' });

  expect(screen.getByText('Words 1')).toBeOnTheScreen();
  expect(request.mock.calls).toMatchObject([[{ params: { turnId: 'turn-1' } }]]);
});

it('lists a missed turn without audio only once paging has reached its time', () => {
  const missedTurns = [createMissedTurn(1, false), createMissedTurn(3, false)];

  const items = listTimelineItems([createTurn(4), createTurn(2)], missedTurns, {
    hasOlderTurns: true,
    nowMs: 0,
  });

  expect(items.map(item => item.id)).toEqual(['turn-4', 'turn-3', 'turn-2']);
});

it('drops a turn that expires while it is shown', () => {
  const turn = createTurn(1);

  expect(listTimelineItems([turn], [], { nowMs: Date.parse(turn.expiresAt) })).toEqual([]);
});
