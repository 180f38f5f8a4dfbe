import { runAdmin } from '../../server/test/runAdmin.js';
import { TestChatMember } from '../../server/test/TestChatMember.js';
import { captureLoadingAndError, captureScreen, captureState } from '../support/captureScreen.js';
import { test } from '../support/chat.js';
import { dismissSheet } from '../support/dismissSheet.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

const LONG_ROOM_NAME = 'Saturday Morning Trail Runners of the Upper Valley and Lakes';

const ROOMS = [
  { name: LONG_ROOM_NAME, messages: ['Meet at the lower car park, and bring a head torch'] },
  { name: 'Safety Briefing', mode: 'podium', messages: [] },
  { name: 'Family', encrypted: true, messages: [] },
  { name: 'Production Sync', mode: 'conference', messages: ['Running late', 'Start without me'] },
];

test('rooms list', async ({ openPhone, server, tcpProxy }) => {
  const user = await server.createUser();
  const host = await server.createUser({ displayName: 'Priya', tier: 'pro' });
  for (const { messages, ...settings } of ROOMS) {
    const room = await host.createRoom({ ...settings, members: [user] });
    const sender = await TestChatMember.connect(host, room.id);
    for (const body of messages) {
      await sender.sendMessage(body);
    }
  }
  const waitingRoom = await host.createRoom({ name: 'Sunday Riders', waitingRoom: true });
  await user.post(`/invites/${(await host.createInvite(waitingRoom.id)).code}/accept`, {});

  tcpProxy.setMode('offline');
  const phone = await openPhone(user, { serverUrl: tcpProxy.url });
  await captureState(phone, 'No connection', 'rooms-never-loaded');
  await captureLoadingAndError(phone, '**/sync', 'rooms', async () => {
    tcpProxy.setMode('online');
    await phone.page.reload();
    await phone.getByRole('progressbar', 'Loading').waitFor();
  });
  await captureState(phone, /Start without me/, 'rooms');

  tcpProxy.setMode('offline');
  await captureState(phone, /^You’re offline/, 'rooms-offline');
  await phone.getField('Search your rooms').fill('Bar staff');
  await captureState(phone, 'No matches', 'rooms-no-matches');
});

test('creating, inviting and editing', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser());
  await phone.getButton('Create').click();
  await phone.getButton('Create room').click();
  await captureState(phone, 'Give the room a name.', 'room-form-invalid');
  await phone.getField('Room name').fill('Road Trip');
  await captureScreen(phone, 'room-form');

  await phone.getButton(/^More options/).click();
  await phone.getText('End-to-end encryption').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'room-form-options');
  await phone.getButton(/^Password/).click();
  await phone.getField('Room password').fill('north gate');
  await captureScreen(phone, 'room-form-password');
  await phone.getButton('Set password').click();
  await phone.getButton(/^Messages disappear/).click();
  await captureScreen(phone, 'room-form-expiry');
  await phone.getByRole('radio', '24 hours').click();
  await phone.getButton('Back').click();
  await captureState(phone, 'Discard your changes?', 'room-form-discard');
  await phone.getButton('Keep editing').click();

  await phone.getButton('Create room').click();
  await captureState(phone, 'Hold to talk', 'walkie-new-room');
  await captureLoadingAndError(phone, '**/invites/personal', 'room-invite', () =>
    phone.getButton('Invite your group').click(),
  );
  await captureState(phone, 'Share link', 'room-invite');
  await dismissSheet(phone);

  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getField('Room name').fill(LONG_ROOM_NAME);
  await phone.page.context().setOffline(true);
  await phone.getButton('Save changes').click();
  await captureState(phone, 'No connection', 'room-edit-offline');
});

test('a room that cannot be public', async ({ openPhone, server }) => {
  const host = await server.createUser();
  const room = await host.createRoom({ name: 'Cheap Tickets', hidden: false });
  await runAdmin(server.db, ['hide-room', room.id]);
  const phone = await openPhone(host);
  await phone.getButton('Create').click();
  await phone.getField('Room name').fill('Shit Show');
  await phone.getButton(/^More options/).click();
  await phone.getByRole('switch', /^Hidden/).click();
  await phone.getButton('Create room').click();
  await captureState(phone, /^That name can’t appear/, 'room-form-name-not-allowed');
  await phone.getButton('Back').click();
  await phone.getButton('Discard').click();

  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getByRole('switch', /^Hidden/).click();
  await phone.getButton('Save changes').click();
  await captureState(phone, /has to stay hidden/, 'room-edit-hidden-by-operator');
});

test('inviting to a full room', async ({ openPhone, server }) => {
  const names = 'Alex Maya Jonas Priya Theo Ines Omar Sam Lena Marco Tom Aisha Zoë Dana Chris';
  const [host, ...members] = await Promise.all(
    names.split(' ').map(displayName => server.createUser({ displayName })),
  );
  await host.createRoom({ name: LONG_ROOM_NAME, members });
  const phone = await openPhone(host);
  await phone.openRoom(LONG_ROOM_NAME);
  await phone.getButton('Invite people').click();
  await captureState(phone, 'Share link', 'room-invite-full');
  await phone.getButton('See plans').click();
  await phone.getText('Make room for more people').waitFor();
});
