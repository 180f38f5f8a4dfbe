import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { SimulatedWalkieRoom } from '../../../test/SimulatedWalkieRoom.js';

/** An RTP header, a transport-wide sequence number and one numbered frame. */
const PLAIN_PACKET_BYTES = 12 + 8 + 3;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each link has a round trip of 100 ms. */
function openRoom({ speakerLink = {}, listenerLink = {} } = {}) {
  const room = new SimulatedWalkieRoom();
  const speaker = room.connect('speaker', { delayMs: 50, ...speakerLink });
  const listener = room.connect('listener', { delayMs: 50, ...listenerLink });
  return { room, speaker, listener };
}

const waitForPlayback = () => vi.advanceTimersByTime(12_000);

/** How much later the relay last sent a frame of the first turn than it would on clean links. */
function getAddedDelayMs(listener, frameNumber) {
  const [frame] = createNumberedFrames(1, frameNumber);
  const packet = listener.relayPackets.findLast(({ data }) => data.subarray(-3).equals(frame));
  return packet.sentAtMs - 100 - 20 * frameNumber;
}

describe('clean links', () => {
  it('get no added delay', () => {
    const { room, speaker, listener } = openRoom();

    const numbers = room.sendTurn(speaker, 100);

    expect(new Set(numbers.map(number => getAddedDelayMs(listener, number)))).toEqual(new Set([0]));
  });

  it("get each frame once, without redundancy, after the connection's first 600 ms", () => {
    const { room, speaker, listener } = openRoom();

    room.sendTurn(speaker, 100);

    const sizes = listener.relayPackets.slice(30, 100).map(({ data }) => data.length);
    expect(sizes).toEqual(Array(70).fill(PLAIN_PACKET_BYTES));
  });
});

describe("the speaker's link", () => {
  it.each([
    ['15% loss', { lossRatio: 0.15 }],
    ['an outage of 2 s', { outages: [[500, 2500]] }],
    ["the loss of a connection's first packets", { outages: [[40, 500]] }],
    ["the loss of a turn's final packets", { outages: [[2500, 3100]] }],
    ["the loss of a later turn's first packets", { outages: [[3260, 3700]] }],
    ['the loss of a whole later turn', { outages: [[3260, 6300]] }],
  ])('loses no frame to %s', (_name, speakerLink) => {
    const { room, speaker, listener } = openRoom({ speakerLink });

    const numbers = [...room.sendTurn(speaker, 150), ...room.sendTurn(speaker, 100)];
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers);
  });

  it('keeps the turn through an outage of 4 s', () => {
    const { room, speaker } = openRoom({ speakerLink: { outages: [[500, 4500]] } });

    room.sendTurn(speaker, 400);

    expect(room.listEvents('turnMediaTimedOut')).toEqual([]);
  });

  it("reports the frames that the phone no longer had as the speaker's loss", () => {
    const { room, speaker, listener } = openRoom({ speakerLink: { outages: [[500, 4500]] } });

    room.sendTurn(speaker, 400);
    waitForPlayback();

    const durationMs = 20 * listener.playedNumbers.length;
    expect(durationMs).toBeLessThan(7000);
    expect(room.listEvents('turnAudioCompleted')).toMatchObject([
      { durationMs, missingMs: 8000 - durationMs },
    ]);
    expect(room.listEvents('playbackEnded')).toMatchObject([
      { durationMs, deliveredMs: durationMs },
    ]);
  });

  it('does not repair what was said after a host ended the turn', () => {
    const { room, speaker, listener } = openRoom({ speakerLink: { outages: [[1200, 1500]] } });
    const firstNumbers = room.sendTurn(speaker, 50, { drain: false });

    createNumberedFrames(10, 500).forEach(frame => speaker.sendFrame(frame));
    const secondNumbers = room.sendTurn(speaker, 50);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual([...firstNumbers, ...secondNumbers]);
  });

  it('leaves the repaired turn for Replay', () => {
    const { room, speaker } = openRoom({ speakerLink: { outages: [[500, 1500]] } });
    const numbers = room.sendTurn(speaker, 100);

    room.replayTurns(
      'speaker',
      room.listReplayableTurnIds().map(turnId => ({ turnId })),
    );
    waitForPlayback();

    expect(speaker.playedNumbers).toEqual(numbers);
  });
});

