import { generateKeyPairSync } from 'node:crypto';

import { fakeAiClients } from '../../dev/fakeAi.js';
import type { Integrations } from '../../src/context.js';
import { startTestServer, type TestServer } from '../startTestServer.js';
import { writeStreetArchive } from '../streetArchives.js';

/** Starts a server on which every case can succeed. Mail is discarded, so no case waits for SMTP. */
export function startCaseServer(integrations: Partial<Integrations> = {}): Promise<TestServer> {
  return startTestServer({
    variables: { STREET_MAP_FILE: writeStreetArchive(), STREET_MAP_WORKER_COUNT: '1' },
    integrations: {
      ...fakeAiClients,
      exportSigningKey: generateKeyPairSync('ed25519').privateKey,
      mailer: { sendMail: () => Promise.resolve() },
      ...integrations,
    },
  });
}
