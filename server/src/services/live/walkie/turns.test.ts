import { afterAll, describe, expect, it } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import {
  createRange,
  createWalkieRoom,
  joinWalkieRoom,
} from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

function createAirtimeFields(airtimeTodayMs) {
  const airtimeResetsAt = new Date(server.clock.now().getTime() + 3_600_000);
  return { airtimeTodayMs, airtimeDate: '2027-01-01', airtimeResetsAt };
}

async function getDenialReason({ socket, roomId }) {
  socket.send({ type: 'turn.request', roomId });
  return (await socket.waitForEvent('turn.denied')).reason;
}

describe('the floor', () => {
  it('grants exactly one of 50 simultaneous requests', async () => {
    const [host, ...members] = await Promise.all(
      createRange(50).map(() => server.createUser({ tier: 'pro' })),
    );
    const { id: roomId } = await host.createRoom({ members });
    const sockets = await Promise.all([host, ...members].map(user => user.connect()));

    await Promise.all(sockets.map(socket => socket.request({ type: 'turn.request', roomId })));

    const denials = await Promise.all(sockets.map(socket => socket.listEvents('turn.denied')));
    expect(await sockets[0].listEvents('turn.granted')).toHaveLength(1);
    expect(denials.flat().filter(denial => denial.reason === 'busy')).toHaveLength(49);
  });

  it('does not forward a client that sends without the floor', async () => {
    const { host, member } = await createWalkieRoom(server);

    await host.takeTurn();
    member.media.sendFrames(createNumberedFrames(20));
    await host.releaseTurn();
    await member.sendTurn(createNumberedFrames(1, 99));

    await expect.poll(() => host.frameNumbers).toEqual([99]);
  });

  it('names a speaker by the name that they chose after joining', async () => {
    const { member } = await createWalkieRoom(server);

    await member.user.patch('/me', { displayName: 'Theo' }).ok(response => response.ok);
    await server.context.liveRooms.queue.waitUntilIdle();

    expect(await member.takeTurn()).toMatchObject({ speaker: { displayName: 'Theo' } });
  });

  it('applies a turn limit that was changed after joining', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);

    await host.user.patch(`/rooms/${roomId}`, { turnLimitSec: 60 });
    await server.context.liveRooms.queue.waitUntilIdle();

    expect(await member.takeTurn()).toMatchObject({ limitMs: 60_000 });
  });

  it('delivers all 50 frames before the end of a turn that is released at once', async () => {
    const { host, member } = await createWalkieRoom(server);

    await host.sendTurn(createNumberedFrames(50));
    await member.socket.waitForEvent('turn.end');
    expect(member.frameNumbers).toEqual(createRange(50));

    await host.sendTurn(createNumberedFrames(5, 100));
    await expect.poll(() => member.frameNumbers.slice(50)).toEqual(createRange(5, 100));
  });

  it('tells a listener who enters during a turn who is talking', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await host.startTalking();

    const socket = await member.user.connect();

    expect(await socket.waitForEvent('room.state')).toMatchObject({
      roomId,
      turn: { speaker: { displayName: 'Maya' } },
    });
  });

  it('sends the room state only to the member who has connected', async () => {
    const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
    const { id: roomId } = await host.createRoom({ members: [member] });
    const { socket: hostSocket } = await joinWalkieRoom(host, roomId);
    await expect
      .poll(() => server.context.liveRooms.rooms.get(roomId).publishedListenerIds)
      .toEqual([host.id]);
    const previousEvents = await hostSocket.listEvents('room.state');

    const event = await (await member.connect()).waitForEvent('room.state');

    expect(event).toMatchObject({ state: 'live', listenerIds: [host.id] });
    expect(await hostSocket.listEvents('room.state')).toEqual(previousEvents);
  });

  it.each([
    ['muted', 'mute', undefined],
    ['listener', 'role', 'listener'],
  ])('denies a turn with reason "%s"', async (reason, action, role) => {
    const { member, moderateMember } = await createWalkieRoom(server);

    await moderateMember(action, role);

    expect(await getDenialReason(member)).toBe(reason);
  });
});

