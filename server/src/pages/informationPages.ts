import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Router } from 'express';

import type { ServerContext } from '../context.js';
import { TERMS_VERSION } from '../services/accounts/terms.js';
import { RETENTION_TEXTS } from './retentionTexts.js';
import { sendPage } from './sendPage.js';

const TITLES_BY_VIEW_NAME = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  support: 'Help and contact',
};

export function createInformationPageRouter({ aiProviderName, config }: ServerContext): Router {
  const router = Router();
  const updateDate = format(parseISO(TERMS_VERSION), 'd MMMM yyyy');
  for (const [viewName, title] of Object.entries(TITLES_BY_VIEW_NAME)) {
    router.get(`/${viewName}`, (_request, response) => {
      sendPage(response, viewName, {
        title,
        updateDate,
        aiProviderName,
        contactEmail: config.OPERATOR_EMAIL,
        retention: RETENTION_TEXTS,
      });
    });
  }
  return router;
}
