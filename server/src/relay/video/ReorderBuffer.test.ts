import { afterAll, expect, it, vi } from 'vitest';

import { ReorderBuffer } from './ReorderBuffer.js';

vi.useFakeTimers();

function createBuffer() {
  const delivered = [];
  const callbacks = { requestRetransmission: vi.fn(), reportLoss: vi.fn() };
  const buffer = new ReorderBuffer({
    ...callbacks,
    deliver: packet => delivered.push(packet.number),
  });
  const addPackets = (...numbers) => numbers.forEach(number => buffer.add(number, { number }));
  return { ...callbacks, delivered, addPackets };
}

afterAll(() => vi.useRealTimers());

it('delivers each packet once and in order, across a wrap', () => {
  const { addPackets, delivered } = createBuffer();

  addPackets(65_534, 0, 1, 65_535, 65_535, 2);

  expect(delivered).toEqual([65_534, 65_535, 0, 1, 2]);
});

it('requests missing packets again', () => {
  const { addPackets, requestRetransmission } = createBuffer();
  addPackets(1, 3, 6);

  vi.advanceTimersByTime(100);

  expect(requestRetransmission).toHaveBeenCalledExactlyOnceWith([2, 4, 5]);
});

it('reports a gap that is never filled, and continues', () => {
  const { addPackets, delivered, reportLoss } = createBuffer();
  addPackets(1, 3);

  vi.runAllTimers();
  addPackets(4);

  expect(reportLoss).toHaveBeenCalledOnce();
  expect(delivered).toEqual([1, 4]);
});
