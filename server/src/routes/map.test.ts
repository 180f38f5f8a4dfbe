import { PassThrough } from 'node:stream';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { locations } from '../db/tables/map.js';
import { createLogger } from '../lib/logger.js';
import { snapToCell } from '../lib/snapToCell.js';
import { updateMembership } from '../repositories/memberships.js';
import { publishMembershipChange } from '../services/rooms/members.js';

const POSITION = { lat: -31.9487654, lng: 115.8262345 };
const OTHER_POSITION = { lat: 43.77, lng: 11.25 };
const MEET_PIN = { ...POSITION, label: 'Gate B' };

let server;
let logText = '';

beforeAll(async () => {
  const logStream = new PassThrough().on('data', chunk => (logText += chunk));
  server = await startTestServer({ integrations: { logger: createLogger('trace', logStream) } });
});

afterAll(() => server.stop());

async function createRoom(settings = {}) {
  const host = await server.createUser({ tier: 'premium' });
  const member = await server.createUser();
  const { id: roomId } = await host.createRoom({ ...settings, members: [member] });
  const [hostSocket, memberSocket] = await Promise.all([host.connect(), member.connect()]);
  return {
    roomId,
    host,
    member,
    hostSocket,
    memberSocket,
    meetPinsPath: `/rooms/${roomId}/meet-pins`,
    setMode: (mode, user = member) => user.put(`/rooms/${roomId}/location-mode`, { mode }),
    sendPosition: (fields = {}, socket = memberSocket) =>
      socket.request({ type: 'loc.update', roomId, ...POSITION, accuracyM: 5, ...fields }),
    getMap: async () => (await host.get(`/rooms/${roomId}/map`).expect(200)).body,
    listRows: () => server.db.select().from(locations).where(eq(locations.roomId, roomId)),
    changeMembership: async changes =>
      publishMembershipChange(
        server.context,
        await updateMembership(server.db, roomId, member.id, changes),
      ),
  };
}

async function createSharingRoom(mode = 'exact') {
  const room = await createRoom();
  await room.setMode(mode).expect(200);
  await room.sendPosition();
  return room;
}

describe('positions', () => {
  it('sends an exact position to the room', async () => {
    const { hostSocket, member } = await createSharingRoom();

    const event = await hostSocket.waitForEvent('loc.updated');

    expect(event.location).toMatchObject({ ...POSITION, userId: member.id, mode: 'exact' });
  });

  it('stores nothing until the member turns sharing on', async () => {
    const room = await createRoom();

    await room.sendPosition();

    expect(await room.listRows()).toEqual([]);
  });

  it('keeps exact coordinates out of rows, events, responses and logs in approximate mode', async () => {
    const room = await createSharingRoom('approx');

    const rows = await room.listRows();
    const outputs = [
      rows,
      await room.hostSocket.waitForEvent('loc.updated'),
      await room.getMap(),
      logText,
    ];

    expect(rows).toMatchObject([{ content: snapToCell(POSITION) }]);
    expect(logText).not.toBe('');
    expect(JSON.stringify(outputs)).not.toMatch(/31\.94876|115\.82623/);
  });

  it('gives a removal a higher version than the position', async () => {
    const room = await createSharingRoom();
    const update = await room.hostSocket.waitForEvent('loc.updated');

    await room.setMode('off').expect(200);

    const removal = await room.hostSocket.waitForEvent('loc.removed');
    expect(removal.version).toBeGreaterThan(update.version);
  });

  it.each(['approx', 'off'])('deletes the exact position on a switch to %s', async mode => {
    const room = await createSharingRoom();

    await room.setMode(mode).expect(200);

    await room.hostSocket.waitForEvent('loc.removed');
    expect(await room.listRows()).toEqual([]);
  });

  it('keeps no position that races with turning sharing off', async () => {
    const room = await createRoom();

    for (let attempt = 0; attempt < 10; attempt++) {
      await room.setMode('exact');
      await Promise.all([room.setMode('off'), room.sendPosition()]);
      expect(await room.listRows()).toEqual([]);
    }
  });

  it('ignores a second update within 15 seconds', async () => {
    const room = await createSharingRoom();

    await room.sendPosition(OTHER_POSITION);

    expect(await room.listRows()).toMatchObject([{ content: POSITION }]);
  });

  it('replaces the position after 15 seconds', async () => {
    const room = await createSharingRoom();
    server.clock.advance(15_000);

    await room.sendPosition(OTHER_POSITION);

    expect(await room.listRows()).toMatchObject([{ content: OTHER_POSITION }]);
  });

  it('ignores a position that was measured before the stored one', async () => {
    const measuredAt = new Date(server.clock.now().getTime() - 1000).toISOString();
    const room = await createSharingRoom();
    server.clock.advance(15_000);

    await room.sendPosition({ ...OTHER_POSITION, measuredAt });

    expect(await room.listRows()).toMatchObject([{ content: POSITION }]);
  });

  it('stores no time in the future', async () => {
    const room = await createRoom();
    await room.setMode('exact');

    await room.sendPosition({ measuredAt: '2999-01-01T00:00:00Z' });

    const [{ updatedAt }] = await room.listRows();
    expect(updatedAt.getTime()).toBeLessThanOrEqual(server.clock.now().getTime());
  });

  it.each([{ lat: 90.1 }, { lng: -180.1 }, { lat: null }, { lng: '11.25' }, { accuracyM: -1 }])(
    'refuses %o',
    async fields => {
      const room = await createRoom();

      expect(await room.sendPosition(fields)).toMatchObject({ error: { code: 'invalid_request' } });
    },
  );
});

