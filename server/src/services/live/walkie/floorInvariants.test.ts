import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../../test/startTestServer.js';
import { findUser } from '../../../repositories/users.js';
import { handlePeerMessage } from './floorCommands.js';

const TURN_LIMIT_MS = 10_000;
const COOLDOWN_MS = 5000;
const DAILY_AIRTIME_MS = 1_800_000;
const INITIAL_AIRTIME_MS = DAILY_AIRTIME_MS - 15_000;
const FLOOR_EVENTS = {
  press: { type: 'turn.request' },
  takeover: { type: 'turn.request', priority: 'takeover' },
  emergency: { type: 'turn.request', priority: 'emergency' },
  release: { type: 'turn.end' },
};

/** Stands still between calls of `advance`, so that every duration is exact. */
function createManualClock() {
  const timers = new Set();
  let nowMs = Date.parse('2027-01-01T00:00:00Z');
  return {
    now: () => new Date(nowMs),
    setTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers].filter(({ dueAtMs }) => dueAtMs <= nowMs)) {
        timers.delete(timer);
        timer.callback();
      }
    },
  };
}

/** The rules of the floor, with none of the server's concurrency. */
class FloorModel {
  turns = [];
  airtimeMs = [INITIAL_AIRTIME_MS, INITIAL_AIRTIME_MS];
  isMuted = [false, false];
  cooldownMs = [0, 0];
  floor;

  apply({ type, userIndex, durationMs }) {
    if (type === 'press' || type === 'takeover') {
      this.requestTurn(userIndex, type === 'takeover');
    } else if (type === 'emergency') {
      this.requestEmergencyTurn(userIndex);
    } else if (type === 'wait') {
      this.advanceTime(durationMs);
    } else if (type === 'mute' || type === 'unmute') {
      this.isMuted[userIndex] = type === 'mute';
    }

    if (['release', 'disconnect', 'mute'].includes(type) && this.floor?.userIndex === userIndex) {
      this.endTurn();
    }
  }

  requestTurn(userIndex, isTakeover) {
    const limitMs = Math.min(TURN_LIMIT_MS, DAILY_AIRTIME_MS - this.airtimeMs[userIndex]);
    if (this.isMuted[userIndex] || limitMs === 0 || this.cooldownMs[userIndex] > 0) {
      return;
    }
    if (isTakeover && this.floor && !this.floor.isEmergency && this.floor.userIndex !== userIndex) {
      this.cooldownMs[this.floor.userIndex] = COOLDOWN_MS;
      this.endTurn('takeover');
    }
    this.floor ??= { userIndex, limitMs, durationMs: 0, isEmergency: false };
  }

  requestEmergencyTurn(userIndex) {
    if (!this.isMuted[userIndex]) {
      this.endTurn('emergency');
      this.floor = { userIndex, limitMs: TURN_LIMIT_MS, durationMs: 0, isEmergency: true };
    }
  }

  advanceTime(durationMs) {
    this.cooldownMs = this.cooldownMs.map(remainingMs => remainingMs - durationMs);
    if (this.floor) {
      this.floor.durationMs = Math.min(this.floor.limitMs, this.floor.durationMs + durationMs);
      if (this.floor.durationMs === this.floor.limitMs) {
        this.endTurn();
      }
    }
  }

  endTurn(reason = expect.any(String)) {
    if (this.floor) {
      this.airtimeMs[this.floor.userIndex] += this.floor.isEmergency ? 0 : this.floor.durationMs;
      this.turns.push({ ...this.floor, reason });
      this.floor = undefined;
    }
  }
}

const clock = createManualClock();
const server = await startTestServer({ integrations: { clock } });
afterAll(() => server.stop());

// These clients send no audio, and the relay's media timeout and drain run on real time.
const { relay, liveRooms } = server.context;
const endRelayTurn = relay.endTurn;
relay.events.removeAllListeners('turnMediaTimedOut');
vi.spyOn(relay, 'endTurn').mockImplementation(turn => endRelayTurn({ ...turn, drain: false }));

