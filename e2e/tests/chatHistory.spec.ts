import { insertMessageHistory } from '../../server/test/insertMessageHistory.js';
import { createChatRoom, openChat, sendText, test } from '../support/chat.js';
import { expect, setUpSuite } from '../support/fixtures.js';

const getVerticalPosition = async locator => Math.round((await locator.boundingBox()).y);

test.describe('a long history', () => {
  let host, phone;

  setUpSuite(async ({ server, openPhone }) => {
    const chat = await createChatRoom(server);
    host = chat.host;
    await insertMessageHistory(server.db, chat.room.id, host.user.id, 10_000);
    phone = await openChat(await openPhone(chat.user));
  });

  test('opens at its newest message', async () => {
    await expect(phone.getText('Message 10000')).toBeInViewport();
  });

  test('opens without loading the map, the PDF viewer or the licences', async () => {
    const urls = await phone.page.evaluate(() =>
      performance.getEntriesByType('resource').map(resource => resource.name),
    );

    expect(urls.filter(url => /\.(html|js)$/.test(url))).toEqual([
      expect.stringContaining('/index-'),
    ]);
  });

  test.describe('that is scrolled up', () => {
    let heldRequest;

    test.beforeAll(async () => {
      heldRequest = new Promise(resolve =>
        phone.page.route('**/messages?*', resolve, { times: 1 }),
      );
      await phone.getText('Message 10000').hover();
      await expect(async () => {
        await phone.page.mouse.wheel(0, -20_000);
        await expect(phone.getButton('Load earlier messages')).toBeInViewport({ timeout: 1000 });
      }).toPass();
      await phone.getText('Message 9903').hover();
    });

    test('keeps its position while an earlier page loads', async () => {
      const position = await getVerticalPosition(phone.getText('Message 9903'));

      await (await heldRequest).continue();

      await expect(phone.getText('Message 9900')).toBeVisible();
      await expect.poll(() => getVerticalPosition(phone.getText('Message 9903'))).toBe(position);
    });

    test('keeps its position while a new message arrives', async () => {
      const position = await getVerticalPosition(phone.getText('Message 9903'));

      await host.sendMessage('Newer');

      await expect(phone.getByRole('tab', 'Chat, 1 new')).toBeVisible();
      expect(await getVerticalPosition(phone.getText('Message 9903'))).toBe(position);
    });

    test('jumps to the latest message', async () => {
      await host.sendMessage('Newest');

      await phone.getButton('Jump to latest').click();

      await expect(phone.getText('Newest')).toBeInViewport();
    });
  });

  test('stays at its end while the list shrinks, as it does above a keyboard', async () => {
    await host.sendMessage('Last');
    await expect(phone.getText('Last')).toBeInViewport();

    await phone.page.setViewportSize({ width: 320, height: 500 });

    await expect(phone.getText('Last')).toBeInViewport();
  });
});

test.describe('a message far back', () => {
  let phone;

  setUpSuite(async ({ server, openPhone }) => {
    const { room, user, host } = await createChatRoom(server);
    await insertMessageHistory(server.db, room.id, host.user.id, 10_000);
    const findMessageId = async query => (await host.listMessages({ query })).items[0].id;
    await host.sendMessage('See above', { replyToId: await findMessageId('2000') });
    await host.sendEvent('chat.pin', { messageId: await findMessageId('4000'), pinned: true });
    phone = await openChat(await openPhone(user));
  });

  test('opens from a quote', async () => {
    await phone.getButton(/Message 2000/).click();

    await expect(phone.getText('Message 2001')).toBeInViewport();
  });

  test('opens from a pin', async () => {
    await phone.getButton(/^Pinned/).click();

    await expect(phone.getText('Message 4001')).toBeInViewport();
  });

  test('opens from a search result', async () => {
    await phone.getButton('Search messages').click();
    await phone.getField('Search messages').fill('6000');
    await phone.getButton(/Message 6000/).click();

    await expect(phone.getText('Message 6001')).toBeInViewport();
  });

  test('is left for the end of the chat on sending', async () => {
    await phone.getButton(/^Pinned/).click();
    await expect(phone.getText('Message 4001')).toBeInViewport();

    await sendText(phone, 'Found it');

    await expect(phone.getText('Found it')).toBeInViewport();
  });
});

test('the chat opens at the first of 300 unread messages', async ({ openPhone, server }) => {
  const { user, host } = await createChatRoom(server);
  for (let number = 1; number <= 300; number += 1) {
    await host.sendMessage(`Unread ${number}`);
  }

  const phone = await openChat(await openPhone(user));

  await expect(phone.getText('Unread messages')).toBeInViewport();
  await expect(phone.getText('Unread 1')).toBeInViewport();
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
