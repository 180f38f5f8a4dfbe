import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { RelayClient } from '../../dev/RelayClient.js';
import { jobs } from '../../src/jobs/index.js';
import { enqueueJob } from '../../src/repositories/jobQueue.js';
import { deleteStoredFilesJob } from '../../src/services/files/files.js';
import { createRange } from '../createWalkieRoom.js';
import { runAdmin } from '../runAdmin.js';
import { connectMedia } from '../TestParticipant.js';
import { startCluster } from './startCluster.js';

const cluster = await startCluster();
const first = await cluster.startInstance({ METRICS_PORT: '0' });
const second = await cluster.startInstance();
afterAll(() => cluster.stop());

const createSplitRoom = () => cluster.createSplitRoom(first, second);

function sendMessage({ socket, roomId }, body) {
  return socket.request({ type: 'chat.send', roomId, clientMessageId: randomUUID(), body });
}

async function listBodies(socket) {
  return (await socket.listEvents('chat.message')).map(event => event.message.body);
}

describe('audio', () => {
  it.each([
    ['host', 'member'],
    ['member', 'host'],
  ])('lets the %s be heard by the %s on another instance', async (speaker, listener) => {
    const room = await createSplitRoom();

    await room[speaker].sendTurn(createNumberedFrames(10));

    await expect.poll(() => room[listener].frameNumbers).toEqual(createRange(10));
  });

  it('grants one of two simultaneous requests from different instances', async () => {
    const { roomId, host, member } = await createSplitRoom();
    const sockets = [host.socket, member.socket];

    await Promise.all(sockets.map(socket => socket.request({ type: 'turn.request', roomId })));

    const denials = await Promise.all(sockets.map(socket => socket.listEvents('turn.denied')));
    expect(denials.flat()).toMatchObject([{ reason: 'busy' }]);
  });

  it("frees the floor when the speaker's socket on another instance closes", async () => {
    const { host, member } = await createSplitRoom();
    await member.startTalking();

    member.socket.close();

    expect(await host.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'disconnected' });
  });

  it('ends the turn of a speaker who is muted through another instance', async () => {
    const { roomId, host, member } = await createSplitRoom();
    await member.startTalking();

    await host.user.withServer(second).moderateMember(roomId, 'mute', member.user);

    expect(await host.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'moderator' });
  });

  it('removes a listener who switches to a room on another instance', async () => {
    const { host, member } = await createSplitRoom();
    const otherRoom = await member.user.createRoom();

    const media = new RelayClient();
    onTestFinished(() => media.close());
    await connectMedia(member.socket, otherRoom.id, media);

    await expect
      .poll(() => host.socket.events.findLast(event => event.type === 'room.state').listenerIds)
      .toEqual([host.user.id]);
  });

  it('ends the turn of a speaker who takes a floor on another instance', async () => {
    const { host, member } = await createSplitRoom();
    const otherRoom = await member.user.createRoom();
    const { turnId } = await member.takeTurn();

    await member.socket.request({ type: 'turn.request', roomId: otherRoom.id });

    expect(await host.socket.waitForEvent('turn.end')).toMatchObject({
      turnId,
      reason: 'released',
    });
  });

  it('holds and releases a turn for a listener whose rooms are on two instances', async () => {
    const { roomId, host, member } = await createSplitRoom();
    const otherRoom = await member.user.createRoom();
    const media = new RelayClient();
    onTestFinished(() => media.close());
    await connectMedia(member.socket, otherRoom.id, media, {
      mode: 'walkie',
      keptRoomIds: [roomId],
    });
    await member.socket.request({ type: 'playback.gate', roomId, isOpen: false });

    const turnId = await host.sendTurn(createNumberedFrames(10));
    await member.socket.waitForEvent('playback.pending');
    expect(member.frameNumbers).toEqual([]);

    await member.socket.request({ type: 'playback.gate', roomId, isOpen: false, turnId });
    await expect.poll(() => member.frameNumbers).toHaveLength(10);
  });

  it('refuses a mode change while someone listens on another instance', async () => {
    const { roomId, host } = await createSplitRoom();

    const response = await host.user
      .withServer(second)
      .patch(`/rooms/${roomId}`, { mode: 'conference' });

    expect(response.body.error.code).toBe('room_in_use');
  });
});

