import { CAPTURE_DELAY_MS, receiveEvent, room, startCall } from '../../../test/startCall';
import { RETENTION_TIMEOUT_MS } from '../../media/RetainedPeer';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { audioSessionChanged, listeningStopped } from '../base/mediaSession/mediaSessionSlice';
import { preferencesChanged } from '../base/preferences/preferencesSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { selectActiveSpeakerId, selectPinnedTileId } from '../conference/conferenceSelectors';
import { microphoneTestSwitched, tilePinToggled } from '../conference/conferenceSlice';
import { startPodium } from '../podium/podiumThunks';
import { talkInputReceived } from '../walkie/talkSlice';
import {
  cameraFlipped,
  cameraPreviewOpened,
  cameraSwitched,
  microphoneSwitched,
} from './callSlice';
import { startScreenShare } from './callThunks';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('devices', () => {
  it('keeps sending the microphone after a press of a talk button', async () => {
    const call = await startCall();

    await call.runActions(talkInputReceived({ type: 'pressed', press: 'button' }));

    expect(call.listSentDevices()).toContain('microphone');
  });

  it('closes every device on leaving', async () => {
    const call = await startCall();
    await call.runActions(startScreenShare());
    expect(call.listSentDevices()).toEqual(['camera', 'microphone', 'screen']);

    await call.runActions(listeningStopped());

    expect(call.listOpenDevices()).toEqual([]);
  });

  it('closes a camera and a screen that finish opening after leaving', async () => {
    const call = await startCall();
    call.store.dispatch(cameraFlipped());
    call.store.dispatch(startScreenShare());
    await advanceTime(CAPTURE_DELAY_MS / 2);

    await call.runActions(listeningStopped());

    expect(call.listOpenDevices()).toEqual([]);
  });

  it('sends only audio in the background', async () => {
    const call = await startCall();

    await call.runActions(foregroundChanged(false));

    expect(call.listSentDevices()).toEqual(['microphone']);
  });

  it('sends no audio during a phone call', async () => {
    const call = await startCall();

    await call.runActions(audioSessionChanged({ type: 'interruptionStarted' }));

    expect(call.listSentDevices()).toEqual(['camera']);
  });

  it('does not send a camera that is only previewed', async () => {
    const call = await startCall();

    await call.runActions(cameraSwitched(false), cameraPreviewOpened());

    expect(call.listOpenDevices()).toContain('camera');
    expect(call.listSentDevices()).toEqual(['microphone']);
  });

  it('leaves every device off when a host lifts a mute', async () => {
    const call = await startCall();

    await call.changeSendStates([]);
    await call.changeSendStates(room.sendStates);

    expect(call.listOpenDevices()).toEqual([]);
  });

  it('closes every device when the room enters a state that allows no sending', async () => {
    const call = await startCall();
    await call.changeSendStates([room.state]);

    receiveEvent({ type: 'room.state', state: 'ended', listenerIds: [] });
    await call.runActions();

    expect(call.listOpenDevices()).toEqual([]);
  });

  it('leaves off a device that was switched on during a mute', async () => {
    const call = await startCall();
    await call.changeSendStates([]);

    await call.runActions(microphoneSwitched(true), cameraSwitched(true));
    await call.changeSendStates(room.sendStates);

    expect(call.listOpenDevices()).toEqual([]);
  });

  it('sends the call nothing once a broadcast starts in another room', async () => {
    const call = await startCall();

    await call.runActions(microphoneSwitched(false), startPodium('other-room'));

    expect(call.listSentDevices()).toEqual([]);
  });

  it('closes a previewed camera whose background fails', async () => {
    const call = await startCall();
    call.services.videoEffects.setBackground.mockRejectedValue(new Error('No segmenter'));

    await call.runActions(cameraPreviewOpened(), preferencesChanged({ videoBackground: 'blur' }));

    expect(call.listOpenDevices()).toEqual(['microphone']);
  });

  it('ends the microphone test in the background', async () => {
    const call = await startCall();
    jest.spyOn(call.media.loopback, 'open').mockResolvedValue();
    await call.runActions(listeningStopped(), microphoneTestSwitched(true));
    expect(call.listOpenDevices()).toEqual(['microphone']);

    await call.runActions(foregroundChanged(false));

    expect(call.listOpenDevices()).toEqual([]);
  });
});

it('ignores the participants of another room', async () => {
  const { store } = await startCall();

  receiveEvent({ type: 'call.participants', roomId: 'other-room', participants: [{ id: 'theo' }] });

  expect(store.getState().call.participants).toEqual([]);
});

it("shows a recording in the call's notification", async () => {
  const { services } = await startCall();

  receiveEvent({ type: 'recording.toggled', recordingStartedAt: new Date().toISOString() });

  expect(services.backgroundActivity.start).toHaveBeenLastCalledWith(
    'call',
    `Recording · You’re on air: ${room.name}`,
    expect.any(Function),
  );
});

it('says why a full disk stopped a recording', async () => {
  const { store } = await startCall();

  receiveEvent({ type: 'recording.aborted', reason: 'disk_full' });

  expect(store.getState().toast.message).toBe('Recording stopped. The server is out of space.');
});