async function runCommands(commands) {
  const airtimeFields = {
    airtimeTodayMs: INITIAL_AIRTIME_MS,
    airtimeDate: '2027-01-01',
    airtimeResetsAt: new Date('2027-01-02'),
  };
  const [host, ...members] = await Promise.all(
    [{}, airtimeFields, airtimeFields].map(fields => server.createUser(fields)),
  );
  const { id: roomId } = await host.createRoom({ members, turnLimitSec: TURN_LIMIT_MS / 1000 });
  await Promise.all(members.map(member => host.moderateMember(roomId, 'role', member, 'cohost')));
  const [observer, ...sockets] = await Promise.all([host, ...members].map(user => user.connect()));

  const sentEvents = [[], []];
  /** The server denies a muted member's takeover or emergency with an error. */
  const sendCopy = (userIndex, event) =>
    handlePeerMessage(server.context, {
      roomId,
      userId: members[userIndex].id,
      message: JSON.stringify(event),
    }).catch(error => expect(error).toMatchObject({ code: 'forbidden' }));

  for (const [sequence, { type, userIndex, durationMs }] of commands.entries()) {
    if (type in FLOOR_EVENTS) {
      const event = { ...FLOOR_EVENTS[type], roomId, sequence };
      sentEvents[userIndex].push(event);
      await Promise.all([sockets[userIndex].request(event), sendCopy(userIndex, event)]);
      await liveRooms.writeQueue.waitUntilIdle();
    } else if (type === 'duplicate') {
      for (const event of sentEvents[userIndex].slice(-4).reverse()) {
        await sendCopy(userIndex, event);
      }
    } else if (type === 'disconnect') {
      sentEvents[userIndex] = [];
      sockets[userIndex].close();
      sockets[userIndex] = await members[userIndex].connect();
      await liveRooms.floorQueue.waitUntilIdle();
      await liveRooms.writeQueue.waitUntilIdle();
    } else if (type === 'wait') {
      clock.advance(durationMs);
    } else {
      await host.post(`/rooms/${roomId}/moderation`, {
        action: type,
        targetId: members[userIndex].id,
      });
    }
    await liveRooms.queue.waitUntilIdle();
    await liveRooms.floorQueue.waitUntilIdle();
  }

  await liveRooms.writeQueue.waitUntilIdle();
  await observer.request({ type: 'connection.ping' });
  const users = await Promise.all(members.map(member => findUser(server.db, member.id)));
  return { users, turnEvents: observer.events.filter(event => event.type.startsWith('turn.')) };
}

const commandArbitrary = fc.record({
  type: fc.constantFrom(
    'press',
    'press',
    'press',
    'wait',
    'wait',
    'wait',
    'takeover',
    'takeover',
    'emergency',
    'release',
    'duplicate',
    'disconnect',
    'mute',
    'unmute',
  ),
  userIndex: fc.constantFrom(0, 1),
  durationMs: fc.integer({ min: 1, max: 12_000 }),
});

it(
  'keeps one speaker, the priorities, the turn limit and exact airtime despite late duplicates',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 30, maxLength: 40 }),
      async randomCommands => {
        const commands = [...randomCommands, { type: 'wait', durationMs: TURN_LIMIT_MS }];
        const model = new FloorModel();
        commands.forEach(command => model.apply(command));

        const { users, turnEvents } = await runCommands(commands);

        expect(turnEvents).toMatchObject(
          model.turns.flatMap(({ userIndex, limitMs, durationMs, isEmergency, reason }) => [
            { type: 'turn.granted', speakerId: users[userIndex].id, limitMs, isEmergency },
            { type: 'turn.end', speakerId: users[userIndex].id, durationMs, reason },
          ]),
        );
        expect(users.map(user => user.airtimeTodayMs)).toEqual(model.airtimeMs);
      },
    );

    await fc.assert(property, { seed: 20270109, numRuns: 20 });
  },
);
