import { createNativeEvent } from '../../../../test/createNativeEvent';
import { HEADSET_WAIT_MS, RoutedAudioSession } from '../RoutedAudioSession';
import { AndroidAudioDriver, MODE_POLL_INTERVAL_MS } from './AndroidAudioDriver';

const SCO_DELAY_MS = 1000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** Starts a session on a model of `AudioManager`, in which another app's mode takes precedence. */
async function startSession(usage, { hasHeadset = false, scoDelayMs = SCO_DELAY_MS } = {}) {
  const system = { focus: null, hasMode: false, route: null, otherMode: null, isFocusSuspended: false };
  const onStateChange = createNativeEvent();
  let isScoConnected = false;
  const nativeModule = {
    onStateChange,
    async startEvents() {},
    requestFocus: async allowsDucking => (system.focus = allowsDucking ? 'ducking' : 'pausing'),
    abandonFocus: async () => (system.focus = null),
    setCommunicationMode: async isEnabled => (system.hasMode = isEnabled),
    selectRoute: jest.fn(async route => {
      system.route = route;
      setTimeout(() => {
        isScoConnected = route === 'bluetooth';
        onStateChange.emit();
      }, scoDelayMs);
    }),
    clearRoute: async () => (system.route = null),
    getState: async () => ({
      availableRoutes: ['speaker', 'earpiece', ...(hasHeadset ? ['bluetooth'] : [])],
      currentRoute: system.route === 'bluetooth' && !isScoConnected ? 'earpiece' : system.route,
      mode: system.otherMode ?? (system.hasMode ? 'communication' : 'normal'),
      isFocusSuspended: system.isFocusSuspended,
    }),
  };
  const crashReporter = { reportError: jest.fn() };
  const session = new RoutedAudioSession(new AndroidAudioDriver(nativeModule, crashReporter), crashReporter);
  const events = [];
  session.addListener(event => events.push(event));
  await session.start(usage);

  return {
    events,
    nativeModule,
    session,
    system,
    listInterruptions: () => events.map(({ type }) => type).filter(type => type !== 'routesChanged'),
    async changeSystem(changes) {
      Object.assign(system, changes);
      onStateChange.emit();
      await advanceTime(0);
    },
  };
}

describe('a quiet room', () => {
  test('holds no focus, mode or Bluetooth link', async () => {
    const { system } = await startSession('idle', { hasHeadset: true });

    expect(system).toMatchObject({ focus: null, hasMode: false, route: null });
  });

  test('reports the route of the next turn', async () => {
    const { events } = await startSession('idle', { hasHeadset: true });

    expect(events.at(-1).currentRoute).toBe('bluetooth');
  });

  test('releases what a conversation held', async () => {
    const { session, system } = await startSession('idle', { hasHeadset: true });
    await Promise.all([session.start('walkie'), advanceTime(SCO_DELAY_MS)]);
    expect(system).toMatchObject({ focus: 'ducking', hasMode: true, route: 'bluetooth' });

    await session.start('idle');

    expect(system).toMatchObject({ focus: null, hasMode: false, route: null });
  });
});

test.each([
  [SCO_DELAY_MS, SCO_DELAY_MS],
  [60_000, HEADSET_WAIT_MS],
])('a turn whose Bluetooth link takes %i ms waits %i ms', async (scoDelayMs, expectedWaitMs) => {
  const { session } = await startSession('idle', { hasHeadset: true, scoDelayMs });
  const startedAtMs = Date.now();

  const [resolvedAtMs] = await Promise.all([session.start('walkie').then(() => Date.now()), advanceTime(3000)]);

  expect(resolvedAtMs - startedAtMs).toBe(expectedWaitMs);
});

test('a call pauses music until it ends', async () => {
  const { session, system } = await startSession('call');
  expect(system.focus).toBe('pausing');

  await session.stop();

  expect(system).toMatchObject({ focus: null, hasMode: false, route: null });
});

test.each([
  ['a phone call', 'telephony', ['interruptionStarted']],
  ['another app’s call', 'communication', ['interruptionStarted']],
  ['an alarm', null, []],
])('losing the focus to %s with mode %s emits %j', async (_cause, otherMode, expected) => {
  const { changeSystem, listInterruptions } = await startSession('walkie');

  await changeSystem({ otherMode, isFocusSuspended: true });

  expect(listInterruptions()).toEqual(expected);
});

test('a phone call is not routed to the loudspeaker', async () => {
  const { changeSystem, nativeModule, session } = await startSession('walkie');
  nativeModule.selectRoute.mockClear();

  await changeSystem({ otherMode: 'telephony', isFocusSuspended: true });
  await session.start('idle');

  expect(nativeModule.selectRoute).not.toHaveBeenCalled();
});

test('the end of a phone call is noticed without a mode listener', async () => {
  const { changeSystem, listInterruptions, system } = await startSession('idle');
  await changeSystem({ otherMode: 'telephony' });
  await advanceTime(10_000);

  system.otherMode = null;
  await advanceTime(MODE_POLL_INTERVAL_MS);

  expect(listInterruptions()).toEqual(['interruptionStarted', 'interruptionEnded']);
});

test('a mode and route that the system reset are applied again', async () => {
  const { changeSystem, system } = await startSession('call');

  await changeSystem({ hasMode: false, route: 'earpiece' });

  expect(system).toMatchObject({ hasMode: true, route: 'speaker' });
});
