import { encodeSamples } from '../../server/dev/opusFrames.js';
import { updateUser } from '../../server/src/repositories/users.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureLandscape } from '../support/captureLandscape.js';
import { captureScreen, captureState } from '../support/captureScreen.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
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

function setUsedAirtime(server, user, usedMinutes) {
  return updateUser(server.db, user.id, {
    airtimeTodayMs: usedMinutes * 60_000,
    airtimeDate: '2027-01-01',
    airtimeResetsAt: new Date(Date.now() + 3_600_000),
  });
}

test('walkie room', async ({ openPhone, proxyNetwork, server }) => {
  const names = ['Alex', 'Maya', 'Christopher Oyelaran', 'Priya Raman', 'Theo', 'Ines', 'Omar'];
  const [user, ...members] = await Promise.all(
    names.map(displayName => server.createUser({ displayName })),
  );
  const room = await user.createRoom({ members });
  await user.createRoom({ name: 'Sunday Riders', members });
  await user.moderateMember(room.id, 'mute', members[3]);
  const participants = await Promise.all(
    members.slice(0, 4).map(member => TestParticipant.join(member, room.id)),
  );
  const network = await proxyNetwork(user);
  const phone = await openPhone(user, { serverUrl: network.serverUrl });
  await phone.openRoom(room.name);
  await phone.getButton('Hold to talk').waitFor();

  async function captureDuringTurn(participant, name) {
    await participant.takeTurn();
    await Promise.all([
      participant.media.playFrames(encodeSyllables(9)),
      captureScreen(phone, name),
    ]);
    await participant.releaseTurn();
  }

  await captureDuringTurn(participants[0], 'walkie-busy');
  await captureScreen(phone, 'walkie-free');

  await startTalking(phone);
  await phone.page.waitForTimeout(3000);
  await captureScreen(phone, 'walkie-on-air');
  await releaseTalkButton(phone);
  await phone.getText(/^Heard by/).waitFor();

  network.setMode('offline');
  // A turn that starts before the server notices the outage is played on reconnecting.
  await phone.getText('You’re offline').waitFor();
  await captureDuringTurn(participants[1], 'walkie-offline');
  network.setMode('online');
  await phone.openTab('Engage');
  await captureState(phone, '1 missed', 'walkie-bar-missed');
  await phone.getButton('Back').click();
  await captureDuringTurn(participants[2], 'rooms-listening');

  await phone.openRoom(room.name);
  await phone.getButton(/^Replay, /).click();
  await captureState(phone, /^Missed/, 'walkie-replay');
  await phone.getButton('Play all missed').click();
  await phone.getButton('Back').click();
  await captureState(phone, /^Replaying/, 'walkie-replaying');

  await captureLandscape(phone, 'walkie');

  await phone.getButton('Back').click();
  await phone.openRoom('Sunday Riders');
  await captureState(phone, 'You’re not listening', 'walkie-not-listening');
  await phone.getButton('Start listening').click();
  await captureState(phone, 'Hold to talk', 'walkie-second-room');
  participants.forEach(participant => participant.close());
});

test('walkie delivery', async ({ openPhone, proxyNetwork, server }) => {
  const names = ['Alex', 'Maya', 'Christopher Oyelaran', 'Priya Raman'];
  const [user, ...members] = await Promise.all(
    names.map(displayName => server.createUser({ displayName })),
  );
  const { id: roomId, name } = await user.createRoom({ members });
  const listeners = await Promise.all(members.map(member => TestParticipant.join(member, roomId)));
  const { serverUrl, udpProxy } = await proxyNetwork(user);
  const phone = await openPhone(user, { serverUrl });
  await phone.openRoom(name);

  await startTalking(phone);
  await releaseTalkButton(phone);
  for (const { socket } of listeners.slice(0, 2)) {
    const { turnId } = await socket.waitForEvent('playback.ended');
    socket.send({ type: 'receipt.confirm', roomId, turnId });
  }
  await captureState(phone, 'Heard by 2 of 3', 'walkie-delivery');
  await phone.getButton(/^Your last turn/).click();
  await captureState(phone, 'Hasn’t heard it yet', 'walkie-delivery-names');
  await dismissSheet(phone);

  await startTalking(phone);
  udpProxy.setConditions({ blackHole: true });
  await phone.page.waitForTimeout(500);
  await releaseTalkButton(phone);
  await phone.getText('Part of that didn’t get through').waitFor();
  udpProxy.setConditions({});
  await captureScreen(phone, 'walkie-delivery-gap');
  listeners.forEach(listener => listener.close());
});

