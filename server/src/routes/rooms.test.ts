import { afterAll, describe, expect, it } from 'vitest';

import { joinWalkieRoom } from '../../test/createWalkieRoom.js';
import { startTestServer } from '../../test/startTestServer.js';
import { containsProfanity } from '../lib/containsProfanity.js';
import { countListeners, upsertListener } from '../repositories/channelListeners.js';
import { updateRoom } from '../repositories/rooms.js';
import { updateUser } from '../repositories/users.js';

const server = await startTestServer();
afterAll(() => server.stop());

describe('creating a room', () => {
  it('makes a hidden room with 30 s turns and the creator as host', async () => {
    const host = await server.createUser();

    const room = await host.createRoom();

    expect(room).toMatchObject({
      ownerId: host.id,
      hidden: true,
      turnLimitSec: 30,
      membership: { role: 'host' },
    });
  });

  it('normalizes whitespace and control characters in the name', async () => {
    const host = await server.createUser();

    const room = await host.createRoom({ name: '  Road\u0000 \n Trip ' });

    expect(room.name).toBe('Road Trip');
  });

  it('counts an emoji sequence as one character', async () => {
    const host = await server.createUser();
    const name = '👨‍👩‍👧‍👦'.repeat(60);

    expect(await host.createRoom({ name })).toMatchObject({ name });
  });

  it.each([
    ['name', { name: '   ' }],
    ['name', { name: 'x'.repeat(61) }],
    ['turnLimitSec', { turnLimitSec: 9 }],
    ['turnLimitSec', { turnLimitSec: 121 }],
    ['mode', { mode: 'radio' }],
  ])('names the invalid field %s in %j', async (field, settings) => {
    const host = await server.createUser();

    const response = await host.post('/rooms', { name: 'Crew', mode: 'walkie', ...settings });

    expect(response.body.error).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining(field),
    });
  });

  it.each(['podium', 'conference'])('refuses mode %s on the free tier', async mode => {
    const host = await server.createUser();

    const response = await host.post('/rooms', { name: 'Crew', mode });

    expect(response.body.error.code).toBe('plan_required');
    expect((await host.get('/rooms')).body.items).toEqual([]);
  });
});

