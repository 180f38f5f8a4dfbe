import {
  chooseMenuItem,
  createChatRoom,
  getBubble,
  openChat,
  sendText,
  test,
} from '../support/chat.js';
import { expect, setUpSuite } from '../support/fixtures.js';

test.describe('between two phones', () => {
  let sender, receiver;

  setUpSuite(async ({ server, openPhone }) => {
    const { user, host } = await createChatRoom(server);
    sender = await openChat(await openPhone(host.user));
    receiver = await openPhone(user);
    await sendText(sender, 'Hello');
  });

  test('the Rooms list previews an unread message', async () => {
    await expect(
      receiver.getText('Walkie · Maya: Hello').or(receiver.getText(/^Walkie · \d listening/)),
    ).toBeVisible();
    await expect(receiver.getByRole('img', '1 unread')).toBeVisible();
  });

  test('an unread message is marked as sent', async () => {
    await expect(sender.getButton(/, Sent/)).toBeVisible();
  });

  test.describe('with the chat open on both', () => {
    test.beforeAll(() => openChat(receiver));

    test('a message is marked as read', async () => {
      await expect(sender.getButton(/, Read/)).toBeVisible();
    });

    test('typing shows on the other phone', async () => {
      await receiver.getField('Message').fill('On my');

      await expect(sender.getText('Alex is typing…')).toBeVisible();
    });

    test('an edit replaces the text', async () => {
      await sendText(sender, 'Gate A');
      await receiver.getText('Gate A').waitFor();

      await chooseMenuItem(sender, 'Gate A', 'Edit');
      await sender.getField('Edit message').fill('Gate B');
      await sender.getButton('Save').click();

      await expect(receiver.getText('Gate B')).toBeVisible();
    });

    test('touch and hold adds a reaction', async () => {
      await receiver.getText('Hello').hover();
      await receiver.page.mouse.down();
      await expect(receiver.getButton('React with 👍')).toBeVisible();
      await receiver.page.mouse.up();
      await receiver.getButton('React with 👍').click();

      await expect(sender.getButton('👍 1 reaction')).toBeVisible();
    });

    test('a swipe starts a reply', async () => {
      // Unlike `mouse.move`, this waits until no sheet covers the bubble.
      await getBubble(receiver, 'Hello').hover({ position: { x: 6, y: 30 } });
      const { x, y } = await getBubble(receiver, 'Hello').boundingBox();
      await receiver.page.mouse.down();
      await receiver.page.mouse.move(x + 160, y + 30, { steps: 5 });
      await receiver.page.mouse.up();
      await sendText(receiver, 'On my way');

      await expect(getBubble(sender, 'On my way')).toContainText('Hello');
    });

    test("the host deletes a member's message for everyone", async () => {
      await sendText(receiver, 'Wrong room');

      await chooseMenuItem(sender, 'Wrong room', 'Delete');
      await sender.getButton('Delete for everyone').click();

      await expect(receiver.getText('Wrong room')).toBeHidden();
    });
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
