import { expect, test } from 'vitest';

import { startUpgradedServer } from '../../test/startUpgradedServer.js';

test('a member opens a room of release 1.0 after the upgrade', async () => {
  const { server, roomId, memberId } = await startUpgradedServer(async database => {
    const memberId = await database.insertUser();
    const roomId = await database.insertRoom(await database.insertUser(), { name: 'Dock Crew' });
    await database.insertMembership(roomId, memberId);
    return { roomId, memberId };
  });
  const member = await server.signInUser(memberId);

  const response = await member.get(`/rooms/${roomId}`).expect(200);

  expect(response.body).toMatchObject({ name: 'Dock Crew' });
});
