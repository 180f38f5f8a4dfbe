import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { mockService } from '../../../test/createTestRuntime';
import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { AppProviders } from '../../app/AppProviders';
import {
  microphonePermissionChecked,
  roomSwitchedOff,
  selectWalkieRoomIds,
} from '../base/mediaSession/mediaSessionSlice';
import { RoomContext } from '../base/rooms/RoomContext';
import { OnAirLayout } from '../onAir/components/OnAirLayout';
import { EmergencyControl } from './components/EmergencyControl';
import { EmergencyLayout } from './components/EmergencyLayout';
import { selectEmergencies } from './emergencySelectors';
import { sendEmergency } from './emergencyThunks';
import { readPosition } from './lib/readPosition';

const roomId = testRoom.id;
const MAYA = { id: 'user-2', displayName: 'Maya', avatarUrl: null };
const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 10 };
const EMERGENCY = {
  id: 'emergency-1',
  roomId,
  sender: MAYA,
  position: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};
const OWN_EMERGENCY = { ...EMERGENCY, sender: testUser };
const MAYA_TURN = {
  turnId: 'turn-9',
  speakerId: MAYA.id,
  speaker: MAYA,
  limitMs: 10_000,
  remainingMs: 10_000,
};

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startPhone({ position, isServerReachable = true } = {}) {
  const alarm = { play: jest.fn(), setVolume: jest.fn(), release: jest.fn() };
  const geolocation = mockService({
    watchPosition: jest.fn(async observer =>
      position ? observer.onPosition(position) : observer.onFailure('denied'),
    ),
  });
  const walkie = await createWalkieRuntime({
    services: { geolocation, soundPlayer: { loadSound: async () => alarm } },
  });
  const requests = [];
  walkie.dependencies.http.request.mockImplementation(async ({ method, data }) => {
    if (!method || method === 'GET') {
      return new Promise(() => {});
    }
    if (!isServerReachable) {
      throw new RequestError('no_connection', 'Network Error');
    }
    requests.push({ method, data });
    return OWN_EMERGENCY;
  });

  async function raiseEmergency(durationMs = 500) {
    void walkie.store.dispatch(sendEmergency(roomId));
    await advanceTime(durationMs);
  }
  return { ...walkie, alarm, geolocation, requests, raiseEmergency };
}

async function renderControl(options) {
  const phone = await startPhone(options);
  await render(
    <AppProviders store={phone.store} dependencies={phone.dependencies}>
      <EmergencyLayout>
        <OnAirLayout>
          <RoomContext value={{ ...testRoom, permissions: ['raiseEmergency'] }}>
            <EmergencyControl />
          </RoomContext>
        </OnAirLayout>
      </EmergencyLayout>
    </AppProviders>,
  );
  return phone;
}

async function holdControl(durationMs) {
  await fireEvent(screen.getByLabelText('SOS, emergency'), 'pressIn');
  await advanceTime(durationMs);
  await fireEvent(screen.getByLabelText('SOS, emergency'), 'pressOut');
  await advanceTime(1000);
}

describe('the control', () => {
  it('sends nothing after a hold of less than 2 s', async () => {
    const { requests, floor } = await renderControl();

    await holdControl(1900);

    expect([requests, floor.requestCount]).toEqual([[], 0]);
  });

  it('leaves the sender on air, with the indicator, after the finger has lifted', async () => {
    const { isSending } = await renderControl();

    await holdControl(2000);

    expect(isSending()).toBe(true);
    expect(screen.getByLabelText('Stop sending')).toBeOnTheScreen();
  });

  it('says when the emergency could not be sent', async () => {
    await renderControl({ isServerReachable: false });

    await holdControl(2000);

    expect(screen.getByText('Emergency not sent')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  it('requests the floor from another speaker, without airtime', async () => {
    const phone = await startPhone();
    phone.receiveEvent({ type: 'user.updated', user: { ...testUser, airtimeTodaySec: 1800 } });
    phone.receiveEvent({ type: 'turn.granted', ...MAYA_TURN });

    await phone.raiseEmergency();

    expect(FakeWebSocket.getLatest().sentEvents).toContainEqual(
      expect.objectContaining({ type: 'turn.request', priority: 'emergency' }),
    );
  });

  it.each([
    [
      'the microphone',
      phone => phone.store.dispatch(microphonePermissionChecked({ isGranted: false })),
    ],
    ['a socket or a media connection', phone => phone.closeSocket()],
    ['a position', () => {}],
  ])('alerts the room without %s', async (_title, removeResource) => {
    const phone = await startPhone();
    removeResource(phone);

    await phone.raiseEmergency(0);

    expect(phone.requests).toMatchObject([{ method: 'POST' }]);
  });

  it('shares the position once, and then stops watching it', async () => {
    const { geolocation, requests, raiseEmergency } = await startPhone({ position: POSITION });

    await raiseEmergency(20_000);

    expect(requests.slice(1)).toEqual([{ method: 'PUT', data: POSITION }]);
    expect(geolocation.watchPosition.mock.lastCall[1].aborted).toBe(true);
  });

  it('measures from before the confirmation, without a restart', async () => {
    const { dependencies, geolocation, raiseEmergency } = await startPhone();
    geolocation.watchPosition.mockResolvedValue();
    dependencies.http.request.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 3000, OWN_EMERGENCY)),
    );
    await raiseEmergency();
    const [, signal] = geolocation.watchPosition.mock.lastCall;

    await advanceTime(10_000);

    expect(signal.aborted).toBe(false);
  });

  it('runs a background activity until the position has been sent', async () => {
    const { dependencies, geolocation, raiseEmergency } = await startPhone();
    const { start, stop } = dependencies.services.backgroundActivity;
    geolocation.watchPosition.mockResolvedValue();
    await raiseEmergency(10_000);
    expect(start).toHaveBeenCalledWith('emergency', expect.any(String));
    expect(stop).not.toHaveBeenCalledWith('emergency');

    geolocation.watchPosition.mock.lastCall[0].onPosition(POSITION);
    await advanceTime(3000);

    expect(stop).toHaveBeenCalledWith('emergency');
  });

  it('stops measuring when the alert fails', async () => {
    const phone = await startPhone({ position: POSITION, isServerReachable: false });

    await phone.raiseEmergency();

    expect(phone.geolocation.watchPosition.mock.lastCall[1].aborted).toBe(true);
  });

  it('shares no position for an emergency that this phone did not send', async () => {
    const { receiveEvent, requests } = await startPhone({ position: POSITION });

    receiveEvent({ type: 'emergency.updated', emergency: OWN_EMERGENCY });
    await advanceTime(20_000);

    expect(requests).toEqual([]);
  });
});

