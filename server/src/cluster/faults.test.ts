import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { inArray, sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { ChatLoad } from '../../test/ChatLoad.js';
import { createRange, createWalkieRoom, joinWalkieRoom } from '../../test/createWalkieRoom.js';
import { startServerProcess } from '../../test/startServerProcess.js';
import { startTestServer } from '../../test/startTestServer.js';
import { TestParticipant } from '../../test/TestParticipant.js';
import { TestSocket } from '../../test/TestSocket.js';
import { createDatabase, createPool } from '../db/client.js';
import { messages } from '../db/tables/messages.js';
import { jobs } from '../jobs/index.js';
import { createLogger } from '../lib/logger.js';
import { enqueueJob } from '../repositories/jobQueue.js';
import { updateMembership } from '../repositories/memberships.js';
import { lockRoom } from '../repositories/rooms.js';
import { deleteStoredFilesJob } from '../services/files/files.js';
import { startNotificationDelivery } from '../services/notifications/outbox.js';
import { DATABASE_OUTAGE_TIMEOUT_MS } from './timeouts.js';

const WRITER_COUNT = 5;
const MESSAGE_COUNT_PER_PHASE = 30;

const server = await startTestServer({
  hasDatabaseProxy: true,
  integrations: { logger: createLogger(process.env.LOG_LEVEL ?? 'silent') },
});
const { createUser } = server;

async function setDatabaseMode(mode) {
  server.databaseProxy.setMode(mode);
  await expect.poll(() => server.context.lease.hasDatabase).toBe(mode === 'online');
}

afterEach(() => setDatabaseMode('online'));
afterAll(() => server.stop());

describe('during a turn and a stream of messages', () => {
  async function waitForMessages({ acknowledgedIds }) {
    const expectedCount = acknowledgedIds.length + MESSAGE_COUNT_PER_PHASE;
    await expect.poll(() => acknowledgedIds.length).toBeGreaterThan(expectedCount);
  }

  async function startBusyRoom(instance) {
    const [host, member, ...writers] = await Promise.all(
      createRange(WRITER_COUNT + 2).map(() => instance.createUser()),
    );
    const { id: roomId } = await host.createRoom({ members: [member, ...writers] });
    const speaker = await joinWalkieRoom(host, roomId);
    const load = new ChatLoad(writers, roomId);
    onTestFinished(() => load.stop());
    await waitForMessages(load);
    await speaker.startTalking();
    return { roomId, speaker, member, load };
  }

  /** Messages flow again, every acknowledged one is stored, and another member is heard. */
  async function expectRecovery(db, { roomId, speaker, member, load }) {
    await waitForMessages(load);
    await load.stop();
    const acknowledgedIds = [...load.acknowledgedIds];
    expect(await db.$count(messages, inArray(messages.id, acknowledgedIds))).toBe(
      acknowledgedIds.length,
    );

    const nextSpeaker = await joinWalkieRoom(member, roomId);
    await nextSpeaker.startTalking();
    const listener = await joinWalkieRoom(speaker.user, roomId);
    await expect.poll(() => listener.frameNumbers.length).toBeGreaterThan(0);
  }

  it('recovers from SIGKILL of the server', async () => {
    const serverProcess = await startServerProcess();
    onTestFinished(() => serverProcess.stop());
    const room = await startBusyRoom(serverProcess);

    await serverProcess.restart();

    await expectRecovery(serverProcess.db, room);
  }, 90_000);

  it('recovers from SIGKILL of a relay worker', async () => {
    const room = await startBusyRoom({ createUser });
    const [worker] = await server.context.relay.getStats();

    process.kill(worker.pid, 'SIGKILL');

    await room.speaker.socket.waitForEvent('media.closed');
    await expectRecovery(server.db, room);
  });

  it('recovers from a database outage', async () => {
    const room = await startBusyRoom({ createUser });

    await setDatabaseMode('offline');
    await setDatabaseMode('online');
    await room.speaker.releaseTurn();

    await expectRecovery(server.db, room);
  });
});

describe('a database outage', () => {
  const unavailableResponse = { status: 503, body: { error: { code: 'service_unavailable' } } };
  const countBlockedQueries = () =>
    server.db.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() and wait_event_type = 'Lock'`,
    );

  it.each(['/health', '/rooms'])('makes GET %s answer 503', async path => {
    const user = await createUser();

    await setDatabaseMode('offline');

    expect(await user.get(path)).toMatchObject(unavailableResponse);
  });

  it('makes a request in progress answer 503', async () => {
    const user = await createUser();
    const { id: roomId } = await user.createRoom();

    const response = await server.db.transaction(async transaction => {
      await lockRoom(transaction, roomId);
      const blockedResponse = Promise.resolve(user.patch(`/rooms/${roomId}`, { name: 'Gate' }));
      await expect.poll(countBlockedQueries).toBeGreaterThan(0);
      await setDatabaseMode('offline');
      return blockedResponse;
    });

    expect(response).toMatchObject(unavailableResponse);
  });

  it('refuses a new socket with 503', async () => {
    const user = await createUser();
    await setDatabaseMode('offline');

    const [error] = await once(new TestSocket(server.url, user.token).socket, 'error');

    expect(error.message).toBe('Unexpected server response: 503');
  });

  it.each([
    { type: 'media.join', offerId: 'offer', offerSdp: 'v=0' },
    { type: 'chat.send', clientMessageId: randomUUID(), body: 'Check' },
  ])('refuses $type without waiting for an unreachable database', async event => {
    const { roomId, member } = await createWalkieRoom(server);
    await setDatabaseMode('offline');
    await setDatabaseMode('blackhole');

    const reply = await member.socket.request({ ...event, roomId });

    expect(reply.error.code).toBe('service_unavailable');
  });

  it('pauses notification delivery instead of logging its failures', async () => {
    await setDatabaseMode('offline');
    const logger = { error: vi.fn() };
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const stopDelivery = startNotificationDelivery({ ...server.context, logger });

    vi.advanceTimersToNextTimer();
    const stopped = stopDelivery();
    vi.useRealTimers();
    await stopped;

    expect(logger.error).not.toHaveBeenCalled();
  });

  it('does not interrupt a turn', async () => {
    const { host, member } = await createWalkieRoom(server);
    await host.takeTurn();

    await setDatabaseMode('offline');
    await host.media.playFrames(createNumberedFrames(40));
    await host.releaseTurn();

    await expect.poll(() => member.frameNumbers).toEqual(createRange(40));
  });

  it('does not interrupt a call in 50 s', async () => {
    const users = [await createUser({ tier: 'premium' }), await createUser()];
    const { id: roomId } = await users[0].createRoom({ mode: 'conference', members: [users[1]] });
    const [host, member] = await Promise.all(users.map(user => TestParticipant.join(user, roomId)));
    onTestFinished(() => [host, member].forEach(participant => participant.close()));
    await host.socket.request({ type: 'call.microphone', roomId, isOn: true });

    await setDatabaseMode('offline');
    server.clock.advance(50_000);
    void host.media.playFrames(createNumberedFrames(3000));

    await expect.poll(() => member.frameNumbers.length).toBeGreaterThan(50);
  });

  it('closes the sockets after 60 s', async () => {
    const { socket } = await (await createUser()).connect();
    await setDatabaseMode('offline');

    server.clock.advance(DATABASE_OUTAGE_TIMEOUT_MS);

    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });

  it('ends with connection.ready on the sockets that stayed open', async () => {
    const socket = await (await createUser()).connect();

    await setDatabaseMode('offline');
    await setDatabaseMode('online');

    await expect(socket.waitForEvent('connection.ready')).resolves.toBeDefined();
  });

  it('keeps a socket open when its check after the outage fails', async () => {
    const socket = await (await createUser()).connect();

    await server.db.transaction(async transaction => {
      await transaction.execute(sql`lock table sessions`);
      server.context.peers.reportMessageLoss();
      await expect.poll(countBlockedQueries).toBeGreaterThan(0);
      await server.db.execute(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
    });

    await expect(socket.waitForEvent('connection.ready')).resolves.toBeDefined();
  });

  it('ends by applying a ban that was committed but not announced', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await member.startTalking();
    await setDatabaseMode('offline');

    await updateMembership(server.db, roomId, member.user.id, { status: 'banned' });
    await setDatabaseMode('online');

    expect(await host.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'moderator' });
  });

  it('leaks no connection whose transaction could not begin', async () => {
    const pool = createPool(server.context.config.DATABASE_URL, server.context.logger);
    const db = createDatabase(pool);
    await db.execute(sql`select 1`);

    server.databaseProxy.setMode('offline');

    await expect(db.transaction(async () => {})).rejects.toThrow('begin');
    expect(pool.totalCount).toBe(0);
  });
});

describe('jobs', () => {
  const { db } = server;
  const addJob = () => enqueueJob(db, deleteStoredFilesJob, { fileIds: [] });

  function mockJob(implementation) {
    const job = jobs.find(({ name }) => name === deleteStoredFilesJob.name);
    const runJob = vi.spyOn(job, 'run').mockImplementation(implementation);
    onTestFinished(() => runJob.mockRestore());
    return runJob;
  }

  it('runs jobs again after an outage in the middle of one', async () => {
    const interruptedJob = mockJob(() => setDatabaseMode('offline'));
    await addJob();
    await expect.poll(() => interruptedJob).toHaveResolved();
    const runJob = vi.fn(async () => {});
    mockJob(runJob);

    await setDatabaseMode('online');
    await addJob();

    await expect.poll(() => runJob, { timeout: 20_000 }).toHaveResolved();
  });
});
