import { Router } from 'express';

import type { ServerContext } from '../context.js';
import { inviteParamsSchema } from '../schemas/invites.js';
import { findInvitedRoomName } from '../services/joining/invites.js';
import { sendPage } from './sendPage.js';

/** Admits 500 people who open a link at once from one network. */
const INVITE_PAGE_RATE_LIMIT = { name: 'invite pages', maxCount: 2000, windowSec: 300 };

/** An invite link shows this page where it does not open the app. */
export function createInvitePageRouter(context: ServerContext): Router {
  return Router().get('/join/:code', async (request, response) => {
    await context.rateLimiter.consume(INVITE_PAGE_RATE_LIMIT, request.ip ?? 'unknown');
    const code = inviteParamsSchema.safeParse(request.params).data?.code;
    const roomName = code && (await findInvitedRoomName(context, code));
    if (!roomName) {
      sendPage(response.status(404), 'notice', {
        title: 'This invite no longer works',
        message: 'It has expired or was turned off. Ask the person who sent it for a new one.',
      });
      return;
    }
    sendPage(response, 'invite', {
      title: `Join ${roomName}`,
      roomName,
      code,
      appStoreUrl: context.config.APP_STORE_URL,
      playStoreUrl: context.config.PLAY_STORE_URL,
    });
  });
}