describe("the listener's link", () => {
  it.each([
    ['the start', [0, 2000]],
    ['the middle', [500, 2500]],
    ['the end', [2000, 4000]],
    ['the whole', [0, 3500]],
  ])('plays each frame once and in order across an outage over %s of a turn', (_name, outage) => {
    const { room, speaker, listener } = openRoom({ listenerLink: { outages: [outage] } });

    const numbers = [...room.sendTurn(speaker, 150), ...room.sendTurn(speaker, 50)];
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers);
  });

  it('does not go back to an outage that the listener has played past', () => {
    const { room, speaker, listener } = openRoom({ listenerLink: { outages: [[1000, 1200]] } });

    const numbers = room.sendTurn(speaker, 150);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers.toSpliced(45, 10));
  });

  it('loses only the first of several outages of 200 ms', () => {
    const outages = [1000, 1730, 2550, 3370].map(startMs => [startMs, startMs + 200]);
    const { room, speaker, listener } = openRoom({ listenerLink: { outages } });

    const numbers = room.sendTurn(speaker, 175);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers.toSpliced(45, 10));
  });

  it('repairs a short outage by retransmission if the jitter buffer is long enough', () => {
    const listenerLink = { outages: [[500, 700]], bufferMarginMs: 150 };
    const { room, speaker, listener } = openRoom({ listenerLink });

    const numbers = room.sendTurn(speaker, 150);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers);
  });

  it('repairs the first lost packet of a new connection by redundancy', () => {
    const { room, speaker, listener } = openRoom({ listenerLink: { outages: [[400, 420]] } });

    const numbers = room.sendTurn(speaker, 50);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers);
  });

  it('repairs a lost packet by redundancy for 5 s after a single earlier loss', () => {
    const outages = [1000, 6000].map(startMs => [startMs, startMs + 20]);
    const { room, speaker, listener } = openRoom({ listenerLink: { outages } });

    const numbers = room.sendTurn(speaker, 350);
    waitForPlayback();

    expect(listener.playedNumbers).toEqual(numbers.toSpliced(45, 1));
  });

  it('loses under 2% of the frames at 30% loss', () => {
    const { room, speaker, listener } = openRoom({ listenerLink: { lossRatio: 0.3 } });

    room.sendTurn(speaker, 1000);
    waitForPlayback();

    expect(new Set(listener.playedNumbers).size).toBeGreaterThan(980);
  });

  it('gets plain packets again after its loss has ended', () => {
    const { room, speaker, listener } = openRoom({ listenerLink: { lossRatio: 0.3 } });
    setTimeout(() => (listener.conditions.lossRatio = 0), 2000);

    room.sendTurn(speaker, 750);

    expect(listener.relayPackets.at(-10).data).toHaveLength(PLAIN_PACKET_BYTES);
  });

  it('gets no redundancy once a queue has built up', () => {
    const { room, speaker, listener } = openRoom({ listenerLink: { lossRatio: 0.15 } });
    setTimeout(() => (listener.conditions.delayMs = 150), 2000);

    room.sendTurn(speaker, 250);

    const getPayloadType = timeMs =>
      listener.relayPackets.find(packet => packet.sentAtMs > timeMs).data[1];
    expect([1500, 4000].map(getPayloadType)).toEqual([63, 111]);
  });

  it('counts a pause once that was skipped both during an outage and after it', () => {
    const { room, speaker } = openRoom({
      listenerLink: {
        outages: [
          [500, 1500],
          [2000, 3500],
        ],
      },
    });

    room.sendTurn(speaker, 200, { isSilent: index => index % 100 >= 60 });
    waitForPlayback();

    expect(room.listEvents('playbackEnded')).toMatchObject([{ deliveredMs: 4000 }]);
  });

  it('reports no delivery of a turn that was never acknowledged', () => {
    const { room, speaker } = openRoom({ listenerLink: { outages: [[0, Infinity]] } });

    room.sendTurn(speaker, 50);
    waitForPlayback();

    expect(room.listEvents('playbackEnded')).toMatchObject([{ durationMs: 1000, deliveredMs: 0 }]);
  });

  it('is sent a packet at most twice under a flood of NACKs', () => {
    const { room, speaker, listener } = openRoom();
    const oddNumbers = Array.from({ length: 50 }, (_, index) => 2 * index + 1);
    setInterval(() => listener.sendReport(oddNumbers), 1);

    room.sendTurn(speaker, 100);

    const numbers = listener.relayPackets.map(({ data }) => data.readUInt16BE(2));
    const sendCounts = numbers.map(number => numbers.filter(other => other === number).length);
    expect(Math.max(...sendCounts)).toBe(2);
  });
});

describe('the delay of an outage', () => {
  const speakerLink = { outages: [[500, 1500]] };

  it('returns to zero in pauses', () => {
    const { room, speaker, listener } = openRoom({ speakerLink });

    room.sendTurn(speaker, 420, { isSilent: index => index % 100 >= 60 });

    expect(getAddedDelayMs(listener, 410)).toBeLessThanOrEqual(10);
  });

  it('returns to zero between turns', () => {
    const { room, speaker, listener } = openRoom({ speakerLink });
    room.sendTurn(speaker, 100);
    vi.advanceTimersByTime(1500);

    const numbers = room.sendTurn(speaker, 50);
    vi.advanceTimersByTime(100);

    expect(listener.playedNumbers.at(-1)).toBe(numbers.at(-1));
  });
});

it.each(['speaker', 'listener'])(
  'reports a lossy %s as weak, until 15 s after the loss',
  userId => {
    const { room, speaker } = openRoom({ [`${userId}Link`]: { lossRatio: 0.2 } });

    room.sendTurn(speaker, 200);
    vi.advanceTimersByTime(20_000);

    expect(room.listEvents('linkQualityChanged')).toMatchObject([
      { userId, isWeak: true },
      { userId, isWeak: false },
    ]);
  },
);
