import { and, eq, inArray, isNull } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { RelayClient } from '../../dev/RelayClient.js';
import { messages } from '../../src/db/tables/messages.js';
import { turns } from '../../src/db/tables/turns.js';
import { KeyedQueue } from '../../src/lib/KeyedQueue.js';
import { ChatLoad } from '../ChatLoad.js';
import { connectMedia } from '../TestParticipant.js';
import { startCluster } from './startCluster.js';

const it = test.sequential;
const setUpQueue = new KeyedQueue();
const waitUntil = condition => vi.waitUntil(condition, { timeout: 40_000, interval: 100 });
const dropNatsTraffic = ({ natsProxy }) => natsProxy.setMode('blackhole');

function restoreNetwork({ databaseProxy, natsProxy }) {
  databaseProxy.setMode('online');
  natsProxy.setMode('online');
}

/**
 * The slowest come first. `beforeBan` keeps the instance from announcing the ban that it commits
 * just before `fail`.
 */
const FAULTS = [
  {
    name: 'is frozen',
    isChildProcess: true,
    beforeBan: dropNatsTraffic,
    fail: ({ child }) => child.kill('SIGSTOP'),
    recover(instance) {
      instance.natsProxy.setMode('offline');
      restoreNetwork(instance);
      instance.child.kill('SIGCONT');
    },
  },
  {
    name: 'is partitioned from the database and NATS',
    beforeBan: dropNatsTraffic,
    fail: ({ databaseProxy }) => databaseProxy.setMode('blackhole'),
    recover: restoreNetwork,
  },
  {
    name: 'is killed',
    isChildProcess: true,
    beforeBan: dropNatsTraffic,
    fail({ child, natsProxy }) {
      child.kill('SIGKILL');
      natsProxy.setMode('offline');
    },
  },
  {
    name: 'loses the database',
    fail: ({ databaseProxy }) => databaseProxy.setMode('offline'),
    recover: restoreNetwork,
  },
  {
    name: 'loses NATS',
    beforeBan: dropNatsTraffic,
    fail: ({ natsProxy }) => natsProxy.setMode('offline'),
    recover: restoreNetwork,
  },
];