describe('the end of a turn', () => {
  it.each([
    ['time_limit', 'the limit passes', () => server.clock.advance(30_000)],
    [
      'released',
      'the speaker stops listening',
      ({ member, roomId }) => member.socket.send({ type: 'media.leave', roomId }),
    ],
    ['disconnected', "the speaker's socket closes", ({ member }) => member.socket.close()],
    [
      'moderator',
      'a host ends it',
      ({ host, roomId, turnId }) => host.socket.send({ type: 'turn.end', roomId, turnId }),
    ],
    ['moderator', 'a host mutes the speaker', ({ moderateMember }) => moderateMember('mute')],
    ['moderator', 'a host bans the speaker', ({ moderateMember }) => moderateMember('ban')],
  ])('has reason "%s" when %s', async (reason, _description, interruptTurn) => {
    const room = await createWalkieRoom(server);
    const { turnId } = await room.member.startTalking();

    await interruptTurn({ ...room, turnId });

    expect(await room.host.socket.waitForEvent('turn.end')).toMatchObject({ turnId, reason });
  });

  it('tells a speaker whose audio does not arrive', async () => {
    const { member } = await createWalkieRoom(server);

    await member.takeTurn();

    expect(await member.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'no_audio' });
  });

  it("refuses a member who ends another member's turn", async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    const { turnId } = await host.startTalking();

    expect(await member.socket.request({ type: 'turn.end', roomId, turnId })).toMatchObject({
      error: { code: 'forbidden' },
    });
  });

  it("follows when the speaker enters another room's audio", async () => {
    const { host, member } = await createWalkieRoom(server);
    const otherRoom = await member.user.createRoom();
    await member.startTalking();

    await member.socket.request({ type: 'turn.request', roomId: otherRoom.id });

    expect(await host.socket.listEvents('turn.end')).toHaveLength(1);
  });
});

describe('airtime', () => {
  it('limits a turn to the airtime that is left', async () => {
    const { member } = await createWalkieRoom(server, {
      memberFields: createAirtimeFields(1_788_000),
    });

    expect(await member.takeTurn()).toMatchObject({ limitMs: 12_000 });
  });

  it('is the reason of a turn that it ends', async () => {
    const { member } = await createWalkieRoom(server, {
      memberFields: createAirtimeFields(1_788_000),
    });
    await member.startTalking();

    server.clock.advance(12_000);

    expect(await member.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'airtime' });
  });

  it('denies turns from the daily limit until the reset', async () => {
    const { member } = await createWalkieRoom(server, {
      memberFields: createAirtimeFields(1_800_000),
    });

    expect(await getDenialReason(member)).toBe('airtime');
    server.clock.advance(3_600_000);
    expect(await member.takeTurn()).toMatchObject({ limitMs: 30_000 });
  });
});

describe('replay', () => {
  it('plays a stored turn to the listener who asks for it', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    const turnId = await member.sendTurn(createNumberedFrames(10));

    await member.socket.request({ type: 'replay.start', roomId, turnIds: [turnId] });
    await member.socket.waitForEvent('playback.ended');

    await expect.poll(() => member.frameNumbers).toEqual(createRange(10));
    expect(host.frameNumbers).toEqual(createRange(10));
  });

  it('withholds the turns from before a member joined', async () => {
    const { roomId, host } = await createWalkieRoom(server);
    const turnId = await host.sendTurn(createNumberedFrames(10));
    const joiner = await server.createUser();
    await joiner.post(`/invites/${(await host.user.createInvite(roomId)).code}/accept`, {});
    const { socket } = await joinWalkieRoom(joiner, roomId);

    expect(await socket.request({ type: 'replay.start', roomId, turnIds: [turnId] })).toMatchObject(
      { error: { code: 'not_found' } },
    );
  });

  it.each([{ encrypted: true }, { replayMinutes: 0 }])(
    'stores nothing in a room with %j',
    async settings => {
      const { roomId, host } = await createWalkieRoom(server, settings);

      await host.sendTurn(createNumberedFrames(10));

      expect(await server.context.relay.listReplayableTurnIds(roomId)).toEqual([]);
    },
  );
});
