import { TestChatMember } from '../../server/test/TestChatMember.js';
import { captureState } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { sharePosition } from '../support/map.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';
import { waitForToastDismissal } from '../support/waitForToastDismissal.js';

async function createCrew(server) {
  const [user, ...crew] = await Promise.all(
    ['Alex', 'Maya', 'Jonas', 'Priya', 'Theodora Featherstonehaugh'].map(displayName =>
      server.createUser({ displayName, foldedName: displayName.toLowerCase() }),
    ),
  );
  const { id: roomId } = await user.createRoom({ icon: 'music', members: crew });
  return { user, crew, roomId };
}

test('room colours, pins and received invites', async ({ openPhone, server }) => {
  const {
    user,
    crew: [maya, jonas, priya],
  } = await createCrew(server);
  await user.createRoom({ name: 'Medics', color: 'pink', icon: 'medical', members: [maya] });
  await user.createRoom({ name: 'Security', color: 'teal', icon: 'shield' });
  await Promise.all([user.openDirectRoom(maya), maya.openDirectRoom(user)]);
  const phone = await openPhone(user);
  await phone.getButton(/^Main Stage Crew/).click({ delay: 700 });
  await captureState(phone, 'Pin room', 'rooms-row-menu');
  await phone.getButton('Pin room').click();

  await jonas.openDirectRoom(user);
  const catering = await priya.createRoom({ name: 'Catering', color: 'olive', icon: 'food' });
  await priya.inviteContacts(catering.id, [user]);
  await captureState(phone, '2 invites', 'rooms-invites');

  await phone.openRoom('Medics');
  await captureState(phone, 'Channel is free', 'walkie-room-colour');
  await selectRoomMenuItem(phone, 'Edit room');
  await phone.getButton(/^Colour and icon/).click();
  await captureState(phone, 'Done', 'room-form-appearance');
  await phone.getButton('Done').click();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getButton('Accept Catering').click();
  await phone.openTab('Chat');
  await captureState(phone, 'Talk room', 'talk-bar-other-room');
});

test('adding people from other rooms', async ({ openPhone, server }) => {
  const { user, crew } = await createCrew(server);
  const room = await user.createRoom({ name: 'Medics' });
  await user.inviteContacts(room.id, [crew[1]]);
  const phone = await openPhone(user);
  await phone.openRoom('Medics');
  await phone.getButton('Invite people').click();
  await captureState(phone, 'Add from my other rooms', 'invite-sheet-other-rooms');
  await phone.getButton('Add from my other rooms').click();
  await phone.getButton('Select all').click();
  await phone.getByRole('checkbox', 'Priya').click();
  await captureState(phone, 'Invite 2 people', 'add-people');
  await phone.getField('Search people').fill('Omar');
  await captureState(phone, 'No matches', 'add-people-no-matches');
  await phone.getButton('Invite 2 people').click();
  await waitForToastDismissal(phone, 'Invited 2 people');
  await selectRoomMenuItem(phone, 'Host tools');
  await phone.getText('Invites').click();
  await captureState(phone, 'For Maya', 'host-tools-addressed-invites');
});

test('direct talk and alerts', async ({ openPhone, server }) => {
  const {
    user,
    crew: [maya],
  } = await createCrew(server);
  const phone = await openPhone(user);
  await phone.openRoom('Main Stage Crew');
  await phone.getButton(/^Maya/).click();
  await captureState(phone, 'Show on map', 'person-sheet');
  await phone.getButton('Talk').click();
  await captureState(phone, 'Waiting for Maya', 'direct-not-accepted');

  const room = await maya.openDirectRoom(user);
  await maya.put(`/rooms/${room.id}/alert`);
  await captureState(phone, /^Alerted you/, 'direct-alert');
  await phone.getButton('Answer').click();
  await captureState(phone, 'Channel is free', 'direct-talk');
  await selectRoomMenuItem(phone, 'Room info');
  await captureState(phone, 'Leave direct talk', 'direct-info');
});

test('a person in the chat and on the map', async ({ openPhone, server }) => {
  const {
    user,
    crew: [maya],
    roomId,
  } = await createCrew(server);
  await sharePosition(maya, roomId, { lat: 43.7696, lng: 11.2558 });
  await (await TestChatMember.connect(maya, roomId)).sendMessage('I’m at the north gate');
  await Promise.all([user.openDirectRoom(maya), maya.openDirectRoom(user)]);
  const phone = await openPhone(user);
  await phone.openRoom('Main Stage Crew');
  await phone.openTab('Chat');
  await phone.getButton('Contact Maya').click();
  await phone.getButton('Show on map').click();
  await captureState(phone, 'Show distance from me', 'person-on-map');

  await phone.getButton('Message').click();
  await captureState(phone, 'Just you two', 'direct-chat');
  await selectRoomMenuItem(phone, 'Room info');
  await phone.getButton('Block').click();
  await phone.getText('Block Maya?').waitFor();
  await phone.getButton('Block').last().click();
  await captureState(phone, 'You ended this direct talk', 'direct-ended');
});
