import { createRadioRuntime } from '../../../test/createRadioRuntime';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { createWalkieRuntime } from '../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { api } from '../../api/generated';
import { foregroundChanged } from '../base/connection/connectionSlice';
import {
  listeningStarted,
  listeningStopped,
  roomSwitchedOff,
  selectWalkieRoomIds,
} from '../base/mediaSession/mediaSessionSlice';
import { roomsLoaded, selectRooms } from '../base/rooms/roomsSlice';
import { chooseTalkRoom, switchRoomOn } from './listeningThunks';
import { beginTouch, endTouch } from './talkThunks';

const talkRoomId = testRoom.id;
const allRoomIds = [talkRoomId, 'medics', 'gates'];
const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the order of turns', () => {
  it('needs no gate for a single room', async () => {
    await createWalkieRuntime();

    expect(FakeWebSocket.getLatest().sentEvents.map(({ type }) => type)).not.toContain(
      'playback.gate',
    );
  });

  it('keeps only the talk room open while all rooms are quiet', async () => {
    const radio = await createRadioRuntime();

    expect(radio.listPassingRoomIds()).toEqual([talkRoomId]);
  });

  it('closes the talk room before it lets another room pass', async () => {
    const radio = await createRadioRuntime();

    radio.queueTurn('medics');

    expect(radio.listSentEvents('playback.gate').slice(-2)).toMatchObject([
      { roomId: talkRoomId, isOpen: false },
      { roomId: 'medics', turnId: 'medics-turn' },
    ]);
  });

  it('lets a turn finish, then plays the talk room, then the others', async () => {
    const radio = await createRadioRuntime();
    ['gates', 'medics', talkRoomId].forEach(roomId => radio.queueTurn(roomId));

    for (const roomId of ['gates', talkRoomId, 'medics']) {
      expect(radio.listPassingRoomIds()).toEqual([roomId]);
      radio.finishPlayback(roomId);
    }
  });

  it('plays the older turn of two other rooms first', async () => {
    const radio = await createRadioRuntime();
    radio.queueTurn(talkRoomId);
    radio.queueTurn('medics', { ageMs: 100 });
    radio.queueTurn('gates', { ageMs: 900 });

    radio.finishPlayback(talkRoomId);

    expect(radio.listPassingRoomIds()).toEqual(['gates']);
  });

  it('plays an emergency at once, and then the turn that it interrupted', async () => {
    const radio = await createRadioRuntime();
    radio.queueTurn('gates');
    radio.queueTurn(talkRoomId);

    radio.queueTurn('medics', { priority: 'emergency' });
    expect(radio.listPassingRoomIds()).toEqual(['medics']);

    radio.finishPlayback('medics');
    expect(radio.listPassingRoomIds()).toEqual(['gates']);
  });

  it("pauses another room for the user's own turn", async () => {
    const radio = await createRadioRuntime();
    radio.queueTurn('medics');

    radio.store.dispatch(beginTouch());
    await advanceTime(300);
    expect(radio.listPassingRoomIds()).not.toContain('medics');

    radio.store.dispatch(endTouch());
    await advanceTime(300);
    expect(radio.listPassingRoomIds()).toEqual(['medics']);
  });

  it('repeats a gate whose request failed', async () => {
    const radio = await createRadioRuntime();
    jest.spyOn(radio.dependencies.realtime, 'request').mockRejectedValueOnce(new Error('503'));

    radio.queueTurn('medics');
    await advanceTime(600);

    expect(radio.listPassingRoomIds()).toEqual(['medics']);
  });
});

