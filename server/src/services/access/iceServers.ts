import { createHmac } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { ServerContext } from '../../context.js';
import type { IceServer } from '../../schemas/media.js';

const CREDENTIAL_LIFETIME_HOURS = 6;

/** Returns credentials for coturn's `use-auth-secret` mode, or nothing if TURN is not configured. */
export function createIceServers({ config, clock }: ServerContext, userId: string): IceServer[] {
  if (!config.TURN_URLS || !config.TURN_SECRET) {
    return [];
  }
  const username = `${getUnixTime(addHours(clock.now(), CREDENTIAL_LIFETIME_HOURS))}:${userId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URLS, username, credential }];
}
