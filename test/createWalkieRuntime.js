import { listeningStarted } from '../src/features/base/mediaSession/mediaSessionSlice';
import { CuePlayer } from '../src/features/walkie/lib/CuePlayer';
import { beginTouch } from '../src/features/walkie/talkThunks';
import { createTestRuntime, mockService } from './createTestRuntime';
import { FakePeerConnection } from './FakePeerConnection';
import { FakeWebSocket } from './FakeWebSocket';
import { testRoom, testUser } from './fixtures';

export const TURN_LIMIT_MS = 10_000;
const LATENCY_MS = 50;
const roomId = testRoom.id;

/** Answers the app's events after `LATENCY_MS`, as the server does in a room with one member. */
function installFloorServer() {
  const floor = {
    openTurnId: undefined,
    requestCount: 0,
    completion: { receivedMs: TURN_LIMIT_MS, hasGap: false },
  };

  function createReply(event) {
    if (event.type === 'media.join') {
      return { type: 'media.answer', offerId: event.offerId, answerSdp: 'answer', iceServers: [] };
    }
    if (event.type === 'turn.request') {
      floor.requestCount += 1;
      floor.openTurnId = `turn-${floor.requestCount}`;
      const timing = { limitMs: TURN_LIMIT_MS, remainingMs: TURN_LIMIT_MS };
      return {
        type: 'turn.granted',
        turnId: floor.openTurnId,
        speakerId: testUser.id,
        speaker: testUser,
        ...timing,
      };
    }
    if (event.type === 'turn.end' && floor.openTurnId) {
      const turnId = floor.openTurnId;
      floor.openTurnId = undefined;
      return {
        type: 'turn.end',
        turnId,
        speakerId: testUser.id,
        reason: 'released',
        durationMs: 0,
      };
    }
    return { type: 'connection.pong' };
  }

  jest.spyOn(FakeWebSocket.prototype, 'close').mockImplementation(() => {
    floor.openTurnId = undefined;
  });
  jest.spyOn(FakeWebSocket.prototype, 'send').mockImplementation(function (frame) {
    const event = JSON.parse(frame);
    const reply = createReply(event);
    this.sentEvents.push(event);
    setTimeout(() => {
      if (reply.type === 'turn.end' && floor.completion) {
        this.receive({
          type: 'turn.completed',
          roomId: event.roomId,
          turnId: reply.turnId,
          ...floor.completion,
        });
      }
      this.receive({ roomId: event.roomId, ...reply });
      this.receive({ type: 'ack', requestId: event.requestId });
    }, LATENCY_MS);
  });
  return floor;
}

/** Starts the runtime in the audio of `testRoom`, with no screen. Requires Jest's fake timers. */
export async function createWalkieRuntime({
  captureDelayMs = 0,
  suspendsBetweenTurns = false,
  services = {},
  otherRooms = [],
} = {}) {
  const floor = installFloorServer();
  const connections = [];
  const sounds = [];
  jest.spyOn(CuePlayer.prototype, 'playSound').mockImplementation(cue => sounds.push(cue));

  const stream = { getAudioTracks: () => [{ stop: jest.fn() }] };
  const runtime = await createTestRuntime(
    {
      backgroundPushToTalk: mockService({ suspendsBetweenTurns, hasSystemTones: () => false }),
      webRtc: mockService({
        createPeerConnection() {
          connections.push(new FakePeerConnection());
          return connections.at(-1);
        },
        getUserMedia: () => new Promise(resolve => setTimeout(resolve, captureDelayMs, stream)),
        hasPermission: async () => true,
      }),
      ...services,
    },
    { 'GET /rooms': { items: [testRoom, ...otherRooms], nextCursor: null } },
  );
  const { audioSession, backgroundPushToTalk } = runtime.dependencies.services;
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  runtime.store.dispatch(listeningStarted(roomId));
  await jest.advanceTimersByTimeAsync(2 * LATENCY_MS);

  const receiveEvent = event => FakeWebSocket.getLatest().receive({ roomId, ...event });
  return {
    ...runtime,
    connections,
    floor,
    sounds,
    receiveEvent,
    isSending: () => connections.some(connection => connection.isSending),
    emitSystemEvent: event => backgroundPushToTalk.addListener.mock.lastCall[0](event),
    emitAudioSessionEvent: event => audioSession.addListener.mock.lastCall[0](event),
    closeSocket: () => FakeWebSocket.getLatest().onclose?.(),
    acceptSocket: () =>
      receiveEvent({
        type: 'connection.ready',
        serverTime: new Date().toISOString(),
        iceServers: [],
      }),
  };
}

/** Holds the talk button of a new runtime for 300 ms, which is longer than a grant takes. */
export async function startTurn(options) {
  const walkie = await createWalkieRuntime(options);
  walkie.store.dispatch(beginTouch());
  await jest.advanceTimersByTimeAsync(300);
  return walkie;
}