describe('the alarm', () => {
  it('sounds at full volume while nobody talks', async () => {
    const { alarm, receiveEvent } = await startPhone();

    receiveEvent({ type: 'emergency.updated', emergency: EMERGENCY });
    await advanceTime(100);

    expect([alarm.play.mock.calls.length, alarm.setVolume.mock.calls]).toEqual([1, [[1]]]);
  });

  it('is quiet under the sender’s voice, and sounds again after it', async () => {
    const { alarm, receiveEvent } = await startPhone();
    receiveEvent({ type: 'emergency.updated', emergency: EMERGENCY });
    await advanceTime(100);

    receiveEvent({ type: 'turn.granted', ...MAYA_TURN, isEmergency: true });
    await advanceTime(100);
    expect(alarm.setVolume).toHaveBeenLastCalledWith(0.05);

    receiveEvent({ type: 'turn.end', ...MAYA_TURN, reason: 'released', durationMs: 100 });
    await advanceTime(100);
    expect([alarm.play.mock.calls.length, alarm.setVolume.mock.lastCall]).toEqual([2, [1]]);
  });

  it('stays silent when the sender’s turn is replayed', async () => {
    const { alarm, receiveEvent } = await startPhone();
    receiveEvent({ type: 'turn.granted', ...MAYA_TURN, isEmergency: true });
    receiveEvent({ type: 'turn.end', ...MAYA_TURN, reason: 'released', durationMs: 100 });
    await advanceTime(5000);
    alarm.play.mockClear();

    receiveEvent({ type: 'playback.started', ...MAYA_TURN, kind: 'replay' });
    receiveEvent({ type: 'playback.ended', ...MAYA_TURN, outcome: 'delivered' });
    await advanceTime(100);

    expect(alarm.play).not.toHaveBeenCalled();
  });
});

describe('the banner', () => {
  it('opens directions to the sender', async () => {
    const { geolocation, receiveEvent } = await renderControl();
    await act(() =>
      receiveEvent({ type: 'emergency.updated', emergency: { ...EMERGENCY, position: POSITION } }),
    );

    await fireEvent.press(screen.getByText('Directions'));

    expect(geolocation.openDirections).toHaveBeenCalledWith({
      lat: 43.77,
      lng: 11.25,
      label: 'Maya',
    });
  });

  it('switches the room on when it opens it', async () => {
    const { receiveEvent, store } = await renderControl();
    await act(() => void store.dispatch(roomSwitchedOff(roomId)));
    await act(() => receiveEvent({ type: 'emergency.updated', emergency: EMERGENCY }));
    await fireEvent.press(screen.getByText('Details'));

    await fireEvent.press(screen.getByText('Open room'));
    await advanceTime(200);

    expect(selectWalkieRoomIds(store.getState())).toEqual([roomId]);
  });

  it('stays, with the cause, if clearing it fails', async () => {
    const { receiveEvent } = await renderControl({ isServerReachable: false });
    await act(() => receiveEvent({ type: 'emergency.updated', emergency: OWN_EMERGENCY }));
    await fireEvent.press(screen.getByText('Details'));

    await fireEvent.press(screen.getByText('Clear for everyone'));
    await advanceTime(100);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('leaves the screen and the sender’s name visible if it fails to render', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { receiveEvent } = await renderControl();

    await act(() =>
      receiveEvent({ type: 'emergency.updated', emergency: { ...EMERGENCY, position: 'invalid' } }),
    );
    consoleError.mockRestore();

    expect(screen.getByText('Maya needs help')).toBeOnTheScreen();
    expect(screen.getByLabelText('SOS, emergency')).toBeOnTheScreen();
  });

  it('survives a restart without a connection', async () => {
    const { dependencies, receiveEvent } = await startPhone();
    receiveEvent({ type: 'emergency.updated', emergency: EMERGENCY });
    await advanceTime(1000);

    const { storage } = dependencies.services;
    const { store } = await createWalkieRuntime({ services: { storage } });

    expect(selectEmergencies(store.getState())).toEqual([EMERGENCY]);
  });

  it('ignores a plaintext position in an encrypted room', () => {
    const context = { keys: undefined, openedEnvelopes: {}, contacts: {} };

    expect(readPosition({ ...EMERGENCY, position: POSITION }, context)).toBeUndefined();
  });
});
