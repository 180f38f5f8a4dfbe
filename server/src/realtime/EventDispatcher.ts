import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { KeyedQueue } from '../lib/KeyedQueue.js';
import { parseInput } from '../lib/parseInput.js';
import { envelopeSchema } from '../schemas/connection.js';
import { type ClientEvent, clientEventSchema } from '../schemas/events.js';
import { eventHandlers } from './handlers/index.js';
import type { EventHandler } from './handlers/types.js';

const EVENT_RATE_LIMIT = { name: 'events', maxCount: 1500, windowSec: 10 };

function parseFrame(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    throw new ApiError('invalid_request', 'The frame is not valid JSON');
  }
}

/**
 * Validates client frames and runs their handlers. A user's events run in order within a namespace
 * (`chat`, `turn`, …) and concurrently across namespaces, so chat never delays a turn request.
 */
export class EventDispatcher {
  readonly #queue = new KeyedQueue();

  constructor(private readonly context: ServerContext) {}

  /** Never rejects: a failure is sent to the user as an `error` event. */
  async dispatchFrame(userId: string, frame: string): Promise<void> {
    const { hub, rateLimiter } = this.context;
    let requestId: string | undefined;
    try {
      const payload = parseFrame(frame);
      requestId = parseInput(envelopeSchema, payload).requestId;
      await rateLimiter.consume(EVENT_RATE_LIMIT, userId);
      await this.#runHandler(userId, parseInput(clientEventSchema, payload));
      if (requestId !== undefined) {
        hub.sendToUser(userId, { type: 'ack', requestId });
      }
    } catch (error) {
      hub.sendToUser(userId, { type: 'error', requestId, error: this.#toApiError(error).toJSON() });
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.#queue.waitUntilIdle();
  }

  #runHandler(userId: string, event: ClientEvent): Promise<void> {
    const handleEvent = eventHandlers[event.type] as EventHandler<ClientEvent>;
    const [namespace] = event.type.split('.');
    return this.#queue.run(`${userId}:${namespace}`, () =>
      handleEvent(this.context, userId, event),
    );
  }

  #toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
      return error;
    }
    this.context.logger.error({ err: error }, 'Event handler failed');
    return new ApiError('internal', 'Internal server error');
  }
}
