import apn from '@parse/node-apn';
import type { Logger } from 'pino';

import type { Config } from '../config.js';
import { type PushResult, type PushSender, unconfiguredPushSender } from './pushSender.js';
import { APPLICATION_ID } from './stores/store.js';

const IMMEDIATE_PRIORITY = 10;
const INVALID_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
/** The sound is a resource of the iOS app. */
const RINGING_FIELDS = { sound: 'alert.wav', interruptionLevel: 'time-sensitive' };

export function createApnsSender(
  bundleId: string,
  providerOptions: apn.ProviderOptions,
  logger: Logger,
): PushSender {
  // The library would otherwise retry by itself, turn pushes included.
  const provider = new apn.Provider({ ...providerOptions, connectionRetryLimit: 0 });

  async function sendPush(
    deviceToken: string,
    fields: Partial<apn.Notification>,
  ): Promise<PushResult> {
    const notification = new apn.Notification({ ...fields, priority: IMMEDIATE_PRIORITY });
    const [failure] = (await provider.send(notification, deviceToken)).failed;
    if (!failure) {
      return 'sent';
    }
    const reason = failure.response?.reason;
    if (reason && INVALID_TOKEN_REASONS.includes(reason)) {
      return 'token_invalid';
    }
    logger.warn({ err: failure.error, status: failure.status, reason }, 'APNs request failed');
    return 'failed';
  }

  return {
    isConfigured: true,
    sendAlert: ({ deviceToken, id, threadId, title, body, isRinging, expiresAt, data }) =>
      sendPush(deviceToken, {
        pushType: 'alert',
        topic: bundleId,
        collapseId: id,
        expiry: Math.floor(expiresAt.getTime() / 1000),
        threadId,
        alert: { title, body },
        ...(isRinging ? RINGING_FIELDS : { sound: 'default' }),
        payload: data,
      }),
    sendTurnPush: ({ deviceToken, roomId, speakerName }) =>
      sendPush(deviceToken, {
        pushType: 'pushtotalk',
        topic: `${bundleId}.voip-ptt`,
        expiry: 0,
        payload: { roomId, speakerName },
      }),
    close: () => provider.shutdown(),
  };
}

export function createPushSender(config: Config, logger: Logger): PushSender {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId } = config;
  if (!key || !keyId || !teamId) {
    logger.warn('iOS push is off: it needs APNS_KEY_FILE, APNS_KEY_ID and APPLE_TEAM_ID');
    return unconfiguredPushSender;
  }
  return createApnsSender(
    APPLICATION_ID,
    { token: { key, keyId, teamId }, production: config.APNS_ENVIRONMENT === 'production' },
    logger,
  );
}
