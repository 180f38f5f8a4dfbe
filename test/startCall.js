import { joinConference } from '../src/features/call/callThunks';
import { CuePlayer } from '../src/features/walkie/lib/CuePlayer';
import { createTestRuntime, mockService } from './createTestRuntime';
import { FakePeerConnection } from './FakePeerConnection';
import { FakeWebSocket } from './FakeWebSocket';
import { testRoom } from './fixtures';

export const CAPTURE_DELAY_MS = 200;
export const room = { ...testRoom, mode: 'conference' };
const ANSWER_TYPES = { 'media.join': 'media.answer', 'video.publish': 'video.answer' };

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
export const receiveEvent = event =>
  FakeWebSocket.getLatest().receive({ roomId: room.id, ...event });

function answerOffer({ type, offerId, requestId }, answerFields) {
  setTimeout(() => {
    receiveEvent({
      type: ANSWER_TYPES[type] ?? 'connection.pong',
      offerId,
      iceServers: [],
      ...answerFields,
    });
    receiveEvent({ type: 'ack', requestId });
  });
}

/** Joins a conference with the microphone and camera on. Requires Jest's fake timers. */
export async function startCall() {
  const answerFields = { sendGrantId: 'grant-1', canResume: true };
  const sentEvents = [];
  jest.spyOn(FakeWebSocket.prototype, 'send').mockImplementation(frame => {
    sentEvents.push(JSON.parse(frame));
    answerOffer(sentEvents.at(-1), answerFields);
  });
  const sounds = [];
  jest.spyOn(CuePlayer.prototype, 'playSound').mockImplementation(cue => sounds.push(cue));
  const openTracks = new Set();
  const connections = [];

  async function captureStream(label) {
    await new Promise(resolve => setTimeout(resolve, CAPTURE_DELAY_MS));
    const track = { label, stop: () => openTracks.delete(track), addEventListener() {} };
    openTracks.add(track);
    return {
      id: `${label}-${Date.now()}`,
      getAudioTracks: () => [track],
      getVideoTracks: () => [track],
    };
  }
  const releaseStream = stream => stream.getVideoTracks()[0].stop();

  const responses = { 'GET /rooms': { items: [room], nextCursor: null } };
  const { store, dependencies } = await createTestRuntime(
    {
      backgroundPushToTalk: mockService({ hasSystemTones: () => false }),
      screenCapture: { start: () => captureStream('screen'), stop: releaseStream },
      videoEffects: mockService({ start: async camera => camera }),
      webRtc: mockService({
        createPeerConnection() {
          connections.push(new FakePeerConnection());
          return connections.at(-1);
        },
        getUserMedia: ({ video }) => captureStream(video ? 'camera' : 'microphone'),
        hasPermission: async () => true,
        listVideoDecoders: () => [],
        releaseStream,
      }),
    },
    responses,
  );

  /** Dispatches `actions` together, and waits for the devices and connections to follow. */
  async function runActions(...actions) {
    actions.forEach(action => store.dispatch(action));
    await advanceTime(3 * CAPTURE_DELAY_MS);
  }

  await advanceTime(0);
  await runActions(joinConference(room.id));
  return {
    ...dependencies,
    connections,
    store,
    runActions,
    sentEvents,
    sounds,
    /** Closes the socket for `outageMs`, after which the server answers with `canResume`. */
    async reconnect({ outageMs = 1000, canResume = true } = {}) {
      sounds.length = 0;
      FakeWebSocket.getLatest().onclose();
      await advanceTime(outageMs);
      answerFields.canResume = canResume;
      dependencies.realtime.reconnect();
      receiveEvent({ type: 'connection.ready', serverTime: new Date().toISOString() });
      await runActions();
    },
    changeSendStates(sendStates) {
      responses[`GET /rooms/${room.id}`] = { ...room, sendStates };
      receiveEvent({ type: 'membership.updated', membership: room.membership });
      return runActions();
    },
    listOpenDevices: () => [...openTracks].map(track => track.label).sort(),
    listSentDevices: () =>
      connections.flatMap(peer => (peer.isSending ? peer.sentTrack.label : [])).sort(),
  };
}
