import fc from 'fast-check';
import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { FRAME_NUMBERS_PER_TURN, SimulatedWalkieRoom } from '../../../test/SimulatedWalkieRoom.js';
import { parseRtcpFeedback } from '../rtp/rtcpFeedback.js';
import { LinkQuality } from '../transport/LinkQuality.js';
import { UnsettledPackets } from '../transport/UnsettledPackets.js';
import { SpeakerUplink } from './SpeakerUplink.js';
import { TurnAudio } from './TurnAudio.js';

const PARAMETERS = { seed: 1, numRuns: 15, endOnFailure: true, unbiased: true };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createRatio = maxPercent => fc.nat(maxPercent).map(percent => percent / 100);
const outage = fc
  .tuple(fc.nat(6000), fc.oneof(...[400, 4000].map(max => fc.integer({ min: 20, max }))))
  .map(([startMs, durationMs]) => [startMs, startMs + durationMs]);
const link = fc.record({
  delayMs: fc.nat(200),
  jitterMs: fc.nat(100),
  bufferMarginMs: fc.nat(300),
  lossRatio: fc.oneof(fc.constant(0), createRatio(30)),
  duplicationRatio: createRatio(20),
  outages: fc.array(outage, { maxLength: 5 }),
});

const conversation = fc.record({
  seed: fc.integer({ min: 1, max: 2 ** 30 }),
  speakerLinks: fc.tuple(link, link),
  listenerLink: link,
  turns: fc.array(
    fc.record({ speakerIndex: fc.nat(1), frameCount: fc.nat(120), drain: fc.boolean() }),
    { minLength: 2, maxLength: 4 },
  ),
});
const conversations = fc.sample(conversation, { ...PARAMETERS, numRuns: 40 });

const sortNumbers = numbers => [...numbers].sort((first, second) => first - second);

// Each conversation is simulated once, for all of its properties.
describe.each(conversations)(
  'random conversation %#',
  ({ seed, speakerLinks, listenerLink, turns }) => {
    let playedNumbers, starts, ends, addedTimerCount;

    beforeAll(() => {
      vi.useFakeTimers();
      const room = new SimulatedWalkieRoom(seed);
      room.setReplayEnabled(false);
      const speakers = speakerLinks.map((conditions, index) =>
        room.connect(`speaker-${index}`, conditions),
      );
      ({ playedNumbers } = room.connect('listener', listenerLink));
      const initialTimerCount = vi.getTimerCount();
      for (const { speakerIndex, frameCount, drain } of turns) {
        room.sendTurn(speakers[speakerIndex], frameCount, { drain });
      }
      // Ends between the phones' periodic reports, so that no packet is in flight.
      vi.advanceTimersByTime(52_000 - room.getElapsedMs());
      addedTimerCount = vi.getTimerCount() - initialTimerCount;
      [starts, ends] = ['playbackStarted', 'playbackEnded'].map(name =>
        room.listEvents(name).filter(event => event.userId === 'listener'),
      );
    });

    it('plays each frame at most once and in order', () => {
      expect(playedNumbers).toEqual(sortNumbers(new Set(playedNumbers)));
    });

    // A frame that had entered another turn would be missing from its own turn's length.
    it('plays each frame in its own turn', () => {
      const turnIndexes = playedNumbers.map(number => Math.floor(number / FRAME_NUMBERS_PER_TURN));

      ends.forEach(({ durationMs }, turnIndex) => {
        const playedMs = 20 * turnIndexes.filter(index => index === turnIndex).length;
        expect(playedMs).toBeLessThanOrEqual(durationMs);
      });
    });

    it("loses at most one acknowledgement timeout to each of the listener's outages", () => {
      const { delayMs, jitterMs, lossRatio, outages } = listenerLink;
      const sentMs = ends.reduce((sum, event) => sum + event.durationMs, 0);
      const timeoutMs = Math.max(2 * (delayMs + jitterMs) + 100, 450) + 150 + 1000 * lossRatio;
      const randomLossMs = lossRatio * Math.max(sentMs / 4, 1000);

      expect(sentMs - 20 * playedNumbers.length).toBeLessThanOrEqual(
        outages.length * timeoutMs + randomLossMs,
      );
    });

    it('starts and ends the playback of each turn once, in order', () => {
      const expected = turns.map((_, index) => ({ turnId: `turn-${index}` }));

      expect([starts, ends]).toMatchObject([expected, expected]);
    });

    it('leaves no timer that would keep a turn in memory', () => {
      expect(addedTimerCount).toBe(0);
    });
  },
);

