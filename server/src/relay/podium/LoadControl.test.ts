import { describe, expect, it, vi } from 'vitest';

import { countGaps, SimulatedEdge } from '../../../test/SimulatedEdge.js';
import { ViewerQueue } from './ViewerQueue.js';

describe('viewers', () => {
  /** One speaker and 500 requests for video. At 70% utilization, 80 viewers fit. */
  function createWatchedEdge() {
    const edge = new SimulatedEdge({ speakerUtilization: 0.3, viewerUtilization: 0.005 });
    edge.advanceTime(6500);
    edge.addViewers(500);
    return edge;
  }

  it('are admitted gradually, up to the capacity that audio leaves', () => {
    const edge = createWatchedEdge();
    expect(edge.viewerCount).toBeCloseTo(40, -1);

    edge.advanceTime(20_000);

    expect(edge.viewerCount).toBeCloseTo(80, -1);
  });

  it.each([
    ['another speaker starts', { speakerLevelsDbov: [-20, -30] }],
    ['other processes take half of the core', { slowdown: 2 }],
  ])('are shed before audio is late when %s', (_name, change) => {
    const edge = createWatchedEdge();
    edge.advanceTime(20_000);

    Object.assign(edge, change);
    edge.advanceTime(5000);

    expect(edge.viewerCount).toBeLessThanOrEqual(50);
    expect(edge.maxAudioDelayMs).toBeLessThan(60);
  });

  it('are shed when the process waits for a core, although its utilization is low', () => {
    const edge = new SimulatedEdge({ speakerUtilization: 0.01 });
    edge.addViewers(50);
    edge.advanceTime(1000);
    expect(edge.viewerCount).toBe(50);

    edge.wakeLatencyMs = 200;
    edge.advanceTime(5000);

    expect(edge.viewerCount).toBe(8);
  });

  it('return after the load has fallen', () => {
    const edge = createWatchedEdge();
    edge.slowdown = 3;
    edge.advanceTime(5000);
    expect(edge.viewerCount).toBeLessThanOrEqual(8);

    edge.slowdown = 1;
    edge.advanceTime(30_000);

    expect(edge.viewerCount).toBeCloseTo(80, -1);
  });

  it('all lose video while a speaker is shed', () => {
    const edge = createWatchedEdge();

    Object.assign(edge, { slowdown: 2, speakerLevelsDbov: [-20, -30] });
    edge.advanceTime(3000);

    expect(edge.viewerCount).toBe(0);
  });

  it('keep video in a small room after a pause of the process', () => {
    const edge = new SimulatedEdge({ speakerUtilization: 0.01, viewerUtilization: 0.005 });
    edge.addViewers(5);

    edge.blockEventLoop(1000);
    edge.advanceTime(500);

    expect(edge.viewerCount).toBe(5);
  });

  it('succeed one who leaves, in the order of asking', () => {
    const queue = new ViewerQueue();
    const [first, second, third] = Array.from({ length: 3 }, () => ({ setAdmitted: vi.fn() }));
    queue.setLimit(1);
    [first, second, third].forEach(viewer => queue.add(viewer));

    queue.remove(first);
    queue.setLimit(1);

    expect(second.setAdmitted.mock.calls).toEqual([[false], [true]]);
    expect(third.setAdmitted.mock.calls).toEqual([[false]]);
  });
});

describe('three speakers', () => {
  const [MIDDLE, QUIETEST, LOUDEST] = [0, 1, 2];

  function runThreeSpeakers(speakerUtilization) {
    const edge = new SimulatedEdge({ speakerUtilization });
    edge.speakerLevelsDbov = [-23, -26, -20];
    edge.advanceTime(20_000);
    return edge;
  }

  const listSpeakersAfter = (edge, timeMs) =>
    [LOUDEST, MIDDLE, QUIETEST].filter(index => edge.lastListenerPackets[index].at(-1) > timeMs);

  it.each([
    [0.3, [LOUDEST, MIDDLE, QUIETEST]],
    [0.4, [LOUDEST, MIDDLE]],
    [0.7, [LOUDEST]],
  ])('at %d of a core each are shed whole, from the quietest', (utilization, expectedSpeakers) => {
    const edge = runThreeSpeakers(utilization);

    expect(listSpeakersAfter(edge, 2000)).toEqual(expectedSpeakers);
    expect(edge.lastListenerPackets.map(countGaps)).toEqual([0, 0, 0]);
  });

  it('are shed before the loudest is half a second late', () => {
    expect(runThreeSpeakers(0.7).maxAudioDelayMs).toBeLessThan(500);
  });

  it('are all kept after a pause of the process', () => {
    const edge = runThreeSpeakers(0.25);

    edge.blockEventLoop(1000);
    edge.advanceTime(15_000);

    expect(edge.lastListenerPackets.map(countGaps)).toEqual([0, 0, 0]);
    expect(listSpeakersAfter(edge, 35_000)).toHaveLength(3);
  });

  it('yield to a shed speaker when the loudest falls silent', () => {
    const edge = runThreeSpeakers(0.7);

    edge.speakerLevelsDbov[LOUDEST] = -127;
    edge.advanceTime(700);

    expect(listSpeakersAfter(edge, 20_500)).toEqual([MIDDLE]);
  });

  it('return when the worker has the capacity again', () => {
    const edge = runThreeSpeakers(0.7);

    edge.slowdown = 0.3;
    edge.advanceTime(13_000);

    expect(listSpeakersAfter(edge, 32_000)).toHaveLength(3);
  });

  it('leave the loudest whole for the first listeners when even one exceeds the capacity', () => {
    const edge = runThreeSpeakers(1.3);

    expect(countGaps(edge.firstListenerPackets[LOUDEST])).toBe(0);
    expect(edge.maxAudioDelayMs).toBeLessThan(3200);
  });
});
