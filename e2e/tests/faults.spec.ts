import { startPeerInstance } from '../../server/test/startPeerInstance.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { expect } from '../support/fixtures.js';
import { releaseTalkButton, startTalking, test as walkieTest } from '../support/walkie.js';

const test = walkieTest.extend({
  async peerInstance({ server }, use) {
    const peerInstance = await startPeerInstance(server);
    await use(peerInstance);
    await peerInstance.stop();
  },
});

test('the app is heard again after its instance lost the database during a turn', async ({
  peerInstance,
  walkie,
}) => {
  const phone = await walkie.enterRoom(walkie.host, { serverUrl: peerInstance.url });
  await startTalking(phone);

  peerInstance.databaseProxy.setMode('offline');
  await expect(phone.getButton('No connection')).toBeDisabled();
  await releaseTalkButton(phone);
  peerInstance.databaseProxy.setMode('online');

  await expect(phone.getByRole('listitem', 'You, listening')).toBeVisible();
  const listener = await TestParticipant.join(walkie.member, walkie.room.id);
  await startTalking(phone);
  await expect.poll(() => listener.media.audioPackets.length).toBeGreaterThan(10);
  listener.close();
});
