import { fileURLToPath } from 'node:url';

import express, { Router } from 'express';

import type { ServerContext } from '../context.js';
import { createAccountDeletionPageRouter } from './accountDeletionPage.js';
import { createAppLinkRouter } from './appLinks.js';
import { createInformationPageRouter } from './informationPages.js';
import { createInvitePageRouter } from './invitePage.js';
import { createRecordingPageRouter } from './recordingPage.js';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

/** What browsers and the phones' link verifiers fetch. None of it is part of the JSON API. */
export function createPageRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/static', express.static(PUBLIC_DIRECTORY));
  router.use(createAccountDeletionPageRouter(context));
  router.use(createAppLinkRouter(context));
  router.use(createInformationPageRouter(context));
  router.use(createInvitePageRouter(context));
  router.use(createRecordingPageRouter(context));
  return router;
}