describe('a press', () => {
  const listSendingStates = radio => radio.connections.map(connection => connection.isSending);

  it('is sent only to the room that it names', async () => {
    const radio = await createRadioRuntime();

    radio.store.dispatch(beginTouch('medics'));
    await advanceTime(300);

    expect(listSendingStates(radio)).toEqual([false, true, false]);
  });

  it('on the Lock Screen goes to the talk room, also after an answer elsewhere', async () => {
    const radio = await createRadioRuntime();
    for (const action of [beginTouch('medics'), endTouch()]) {
      radio.store.dispatch(action);
      await advanceTime(300);
    }

    radio.emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(300);

    expect(listSendingStates(radio)).toEqual([true, false, false]);
  });

  it('on the Lock Screen goes nowhere after a removal from the talk room', async () => {
    const radio = await createRadioRuntime();
    const { dispatch, getState } = radio.store;
    dispatch(roomsLoaded(selectRooms(getState()).filter(room => room.id !== talkRoomId)));

    radio.emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(300);

    expect(radio.floor.requestCount).toBe(0);
    expect(getState().mediaSession.connectedRoomIds).toEqual(['medics', 'gates']);
  });
});

describe('the set of rooms', () => {
  it('keeps every connection when the talk room changes', async () => {
    const { connections, store } = await createRadioRuntime();

    store.dispatch(chooseTalkRoom('gates'));
    await advanceTime(200);

    expect(connections.map(peer => peer.connectionState)).toEqual(Array(3).fill('connected'));
  });

  it('loses only the room that is switched off', async () => {
    const radio = await createRadioRuntime();

    radio.store.dispatch(roomSwitchedOff('medics'));

    expect(radio.listSentEvents('media.leave')).toMatchObject([{ roomId: 'medics' }]);
    expect(radio.store.getState().mediaSession.connectedRoomIds).toEqual([talkRoomId, 'gates']);
  });

  it.each([
    ['walkie', 'active', [talkRoomId, 'medics']],
    ['walkie', 'waiting', [talkRoomId]],
    ['conference', 'active', [talkRoomId]],
  ])('after an invite to a %s room makes the user %s, is %j', async (mode, status, expectedIds) => {
    const membership = { ...testRoom.membership, roomId: 'medics', status };
    const { dependencies, store } = await createWalkieRuntime({
      otherRooms: [{ ...testRoom, id: 'medics', mode, membership }],
    });
    dependencies.http.request.mockResolvedValueOnce(membership);

    store.dispatch(api.endpoints.acceptInvite.initiate({ code: 'ABCDE23456', joinRequest: {} }));
    await advanceTime(200);

    expect(selectWalkieRoomIds(store.getState())).toEqual(expectedIds);
  });

  it('refuses a ninth room', async () => {
    const otherRooms = [4, 5, 6, 7, 8, 9].map(number => ({ ...testRoom, id: `other-${number}` }));
    const { store } = await createRadioRuntime({ otherRooms });

    otherRooms.forEach(room => store.dispatch(switchRoomOn(room.id)));

    expect(selectWalkieRoomIds(store.getState())).not.toContain('other-9');
    expect(store.getState().toast.message).toMatch(/^You can listen to 8 rooms/);
  });

  it('survives a restart', async () => {
    const { storage, webRtc } = (await createRadioRuntime()).dependencies.services;
    await advanceTime(500);

    const { store } = await createTestRuntime({ storage, webRtc });

    expect(selectWalkieRoomIds(store.getState())).toEqual(allRoomIds);
  });

  it('starts with the room that release 1.0 stored', async () => {
    const { storage, webRtc } = (await createRadioRuntime()).dependencies.services;
    await advanceTime(500);
    await storage.setItem('v1:talk', '{"resumeRoomId":"medics"}');

    const { store } = await createTestRuntime({ storage, webRtc });

    expect(selectWalkieRoomIds(store.getState())).toEqual(['medics']);
  });
});

describe('in the background', () => {
  it('names the room and the speaker of another room', async () => {
    const radio = await createRadioRuntime();

    radio.startPlayback('medics');

    expect(
      radio.dependencies.services.backgroundPushToTalk.setSpeakerName,
    ).toHaveBeenLastCalledWith('Medics: Maya');
  });

  it('rejoins every room after a push, starting with the push’s room', async () => {
    const radio = await createRadioRuntime({ suspendsBetweenTurns: true });
    radio.store.dispatch(foregroundChanged(false));
    await advanceTime(2000);
    expect(radio.store.getState().mediaSession.connectedRoomIds).toEqual([]);

    radio.emitSystemEvent({ type: 'turnPushReceived', roomId: 'gates' });
    await advanceTime(100);
    radio.acceptSocket();
    await advanceTime(200);

    expect(radio.store.getState().mediaSession.connectedRoomIds).toEqual([
      'gates',
      testRoom.id,
      'medics',
    ]);
  });
});