describe('access', () => {
  it.each([{ status: 'removed' }, { status: 'banned' }, { role: 'listener' }])(
    'deletes the position of a member who becomes %o',
    async changes => {
      const room = await createRoom({ mode: 'podium' });
      await room.changeMembership({ role: 'presenter' });
      await room.setMode('exact').expect(200);
      await room.sendPosition();

      await room.changeMembership(changes);

      await room.hostSocket.waitForEvent('loc.removed');
      expect(await room.listRows()).toEqual([]);
    },
  );

  it('sends a podium listener no position or pin', async () => {
    const room = await createRoom({ mode: 'podium' });

    await room.setMode('exact', room.host).expect(200);
    await room.sendPosition({}, room.hostSocket);
    await room.host.post(room.meetPinsPath, MEET_PIN).expect(201);

    expect(await room.memberSocket.listEvents('loc.updated')).toEqual([]);
    expect(await room.memberSocket.listEvents('pin.created')).toEqual([]);
  });

  it('refuses every map request of a podium listener', async () => {
    const room = await createRoom({ mode: 'podium' });

    await room.member.get(`/rooms/${room.roomId}/map`).expect(403);
    await room.member.post(room.meetPinsPath, MEET_PIN).expect(403);
    await room.setMode('exact').expect(403);
    expect(await room.sendPosition()).toMatchObject({ error: { code: 'forbidden' } });
  });

  it('hides the map from a user outside the room', async () => {
    const { roomId } = await createSharingRoom();
    const nonMember = await server.createUser();

    await nonMember.get(`/rooms/${roomId}/map`).expect(404);
  });
});

describe('meet pins', () => {
  it('sends a new pin to the room, with its label trimmed', async () => {
    const { member, hostSocket, meetPinsPath } = await createRoom();

    await member.post(meetPinsPath, { ...MEET_PIN, label: '  Gate \n B ' }).expect(201);

    expect((await hostSocket.waitForEvent('pin.created')).pin).toMatchObject(MEET_PIN);
  });

  it("replaces only the creator's earlier pin", async () => {
    const { host, member, meetPinsPath, getMap } = await createRoom();
    await host.post(meetPinsPath, MEET_PIN);
    await member.post(meetPinsPath, { ...MEET_PIN, label: 'Gate C' });

    await member.post(meetPinsPath, { ...MEET_PIN, label: 'Gate D' });

    expect((await getMap()).pins).toMatchObject([{ label: 'Gate D' }, { label: 'Gate B' }]);
  });

  it.each(['member', 'host'])("lets the %s remove the member's pin", async actor => {
    const room = await createRoom();
    const { body: pin } = await room.member.post(room.meetPinsPath, MEET_PIN);

    await room[actor].delete(`${room.meetPinsPath}/${pin.id}`).expect(204);

    await room.memberSocket.waitForEvent('pin.removed');
    expect((await room.getMap()).pins).toEqual([]);
  });

  it("refuses a member who removes another member's pin", async () => {
    const { host, member, meetPinsPath } = await createRoom();
    const { body: pin } = await host.post(meetPinsPath, MEET_PIN);

    await member.delete(`${meetPinsPath}/${pin.id}`).expect(403);
  });

  it('refuses a host who removes the pin of another room', async () => {
    const [room, otherRoom] = await Promise.all([createRoom(), createRoom()]);
    const { body: pin } = await otherRoom.host.post(otherRoom.meetPinsPath, MEET_PIN);

    await room.host.delete(`${room.meetPinsPath}/${pin.id}`).expect(404);
  });

  it.each([{ lat: -91 }, { lng: 181 }, { label: ' ' }, { label: 'x'.repeat(61) }])(
    'refuses %o',
    async fields => {
      const { host, meetPinsPath } = await createRoom();

      await host.post(meetPinsPath, { ...MEET_PIN, ...fields }).expect(400);
    },
  );
});
