import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { listeningStopped } from '../base/mediaSession/mediaSessionSlice';
import { selectOnAirStatus } from '../onAir/onAirSelectors';
import { stopSending } from '../onAir/onAirThunks';
import { selectTalkStatus, talkInputReceived } from '../walkie/talkSlice';
import { listFindings } from './listFindings';
import { checkStarted, RECORDING_LIMIT_MS } from './radioCheckSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startRecording({ hasRoom = true } = {}) {
  const walkie = await createWalkieRuntime();
  if (!hasRoom) {
    walkie.store.dispatch(listeningStopped());
  }
  walkie.store.dispatch(checkStarted());
  await jest.advanceTimersByTimeAsync(10);
  const { offerId } = FakeWebSocket.getLatest().sentEvents.find(
    event => event.type === 'radioCheck.join',
  );
  walkie.receiveEvent({ type: 'radioCheck.answer', offerId, answerSdp: 'answer' });
  await jest.advanceTimersByTimeAsync(100);
  return { ...walkie, offerId };
}

it('sends on its own connection only, and shows the on-air bar', async () => {
  const { connections, store } = await startRecording();

  expect(connections.map(connection => connection.isSending)).toEqual([false, true]);
  expect(selectOnAirStatus(store.getState())).toBe('sending');
});

it.each([
  ['at the time limit', () => jest.advanceTimersByTimeAsync(RECORDING_LIMIT_MS)],
  ["on the on-air bar's Stop", ({ store }) => store.dispatch(stopSending())],
  ['in the background', ({ store }) => store.dispatch(foregroundChanged(false))],
  ['when the socket closes', ({ closeSocket }) => closeSocket()],
  [
    'for a phone call',
    ({ emitAudioSessionEvent }) => emitAudioSessionEvent({ type: 'interruptionStarted' }),
  ],
  [
    'for an incoming turn',
    ({ receiveEvent }) =>
      receiveEvent({
        type: 'playback.started',
        kind: 'live',
        turnId: 'turn-1',
        speaker: { id: 'user-2', displayName: 'Sam' },
      }),
  ],
])('stops sending %s', async (_name, applyChange) => {
  const walkie = await startRecording();

  await applyChange(walkie);
  await jest.advanceTimersByTimeAsync(0);

  expect(walkie.isSending()).toBe(false);
});

it("yields to the user's own press", async () => {
  const { connections, store } = await startRecording();

  store.dispatch(talkInputReceived({ type: 'pressed', press: 'hold' }));
  await jest.advanceTimersByTimeAsync(300);

  expect(selectTalkStatus(store.getState())).toBe('transmitting');
  expect(connections.map(connection => connection.isSending)).toEqual([true, false]);
});

it.each([true, false])(
  'leaves the microphone open afterwards only with a room: %s',
  async hasRoom => {
    const { dependencies, offerId, receiveEvent } = await startRecording({ hasRoom });

    receiveEvent({ type: 'radioCheck.closed', offerId, outcome: 'clear' });
    await jest.advanceTimersByTimeAsync(0);

    expect(dependencies.media.microphone.track !== null).toBe(hasRoom);
  },
);

it.each([
  [{}, []],
  [{ hasMicrophonePermission: false }, ['microphone']],
  [{ outcome: 'silent' }, ['microphone']],
  [{ areNotificationsOn: false }, ['notifications']],
  [{ isBatteryRestricted: true }, ['battery']],
  [{ volume: 0.2 }, ['volume']],
  [{ outcome: 'blocked' }, ['network']],
])('with %j finds the problems %j', (changes, expectedTopics) => {
  const facts = {
    hasMicrophonePermission: true,
    areNotificationsOn: true,
    volume: 1,
    outcome: 'clear',
    ...changes,
  };

  const problems = listFindings(facts).filter(([, finding]) => finding.status === 'problem');

  expect(problems.map(([topic]) => topic)).toEqual(expectedTopics);
});

it('reports the network as being tested while the check runs', () => {
  const findings = listFindings({ volume: 1, isCheckRunning: true, outcome: null });

  expect(findings).toContainEqual(['network', { status: 'unknown', message: 'Testing…' }]);
});
