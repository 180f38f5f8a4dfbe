import { Router } from 'express';

import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { APPLICATION_ID } from '../integrations/stores/store.js';

/** The files with which iOS and Android verify that the app may open this host's invite links. */
export function createAppLinkRouter({ config }: ServerContext): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    if (!config.APPLE_TEAM_ID) {
      throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
    }
    const appIDs = [`${config.APPLE_TEAM_ID}.${APPLICATION_ID}`];
    response.json({ applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] } });
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    if (!config.ANDROID_CERTIFICATE_FINGERPRINTS) {
      throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set');
    }
    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APPLICATION_ID,
          sha256_cert_fingerprints: config.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ]);
  });

  return router;
}
