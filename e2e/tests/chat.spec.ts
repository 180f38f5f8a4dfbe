import { insertMessageHistory } from '../../server/test/insertMessageHistory.js';
import {
  chooseMenuItem,
  createChatRoom,
  getBubble,
  openChat,
  sendText,
  test,
} from '../support/chat.js';
import { expect } from '../support/fixtures.js';

const getVerticalPosition = async locator => Math.round((await locator.boundingBox()).y);

test('two phones hold a conversation', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  const sender = await openChat(await openPhone(host.user));
  const receiver = await openPhone(user);

  await test.step('the Rooms list previews an unread message', async () => {
    await sendText(sender, 'Gate A');
    await expect(
      receiver.getText('Walkie · Maya: Gate A').or(receiver.getText('Live')),
    ).toBeVisible();
    await expect(receiver.getByRole('img', '1 unread')).toBeVisible();
  });

  await test.step('reading it turns the tick into two', async () => {
    await expect(sender.getButton(/, Sent/)).toBeVisible();
    await openChat(receiver);
    await expect(sender.getButton(/, Read/)).toBeVisible();
  });

  await test.step('an edit replaces the text', async () => {
    await chooseMenuItem(sender, 'Gate A', 'Edit');
    await sender.getField('Edit message').fill('Gate B');
    await sender.getButton('Save').click();
    await expect(receiver.getText('Gate B')).toBeVisible();
  });

  await test.step('touch and hold adds a reaction', async () => {
    await receiver.getText('Gate B').hover();
    await receiver.page.mouse.down();
    await expect(receiver.getButton('React with 👍')).toBeVisible();
    await receiver.page.mouse.up();
    await receiver.getButton('React with 👍').click();
    await expect(sender.getButton('👍 1 reaction')).toBeVisible();
  });

  await test.step('a swipe starts a reply, and typing shows on the other phone', async () => {
    // Unlike `mouse.move`, this waits until the menu's sheet no longer covers the bubble.
    await getBubble(receiver, 'Gate B').hover({ position: { x: 6, y: 30 } });
    const { x, y } = await getBubble(receiver, 'Gate B').boundingBox();
    await receiver.page.mouse.down();
    await receiver.page.mouse.move(x + 160, y + 30, { steps: 5 });
    await receiver.page.mouse.up();
    await receiver.getField('Message').fill('On my way');
    await expect(sender.getText('Alex is typing…')).toBeVisible();
    await receiver.getButton('Send').click();
    await expect(getBubble(sender, 'On my way')).toContainText('Gate B');
  });

  await test.step('the host deletes the reply for everyone', async () => {
    await chooseMenuItem(sender, 'On my way', 'Delete');
    await sender.getButton('Delete for everyone').click();
    await expect(receiver.getText('On my way')).toBeHidden();
  });
});

test('the mention picker offers accented, Cyrillic and Chinese names', async ({
  openPhone,
  server,
}) => {
  const namesByQuery = { '@zoe a': 'Zoë Ann Lee', '@ма': 'Мария', '@李': '李明' };
  const members = await Promise.all(
    Object.values(namesByQuery).map(displayName => server.createUser({ displayName })),
  );
  const { user, host } = await createChatRoom(server, { members });
  const phone = await openChat(await openPhone(user));

  await phone.getField('Message').click();
  for (const [query, name] of Object.entries(namesByQuery)) {
    await phone.page.keyboard.type(query);
    await phone.getButton(`Mention ${name}`).click();
  }
  await phone.getButton('Send').click();

  expect((await host.socket.waitForEvent('chat.message')).message).toMatchObject({
    body: '@Zoë Ann Lee @Мария @李明',
    mentions: members.map(member => member.id),
  });
});

test('a long history keeps its scroll position', async ({ openPhone, server }) => {
  const { room, user, host } = await createChatRoom(server);
  await insertMessageHistory(server.db, room.id, host.user.id, 10_000);
  const phone = await openChat(await openPhone(user));
  await expect(phone.getText('Message 10000')).toBeInViewport();

  await test.step('while an earlier page loads', async () => {
    const heldRequest = new Promise(resolve =>
      phone.page.route('**/messages?*', resolve, { times: 1 }),
    );
    await phone.getText('Message 10000').hover();
    await expect(async () => {
      await phone.page.mouse.wheel(0, -20_000);
      await expect(phone.getButton('Load earlier messages')).toBeInViewport({ timeout: 1000 });
    }).toPass();
    await phone.getText('Message 9903').hover();
    const position = await getVerticalPosition(phone.getText('Message 9903'));
    await (await heldRequest).continue();
    await expect(phone.getText('Message 9900')).toBeVisible();
    await expect.poll(() => getVerticalPosition(phone.getText('Message 9903'))).toBe(position);
  });

  await test.step('while a new message arrives', async () => {
    const position = await getVerticalPosition(phone.getText('Message 9903'));
    await host.sendMessage('Newest');
    await expect(phone.getByRole('tab', 'Chat, 1 new')).toBeVisible();
    expect(await getVerticalPosition(phone.getText('Message 9903'))).toBe(position);
  });

  await phone.getButton('Jump to latest').click();
  await expect(phone.getText('Newest')).toBeInViewport();

  await test.step('at the end while the list shrinks, as it does above a keyboard', async () => {
    await phone.page.setViewportSize({ width: 320, height: 500 });
    await expect(phone.getText('Newest')).toBeInViewport();
  });
});

test('a quote, a pin and a search result each open a message far back', async ({
  openPhone,
  server,
}) => {
  const { room, user, host } = await createChatRoom(server);
  await insertMessageHistory(server.db, room.id, host.user.id, 10_000);
  const findMessageId = async query => (await host.listMessages({ query })).items[0].id;
  await host.sendMessage('See above', { replyToId: await findMessageId('2000') });
  await host.sendEvent('chat.pin', { messageId: await findMessageId('4000'), pinned: true });
  const phone = await openChat(await openPhone(user));

  await phone.getButton(/Message 2000/).click();
  await expect(phone.getText('Message 2001')).toBeInViewport();

  await phone.getButton(/^Pinned/).click();
  await expect(phone.getText('Message 4001')).toBeInViewport();

  await phone.getButton('Search messages').click();
  await phone.getField('Search messages').fill('6000');
  await phone.getButton(/Message 6000/).click();
  await expect(phone.getText('Message 6001')).toBeInViewport();

  await sendText(phone, 'Found it');
  await expect(phone.getText('Found it')).toBeInViewport();
});

test('the chat opens at the first unread message', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  for (let number = 1; number <= 40; number += 1) {
    await host.sendMessage(`Unread ${number}`);
  }

  const phone = await openChat(await openPhone(user));

  await expect(phone.getText('Unread messages')).toBeInViewport();
  await expect(phone.getByRole('tab', /^Chat, [12]\d new/)).toBeVisible();
  await expect(phone.getButton('Jump to latest')).toBeVisible();
});
