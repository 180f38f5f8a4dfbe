import { createNativeEvent } from '../../../test/createNativeEvent';
import { ROUTE_TIMEOUT_MS, RoutedAudioSession } from './RoutedAudioSession';

const BUILT_IN_ROUTES = ['speaker', 'earpiece'];

jest.useFakeTimers();

async function startSession(initialState = {}) {
  const state = {
    availableRoutes: BUILT_IN_ROUTES,
    currentRoute: 'earpiece',
    isInterrupted: false,
    ...initialState,
  };
  const nativeModule = {
    activate: jest.fn(async () => {}),
    deactivate: jest.fn(async () => {}),
    selectRoute: jest.fn(async route => void (state.currentRoute = route)),
    getState: async () => ({ ...state }),
    onStateChange: createNativeEvent(),
  };
  const session = new RoutedAudioSession(nativeModule, { reportError: jest.fn() });
  const events = [];
  session.addListener(event => events.push(event));
  await session.start('walkie');

  async function changeState(changes) {
    Object.assign(state, changes);
    nativeModule.onStateChange.emit();
    await jest.advanceTimersByTimeAsync(0);
  }
  const getInterruptionEvents = () =>
    events.map(({ type }) => type).filter(type => type !== 'routesChanged');
  return { session, nativeModule, state, events, changeState, getInterruptionEvents };
}

describe('routing', () => {
  test('starts on the loudspeaker', async () => {
    const { events } = await startSession();

    expect(events).toEqual([
      { type: 'routesChanged', availableRoutes: BUILT_IN_ROUTES, currentRoute: 'speaker' },
    ]);
  });

  test('starts on a headset that is already connected', async () => {
    const { state } = await startSession({ availableRoutes: [...BUILT_IN_ROUTES, 'bluetooth'] });

    expect(state.currentRoute).toBe('bluetooth');
  });

  test('switches to a headset when it connects', async () => {
    const { state, changeState } = await startSession();

    await changeState({ availableRoutes: ['speaker', 'wired'] });

    expect(state.currentRoute).toBe('wired');
  });

  test('returns to the loudspeaker when the headset disconnects', async () => {
    const { state, changeState } = await startSession({ availableRoutes: ['speaker', 'wired'] });

    await changeState({ availableRoutes: BUILT_IN_ROUTES, currentRoute: 'earpiece' });

    expect(state.currentRoute).toBe('speaker');
  });

  test.each(BUILT_IN_ROUTES)('keeps a selected %s while a headset stays connected', async route => {
    const { session, state, changeState } = await startSession({
      availableRoutes: [...BUILT_IN_ROUTES, 'bluetooth'],
    });

    await session.setRoute(route);
    await changeState({});
    await jest.advanceTimersByTimeAsync(ROUTE_TIMEOUT_MS);

    expect(state.currentRoute).toBe(route);
  });

  test('uses the loudspeaker when Bluetooth audio never connects', async () => {
    const { nativeModule, state, changeState } = await startSession();
    nativeModule.selectRoute.mockResolvedValueOnce();

    await changeState({
      availableRoutes: [...BUILT_IN_ROUTES, 'bluetooth'],
      currentRoute: 'earpiece',
    });
    await jest.advanceTimersByTimeAsync(ROUTE_TIMEOUT_MS);

    expect(state.currentRoute).toBe('speaker');
  });

  test('a new session does not inherit the earpiece', async () => {
    const { session, state } = await startSession();
    await session.setRoute('earpiece');

    await Promise.all([session.stop(), session.start('call')]);

    expect(state.currentRoute).toBe('speaker');
  });

  test('selects no route after stop', async () => {
    const { session, state, changeState } = await startSession();

    await session.stop();
    await changeState({ availableRoutes: ['speaker', 'wired'] });

    expect(state.currentRoute).toBe('speaker');
  });
});

describe('a phone call', () => {
  test('is reported once when it starts and once when it ends', async () => {
    const { changeState, getInterruptionEvents } = await startSession();

    for (const isInterrupted of [true, true, false, false]) {
      await changeState({ isInterrupted });
    }

    expect(getInterruptionEvents()).toEqual(['interruptionStarted', 'interruptionEnded']);
  });

  test('keeps its route when the user enters a room', async () => {
    const { nativeModule } = await startSession({ isInterrupted: true });

    expect(nativeModule.selectRoute).not.toHaveBeenCalled();
  });

  test('is followed by the mode and route from before it', async () => {
    const { nativeModule, state, changeState } = await startSession();

    await changeState({ isInterrupted: true, currentRoute: 'earpiece' });
    await changeState({ isInterrupted: false });

    expect(nativeModule.activate).toHaveBeenCalledTimes(2);
    expect(state.currentRoute).toBe('speaker');
  });

  test('is reported as ended when the session stops during it', async () => {
    const { session, getInterruptionEvents } = await startSession({ isInterrupted: true });

    await session.stop();

    expect(getInterruptionEvents()).toEqual(['interruptionStarted', 'interruptionEnded']);
  });
});
