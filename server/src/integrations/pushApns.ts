import apn from '@parse/node-apn';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import { ApnsConnection } from './ApnsConnection.js';
import { type PushResult, type PushSender, unconfiguredPushSender } from './pushSender.js';
import { APPLICATION_ID } from './stores/store.js';

const IMMEDIATE_PRIORITY = 10;
/** The sound is a resource of the iOS app. */
const RINGING_FIELDS = { sound: 'alert.wav', interruptionLevel: 'time-sensitive' };
const EXPIRED_TOKEN_REASONS = ['ExpiredToken', 'Unregistered'];

/** `environments` has the options of each APNs environment, in the order in which they are tried. */
export function createApnsSender(
  bundleId: string,
  environments: apn.ProviderOptions[],
  logger: Logger,
): PushSender {
  const connections = environments.map(options => new ApnsConnection(options));

  async function sendPush(
    deviceToken: string,
    // The library has a setter for `category`, which its types omit.
    fields: Partial<apn.Notification> & { category?: string },
  ): Promise<PushResult> {
    const notification = new apn.Notification({ ...fields, priority: IMMEDIATE_PRIORITY });
    for (const connection of connections) {
      const failure = await connection.sendNotification(notification, deviceToken);
      if (!failure) {
        return 'sent';
      }
      const reason = failure.response?.reason ?? '';
      const { environment } = connection;
      logger.warn(
        { err: failure.error, status: failure.status, reason, environment },
        'APNs request failed',
      );
      // APNs also gives this reason for a token of the other environment.
      if (reason !== 'BadDeviceToken') {
        return EXPIRED_TOKEN_REASONS.includes(reason) ? 'token_invalid' : 'failed';
      }
    }
    return 'token_invalid';
  }

  return {
    isConfigured: true,
    sendAlert: ({ deviceToken, id, threadId, category, title, body, isRinging, expiresAt, data }) =>
      sendPush(deviceToken, {
        pushType: 'alert',
        topic: bundleId,
        collapseId: id,
        expiry: Math.floor(expiresAt.getTime() / 1000),
        threadId,
        category,
        alert: { title, body },
        ...(isRinging ? RINGING_FIELDS : { sound: 'default' }),
        payload: data,
      }),
    sendTurnPush: ({ deviceToken, roomId, roomName, speakerName }) =>
      sendPush(deviceToken, {
        pushType: 'pushtotalk',
        topic: `${bundleId}.voip-ptt`,
        expiry: 0,
        payload: { roomId, roomName, speakerName },
      }),
    async close() {
      await Promise.all(connections.map(connection => connection.close()));
    },
  };
}

export function createPushSender(config: Config, logger: Logger): PushSender {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId } = config;
  if (!key || !keyId || !teamId) {
    logger.warn('iOS push is off: it needs APNS_KEY_FILE, APNS_KEY_ID and APPLE_TEAM_ID');
    return unconfiguredPushSender;
  }
  // A build that Xcode installs has sandbox tokens, even in the release configuration.
  const isProduction = config.APNS_ENVIRONMENT === 'production';
  return createApnsSender(
    APPLICATION_ID,
    [isProduction, !isProduction].map(production => ({
      token: { key, keyId, teamId },
      production,
    })),
    logger,
  );
}