// Each fault has a cluster of its own and mostly waits for timeouts, so they run side by side.
describe.concurrent.each(FAULTS)('when one of three instances $name', fault => {
  let cluster, first, second, victim;
  let movedRoom, stableRoom, moderatedRoom, load, newMedia, victimRoomCountAtGrant;

  async function startChatLoad({ roomId, inviteCode }) {
    const writers = await Promise.all([victim, second].map(cluster.createUser));
    for (const writer of writers) {
      await writer.post(`/invites/${inviteCode}/accept`, {}).expect(200);
    }
    load = new ChatLoad(writers, roomId);
    await waitUntil(() => load.acknowledgedIds.length > 10);
  }

  async function requestTurnUntilGranted({ socket, roomId, user }) {
    await waitUntil(() => {
      socket.send({ type: 'turn.request', roomId });
      return socket.events.some(
        ({ type, speakerId }) => type === 'turn.granted' && speakerId === user.id,
      );
    });
  }

  /** Joins again on the same socket, as the app does after `media.closed`, and keeps talking. */
  async function talkOnNewInstance(participant) {
    const { socket, roomId } = participant;
    await participant.releaseTurn();
    newMedia = new RelayClient();
    await connectMedia(socket, roomId, newMedia);
    await socket.request({ type: 'turn.request', roomId });
    void newMedia.playFrames(createNumberedFrames(3000));
  }

  async function startBusyCluster() {
    cluster = await startCluster();
    first = await cluster.startInstance();
    second = await cluster.startInstance();
    victim = await (fault.isChildProcess ? cluster.spawnInstance() : cluster.startInstance());
    [movedRoom, stableRoom, moderatedRoom] = await Promise.all(
      [victim, first, first].map(instance => cluster.createSplitRoom(instance, second)),
    );
    await startChatLoad(movedRoom);
    for (const speaker of [movedRoom.host, stableRoom.member, moderatedRoom.member]) {
      await speaker.startTalking();
    }
  }

  beforeAll(async () => {
    // One at a time, because starting every server and relay at once would starve them of CPU.
    await setUpQueue.run('cluster', startBusyCluster);

    fault.beforeBan?.(victim);
    await moderatedRoom.host.user
      .withServer(victim)
      .moderateMember(moderatedRoom.roomId, 'ban', moderatedRoom.member.user);
    fault.fail(victim);
    await load.stop();

    await requestTurnUntilGranted(movedRoom.member);
    victimRoomCountAtGrant = victim.context?.liveRooms.rooms.size;
    await talkOnNewInstance(movedRoom.member);
  });

  afterAll(async () => {
    newMedia?.close();
    await cluster.stop();
  });

  it("sends media.closed to a listener of that instance's room", async () => {
    const event = await movedRoom.member.socket.waitForEvent('media.closed');

    expect(event.roomId).toBe(movedRoom.roomId);
  });

  if (!fault.isChildProcess) {
    it('closes its rooms before another grants a turn', () => {
      expect(victimRoomCountAtGrant).toBe(0);
    });
  }

  it('ends the turn of a member whom it banned', async () => {
    const event = await moderatedRoom.host.socket.waitForEvent('turn.end');

    expect(event.reason).toBe('moderator');
  });

  it('sends no more events to a member whom it banned', async () => {
    const { roomId, host, member } = moderatedRoom;
    await host.socket.request({ type: 'chat.typing', roomId });

    // The denial follows the host's event from the same instance.
    await member.socket.request({ type: 'chat.typing', roomId });

    expect(await member.socket.listEvents('chat.typing')).toEqual([]);
  });

  it('keeps every acknowledged message', async () => {
    const { acknowledgedIds } = load;

    const storedCount = await cluster.db.$count(messages, inArray(messages.id, acknowledgedIds));

    expect(storedCount).toBe(acknowledgedIds.length);
  });

  it("does not interrupt a turn in another instance's room", async () => {
    const { host } = stableRoom;
    const frameCount = host.frameNumbers.length;

    await waitUntil(() => host.frameNumbers.length > frameCount);

    expect(await host.socket.listEvents('turn.end')).toEqual([]);
  });

  if (fault.recover) {
    it('grants no second turn when it returns', async () => {
      const { roomId, host, member } = movedRoom;
      host.socket.send({ type: 'turn.end', roomId });
      host.socket.send({ type: 'turn.request', roomId });

      fault.recover(victim);
      await waitUntil(() => first.context.peers.peerCount === 2);
      await waitUntil(async () => (await host.user.get('/health')).ok);
      const socket = await host.user.connect();
      await socket.request({ type: 'turn.request', roomId });

      const openTurns = await cluster.db
        .select()
        .from(turns)
        .where(and(eq(turns.roomId, roomId), isNull(turns.endedAt)));
      expect(await socket.listEvents('turn.denied')).toMatchObject([{ reason: 'busy' }]);
      expect(openTurns).toMatchObject([{ speakerId: member.user.id }]);
    });
  }

  it('lets its user hear the moved room through another instance', async () => {
    const listener = await cluster.joinRoom(
      movedRoom.host.user.withServer(first),
      movedRoom.roomId,
    );

    await expect(waitUntil(() => listener.frameNumbers.length > 0)).resolves.toBe(true);
  });

  it('closes no socket of another instance', () => {
    const participants = [movedRoom.member, stableRoom.host, stableRoom.member, moderatedRoom.host];

    const closedSockets = participants
      .map(participant => participant.socket.socket)
      .filter(socket => socket.readyState !== socket.OPEN);

    expect(closedSockets).toHaveLength(0);
  });
});
