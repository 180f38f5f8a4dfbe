import { expect, test } from '../support/fixtures.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

async function createRoom(server, settings = {}) {
  const host = await server.createUser({ displayName: 'Alex' });
  const guest = await server.createUser({ displayName: 'Omar' });
  const room = await host.createRoom(settings);
  const invite = await host.createInvite(room.id);
  const joinAsGuest = () => guest.post(`/invites/${invite.code}/accept`).expect(200);
  return { host, guest, room, invite, joinAsGuest };
}

async function enterInvite(phone, text) {
  await phone.getButton('Join').click();
  await phone.getField('Invite link or code').fill(text);
  await phone.getButton('Continue').click();
}

test('choosing Conference on the free plan opens Plans @acceptance-5', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await server.createUser());
  await phone.getButton('Create').click();
  await phone.getField('Room name').fill('Production Sync');

  await phone.getByRole('radio', /^Conference/).click();

  await expect(phone.getText('Bring everyone on camera')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getField('Room name')).toHaveValue('Production Sync');
  await expect(phone.getByRole('radio', /^Walkie/)).toBeChecked();
});

test('a joiner waits until the host admits them, and the log records it @acceptance-6', async ({
  openPhone,
  server,
}) => {
  const { host, guest, room, invite } = await createRoom(server, { waitingRoom: true });
  const [hostPhone, guestPhone] = await Promise.all([openPhone(host), openPhone(guest)]);
  await hostPhone.openRoom(room.name);
  await selectRoomMenuItem(hostPhone, 'Host tools');

  await enterInvite(guestPhone, invite.code);
  await guestPhone.getButton('Ask to join').click();
  await expect(guestPhone.getText('Waiting for host')).toBeVisible();
  await hostPhone.getButton('Admit Omar').click();

  await expect(guestPhone.getByRole('tab', 'Talk')).toBeVisible();
  await hostPhone.openTab('Log');
  await expect(hostPhone.page.getByText('You admitted OmarJust now')).toBeVisible();
});

test('a banned member is removed and an invite link fails for them @acceptance-7', async ({
  openPhone,
  server,
}) => {
  const { host, guest, room, invite, joinAsGuest } = await createRoom(server);
  await joinAsGuest();
  const [hostPhone, guestPhone] = await Promise.all([openPhone(host), openPhone(guest)]);
  await Promise.all([hostPhone.openRoom(room.name), guestPhone.openRoom(room.name)]);

  await selectRoomMenuItem(hostPhone, 'Host tools');
  await hostPhone.getButton(/^Omar (Listening|Away)$/).click();
  await hostPhone.getButton('Ban from room').click();
  await hostPhone.getButton('Ban').click();

  await expect(guestPhone.getText('You’re banned from this room')).toBeVisible();
  await guestPhone.getButton('Back to Rooms').click();
  await expect(guestPhone.getText('Create or join a room')).toBeVisible();
  await enterInvite(guestPhone, invite.url);
  await expect(guestPhone.getText('You’re banned from this room')).toBeVisible();
});

test('a room that is made public with a password can be found and joined', async ({
  openPhone,
  server,
}) => {
  const { host, guest, room } = await createRoom(server);
  const [hostPhone, guestPhone] = await Promise.all([openPhone(host), openPhone(guest)]);
  await hostPhone.openRoom(room.name);
  await selectRoomMenuItem(hostPhone, 'Edit room');
  await hostPhone.getByRole('switch', /^Hidden/).click();
  await hostPhone.getButton(/^Password/).click();
  await hostPhone.getField('Room password').fill('north gate');
  await hostPhone.getButton('Set password').click();
  await hostPhone.getButton('Save changes').click();
  await expect(hostPhone.getButton('Room menu')).toBeVisible();

  await guestPhone.openTab('Discover');
  await guestPhone.getField('Search public rooms').fill('stage');
  await guestPhone.openRoom(room.name);
  await guestPhone.getField('Room password').fill('south gate');
  await guestPhone.getButton('Join room').click();
  await expect(guestPhone.getText(/^That password isn’t right/)).toBeVisible();
  await guestPhone.getField('Room password').fill('north gate');
  await guestPhone.getButton('Join room').click();

  await expect(guestPhone.getByRole('tab', 'Talk')).toBeVisible();
});

test('a member who has left rejoins by scanning the QR code', async ({ openPhone, server }) => {
  const { guest, room, invite, joinAsGuest } = await createRoom(server);
  await joinAsGuest();
  const phone = await openPhone(guest);
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('Leave room').click();
  await phone.getButton('Leave').click();

  await phone.getButton('I have an invite').click();
  await phone.getButton(/^Scan a QR code/).click();
  await phone.getField('QR code text').fill(invite.url);
  await phone.getField('QR code text').press('Enter');
  await phone.getButton('Join room').click();

  await expect(phone.getByRole('tab', 'Talk')).toBeVisible();
});
