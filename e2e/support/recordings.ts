import { generateKeyPairSync } from 'node:crypto';

import { startAiServer } from '../../server/test/startAiServer.js';
import { test as baseTest } from './fixtures.js';
import { selectRoomMenuItem } from './roomMenu.js';

export function createServerOptions(aiServer) {
  const exportSigningKey = generateKeyPairSync('ed25519').privateKey;
  return { integrations: { ...aiServer.clients, exportSigningKey } };
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async aiServer({}, use) {
    const aiServer = await startAiServer();
    await use(aiServer);
    await aiServer.stop();
  },

  async serverOptions({ aiServer }, use) {
    await use(createServerOptions(aiServer));
  },
});

/** Holds requests to one endpoint of `aiServer` until the returned function is called. */
export function holdRequests(aiServer, endpointName: 'chat' | 'transcription') {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  aiServer.interceptors[endpointName] = (_response, next) => released.then(next);
  return releaseRequests;
}

export async function openRecordings(phone, room) {
  await phone.openRoom(room.name);
  await selectRoomMenuItem(phone, 'Recordings');
}

export async function askAssistant(phone, question: string) {
  await phone.getField('Message').fill('@as');
  await phone.getButton('Mention assistant').click();
  await phone.getField('Message').press('End');
  await phone.page.keyboard.insertText(question);
  await phone.getButton('Send').click();
}