describe('events', () => {
  it('delivers long and short messages in order', async () => {
    const { host, member } = await createSplitRoom();
    const bodies = createRange(8).map(index => `${index}${'語'.repeat(index % 2 ? 3999 : 1)}`);

    await Promise.all(bodies.map(body => sendMessage(member, body)));

    expect([await listBodies(host.socket), await listBodies(member.socket)]).toEqual([
      bodies,
      bodies,
    ]);
  });

  it('sends an event to many users of another instance', async () => {
    const users = await Promise.all(createRange(25).map(() => cluster.createUser(second)));
    const sockets = await Promise.all(users.map(user => user.connect()));
    const event = { type: 'keys.changed', roomId: randomUUID() };

    first.context.hub.sendToUsers(
      users.map(user => user.id),
      event,
    );

    for (const socket of sockets) {
      expect(await socket.waitForEvent('keys.changed')).toEqual(event);
    }
  });

  it("sends an instance no event of a room after the last member's socket there closed", async () => {
    const [{ host, member }, otherRoom] = [await createSplitRoom(), await createSplitRoom()];
    member.socket.close();
    await expect.poll(() => second.context.hub.getSocket(member.user.id)).toBeUndefined();
    const handleRoomId = vi.fn();
    second.context.cluster.on('roomEvent', roomId => handleRoomId(roomId));

    await sendMessage(host, 'Anyone?');
    await sendMessage(otherRoom.host, 'Check');

    await expect.poll(() => handleRoomId).toHaveBeenCalledWith(otherRoom.roomId);
    expect(handleRoomId).not.toHaveBeenCalledWith(host.roomId);
  });

  it.each([
    ['polls', 'poll.updated', { question: 'Dinner?', options: ['Pizza', 'Tacos'] }],
    ['questions', 'qa.updated', { text: 'Is there parking?' }],
  ])('orders the versions of %s across instances', async (collection, eventType, newItem) => {
    const { roomId, host } = await createSplitRoom();
    const path = `/rooms/${roomId}/${collection}`;
    const { body: item } = await host.user.post(path, newItem).expect(201);
    const creation = await host.socket.waitForEvent(eventType);

    await host.user.withServer(second).delete(`${path}/${item.id}`).expect(204);

    const deletion = await host.socket.waitForEvent(eventType);
    expect(deletion.version).toBeGreaterThan(creation.version);
  });

  it('returns the error of a forwarded event', async () => {
    const { roomId, member } = await createSplitRoom();

    const reply = await member.socket.request({ type: 'turn.end', roomId, turnId: randomUUID() });

    expect(reply.error.code).toBe('forbidden');
  });

  it('sends nothing more to a member who was banned through another instance', async () => {
    const { roomId, host, member } = await createSplitRoom();
    await host.user.moderateMember(roomId, 'ban', member.user);

    await sendMessage(host, 'New door code');

    // The denial follows the host's message from the same instance.
    await sendMessage(member, 'Hello?');
    expect(await listBodies(member.socket)).toEqual([]);
  });
});

describe('sessions', () => {
  it("replaces a user's connection on another instance", async () => {
    const user = await cluster.createUser(first);
    const socket = await user.connect();

    await user.withServer(second).connect();

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('connection_replaced');
  });

  it('closes the connection of a user who signs out through another instance', async () => {
    const user = await cluster.createUser(first);
    const socket = await user.connect();

    await user.withServer(second).delete('/auth/session').expect(204);

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('unauthenticated');
  });

  it('ends the turn and socket of a suspended speaker whose room is on another instance', async () => {
    const { host, member } = await createSplitRoom();
    await member.startTalking();

    await runAdmin(cluster.db, ['suspend', member.user.email]);

    expect((await member.socket.waitForEvent('connection.closing')).reason).toBe(
      'account_suspended',
    );
    expect((await host.socket.waitForEvent('turn.end')).speakerId).toBe(member.user.id);
  });

  it('counts sign-in emails across instances', async () => {
    const requestCode = ({ url }) =>
      supertest(url).post('/auth/code').send({ email: 'maya@squelch.test' });
    await Promise.all(createRange(10).map(() => requestCode(first)));

    expect((await requestCode(second)).body.error.code).toBe('rate_limited');
  });
});

it('runs each job on one instance', async () => {
  const { db } = cluster;
  const job = jobs.find(({ name }) => name === deleteStoredFilesJob.name);
  const runJob = vi.spyOn(job, 'run').mockResolvedValue();
  onTestFinished(() => runJob.mockRestore());

  await Promise.all(
    createRange(20).map(() => enqueueJob(db, deleteStoredFilesJob, { fileIds: [] })),
  );

  await expect
    .poll(() => db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${job.name}`))
    .toBe(0);
  expect(runJob).toHaveBeenCalledTimes(20);
});

it('reports its peers as a metric', async () => {
  const response = await fetch(`http://127.0.0.1:${first.metricsPort}/metrics`);

  expect(await response.text()).toContain('squelch_cluster_peers 1');
});
