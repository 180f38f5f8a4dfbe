import { EventEmitter } from 'node:events';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { HEARTBEAT_TIMINGS, startHeartbeat } from './heartbeat.js';

let socket, stopHeartbeat;

beforeEach(() => {
  vi.useFakeTimers();
  socket = Object.assign(new EventEmitter(), { ping: vi.fn(), send: vi.fn(), terminate: vi.fn() });
  stopHeartbeat = startHeartbeat(socket);
});
afterEach(() => void vi.useRealTimers());

it('never pings a client that sends a frame every 25 s', () => {
  setInterval(() => socket.emit('message'), 25_000);

  vi.advanceTimersByTime(300_000);

  expect(socket.ping).not.toHaveBeenCalled();
});

it('pings a silent client every 30 s', () => {
  socket.ping.mockImplementation(() => setTimeout(() => socket.emit('pong'), 100));

  vi.advanceTimersByTime(305_000);

  expect(socket.ping).toHaveBeenCalledTimes(10);
  expect(socket.terminate).not.toHaveBeenCalled();
});

it('terminates a client that has been silent for 45 s', () => {
  vi.advanceTimersByTime(45_000);

  expect(socket.terminate).toHaveBeenCalled();
});

it('sends a client that waits for admission an event every 4 s', () => {
  stopHeartbeat();
  startHeartbeat(socket, HEARTBEAT_TIMINGS.queued);
  socket.ping.mockImplementation(() => setTimeout(() => socket.emit('pong'), 100));

  vi.advanceTimersByTime(42_000);

  expect(socket.send).toHaveBeenCalledTimes(10);
});