describe('one outage of 20 ms to 4 s, at a round trip of 100 ms', () => {
  /** Passes the outcome of a 6 s turn to `check`. */
  function checkOutages(userId, [min, max], check) {
    const startTime = fc.integer({ min: 500, max: 6000 });
    const property = fc.property(startTime, fc.integer({ min, max }), (startMs, durationMs) => {
      vi.clearAllTimers();
      const room = new SimulatedWalkieRoom();
      const [speaker, listener] = ['speaker', 'listener'].map(id =>
        room.connect(id, {
          delayMs: 50,
          outages: id === userId ? [[startMs, startMs + durationMs]] : [],
        }),
      );
      room.sendTurn(speaker, 300);
      vi.advanceTimersByTime(15_000);

      const [result] = room.listEvents('playbackEnded');
      check({ ...result, outageMs: durationMs, lostMs: 6000 - 20 * listener.playedNumbers.length });
    });
    fc.assert(property, PARAMETERS);
  }

  it("loses nothing if it is the listener's, and lasts 340 ms or more", () => {
    checkOutages('listener', [340, 4000], ({ lostMs }) => expect(lostMs).toBe(0));
  });

  it("loses at most its own length if it is the listener's, and shorter", () => {
    checkOutages('listener', [20, 340], ({ lostMs, outageMs }) =>
      expect(lostMs).toBeLessThan(outageMs + 20),
    );
  });

  it('reports exactly what the listener lost', () => {
    checkOutages('listener', [20, 600], ({ lostMs, deliveredMs, longestGapMs }) =>
      expect([6000 - deliveredMs, longestGapMs]).toEqual([lostMs, lostMs]),
    );
  });

  it("loses only what the phone no longer has if it is the speaker's", () => {
    checkOutages('speaker', [20, 4000], ({ lostMs, outageMs }) =>
      expect(lostMs).toBeLessThanOrEqual(Math.max(outageMs - 2500, 0)),
    );
  });
});

describe('a listener who reconnects in mid-turn', () => {
  const reconnection = fc.record({
    seed: fc.integer({ min: 1, max: 2 ** 30 }),
    reconnectAtMs: fc.integer({ min: 20, max: 6000 }),
  });

  function playTurn({ seed, reconnectAtMs }, conditions) {
    vi.clearAllTimers();
    const room = new SimulatedWalkieRoom(seed);
    const phones = [room.connect('listener', conditions)];
    setTimeout(() => phones.push(room.connect('listener', { delayMs: 50 })), reconnectAtMs);
    const sentNumbers = room.sendTurn(room.connect('speaker'), 300);
    vi.advanceTimersByTime(15_000);
    return { sentNumbers, playedNumbers: phones.flatMap(phone => phone.playedNumbers) };
  }

  it('hears no frame twice, whichever direction had failed', () => {
    const uplinkOutages = fc.array(outage, { maxLength: 2 });
    const property = fc.property(reconnection, link, uplinkOutages, (timing, base, outages) => {
      const { playedNumbers } = playTurn(timing, { ...base, uplinkOutages: outages });

      expect(new Set(playedNumbers).size).toBe(playedNumbers.length);
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 50 });
  });

  it('hears every frame in order after an outage that the connection did not survive', () => {
    const property = fc.property(
      reconnection,
      fc.integer({ min: 300, max: 6000 }),
      (timing, startMs) => {
        const { sentNumbers, playedNumbers } = playTurn(
          { ...timing, reconnectAtMs: startMs + timing.reconnectAtMs },
          { delayMs: 50, outages: [[startMs, Infinity]] },
        );

        expect(playedNumbers).toEqual(sentNumbers);
      },
    );
    fc.assert(property, PARAMETERS);
  });
});

it('waits for at most 500 packets of a speaker who skips sequence numbers', () => {
  const steps = fc.array(fc.integer({ min: 1, max: 250 }), { maxLength: 50, size: 'max' });
  const [payload] = createNumberedFrames(1);
  const property = fc.property(steps, sequenceSteps => {
    const audio = new TurnAudio({ roomId: 'room', turnId: 'turn' });
    const uplink = new SpeakerUplink(new LinkQuality(vi.fn()), vi.fn());
    uplink.startTurn(audio);

    let sequenceNumber = 0;
    for (const step of [0, ...sequenceSteps]) {
      sequenceNumber += step;
      uplink.receive({ sequenceNumber, marker: sequenceNumber === 0, payload, isSilent: false });
    }

    expect(sequenceNumber + 1 - audio.frameCount).toBeLessThanOrEqual(500);
  });
  fc.assert(property, PARAMETERS);
});

it('keeps at most 1,500 packets for a listener who sends no feedback', () => {
  const unsettledPackets = new UnsettledPackets();

  const settledPackets = Array.from({ length: 2000 }).flatMap((_, sequenceNumber) =>
    unsettledPackets.add({ sequenceNumber, status: 'unreported' }),
  );

  expect(settledPackets).toHaveLength(500);
});

describe('frames that the listener may have played are not sent anew', () => {
  /** Three frames and a probe. */
  function listOutcomes(nackedNumbers, acknowledgement) {
    const unsettledPackets = new UnsettledPackets();
    for (const sequenceNumber of [0, 1, 2, 3]) {
      const isProbe = sequenceNumber === 3;
      unsettledPackets.add({
        sequenceNumber,
        isProbe,
        redundantFrameCount: 0,
        status: 'unreported',
      });
    }
    unsettledPackets.markMissing(nackedNumbers);
    return unsettledPackets.applyAcknowledgement(acknowledgement).map(packet => packet.outcome);
  }

  it.each([
    ['the first acknowledgement was lost', [], 3, [true]],
    ['the phone has forgotten their arrival', [0], 0, [true, false, false, true]],
  ])('when %s', (_name, nackedNumbers, baseSequenceNumber, statuses) => {
    const acknowledgement = { baseSequenceNumber, feedbackCount: 1, statuses };

    expect(listOutcomes(nackedNumbers, acknowledgement)).toEqual(Array(4).fill('delivered'));
  });
});

it('reads at most 2,048 statuses of an acknowledgement that claims 65,535', () => {
  const header = '8fcd0008 00000007 000003e8 0000ffff 00000000'.replaceAll(' ', '');

  const feedback = parseRtcpFeedback(Buffer.from(header + '3fff'.repeat(8), 'hex'));

  expect(feedback.acknowledgement.statuses).toHaveLength(2048);
});
