import { inArray, sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ChatLoad } from '../../test/ChatLoad.js';
import { createRange, joinWalkieRoom } from '../../test/createWalkieRoom.js';
import { startPeerInstance } from '../../test/startPeerInstance.js';
import { startServerProcess } from '../../test/startServerProcess.js';
import { startTestServer } from '../../test/startTestServer.js';
import { createDatabase, createPool } from '../db/client.js';
import { messages } from '../db/tables/messages.js';
import { jobs } from '../jobs/index.js';
import { enqueueJob } from '../repositories/jobQueue.js';
import { lockRoom } from '../repositories/rooms.js';
import { deleteStoredFilesJob } from '../services/files/files.js';

const WRITER_COUNT = 5;
const MESSAGE_COUNT_PER_PHASE = 30;

const healthyServer = await startTestServer();
const server = await startPeerInstance(healthyServer);
const createUser = async () => (await healthyServer.createUser()).withServer(server);

async function setDatabaseMode(mode) {
  server.databaseProxy.setMode(mode);
  await expect.poll(() => server.context.cluster.isConnected).toBe(mode === 'online');
}

afterEach(() => setDatabaseMode('online'));
afterAll(async () => {
  await server.stop();
  await healthyServer.stop();
});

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
    await expectRecovery(healthyServer.db, room);
  });

  it('recovers from a database outage', async () => {
    const room = await startBusyRoom({ createUser });

    await setDatabaseMode('offline');
    await setDatabaseMode('online');

    await expectRecovery(healthyServer.db, room);
  });
});

describe('a database outage', () => {
  const unavailableResponse = { status: 503, body: { error: { code: 'service_unavailable' } } };
  const countBlockedQueries = () =>
    healthyServer.db.$count(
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

    const response = await healthyServer.db.transaction(async transaction => {
      await lockRoom(transaction, roomId);
      const blockedResponse = Promise.resolve(user.patch(`/rooms/${roomId}`, { name: 'Gate' }));
      await expect.poll(countBlockedQueries).toBeGreaterThan(0);
      await setDatabaseMode('offline');
      return blockedResponse;
    });

    expect(response).toMatchObject(unavailableResponse);
  });

  it('closes the sockets that would miss events', async () => {
    const { socket } = await (await createUser()).connect();

    await setDatabaseMode('offline');

    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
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
  const { db } = healthyServer;
  const addJob = () => enqueueJob(db, deleteStoredFilesJob, { fileIds: [] });

  function mockJob(implementation) {
    const job = jobs.find(({ name }) => name === deleteStoredFilesJob.name);
    const runJob = vi.spyOn(job, 'run').mockImplementation(implementation);
    onTestFinished(() => runJob.mockRestore());
    return runJob;
  }

  /** Either instance can take a job, so this adds jobs until the one behind the proxy has. */
  async function expectProxiedInstanceToRunJob(task = async () => {}) {
    const runTask = vi.fn(task);
    mockJob(async context => context === server.context && runTask());
    await expect.poll(() => addJob().then(() => runTask), { timeout: 20_000 }).toHaveResolved();
  }

  it('runs each job on one instance', async () => {
    const runJob = mockJob(async () => {});

    await Promise.all(createRange(20).map(addJob));

    await expect
      .poll(() =>
        db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${deleteStoredFilesJob.name}`),
      )
      .toBe(0);
    expect(runJob).toHaveBeenCalledTimes(20);
  });

  it('runs jobs again after an outage in the middle of one', async () => {
    await expectProxiedInstanceToRunJob(() => setDatabaseMode('offline'));
    mockJob(async () => {});
    await expect.poll(() => healthyServer.context.cluster.peerCount).toBe(0);

    await setDatabaseMode('online');

    await expectProxiedInstanceToRunJob();
  });
});
