import { updateUser } from '../../server/src/repositories/users.js';
import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { addVideoProbe } from '../support/videoProbe.js';

test('discover and denials', async ({ openPhone, server }) => {
  const [host, guest, ...members] = await Promise.all(
    Array.from({ length: 16 }, () => server.createUser()),
  );
  const phone = await openPhone(guest);
  await captureLoadingAndError(phone, '**/rooms/search*', 'discover', () =>
    phone.openTab('Discover'),
  );
  await captureState(phone, 'No public rooms yet', 'discover-empty');

  const proHost = await server.createUser({ tier: 'pro' });
  await proHost.createRoom({
    name: 'Safety Briefing for All Stewards, Marshals and First Aiders',
    mode: 'podium',
    hidden: false,
    members,
  });
  await host.createRoom({ name: 'Sunday Riders', hidden: false, members });
  await host.createRoom({ name: 'Road Trip', hidden: false, password: 'north gate' });
  const room = await host.createRoom({ hidden: false, waitingRoom: true, encrypted: true });
  await phone.openTab('Rooms');
  await phone.openTab('Discover');
  await captureState(phone, 'Road Trip', 'discover');
  await phone.getField('Search public rooms').fill('Bar staff');
  await captureState(phone, 'No rooms found', 'discover-no-matches');
  await phone.getButton('Clear search').click();

  await phone.openRoom('Sunday Riders');
  await captureState(phone, 'This room is full', 'join-full');
  await phone.getButton('Back').click();

  await phone.openRoom('Road Trip');
  await phone.getField('Room password').fill('south gate');
  await phone.getButton('Join room').click();
  await captureState(phone, /^That password isn’t right/, 'join-wrong-password');
  for (let attempt = 2; attempt <= 5; attempt += 1) {
    await phone.getButton('Join room').click();
  }
  await captureState(phone, 'Too many wrong passwords', 'join-locked');
  await phone.getButton('Back').click();

  await phone.openRoom(room.name);
  await captureState(phone, 'Ask to join', 'join-preview');
  await phone.getButton('Ask to join').click();
  await captureState(phone, 'Waiting for host', 'join-waiting');
  await host.moderateMember(room.id, 'deny', guest);
  await captureState(phone, 'You weren’t let in', 'join-denied');

  await host.moderateMember(room.id, 'ban', guest);
  await phone.getButton('Back to Rooms').click();
  await phone.openTab('Discover');
  await phone.openRoom(room.name);
  await captureState(phone, 'You’re banned from this room', 'join-banned');
});

test('invite entry', async ({ openPhone, server }) => {
  const host = await server.createUser();
  const room = await host.createRoom();
  const invite = await host.createInvite(room.id);
  await host.delete(`/rooms/${room.id}/invites/${invite.id}`);
  const phone = await openPhone(await server.createUser());
  await phone.getButton('Join').click();
  await captureScreen(phone, 'join-code');
  await phone.getButton('Continue').click();
  await captureState(phone, /^Enter an invite link/, 'join-invalid-code');
  await phone.getField('Invite link or code').fill('M9FWC-MH3MJ');
  await phone.getField('Invite link or code').press('Enter');
  await captureState(phone, /^We can’t find that invite/, 'join-unknown-code');
  await phone.getButton(/^Scan a QR code/).click();
  await captureScreen(phone, 'join-scan');
  await phone.getField('QR code text').fill(invite.url);
  await captureLoadingAndError(phone, `**/invites/${invite.code}`, 'join-preview', () =>
    phone.getField('QR code text').press('Enter'),
  );
  await captureState(phone, 'This invite has expired', 'join-expired');

  await phone.page.context().clearPermissions();
  await phone.page.context().grantPermissions(['microphone']);
  await phone.getButton('Back').click();
  await phone.getButton(/^Scan a QR code/).click();
  await captureState(phone, 'Camera access is off', 'join-scan-denied');

  await phone.page.goto(`${server.url}/join/${(await host.createInvite(room.id)).code}`);
  await captureScreen(phone, 'join-landing-page');
});

test('rooms of a lapsed plan', async ({ openPhone, server }) => {
  const [host, guest] = await Promise.all([
    server.createUser({ tier: 'pro' }),
    server.createUser(),
  ]);
  const conference = await host.createRoom({
    name: 'Standup',
    mode: 'conference',
    members: [guest],
  });
  const invite = await host.createInvite((await host.createRoom({ mode: 'podium' })).id);
  await updateUser(server.db, host.id, { tier: 'free' });
  const phone = await openPhone(guest, { prepare: page => addVideoProbe(page, 'violet') });
  await phone.getButton('Join').click();
  await phone.getField('Invite link or code').fill(invite.code);
  await phone.getButton('Continue').click();
  await captureState(phone, 'This broadcast is paused', 'join-lapsed');

  await phone.getButton('Back to Rooms').click();
  await phone.openRoom(conference.name);
  await phone.getButton('Start call').click();
  await captureState(phone, /^Calls need/, 'conference-lapsed');
});