test('walkie on a bad network', async ({ proxyNetwork, walkie }) => {
  const { host, member, room } = walkie;
  await host.patch(`/rooms/${room.id}`, { replayMinutes: 0 });
  const speaker = await TestParticipant.join(host, room.id);
  const { serverUrl, udpProxy } = await proxyNetwork(member);
  const phone = await walkie.enterRoom(member, { serverUrl });

  udpProxy.setConditions({ delayMs: 450 });
  await captureState(phone, 'Weak signal', 'walkie-weak-signal');
  udpProxy.setConditions({ blackHole: true });
  await captureState(phone, 'No audio', 'walkie-audio-blocked');

  await speaker.sendTurn(encodeSyllables(1));
  udpProxy.setConditions({});
  await phone.getButton('Hold to talk').waitFor();
  await captureState(phone, '1 missed', 'walkie-missed-without-replay');
  await phone.getButton('1 missed').click();
  await captureState(phone, 'Missed turns', 'walkie-missed-turns');
  speaker.close();
});

test('walkie options', async ({ server, walkie }) => {
  const phone = await walkie.enterRoom(walkie.member);
  await phone.getButton('Replay').click();
  await captureState(phone, 'Nothing to replay', 'walkie-replay-empty');
  await phone.getButton('Back').click();
  await phone.getButton(/^Audio output/).click();
  await captureScreen(phone, 'walkie-audio-output');
  await phone.getByRole('radio', 'Earpiece').click();

  await startTalking(phone);
  server.clock.advance(30_000);
  await captureState(phone, 'Let go, then hold', 'walkie-time-limit');
  await releaseTalkButton(phone);

  await phone.getByRole('switch', 'Hands-free').click();
  await phone.getButton('Tap to talk').click();
  await captureState(phone, 'Tap to end', 'walkie-hands-free');
  await phone.getButton('Back').click();
  await phone.openTab('Discover');
  await captureScreen(phone, 'walkie-on-air-bar');
});

test('walkie restrictions', async ({ server, walkie: { enterRoom, host, member, room } }) => {
  const memberPhone = await enterRoom(member, { permissions: [] });
  await captureScreen(memberPhone, 'walkie-no-microphone');
  await host.moderateMember(room.id, 'mute', member);
  await captureState(memberPhone, 'A host muted you', 'walkie-muted');
  await memberPhone.page.evaluate(() =>
    dispatchEvent(new CustomEvent('audioSession', { detail: { type: 'interruptionStarted' } })),
  );
  await captureState(memberPhone, 'Paused for your call', 'walkie-phone-call');
  await host.moderateMember(room.id, 'remove', member);
  await captureState(memberPhone, 'A host removed you', 'room-removed');

  await setUsedAirtime(server, host, 29.75);
  const hostPhone = await enterRoom(host);
  await captureState(hostPhone, /of airtime left today$/, 'walkie-airtime-low');
  await startTalking(hostPhone);
  server.clock.advance(15_000);
  await captureState(hostPhone, 'Daily limit reached', 'walkie-airtime-limit');
});

test('a blocked speaker', async ({ walkie: { enterRoom, host, member, room } }) => {
  await member.put(`/me/blocks/${host.id}`);
  const speaker = await TestParticipant.join(host, room.id);
  const phone = await enterRoom(member);
  await speaker.startTalking();
  await captureState(phone, 'You won’t hear them', 'walkie-blocked-speaker');
  speaker.close();
});

test('a role that changes, and a room that is deleted', async ({ walkie }) => {
  const { host, member, room } = walkie;
  await host.moderateMember(room.id, 'role', member, 'cohost');
  const phone = await walkie.enterRoom(member);
  await selectRoomMenuItem(phone, 'Host tools');
  await phone.openTab('People');
  await host.moderateMember(room.id, 'role', member, 'listener');
  await captureState(phone, 'You’re no longer a co-host', 'host-tools-demoted');
  await phone.getButton('Back').click();
  await captureState(phone, 'You’re a listener', 'walkie-listener');
  await host.delete(`/rooms/${room.id}`);
  await captureState(phone, 'This room was deleted', 'room-deleted');
});

test('replay on a dead connection', async ({ proxyNetwork, walkie }) => {
  const network = await proxyNetwork(walkie.member);
  const phone = await walkie.enterRoom(walkie.member, { serverUrl: network.serverUrl });
  network.setMode('blackhole');
  await phone.getButton('Replay').click();
  await captureScreen(phone, 'walkie-replay-loading');
  await captureState(phone, 'Try again', 'walkie-replay-error');
});
