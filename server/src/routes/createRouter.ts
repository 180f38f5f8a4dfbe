import { Router } from 'express';

import type { ServerContext } from '../context.js';
import type { Operation } from './operation.js';

export function createRouter(context: ServerContext, operations: Operation[]): Router {
  const router = Router();
  for (const operation of operations) {
    const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, async (request, response) => {
      const result = await operation.execute(context, request, response);
      if (operation.response) {
        response.status(operation.status ?? 200).json(result);
      } else if (!operation.produces) {
        response.status(204).end();
      }
    });
  }
  return router;
}
