import { memberships } from '../../server/src/db/tables/rooms.js';
import { users } from '../../server/src/db/tables/users.js';
import { updateUser } from '../../server/src/repositories/users.js';
import { TestChatMember } from '../../server/test/TestChatMember.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { openMessageMenu } from '../support/chat.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { expect, test } from '../support/fixtures.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
import { waitForToastDismissal } from '../support/waitForToastDismissal.js';

const NAMES = [
  'Alex',
  'Maya',
  'Theo',
  'Maximiliana Featherstonehaugh-Cholmonde',
  'Priya',
  'Sam',
  'Omar',
  'Ines',
];

async function createBusyRoom(server) {
  const [host, maya, theo, maximiliana, priya, sam, ...waitingUsers] = await Promise.all(
    NAMES.map(displayName => server.createUser({ displayName })),
  );
  const room = await host.createRoom({
    members: [maya, theo, maximiliana, priya, sam],
    messageTtlSec: 86_400,
  });
  await host.patch(`/rooms/${room.id}`, { waitingRoom: true });
  await host.moderateMember(room.id, 'role', maya, 'cohost');
  await maya.moderateMember(room.id, 'mute', theo);
  await maya.moderateMember(room.id, 'ban', sam);
  const { code } = await maya.createInvite(room.id, { maxUses: 2 });
  for (const waitingUser of waitingUsers) {
    await waitingUser.post(`/invites/${code}/accept`);
  }
  const socket = await theo.connect();
  socket.send({
    type: 'chat.send',
    roomId: room.id,
    clientMessageId: 'first',
    body: 'Selling backstage passes, message me',
  });
  const { message } = await socket.waitForEvent('chat.ack');
  await priya.post(`/rooms/${room.id}/reports`, {
    messageId: message.id,
    reason: 'spam',
    details: 'Third time today.',
  });
  return { host, maya, room };
}

test('host tools', async ({ openPhone, server }) => {
  const { host, maya, room } = await createBusyRoom(server);
  const phone = await openPhone(host);
  await phone.openRoom(room.name);
  await phone.getButton('Room menu').click();
  await captureScreen(phone, 'host-room-menu');
  await phone.getButton(/^Host tools/).click();
  const speaker = await TestParticipant.join(maya, room.id);
  await speaker.startTalking();
  await captureState(phone, 'Talking', 'host-people');
  speaker.close();

  await phone.getButton(/^Theo/).click();
  await captureScreen(phone, 'host-member-menu');
  await phone.getButton('Change role').click();
  await captureState(phone, 'Role for Theo', 'host-role');
  await phone.getByRole('radio', /^Listener/).click();
  await waitForToastDismissal(phone, 'You made Theo a listener');
  await phone.getButton('Banned people').click();
  await captureScreen(phone, 'host-banned');
  await phone.getButton('Unban Sam').click();
  await waitForToastDismissal(phone, 'You unbanned Sam');
  await captureState(phone, 'Nobody is banned', 'host-banned-empty');
  await phone.getButton('Back').click();

  await captureLoadingAndError(phone, '**/moderation*', 'host-log', () => phone.openTab('Log'));
  await captureState(phone, 'You unbanned Sam', 'host-log');
  await phone.openTab('Reports');
  await captureScreen(phone, 'host-reports');
  await phone.getButton('Resolve').click();
  await captureState(phone, 'No open reports', 'host-reports-empty');

  await phone.openTab('Invites');
  await captureScreen(phone, 'host-invites');
  await phone.getButton('New invite').click();
  await captureScreen(phone, 'host-invite-new');
  await phone.getButton('Create invite').click();
  await expect(phone.getButton('Share link')).toBeVisible();
  await captureScreen(phone, 'host-invite');
  await phone.getButton('Revoke invite').click();
  await phone.getButton('Revoke').click();
  await expect(phone.getText('Invite revoked')).toBeVisible();

  await phone.openTab('People');
  await phone.getButton('Admit all').click();
  await waitForToastDismissal(phone, 'You admitted 2 people');
  await captureState(phone, 'Members · 7 of 15', 'host-people-admitted');
  await phone.getButton(/^Maximiliana/).click();
  await phone.getButton('Ban from room').click();
  await captureState(phone, /^Ban Maximiliana/, 'host-ban');
});

test('host tools of a new room', async ({ openPhone, server }) => {
  const host = await server.createUser();
  const room = await host.createRoom();
  const phone = await openPhone(host);
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Host tools');
  await phone.openTab('Invites');
  await captureState(phone, 'No active invites', 'host-invites-empty');
  await phone.openTab('Log');
  await captureState(phone, 'Nothing to show yet', 'host-log-empty');
});

