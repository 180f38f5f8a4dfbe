import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createNumberedFrames } from '../../../dev/opusFrames.js';
import { FRAME_NUMBERS_PER_TURN, SimulatedWalkieRoom } from '../../../test/SimulatedWalkieRoom.js';
import { parseRtcpFeedback } from '../rtp/rtcpFeedback.js';
import { LinkQuality } from '../transport/LinkQuality.js';
import { UnsettledPackets } from '../transport/UnsettledPackets.js';
import { SpeakerUplink } from './SpeakerUplink.js';
import { TurnAudio } from './TurnAudio.js';

const PARAMETERS = { seed: 1, numRuns: 25, endOnFailure: true };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createRatio = maxPercent => fc.nat(maxPercent).map(percent => percent / 100);
const outage = fc
  .tuple(fc.nat(6000), fc.nat(4000))
  .map(([startMs, durationMs]) => [startMs, startMs + durationMs]);
const linkFields = {
  delayMs: fc.nat(200),
  jitterMs: fc.nat(100),
  lossRatio: createRatio(30),
  duplicationRatio: createRatio(20),
};
const linkWithoutOutages = fc.record(linkFields);
const linkWithOutages = fc.record({ ...linkFields, outages: fc.array(outage, { maxLength: 2 }) });

/** Runs up to four turns of two speakers over random links, and passes the outcome to `check`. */
function checkConversations(listenerLink, check) {
  const conversation = fc.record({
    seed: fc.integer({ min: 1, max: 2 ** 30 }),
    speakerLinks: fc.tuple(linkWithOutages, linkWithOutages),
    listenerLink,
    turns: fc.array(
      fc.record({ speakerIndex: fc.nat(1), frameCount: fc.nat(120), drain: fc.boolean() }),
      { minLength: 2, maxLength: 4 },
    ),
  });
  const property = fc.property(conversation, ({ seed, speakerLinks, listenerLink, turns }) => {
    vi.clearAllTimers();
    const room = new SimulatedWalkieRoom(seed);
    room.setReplayEnabled(false);
    const speakers = speakerLinks.map((link, index) => room.connect(`speaker-${index}`, link));
    const listener = room.connect('listener', listenerLink);
    const initialTimerCount = vi.getTimerCount();
    for (const { speakerIndex, frameCount, drain } of turns) {
      room.sendTurn(speakers[speakerIndex], frameCount, { drain });
    }
    // Ends between the phones' periodic reports, so that no packet is in flight.
    vi.advanceTimersByTime(52_000 - room.getElapsedMs());
    const listEvents = name => room.listEvents(name).filter(event => event.userId === 'listener');
    check({ listener, listEvents, turns, initialTimerCount });
  });
  fc.assert(property, PARAMETERS);
}

const sortNumbers = numbers => [...numbers].sort((first, second) => first - second);

it("plays each frame at most once across a listener's outages", () => {
  const listenerLink = linkWithOutages.map(link => ({ ...link, lossRatio: 0 }));
  checkConversations(listenerLink, ({ listener: { playedNumbers } }) => {
    expect(playedNumbers).toEqual([...new Set(playedNumbers)]);
  });
});

// The outage also takes the feedback that would locate a loss just before it.
it('repeats at most 100 ms for each outage of a listener with random loss', () => {
  checkConversations(linkWithOutages, ({ listener: { playedNumbers, conditions } }) => {
    const repeatedCount = playedNumbers.length - new Set(playedNumbers).size;
    expect(repeatedCount).toBeLessThanOrEqual(5 * conditions.outages.length);
  });
});

it('plays each frame at most once and in order, to a listener without an outage', () => {
  checkConversations(linkWithoutOutages, ({ listener: { playedNumbers } }) => {
    expect(playedNumbers).toEqual(sortNumbers(new Set(playedNumbers)));
  });
});

// A shorter outage is over before the relay can know of it.
it("plays each frame once and in order across a listener's outage of 1.5 s or more", () => {
  const longOutage = fc
    .tuple(fc.integer({ min: 1000, max: 2000 }), fc.integer({ min: 1500, max: 4000 }))
    .map(([startMs, durationMs]) => [startMs, startMs + durationMs]);
  const listenerLink = fc.record({
    ...linkFields,
    lossRatio: fc.constant(0),
    outages: fc.tuple(longOutage),
  });
  const property = fc.property(listenerLink, link => {
    vi.clearAllTimers();
    const room = new SimulatedWalkieRoom();
    const speaker = room.connect('speaker');
    const { playedNumbers } = room.connect('listener', link);

    const numbers = room.sendTurn(speaker, 300);
    vi.advanceTimersByTime(15_000);

    expect(playedNumbers).toEqual(sortNumbers(new Set(playedNumbers)));
    expect(numbers.length - playedNumbers.length).toBeLessThanOrEqual(3);
  });
  fc.assert(property, PARAMETERS);
});

it('plays each frame in its own turn', () => {
  checkConversations(linkWithOutages, ({ listener }) => {
    const turnIndexes = listener.playedNumbers.map(number =>
      Math.floor(number / FRAME_NUMBERS_PER_TURN),
    );
    expect(turnIndexes).toEqual(sortNumbers(turnIndexes));
  });
});

it('starts and ends the playback of each turn once, in order', () => {
  checkConversations(linkWithOutages, ({ listEvents, turns }) => {
    const expected = turns.map((_, index) => ({ turnId: `turn-${index}` }));
    expect(listEvents('playbackStarted')).toMatchObject(expected);
    expect(listEvents('playbackEnded')).toMatchObject(expected);
  });
});

it('leaves no timer that would keep a turn in memory', () => {
  checkConversations(linkWithOutages, ({ initialTimerCount }) => {
    expect(vi.getTimerCount()).toBe(initialTimerCount);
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

it('counts the packets between unacknowledged ones as part of an outage', () => {
  const unsettledPackets = new UnsettledPackets();
  for (let sequenceNumber = 0; sequenceNumber <= 30; sequenceNumber++) {
    const transportSequenceNumber = sequenceNumber % 10 === 0 ? sequenceNumber / 10 : undefined;
    unsettledPackets.add({ sequenceNumber, transportSequenceNumber, status: 'unreported' });
  }

  const packets = unsettledPackets.applyFeedback({
    nackedSequenceNumbers: [27, 28, 29],
    acknowledgement: { baseSequenceNumber: 0, statuses: [true, false, false, true] },
    report: { highestSequenceNumber: 30, totalLostCount: 25 },
  });

  expect(packets.slice(5, 30).map(packet => packet.status)).toEqual(Array(25).fill('lost'));
});

it('reads at most 2,048 statuses of an acknowledgement that claims 65,535', () => {
  const header = '8fcd0008 00000007 000003e8 0000ffff 00000000'.replaceAll(' ', '');

  const feedback = parseRtcpFeedback(Buffer.from(header + '3fff'.repeat(8), 'hex'), 1000);

  expect(feedback.acknowledgement.statuses).toHaveLength(2048);
});
