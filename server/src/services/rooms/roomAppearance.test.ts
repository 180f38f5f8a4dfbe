import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function countColors(user) {
  const { body } = await user.get('/rooms').expect(200);
  return new Set(body.items.map(room => room.color)).size;
}

test('eight new rooms with one name get eight colors', async () => {
  const host = await server.createUser();

  for (let index = 0; index < 8; index++) {
    await host.createRoom();
  }

  expect(await countColors(host)).toBe(8);
});

test('a new room avoids the color of a room that its creator has joined', async () => {
  const [host, member] = [await server.createUser(), await server.createUser()];
  await host.createRoom({ members: [member] });

  await member.createRoom();

  expect(await countColors(member)).toBe(2);
});

test('the rooms of different hosts do not all get the color of their common name', async () => {
  const hosts = await Promise.all(Array.from({ length: 10 }, () => server.createUser()));

  const rooms = await Promise.all(hosts.map(host => host.createRoom({ name: 'Family' })));

  expect(new Set(rooms.map(room => room.color)).size).toBeGreaterThan(1);
});

test("a member gets the host's color and icon", async () => {
  const [host, member] = [await server.createUser(), await server.createUser()];
  const room = await host.createRoom({ members: [member] });

  await host.patch(`/rooms/${room.id}`, { color: 'pink', icon: 'medical' }).expect(200);

  const { body } = await member.get(`/rooms/${room.id}`);
  expect(body).toMatchObject({ color: 'pink', icon: 'medical' });
});

test("the upgrade gives a host's rooms of release 1.0 different colors", async () => {
  const { server: upgradedServer, hostId } = await startUpgradedServer(async database => {
    const hostId = await database.insertUser();
    for (let index = 0; index < 8; index++) {
      await database.insertRoom(hostId);
    }
    return { hostId };
  });

  expect(await countColors(await upgradedServer.signInUser(hostId))).toBe(8);
});
