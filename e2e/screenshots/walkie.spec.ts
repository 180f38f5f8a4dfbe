import { encodeSamples } from '../../server/dev/opusFrames.js';
import { updateUser } from '../../server/src/repositories/users.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureScreen } from '../support/captureScreen.js';
import { releaseTalkButton, startTalking, test } from '../support/walkie.js';

/** A tone whose loudness varies like syllables, so that the level meter has a shape. */
function encodeSyllables(durationSec) {
  return encodeSamples(
    Int16Array.from(
      { length: 48_000 * durationSec },
      (_, index) => 24_000 * Math.sin(index / 20) * Math.sin(index / 7000) ** 6,
    ),
  );
}

test('walkie room', async ({ openPhone, proxyNetwork, server }) => {
  const names = ['Alex', 'Maya', 'Jonas', 'Priya', 'Theo', 'Ines'];
  const [user, ...members] = await Promise.all(
    names.map(displayName => server.createUser({ displayName })),
  );
  const room = await user.createRoom({ members });
  await user.createRoom({ name: 'Sunday Riders' });
  const participants = await Promise.all(
    members.slice(0, 4).map(member => TestParticipant.join(member, room.id)),
  );
  const network = await proxyNetwork(user);
  const phone = await openPhone(user, { serverUrl: network.serverUrl });
  await phone.openRoom(room.name);
  await phone.getButton('Hold to talk').waitFor();

  await participants[0].takeTurn();
  const speech = participants[0].media.playFrames(encodeSyllables(9));
  await phone.page.waitForTimeout(3000);
  await captureScreen(phone, 'walkie-busy');
  await speech;
  await participants[0].releaseTurn();
  await captureScreen(phone, 'walkie-free');

  await startTalking(phone);
  await phone.page.waitForTimeout(3000);
  await captureScreen(phone, 'walkie-on-air');
  await releaseTalkButton(phone);
  await phone.getText('You spoke just now').waitFor();

  network.setMode('offline');
  await participants[1].sendTurn(encodeSyllables(1));
  await captureScreen(phone, 'walkie-offline');
  network.setMode('online');
  await phone.getButton(/^Replay, /).click();
  await captureScreen(phone, 'walkie-replay');
  await phone.page.keyboard.press('Escape');

  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.page.waitForTimeout(1000);
  await phone.page.screenshot({ path: 'screenshots/walkie-landscape.png' });

  await phone.getButton('Back').click();
  await captureScreen(phone, 'rooms-listening');
  await phone.openRoom('Sunday Riders');
  await captureScreen(phone, 'walkie-not-listening');
  participants.forEach(participant => participant.close());
});

test('walkie restrictions', async ({ server, walkie }) => {
  await captureScreen(
    await walkie.enterRoom(walkie.member, { permissions: [] }),
    'walkie-no-microphone',
  );

  const airtimeResetsAt = new Date(Date.now() + 3_600_000);
  await updateUser(server.db, walkie.host.id, {
    airtimeTodayMs: 1_800_000,
    airtimeDate: '2027-01-01',
    airtimeResetsAt,
  });
  await captureScreen(await walkie.enterRoom(walkie.host), 'walkie-airtime-limit');
});
