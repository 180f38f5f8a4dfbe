import { randomUUID } from 'node:crypto';

import { expect, setUpSuite, test } from '../support/fixtures.js';
import {
  listNotificationBodies,
  openNotificationSettings,
  recordNotifications,
  tapNotification,
} from '../support/notifications.js';

async function createChat(server, settings) {
  const author = await server.createUser({ displayName: 'Maya' });
  const member = await server.createUser({ displayName: 'Ben' });
  const room = await author.createRoom({ members: [member], ...settings });
  const socket = await author.connect();
  const sendMessage = (body, fields) =>
    socket.request({
      type: 'chat.send',
      roomId: room.id,
      clientMessageId: randomUUID(),
      body,
      ...fields,
    });
  return { member, sendMessage };
}

test.describe('a tap on a notification', () => {
  let phone;

  setUpSuite(async ({ server, openPhone }) => {
    const { member, sendMessage } = await createChat(server);
    phone = await openPhone(member, recordNotifications());
    await sendMessage('Gate C is open');
    await sendMessage('Bring radios');
    await expect.poll(() => listNotificationBodies(phone)).toHaveLength(2);
    await tapNotification(phone);
  });

  test('opens its message', async () => {
    await expect(phone.getText('Bring radios')).toBeVisible();
  });

  test("withdraws the room's other notifications", async () => {
    await expect.poll(() => listNotificationBodies(phone)).toEqual([]);
  });
});

test('after a restart, no notification or storage holds expired text', async ({
  server,
  openPhone,
}) => {
  const { member, sendMessage } = await createChat(server, { messageTtlSec: 3600 });
  const phone = await openPhone(member, recordNotifications());
  await sendMessage('door 4821');
  await expect.poll(() => listNotificationBodies(phone)).toEqual(['Maya: door 4821']);

  server.clock.advance(61 * 60_000);
  await phone.page.reload();
  await sendMessage('hi');

  await expect.poll(() => listNotificationBodies(phone)).toEqual(['Maya: hi']);
  await expect(phone.getText(/door 4821/)).toHaveCount(0);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('door 4821');
});

test('a room set to mentions notifies only about a mention', async ({ server, openPhone }) => {
  const { member, sendMessage } = await createChat(server);
  const phone = await openPhone(member, recordNotifications());
  await openNotificationSettings(phone);
  await phone.getButton(/^Main Stage Crew/).click();
  await phone.getByRole('radio', /^Mentions/).click();
  await expect(phone.getText('Mentions')).toBeVisible();

  await sendMessage('hi all');
  await sendMessage('@Ben hi', { mentions: [member.id] });

  await expect.poll(() => listNotificationBodies(phone)).toEqual(['Maya: @Ben hi']);
});

test.describe('a phone that allows notifications', () => {
  let user, room, phone;

  setUpSuite(async ({ server, openPhone }) => {
    user = await server.createUser();
    room = await user.createRoom();
    phone = await openPhone(user, recordNotifications());
    await phone.getText(room.name).waitFor();
  });

  test('saves its push token', async () => {
    await expect.poll(async () => (await user.get('/me')).body.pushToken).toMatch(/^fake-/);
  });

  test('shows a scripted push', async () => {
    const pushes = [{ roomId: room.id, body: 'Hi' }];

    await phone.page.evaluate(script => window.fakePush.playScript(script), pushes);

    await expect.poll(() => listNotificationBodies(phone)).toEqual(['Hi']);
  });
});