test('room info', async ({ openPhone, server }) => {
  const { host, room } = await createBusyRoom(server);
  const phone = await openPhone(host);
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Room info');
  await captureState(phone, 'Replay is on', 'room-info');

  await phone.getButton(/^Theo/).click();
  await phone.getButton('Report').click();
  await captureState(phone, 'Report Theo', 'room-info-report');
  await phone.getButton('Send report').click();
  await waitForToastDismissal(phone, 'Report sent. Thank you.');
  await phone.getButton(/^Theo/).click();
  await phone.getButton('Block').click();
  await captureState(phone, 'Block Theo?', 'room-info-block');
  await phone.getButton('Block').click();
  await waitForToastDismissal(phone, 'Theo is blocked');
  await expect(phone.getText('Blocked')).toBeVisible();
  await phone.getButton('Delete room').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'room-info-actions');
  await phone.getButton('Delete room').click();
  await captureScreen(phone, 'room-info-delete');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^Transfer ownership/).click();
  await phone.getButton(/^Maya/).click();
  await captureScreen(phone, 'room-info-transfer');
  await phone.getButton('Transfer').click();
  await expect(phone.getButton('Leave room')).toBeVisible();

  await phone.page.reload();
  await phone.openTab('Settings');
  await phone.getButton(/^Privacy/).click();
  await phone.getButton(/^Blocked people/).click();
  await captureScreen(phone, 'blocked-people');
});

test('a broadcast with 5,000 listeners', async ({ openPhone, server }) => {
  const host = await server.createUser({ tier: 'premium' });
  const room = await host.createRoom({ name: 'Safety Briefing', mode: 'podium' });
  const createdAt = server.clock.now();
  const listeners = await server.db
    .insert(users)
    .values(
      Array.from({ length: 5000 }, (_, index) => ({
        email: `steward-${index}@squelch.test`,
        displayName: `Steward ${index + 1}`,
        foldedName: `steward ${index + 1}`,
        createdAt,
      })),
    )
    .returning();
  await server.db.insert(memberships).values(
    listeners.map(({ id }) => ({
      roomId: room.id,
      userId: id,
      role: 'listener',
      status: 'active',
      joinedAt: createdAt,
    })),
  );
  const phone = await openPhone(host);
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('See everyone').click();
  await expect(phone.getButton('Show more')).toBeAttached();
  await captureScreen(phone, 'members');

  const nextPage = phone.page.waitForResponse(/\/members\?.*cursor=/);
  await phone.getButton('Show more').dispatchEvent('click');
  expect((await nextPage).ok()).toBe(true);
  await phone.getField('Search people').fill('4999');
  await captureState(phone, 'Steward 4999', 'members-search');
});

test('denying, banning and disconnecting', async ({ openPhone, server }) => {
  const { host, maya, room } = await createBusyRoom(server);
  await updateUser(server.db, host.id, { tier: 'pro' });
  const phone = await openPhone(host);
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Host tools');
  await phone.getButton('Deny Omar').click();
  await captureState(phone, 'Keep Omar out?', 'host-deny');
  await dismissSheet(phone);
  await phone.getButton('Back').click();

  const listener = await TestParticipant.join(maya, room.id);
  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getByRole('radio', /^Conference/).click();
  await phone.getByRole('switch', /^Waiting room/).click();
  await phone.getButton('Save changes').click();
  await captureState(phone, 'Disconnect listeners?', 'host-disconnect-listeners');
  await phone.getButton('Disconnect and save').click();
  await expect(phone.getButton('Start call')).toBeVisible();
  listener.close();
});

test('moderating from a room’s tabs', async ({ openPhone, server }) => {
  const [host, member, ...waitingUsers] = await Promise.all(
    NAMES.slice(0, 4).map(displayName => server.createUser({ displayName, tier: 'pro' })),
  );
  const room = await host.createRoom({ mode: 'podium', members: [member] });
  await host.patch(`/rooms/${room.id}`, { waitingRoom: true });
  const { code } = await host.createInvite(room.id);
  const author = await TestChatMember.connect(member, room.id);
  const message = await author.sendMessage('Selling backstage passes, message me');
  await author.sendEvent('chat.react', { messageId: message.id, emoji: '👍' });
  const phone = await openPhone(host);
  await phone.openRoom(room.name);

  await waitingUsers[1].post(`/invites/${code}/accept`);
  await captureState(phone, /^Waiting to join:/, 'host-waiting-bar');
  await waitingUsers[0].post(`/invites/${code}/accept`);
  await phone.openTab('Chat');
  await openMessageMenu(phone, message.body);
  await captureState(phone, 'Ban Maya', 'host-message-menu');
  await phone.getButton('Reactions').click();
  await phone.getByRole('heading', 'Reactions').waitFor();
  await captureScreen(phone, 'host-reactions');
});
