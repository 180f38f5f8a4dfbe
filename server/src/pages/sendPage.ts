import { fileURLToPath } from 'node:url';

import { Eta } from 'eta';
import type { Response } from 'express';

// views/ is outside src/, so the same relative path finds it from dist/.
const eta = new Eta({ views: fileURLToPath(new URL('../../views', import.meta.url)), cache: true });

/** Renders `views/<viewName>.eta`. In a view, `<%= %>` escapes its value. */
export function sendPage<Data extends { title: string }>(
  response: Response,
  viewName: string,
  data: Data,
): void {
  response.type('html').send(eta.render(viewName, data));
}
