import type { Request, Response } from 'express';
import { z } from 'zod';

import type { ServerContext } from '../context.js';
import { parseInput } from '../lib/parseInput.js';
import type { RateLimit } from '../lib/RateLimiter.js';
import { idempotencyHeadersSchema } from '../schemas/idempotency.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { runIdempotently } from '../services/requests/idempotency.js';

const USER_RATE_LIMIT = { name: 'requests', maxCount: 1200, windowSec: 60 };
/** Admits 500 people who sign in at once from one network. */
const ADDRESS_RATE_LIMIT = { name: 'unauthenticated requests', maxCount: 5000, windowSec: 300 };
const ATTEMPT_TIMEOUT_MS = 30_000;

const absentInputSchema = z.unknown();

interface Contract<Params, Query, Body, Result> {
  /** Names the app's generated hook: `listRooms` becomes `useListRoomsQuery`. */
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/rooms/{roomId}`. */
  path: string;
  summary: string;
  /** In the app, a mutation invalidates the cached queries that share one of its tags. */
  tags: string[];
  params?: Params;
  query?: Query;
  body?: Body;
  /** The request is multipart with one `file` field, which the handler reads. */
  consumesFile?: boolean;
  /** Without a response schema the status is 204. */
  response?: Result;
  /** The media type of a response that the handler writes itself. */
  produces?: string;
  status?: 200 | 201;
  /** Counts the route's requests instead of the limit that a caller's other requests share. */
  rateLimit?: RateLimit;
  /** Accepts `Idempotency-Key`. Set it on every authenticated POST that creates something. */
  isIdempotent?: boolean;
}

/** One definition validates a route's input, types its handler and documents it in OpenAPI. */
export interface Operation extends Contract<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  isPublic: boolean;
  execute(context: ServerContext, request: Request, response: Response): Promise<unknown>;
}

interface Input<Params, Query, Body> {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

function getIdempotencyKey(request: Request): string | undefined {
  return parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
}

function createOperationFactory<Caller extends { userId?: string }>(
  isPublic: boolean,
  identifyCaller: (
    context: ServerContext,
    request: Request,
    rateLimit?: RateLimit,
  ) => Promise<Caller>,
) {
  return <
    Params extends z.ZodObject,
    Query extends z.ZodObject,
    Body extends z.ZodType,
    Result extends z.ZodType = z.ZodVoid,
  >({
    handle,
    ...contract
  }: Contract<Params, Query, Body, Result> & {
    handle: (
      context: ServerContext,
      input: Input<Params, Query, Body> & Caller,
    ) => Promise<z.output<Result>>;
  }): Operation => ({
    ...contract,
    isPublic,
    async execute(context, request, response) {
      const caller = await identifyCaller(context, request, contract.rateLimit);
      const input = {
        params: parseInput(contract.params ?? absentInputSchema, request.params),
        query: parseInput(contract.query ?? absentInputSchema, request.query),
        body: parseInput(contract.body ?? absentInputSchema, request.body ?? {}),
        request,
        response,
      } as Input<Params, Query, Body>;
      const runHandler = () => handle(context, { ...input, ...caller });
      const { userId } = caller;
      const key = contract.isIdempotent && getIdempotencyKey(request);
      if (!key || !userId) {
        return runHandler();
      }
      // An upload can stall for minutes on a dead connection, so its repeat does not wait for it.
      const attemptTimeoutMs = contract.consumesFile ? 0 : ATTEMPT_TIMEOUT_MS;
      const { path } = request;
      return runIdempotently(context, { userId, path, key, attemptTimeoutMs }, runHandler);
    },
  });
}

export function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
}

/** Defines a route that requires a session token. Its handler receives `userId`. */
export const defineOperation = createOperationFactory(
  false,
  async (context, request, rateLimit = USER_RATE_LIMIT) => {
    const userId = await authenticateToken(context, getBearerToken(request));
    await context.rateLimiter.consume(rateLimit, userId);
    return { userId };
  },
);

export const definePublicOperation = createOperationFactory(
  true,
  async (context, request, rateLimit = ADDRESS_RATE_LIMIT) => {
    await context.rateLimiter.consume(rateLimit, request.ip ?? 'unknown');
    return {};
  },
);
