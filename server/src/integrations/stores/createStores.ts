import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { Config } from '../../config.js';
import { AppStore } from './AppStore.js';
import { PlayStore } from './PlayStore.js';
import type { Stores } from './store.js';

const appStoreConfigSchema = z.object({
  APP_STORE_APP_ID: z.number(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string(),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function createAppStore(config: Config, keyFile: string): AppStore {
  const { data, error } = appStoreConfigSchema.safeParse(config);
  if (error) {
    throw new Error(`APP_STORE_KEY_FILE requires more variables:\n${z.prettifyError(error)}`);
  }
  return new AppStore({
    appAppleId: data.APP_STORE_APP_ID,
    issuerId: data.APP_STORE_ISSUER_ID,
    keyId: data.APP_STORE_KEY_ID,
    privateKey: readFileSync(keyFile, 'utf8'),
    rootCertificate: readFileSync(data.APP_STORE_ROOT_CERTIFICATE_FILE),
    productionApiUrl: config.APP_STORE_API_URL,
    sandboxApiUrl: config.APP_STORE_SANDBOX_API_URL,
  });
}

function createPlayStore(config: Config, keyFile: string): PlayStore {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(readFileSync(keyFile, 'utf8')));
  return new PlayStore({
    serviceAccountEmail: serviceAccount.client_email,
    privateKey: serviceAccount.private_key,
    notificationUrl: `${config.PUBLIC_URL}/billing/notifications/play-store`,
  });
}

/** Creates each store whose key file is configured. */
export function createStores(config: Config): Stores {
  const { APP_STORE_KEY_FILE, PLAY_STORE_KEY_FILE } = config;
  return {
    app_store: APP_STORE_KEY_FILE ? createAppStore(config, APP_STORE_KEY_FILE) : undefined,
    play_store: PLAY_STORE_KEY_FILE ? createPlayStore(config, PLAY_STORE_KEY_FILE) : undefined,
  };
}
