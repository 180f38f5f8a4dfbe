import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { EMERGENCY_LABEL, sendEmergency } from '../support/emergency.js';
import { getLocationOptions } from '../support/map.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
import { pressTalkButton, releaseTalkButton, startTalking, test } from '../support/walkie.js';

const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 12 };

async function enterRoom({ openPhone, server }) {
  const [user, ...members] = await Promise.all(
    ['Alex', 'Maya', 'Christopher Oyelaran'].map(displayName => server.createUser({ displayName })),
  );
  const room = await user.createRoom({ members });
  await user.moderateMember(room.id, 'role', members[0], 'cohost');
  const cohost = await TestParticipant.join(members[0], room.id);
  const phone = await openPhone(user, getLocationOptions(POSITION));
  await phone.openRoom(room.name);
  await phone.getButton('Hold to talk').waitFor();
  return { phone, room, members, cohost };
}

test('sending an emergency', async ({ openPhone, server }) => {
  const { phone, cohost } = await enterRoom({ openPhone, server });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.getButton(EMERGENCY_LABEL).click();
  await captureState(phone, 'Hold 2 s to send', 'emergency-sheet');
  await dismissSheet(phone);

  await pressTalkButton(phone, EMERGENCY_LABEL);
  await phone.page.waitForTimeout(800);
  await phone.page.screenshot({ path: 'screenshots/emergency-holding-light.png' });
  await phone.getButton('Tap to end').waitFor();
  await releaseTalkButton(phone);
  await phone.getButton('Stop sending').click();
  await phone.getButton('Details').click();
  await captureState(phone, 'Clear for everyone', 'emergency-own');
  await phone.getButton('Clear for everyone').click();
  await phone.getText('Emergency sent').first().waitFor({ state: 'hidden' });

  await sendEmergency(phone);
  await captureScreen(phone, 'emergency-on-air');
  cohost.close();
});

test('an emergency that is not sent', async ({ proxyNetwork, walkie }) => {
  const network = await proxyNetwork(walkie.member);
  const phone = await walkie.enterRoom(walkie.member, { serverUrl: network.serverUrl });
  network.setMode('offline');
  await pressTalkButton(phone, EMERGENCY_LABEL);
  await phone.getText('Emergency not sent').waitFor();
  await releaseTalkButton(phone);
  await captureScreen(phone, 'emergency-not-sent');
  await phone.getButton('Dismiss').first().click();

  network.setMode('online');
  await walkie.host.moderateMember(walkie.room.id, 'mute', walkie.member);
  await phone.getText('A host muted you').first().waitFor();
  await phone.getButton(EMERGENCY_LABEL).click();
  await captureState(phone, /can’t send one/, 'emergency-muted');
});

test('receiving an emergency', async ({ openPhone, server }) => {
  const { phone, room, members, cohost } = await enterRoom({ openPhone, server });
  await cohost.startTalking('emergency');
  const { emergency } = await cohost.socket.waitForEvent('emergency.updated');
  await members[0].put(`/rooms/${room.id}/emergencies/${emergency.id}/position`, POSITION);
  await captureState(phone, 'Directions', 'emergency-incoming');

  await members[1].post(`/rooms/${room.id}/emergencies`);
  await phone.getButton('Back').click();
  await phone.getButton('See all 2').click();
  await captureState(phone, 'Open room', 'emergency-details');
  cohost.close();
});

test('taking over', async ({ openPhone, server }) => {
  const { phone, cohost } = await enterRoom({ openPhone, server });
  await cohost.startTalking();
  await captureState(phone, 'Take over', 'walkie-take-over');
  await cohost.releaseTurn();

  await startTalking(phone);
  await cohost.takeTurn('takeover');
  await releaseTalkButton(phone);
  await cohost.releaseTurn();
  // The state lasts 5 s, which is too short for every variant.
  await phone.getText(/again in a moment/).waitFor();
  await phone.page.screenshot({ path: 'screenshots/walkie-taken-over-light.png' });
  cohost.close();
});

test('the log entries and setting of emergencies', async ({ openPhone, server }) => {
  const { phone, room, members, cohost } = await enterRoom({ openPhone, server });
  const { body: emergency } = await members[1].post(`/rooms/${room.id}/emergencies`);
  await members[0].delete(`/rooms/${room.id}/emergencies/${emergency.id}`);
  await selectRoomMenuItem(phone, 'Host tools');
  await phone.openTab('Log');
  await captureState(phone, /cleared the emergency/, 'emergency-log');
  await phone.getButton('Back').click();

  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getText('SOS button').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'emergency-setting');
  cohost.close();
});

test('an unconfirmed emergency', async ({ proxyNetwork, walkie }) => {
  const network = await proxyNetwork(walkie.member);
  const phone = await walkie.enterRoom(walkie.member, { serverUrl: network.serverUrl });
  network.setMode('offline');
  // The request stays pending, because the handler never answers it.
  await phone.page.route('**/emergencies', () => {});
  await pressTalkButton(phone, EMERGENCY_LABEL);
  await phone.getText('Sending emergency…').waitFor();
  await releaseTalkButton(phone);
  await captureScreen(phone, 'emergency-sending');
});