describe('reading rooms', () => {
  it('returns each room once across pages', async () => {
    const host = await server.createUser();
    const rooms = await Promise.all([host.createRoom(), host.createRoom(), host.createRoom()]);

    const { body: firstPage } = await host.get('/rooms?limit=2');
    const { body: lastPage } = await host.get(`/rooms?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items].map(room => room.id)).toEqual(
      rooms.map(room => room.id).sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('does not confirm to a non-member that a room exists', async () => {
    const [host, nonMember] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await host.createRoom();

    expect((await nonMember.get(`/rooms/${room.id}`)).body.error.code).toBe('room_not_found');
  });

  it("pages the members, host first, without anyone's email", async () => {
    const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await host.createRoom({ members: [member] });

    const firstPage = await member.get(`/rooms/${room.id}/members?limit=1`);
    const lastPage = await member.get(
      `/rooms/${room.id}/members?cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toMatchObject([{ userId: host.id }]);
    expect(lastPage.body.items).toMatchObject([{ userId: member.id }]);
    expect(firstPage.text).not.toContain(host.email);
  });
});

describe('changing a room', () => {
  it('notifies the members of new settings', async () => {
    const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await host.createRoom({ members: [member] });
    const socket = await member.connect();

    await host.patch(`/rooms/${room.id}`, { turnLimitSec: 10 }).expect(200);
    await socket.waitForEvent('room.updated');

    expect((await member.get(`/rooms/${room.id}`)).body).toMatchObject({
      name: room.name,
      turnLimitSec: 10,
    });
  });

  it('refuses an edit by a member', async () => {
    const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await host.createRoom({ members: [member] });

    expect((await member.patch(`/rooms/${room.id}`, { name: 'Mine' })).body.error.code).toBe(
      'forbidden',
    );
  });

  it('removes a deleted room for its members', async () => {
    const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
    const room = await host.createRoom({ members: [member] });
    const socket = await member.connect();

    await host.delete(`/rooms/${room.id}`).expect(204);

    expect(await socket.waitForEvent('room.deleted')).toMatchObject({ roomId: room.id });
    expect((await member.get('/rooms')).body.items).toEqual([]);
  });
});

describe('a name of invisible characters', async () => {
  const name = '\u200b\u3164';
  const host = await server.createUser();
  const roomPath = `/rooms/${(await host.createRoom()).id}`;
  const times = { startsAt: '2100-01-01T10:00:00Z', endsAt: '2100-01-01T11:00:00Z' };

  it.each([
    ['a person', 'patch', '/me', { displayName: name }],
    ['a room', 'patch', roomPath, { name }],
    ['a meet pin', 'post', `${roomPath}/meet-pins`, { lat: 0, lng: 0, label: name }],
    ['a poll', 'post', `${roomPath}/polls`, { question: name, options: ['A', 'B'] }],
    ['an option', 'post', `${roomPath}/polls`, { question: 'Lunch?', options: ['A', name] }],
    ['a question', 'post', `${roomPath}/questions`, { text: name }],
    ['an event', 'post', `${roomPath}/events`, { title: name, ...times }],
  ])('is refused for %s', async (_subject, method, path, body) => {
    const response = await host[method](path, body);

    expect(response.body.error.message).toContain('Expected a visible character');
  });
});

describe('changing the mode', () => {
  async function createProRoom() {
    const [host, member] = await Promise.all([
      server.createUser({ tier: 'pro' }),
      server.createUser(),
    ]);
    return { host, member, room: await host.createRoom({ members: [member] }) };
  }

  it('is refused while another member is in the audio', async () => {
    const { host, member, room } = await createProRoom();
    await joinWalkieRoom(member, room.id);

    const response = await host.patch(`/rooms/${room.id}`, { mode: 'conference' });

    expect(response.body.error.code).toBe('room_in_use');
  });

  it('disconnects a suspended iPhone on request', async () => {
    const { host, member, room } = await createProRoom();
    await updateUser(server.db, member.id, { pttToken: 'a1b2' });
    await upsertListener(server.db, room.id, member.id);
    const path = `/rooms/${room.id}`;
    await host.patch(path, { mode: 'conference' }).expect(409);

    await host.patch(path, { mode: 'conference', disconnectListeners: true }).expect(200);

    await expect.poll(() => countListeners(server.db, room.id)).toBe(0);
  });

  it('is allowed while only the editor is in the audio', async () => {
    const { host, room } = await createProRoom();
    await joinWalkieRoom(host, room.id);

    const response = await host.patch(`/rooms/${room.id}`, { mode: 'conference' });

    expect(response.body.mode).toBe('conference');
  });
});

describe('a room with an open emergency', () => {
  async function updateRoom(update) {
    const host = await server.createUser({ tier: 'pro' });
    const room = await host.createRoom();
    await host.post(`/rooms/${room.id}/emergencies`).expect(201);
    return (await host.patch(`/rooms/${room.id}`, update)).body;
  }

  it.each([{ hidden: false }, { mode: 'podium' }])('refuses %o', async update => {
    expect(await updateRoom(update)).toMatchObject({ error: { code: 'emergency_open' } });
  });

  it('accepts other changes', async () => {
    const update = { name: 'Medics', hidden: true, mode: 'walkie' };

    expect(await updateRoom(update)).toMatchObject(update);
  });
});

describe('searching rooms', async () => {
  const host = await server.createUser();
  await host.createRoom({ name: 'Zoë’s Sunday Riders', hidden: false });
  await host.createRoom({ name: 'Велоклуб 100%', hidden: false });
  await host.createRoom({ name: 'Sunday Surprise', hidden: true });

  it.each([
    ['sunday', ['Zoë’s Sunday Riders']],
    ["  riders  ZOE'S ", ['Zoë’s Sunday Riders']],
    ['велоклуб', ['Велоклуб 100%']],
    ['%', ['Велоклуб 100%']],
    ['', ['Велоклуб 100%', 'Zoë’s Sunday Riders']],
    ['Sunday Surprise', []],
  ])('finds for %j the public rooms %j', async (query, expectedNames) => {
    const response = await host.get('/rooms/search').query({ query });

    expect(response.body.items.map(room => room.name)).toEqual(expectedNames);
  });
});

it('finds a member by a name that they have changed', async () => {
  const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
  const room = await host.createRoom({ members: [member] });

  await member.patch('/me', { displayName: 'Inès' });

  expect((await host.get(`/rooms/${room.id}/members?query=ines`)).body.items).toMatchObject([
    { userId: member.id },
  ]);
});

describe('the word filter', () => {
  const REFUSED_NAME = 'Shit Show';

  it.each(['sh1t talk', 'ShitTalk', 'Bullshit', 'F.U.C.K', 'ｆｕｃｋ', 'Fückyou', 'Assholes'])(
    'refuses "%s"',
    name => {
      expect(containsProfanity(name)).toBe(true);
    },
  );

  it.each([
    'Scunthorpe',
    'Penistone',
    'Essex Analysts',
    'Cockpit',
    'Fukuoka',
    'Shiitake',
    'Moby Dick',
    'Rio Negro',
    'Fire Retardant',
    'Sex Education',
    'Room 455',
    'Gate A55',
  ])('accepts "%s"', name => {
    expect(containsProfanity(name)).toBe(false);
  });

  it('applies to a new public room', async () => {
    const host = await server.createUser();

    const response = await host.post('/rooms', {
      name: REFUSED_NAME,
      mode: 'walkie',
      hidden: false,
    });

    expect(response.body.error.code).toBe('name_not_allowed');
  });

  it.each([
    ['a public room is renamed', { hidden: false }, { name: REFUSED_NAME }],
    ['a hidden room becomes public', { name: REFUSED_NAME }, { hidden: false }],
  ])('applies when %s', async (_description, settings, update) => {
    const host = await server.createUser();
    const { id } = await host.createRoom(settings);

    expect((await host.patch(`/rooms/${id}`, update)).body.error.code).toBe('name_not_allowed');
  });

  it('lets a host edit a room that was already public under a refused name', async () => {
    const host = await server.createUser();
    const { id } = await host.createRoom({ name: REFUSED_NAME });
    await updateRoom(server.db, id, { hidden: false });

    await host
      .patch(`/rooms/${id}`, { name: REFUSED_NAME, hidden: false, waitingRoom: true })
      .expect(200);
  });
});
