import { TestParticipant } from '../../server/test/TestParticipant.js';
import { expect } from '../support/fixtures.js';
import { releaseTalkButton, startTalking, test } from '../support/walkie.js';

test.use({ serverOptions: { hasDatabaseProxy: true, variables: { LOG_LEVEL: 'silent' } } });

test('a turn continues through a database outage and its end', async ({ server, walkie }) => {
  const phone = await walkie.enterRoom(walkie.host);
  const listener = await TestParticipant.join(walkie.member, walkie.room.id);
  await startTalking(phone);

  for (const mode of ['offline', 'online']) {
    server.databaseProxy.setMode(mode);
    await expect.poll(() => server.context.lease.hasDatabase).toBe(mode === 'online');
    const packetCount = listener.media.audioPackets.length;
    await expect.poll(() => listener.media.audioPackets.length).toBeGreaterThan(packetCount + 30);
  }
  await releaseTalkButton(phone);

  expect(await listener.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'released' });
  listener.close();
});