describe('a call', () => {
  async function joinCall() {
    const radio = await createRadioRuntime({
      otherRooms: [{ ...testRoom, id: 'call', mode: 'conference' }],
    });
    radio.dependencies.services.webRtc.listVideoDecoders.mockReturnValue([]);
    radio.store.dispatch(listeningStarted('call'));
    await advanceTime(200);
    return radio;
  }

  it('pauses the walkie rooms without leaving them', async () => {
    const radio = await joinCall();

    expect(radio.store.getState().mediaSession.connectedRoomIds).toEqual(['call']);
    expect(radio.listSentEvents('media.join').at(-1).keptRoomIds).toEqual(allRoomIds);
    expect(radio.listSentEvents('media.leave')).toEqual([]);
  });

  it('returns to them with the missed count', async () => {
    const { receiveEvent, store } = await joinCall();

    store.dispatch(listeningStopped());
    receiveEvent({
      type: 'receipt.missed',
      roomId: 'medics',
      turns: [{ turnId: 'a' }, { turnId: 'b' }],
    });
    await advanceTime(300);

    expect(store.getState().mediaSession.connectedRoomIds).toEqual(allRoomIds);
    expect(store.getState().toast.message).toBe('You’re back on the radio. 2 missed.');
  });
});

it('returns to the walkie rooms when a broadcast ends', async () => {
  const { receiveEvent, store } = await createRadioRuntime({
    otherRooms: [{ ...testRoom, id: 'briefing', mode: 'podium', state: 'live' }],
  });
  store.dispatch(listeningStarted('briefing'));

  receiveEvent({ type: 'stage.changed', roomId: 'briefing', state: 'ended', splash: null });
  await advanceTime(300);

  expect(store.getState().mediaSession.connectedRoomIds).toEqual(allRoomIds);
});

describe('the answer control', () => {
  async function hearTurn(roomId) {
    const radio = await createRadioRuntime();
    radio.startPlayback(roomId);
    radio.finishPlayback(roomId);
    return { ...radio, getAnswerRoomId: () => radio.store.getState().playback.answerRoomId };
  }

  it('is not offered after a turn in the talk room', async () => {
    expect((await hearTurn(talkRoomId)).getAnswerRoomId()).toBeNull();
  });

  it('is offered for 8 s after a turn in another room', async () => {
    const { getAnswerRoomId } = await hearTurn('medics');

    await advanceTime(7900);
    expect(getAnswerRoomId()).toBe('medics');

    await advanceTime(200);
    expect(getAnswerRoomId()).toBeNull();
  });

  it('stays while it is held', async () => {
    const { getAnswerRoomId, store } = await hearTurn('medics');

    store.dispatch(beginTouch('medics'));
    await advanceTime(9000);

    expect(getAnswerRoomId()).toBe('medics');
  });

  it('is withdrawn when an emergency plays in another room', async () => {
    const { getAnswerRoomId, receiveEvent, startPlayback } = await hearTurn('gates');
    const speaker = { id: 'user-2', displayName: 'Maya' };

    receiveEvent({
      type: 'turn.granted',
      roomId: 'medics',
      turnId: 'medics-turn',
      speakerId: speaker.id,
      speaker,
      isEmergency: true,
      limitMs: 10_000,
      remainingMs: 10_000,
    });
    startPlayback('medics');
    await advanceTime(10);

    expect(getAnswerRoomId()).toBeNull();
  });

  it('is absent for a moment before it names another room', async () => {
    const { finishPlayback, getAnswerRoomId } = await hearTurn('medics');

    finishPlayback('gates');
    await advanceTime(500);
    expect(getAnswerRoomId()).toBeNull();

    await advanceTime(200);
    expect(getAnswerRoomId()).toBe('gates');
  });
});
