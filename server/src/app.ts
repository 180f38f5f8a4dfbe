import { constants as zlib } from 'node:zlib';

import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import type { ServerContext } from './context.js';
import { ApiError } from './errors.js';
import { createPageRouter } from './pages/index.js';
import { createRouter } from './routes/createRouter.js';
import { createErrorHandler } from './routes/errorHandler.js';
import { operations } from './routes/index.js';
import { MAX_PAYLOAD_BYTES } from './schemas/limits.js';

/** The defaults take 2 to 5 times the CPU time, for JSON that is 4 to 13% smaller. */
const COMPRESSION_LEVELS = {
  level: zlib.Z_BEST_SPEED,
  brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
};

/** Above the size of one room, which is what most synchronizations return after a restart. */
const COMPRESSION_THRESHOLD_BYTES = 2048;

function getRoutePattern(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? 'No route';
}

/** Logs the route pattern only: URLs and headers hold invite codes, search text and tokens. */
function createRequestLogger(logger: Logger) {
  return pinoHttp<Request, Response>({
    logger,
    serializers: {
      req: ({ id, method }: Request) => ({ id, method }),
      res: ({ statusCode }: Response) => ({ statusCode }),
    },
    customSuccessMessage: getRoutePattern,
  });
}

function createRequestTimer({ metrics }: ServerContext): RequestHandler {
  return (request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer({ method: request.method });
    response.once('finish', () =>
      stopTimer({ route: getRoutePattern(request), status: response.statusCode }),
    );
    next();
  };
}

/** A stored file keeps its `Content-Length` and its byte ranges, whatever its type. */
function isCompressible(request: Request, response: Response): boolean {
  return !response.hasHeader('Accept-Ranges') && compression.filter(request, response);
}

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  // No client stores a response, so its hash is wasted. `false` would also apply to stored files.
  app.set('etag', () => undefined);
  app.use(createRequestLogger(context.logger));
  app.use(createRequestTimer(context));
  app.use(helmet());
  // Requests authenticate with a bearer token and never a cookie, so any origin may send them.
  app.use(cors({ maxAge: 600 }));
  // iOS would otherwise keep responses in its HTTP cache after expiry, deletion and sign-out.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use((_request, _response, next) => {
    context.lease.requireDatabase();
    next();
  });
  app.use(
    compression({
      ...COMPRESSION_LEVELS,
      threshold: COMPRESSION_THRESHOLD_BYTES,
      filter: isCompressible,
    }),
  );
  app.use(express.json({ limit: MAX_PAYLOAD_BYTES }));
  app.use(createRouter(context, operations));
  app.use(createPageRouter(context));
  app.use(request => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
