import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { installWebSocket } from '../../server/test/installWebSocket.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import manifest from '../../server/test/storedData/1.0/manifest.json' with { type: 'json' };
import { getStoredUser, STORED_RELEASE_OPTIONS } from '../../server/test/storedRelease.js';
import storedPhone from '../../test/storedData/1.0-phone.json' with { type: 'json' };
import { getBubble } from '../support/chat.js';
import { goBack } from '../support/encryption.js';
import { expect, setUpSuite, test } from '../support/fixtures.js';
import { getDocumentPage } from '../support/podium.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

const { HeadlessEncryptedClient } = createRequire(import.meta.url)(
  '../support/HeadlessEncryptedClient.cts',
);

const PLAIN_ROOM = 'Main Stage Crew';
const ENCRYPTED_ROOM = 'Night Patrol';
/** An edit, a deleted account's message, a reply, a file, a photo, and a message under a new key. */
const ENCRYPTED_HISTORY = [
  'Meet at the freight lift',
  'Fence checked',
  '@Alex bringing the radios',
  '',
  '',
  'Joining the patrol',
];
/** The server of release 1.0 had stored the first, but its acknowledgement was lost. */
const ENCRYPTED_QUEUE = [
  'Sent without a confirmation',
  'Queued encrypted reply',
  'Queued encrypted photo',
];

/** Runs in the page. */
async function restoreStorage({ keychain, storage, files }) {
  for (const [prefix, items] of Object.entries({ keychain, storage })) {
    Object.entries(items).forEach(([key, value]) =>
      sessionStorage.setItem(`${prefix}:${key}`, value),
    );
  }
  sessionStorage.setItem('fileStore:cacheName', 'files');
  const cache = await caches.open('files');
  for (const { url, mime, base64 } of files) {
    await cache.put(url, new Response(new Blob([Uint8Array.fromBase64(base64)], { type: mime })));
  }
}

test.describe('a phone and a server with the data of release 1.0', () => {
  let server, tcpProxy, phone;

  setUpSuite(
    async suite => {
      server = suite.server;
      tcpProxy = await startTcpProxy(server.url);
      tcpProxy.setMode('offline');
      installWebSocket();
      phone = await suite.openPhone(undefined, {
        serverUrl: tcpProxy.url,
        // Shows each chat whole.
        viewport: { width: 390, height: 2000 },
        reducedMotion: 'reduce',
        async prepare(page) {
          await page.clock.install({ time: server.clock.now() });
          await page.addInitScript(restoreStorage, storedPhone);
        },
      });
      return tcpProxy.stop;
    },
    () => STORED_RELEASE_OPTIONS,
  );

  /** Shows a room's chat during the enclosing `test.describe`. */
  function openChatForSuite(roomName) {
    test.beforeAll(async () => {
      await phone.openRoom(roomName);
      await phone.openTab('Chat');
    });
    test.afterAll(() => goBack(phone, 1));
  }

  test.describe('the plain room, offline', () => {
    openChatForSuite(PLAIN_ROOM);

    test('shows its cached history', async () => {
      await expect(getBubble(phone, '@Maya see you at the Café')).toContainText(
        'Doors open at six',
      );
    });

    test('keeps its draft', async () => {
      await expect(phone.getField('Message')).toHaveValue('Plain draft');
    });
  });

  test.describe('the encrypted room, offline', () => {
    openChatForSuite(ENCRYPTED_ROOM);

    test('decrypts its cached history', async () => {
      await expect(getBubble(phone, '@Alex bringing the radios')).toContainText(
        ENCRYPTED_HISTORY[0],
      );
    });

    test('keeps its draft', async () => {
      await expect(phone.getField('Message')).toHaveValue('Encrypted draft');
    });
  });

  test.describe('once online', () => {
    async function listMessages(roomName) {
      const path = `/rooms/${manifest.roomIds[roomName]}/messages?direction=newer`;
      return (await getStoredUser(server.url, 'Maya').get(path).expect(200)).body.items;
    }

    /** Starts a member's app with the keychain of release 1.0 and an empty cache. */
    async function startClient(userName, roomName) {
      const user = getStoredUser(server.url, userName);
      const { body: room } = await user.get(`/rooms/${manifest.roomIds[roomName]}`).expect(200);
      const keychain = storedPhone.otherKeychains[userName];
      client = new HeadlessEncryptedClient(server.url, user, room, keychain);
      await client.loadKeys();
    }

    let client;
    test.afterEach(() => client?.realtime.stop());

    test.beforeAll(async () => {
      tcpProxy.setMode('online');
      // Each room's queue ends with a photo.
      for (const roomName of [PLAIN_ROOM, ENCRYPTED_ROOM]) {
        await expect
          .poll(async () => (await listMessages(roomName)).at(-1).attachments)
          .toHaveLength(1);
      }
    });

    test('delivers each queued plain message once', async () => {
      const messages = await listMessages(PLAIN_ROOM);

      expect(messages.filter(({ createdAt }) => createdAt > manifest.stoppedAt)).toMatchObject([
        { body: 'Queued text' },
        { body: 'Queued photo', attachments: [{ name: 'Stage.jpg', width: 70 }] },
      ]);
    });

    for (const [roomName, bodies] of [
      [ENCRYPTED_ROOM, [...ENCRYPTED_HISTORY, ...ENCRYPTED_QUEUE]],
      ['Board Update', ['Slides are clear']],
      ['Medical Team', ['Stretcher at gate C']],
    ]) {
      test(`another member decrypts each message of ${roomName} once`, async () => {
        await startClient('Maya', roomName);

        await expect.poll(() => client.listShownBodies()).toEqual(bodies);
      });
    }

    test('a later member opens a meet pin through its key grant', async () => {
      await startClient('Priya', ENCRYPTED_ROOM);

      await expect.poll(() => client.listMeetPins()).toMatchObject([{ label: 'Rooftop hatch' }]);
    });

    test('keeps the preferences', async () => {
      await phone.openTab('Settings');

      await expect(phone.getButton(/^Appearance/)).toContainText('Dark');
      await phone.openTab('Rooms');
    });

    test.describe('the encrypted room', () => {
      openChatForSuite(ENCRYPTED_ROOM);

      test('shows the stored photo and the queued one', async () => {
        const listWidths = () =>
          phone
            .getButton('Photo')
            .locator('img')
            .evaluateAll(images => images.map(image => image.naturalWidth).sort());

        await expect.poll(listWidths).toEqual([80, 90]);
      });

      test('downloads a file', async () => {
        const download = phone.page.waitForEvent('download');

        await phone.getButton(/^Door codes\.txt/).click();

        expect(await readFile(await (await download).path(), 'utf8')).toBe(
          'The vault code is 7731',
        );
      });

      test('keeps a member verified', async () => {
        await selectRoomMenuItem(phone, 'Room info');
        await phone.getButton('Safety numbers').click();

        await expect(phone.getButton(/Maya.*Verified/)).toBeVisible();
        await goBack(phone, 2);
      });

      test('shows a shared location', async () => {
        await phone.openTab('Map');

        await expect(phone.getButton(/^Maya, /)).toBeVisible();
      });
    });

    test('shows an encrypted document', async () => {
      await phone.openRoom('Board Update');
      await phone.getButton('Join the stage').click();

      await expect(getDocumentPage(phone, 1)).toBeVisible();
    });
  });
});
