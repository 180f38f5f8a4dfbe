import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { createRange, joinWalkieRoom } from '../../test/createWalkieRoom.js';
import { startPeerInstance } from '../../test/startPeerInstance.js';
import { spawnServer } from '../../test/startServerProcess.js';
import { startTestServer } from '../../test/startTestServer.js';

const first = await startTestServer({ variables: { METRICS_PORT: '0' } });
const second = await startPeerInstance(first);
afterAll(async () => {
  await second.stop();
  await first.stop();
});

/** The host and the room are on `hostInstance`, and the member is on the second instance. */
async function createSplitRoom(hostInstance = first) {
  const hostUser = (await first.createUser({ tier: 'premium' })).withServer(hostInstance);
  const memberUser = (await first.createUser()).withServer(second);
  const { id: roomId } = await hostUser.createRoom();
  const host = await joinWalkieRoom(hostUser, roomId);
  const { code } = await hostUser.createInvite(roomId);
  await memberUser.post(`/invites/${code}/accept`, {}).expect(200);
  return { roomId, host, member: await joinWalkieRoom(memberUser, roomId) };
}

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

  it('removes a listener who starts talking in a room on another instance', async () => {
    const { host, member } = await createSplitRoom();
    const otherRoom = await member.user.createRoom();

    await member.socket.request({ type: 'turn.request', roomId: otherRoom.id });

    await expect
      .poll(() => host.socket.events.findLast(event => event.type === 'room.state').listenerIds)
      .toEqual([host.user.id]);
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
  it('delivers messages above the NOTIFY size limit whole and in order', async () => {
    const { host, member } = await createSplitRoom();
    const bodies = createRange(8).map(index => `${index}${'語'.repeat(index % 2 ? 3999 : 1)}`);

    await Promise.all(bodies.map(body => sendMessage(member, body)));

    expect([await listBodies(host.socket), await listBodies(member.socket)]).toEqual([
      bodies,
      bodies,
    ]);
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

    // The denial follows the host's message on the same channel.
    await sendMessage(member, 'Hello?');
    expect(await listBodies(member.socket)).toEqual([]);
  });
});

describe('sessions', () => {
  it("replaces a user's connection on another instance", async () => {
    const user = await first.createUser();
    const socket = await user.connect();

    await user.withServer(second).connect();

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('connection_replaced');
  });

  it('closes the connection of a user who signs out through another instance', async () => {
    const user = await first.createUser();
    const socket = await user.connect();

    await user.withServer(second).delete('/auth/session').expect(204);

    expect((await socket.waitForEvent('connection.closing')).reason).toBe('unauthenticated');
  });

  it('counts sign-in emails across instances', async () => {
    const requestCode = ({ url }) =>
      supertest(url).post('/auth/code').send({ email: 'maya@squelch.test' });
    await Promise.all(createRange(10).map(() => requestCode(first)));

    expect((await requestCode(second)).body.error.code).toBe('rate_limited');
  });
});

describe("when a room's instance stops", () => {
  async function expectRoomToWork({ roomId, host, member }) {
    const speaker = await joinWalkieRoom(member.user, roomId);
    const listener = await joinWalkieRoom(host.user.withServer(first), roomId);
    await speaker.sendTurn(createNumberedFrames(10));
    await expect.poll(() => listener.frameNumbers).toEqual(createRange(10));
  }

  it('moves the room after a shutdown in the middle of a turn', async () => {
    const third = await startPeerInstance(first);
    const room = await createSplitRoom(third);
    await room.host.startTalking();

    await third.stop();

    await room.member.socket.waitForEvent('media.closed');
    await expectRoomToWork(room);
  });

  it('moves the room after SIGKILL in the middle of a turn', async () => {
    const { child, port } = await spawnServer(first.variables);
    onTestFinished(() => void child.kill('SIGKILL'));
    const room = await createSplitRoom({ url: `http://127.0.0.1:${port}` });
    await room.host.startTalking();
    const nonMemberSocket = await (await first.createUser()).connect();

    child.kill('SIGKILL');

    await Promise.all(
      [room.member.socket, nonMemberSocket].map(({ socket }) => once(socket, 'close')),
    );
    await expectRoomToWork(room);
  }, 60_000);
});

describe('metrics', () => {
  it.each([
    [
      'requests by route pattern',
      '_count{method="POST",route="/invites/:code/accept",status="200"}',
    ],
    ['events by type', '_count{type="media.join",outcome="ok"}'],
    ['cluster peers', 'squelch_cluster_peers 1'],
    ['relay peers', /squelch_relay_peers\{pid="\d+"\} [1-9]/],
  ])('reports %s', async (_name, expectedMetric) => {
    await createSplitRoom(second);

    const text = await (await fetch(second.metricsUrl)).text();

    expect(text).toMatch(expectedMetric);
  });

  it('keeps them off the public port', async () => {
    expect((await fetch(`${second.url}/metrics`)).status).toBe(404);
  });
});
