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
  return { ...callbacks, buffer, delivered, addPackets };
}

afterAll(() => vi.useRealTimers());

it('delivers each packet once and in order, across a wrap', () => {
  const { addPackets, delivered } = createBuffer();

  addPackets(65_534, 0, 1, 65_535, 65_535, 2);

  expect(delivered).toEqual([65_534, 65_535, 0, 1, 2]);
});

it('requests each gap as soon as it appears', () => {
  const { addPackets, requestRetransmission } = createBuffer();

  addPackets(1, 3, 6, 7);

  expect(requestRetransmission.mock.calls).toEqual([[[2]], [[4, 5]]]);
});

it('repeats the request for packets that are still missing', () => {
  const { addPackets, requestRetransmission } = createBuffer();
  addPackets(1, 3, 6, 4);

  vi.advanceTimersByTime(100);

  expect(requestRetransmission).toHaveBeenLastCalledWith([2, 5]);
});

it('ignores an old packet that a sender repeats to probe for bandwidth', () => {
  const { addPackets, buffer, delivered } = createBuffer();
  addPackets(2000);

  buffer.fillGap(1, { number: 1 });
  addPackets(2001);

  expect(delivered).toEqual([2000, 2001]);
});

it('reports a gap that is never filled, and continues', () => {
  const { addPackets, delivered, reportLoss } = createBuffer();
  addPackets(1, 3);

  vi.runAllTimers();
  addPackets(4);

  expect(reportLoss).toHaveBeenCalledOnce();
  expect(delivered).toEqual([1, 4]);
});
