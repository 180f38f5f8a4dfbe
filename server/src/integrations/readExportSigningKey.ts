import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Config } from '../config.js';

export function readExportSigningKey(config: Config): KeyObject | undefined {
  if (!config.EXPORT_SIGNING_KEY_FILE) {
    return undefined;
  }
  const key = createPrivateKey(readFileSync(config.EXPORT_SIGNING_KEY_FILE));
  if (key.asymmetricKeyType !== 'ed25519') {
    throw new Error(`EXPORT_SIGNING_KEY_FILE: Expected ed25519, found ${key.asymmetricKeyType}`);
  }
  return key;
}