it("switches every device off from the call's notification", async () => {
  const call = await startCall();
  const [, , onStop] = call.services.backgroundActivity.start.mock.lastCall;

  onStop();
  await call.runActions();

  expect(call.listOpenDevices()).toEqual([]);
});

describe('Join on a notification', () => {
  function pressJoin({ services, runActions }, roomId = room.id) {
    const [listener] = services.notificationDisplay.onPress.mock.lastCall;
    listener({ notification: { kind: 'call_started', roomId }, actionId: 'join' });
    return runActions();
  }

  async function answerCall(...precedingActions) {
    const call = await startCall();
    await call.runActions(listeningStopped(), ...precedingActions);
    await pressJoin(call);
    return call;
  }

  const listConnectedRoomIds = ({ store }) => store.getState().mediaSession.connectedRoomIds;

  it('enters the call with the microphone and camera closed', async () => {
    const call = await answerCall();

    expect(listConnectedRoomIds(call)).toEqual([room.id]);
    expect(call.listOpenDevices()).toEqual([]);
  });

  it('asks the server not to start a call', async () => {
    const { sentEvents } = await answerCall();

    const joins = sentEvents.filter(({ type }) => type === 'media.join');
    expect(joins.map(join => join.requiresActiveCall)).toEqual([false, true]);
  });

  it.each([
    [1000, [room.id]],
    [60_000, []],
  ])('with the app on screen %d ms later, connects to %j', async (delayMs, expectedRoomIds) => {
    const call = await answerCall(foregroundChanged(false));

    await advanceTime(delayMs);
    await call.runActions(foregroundChanged(true));

    expect(listConnectedRoomIds(call)).toEqual(expectedRoomIds);
  });

  it('does not take the user out of another call', async () => {
    const call = await startCall();
    await call.runActions(roomsLoaded([room, { ...room, id: 'room-2' }]));

    await pressJoin(call, 'room-2');

    expect(listConnectedRoomIds(call)).toEqual([room.id]);
  });
});

describe('a pinned tile', () => {
  const ines = { id: 'ines' };
  const sharer = { id: 'theo', isSharingScreen: true };

  it.each([
    ["outlasts its person's reconnection", [sharer], 2000, 'ines'],
    ['outlasts the reconnection of a person who shares a screen', [ines], 2000, 'ines'],
    ['is cleared by a new shared screen', [ines], 60_000, undefined],
  ])('%s', async (_name, remainingParticipants, absenceMs, expectedId) => {
    const { store, runActions } = await startCall();
    receiveEvent({ type: 'call.participants', participants: [ines, sharer] });
    await runActions(tilePinToggled('ines'));

    receiveEvent({ type: 'call.participants', participants: remainingParticipants });
    await advanceTime(absenceMs);
    receiveEvent({ type: 'call.participants', participants: [ines, sharer] });
    await runActions();

    expect(selectPinnedTileId(store.getState())).toBe(expectedId);
  });
});

describe('the active speaker', () => {
  it.each([
    ['ignores a cough', ['theo'], 900, 'ines'],
    ['stays while another person talks over them', ['theo', 'ines'], 3000, 'ines'],
    ['changes to a person who keeps talking', ['theo'], 1500, 'theo'],
  ])('%s', async (_name, userIds, durationMs, expectedId) => {
    const { store } = await startCall();
    receiveEvent({ type: 'call.participants', participants: [{ id: 'theo' }, { id: 'ines' }] });
    receiveEvent({ type: 'call.speakers', userIds: ['ines'] });
    await advanceTime(1500);

    receiveEvent({ type: 'call.speakers', userIds });
    await advanceTime(durationMs);
    receiveEvent({ type: 'call.speakers', userIds: [] });
    await advanceTime(1500);

    expect(selectActiveSpeakerId(store.getState())).toBe(expectedId);
  });
});

describe('the connection that keeps the audio session active during an outage', () => {
  async function startOutage() {
    const call = await startCall();
    await call.runActions(foregroundChanged(false));
    call.realtime.reconnect();
    await advanceTime(0);
    return { ...call, peer: call.connections[0] };
  }

  it('stays open and sends nothing', async () => {
    const { peer } = await startOutage();

    expect(peer).toMatchObject({ connectionState: 'connected', sentTrack: null });
  });

  it('closes only after its replacement has connected', async () => {
    const { connections, peer, runActions } = await startOutage();
    const replacementIndex = connections.length;
    const close = jest
      .spyOn(peer, 'close')
      .mockImplementation(() => connections[replacementIndex]?.connectionState);

    receiveEvent({ type: 'connection.ready', serverTime: new Date().toISOString() });
    await runActions();

    expect(close.mock.results.map(({ value }) => value)).toEqual(['connected']);
  });

  it('closes on leaving', async () => {
    const { peer, runActions } = await startOutage();

    await runActions(listeningStopped());

    expect(peer.connectionState).toBe('closed');
  });

  it('closes after its timeout', async () => {
    const { peer } = await startOutage();

    await advanceTime(RETENTION_TIMEOUT_MS);

    expect(peer.connectionState).toBe('closed');
  });
});
