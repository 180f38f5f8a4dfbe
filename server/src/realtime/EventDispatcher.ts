import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import { KeyedQueue } from '../lib/KeyedQueue.js';
import { parseInput } from '../lib/parseInput.js';
import { reportError } from '../lib/reportError.js';
import { frameHeaderSchema } from '../schemas/connection.js';
import { type ClientEvent, clientEventSchema, type RoomClientEvent } from '../schemas/events.js';
import { refuseTurnWhileDraining } from './drainTurns.js';
import { connectionHandlers } from './handlers/connection.js';
import { radioCheckHandlers } from './handlers/radioCheck.js';
import { syncHandlers } from './handlers/sync.js';
import type { EventHandler } from './handlers/types.js';
import { JoinLimiter } from './JoinLimiter.js';
import { MediaJoins } from './MediaJoins.js';

const EVENT_RATE_LIMIT = { name: 'events', maxCount: 1500, windowSec: 10 };

const userEventHandlers = { ...connectionHandlers, ...radioCheckHandlers, ...syncHandlers };

type UserEvent = Exclude<ClientEvent, RoomClientEvent>;

/** An event without a `roomId` is handled on the instance of its socket. */
const handleUserEvent: EventHandler<UserEvent, ServerContext> = (context, userId, event) =>
  (userEventHandlers[event.type] as typeof handleUserEvent)(context, userId, event);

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
 * An event with a `roomId` is handled on that room's instance.
 */
export class EventDispatcher {
  readonly #queue = new KeyedQueue();
  readonly #joinLimiter: JoinLimiter;
  readonly #mediaJoins: MediaJoins;

  constructor(private readonly context: ServerContext) {
    this.#joinLimiter = new JoinLimiter(context.clock);
    this.#mediaJoins = new MediaJoins(context);
  }

  /** Never rejects: a failure is sent to the user as an `error` event. */
  async dispatchFrame(userId: string, frame: string): Promise<void> {
    const { hub, logger, metrics, rateLimiter } = this.context;
    const stopTimer = metrics.eventDuration.startTimer();
    let type = 'unknown';
    let requestId: string | undefined;
    try {
      const payload = parseFrame(frame);
      requestId = parseInput(frameHeaderSchema, payload).requestId;
      await rateLimiter.consume(EVENT_RATE_LIMIT, userId);
      const event = parseInput(clientEventSchema, payload);
      type = event.type;
      refuseTurnWhileDraining(this.context, event);
      await this.#runHandler(userId, event);
      stopTimer({ type, outcome: 'ok' });
      if (requestId !== undefined) {
        hub.sendToUser(userId, { type: 'ack', requestId });
      }
    } catch (error) {
      const apiError = reportError(logger, error);
      stopTimer({ type, outcome: apiError.code });
      hub.sendToUser(userId, { type: 'error', requestId, error: apiError.toJSON() });
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.#queue.waitUntilIdle();
  }

  #runHandler(userId: string, event: ClientEvent): Promise<void> {
    const [namespace] = event.type.split('.');
    const routeEvent = async () =>
      'roomId' in event
        ? this.context.roomRouter.runCommand('handleClientEvent', event.roomId, userId, event)
        : handleUserEvent(this.context, userId, event);
    return this.#queue.run(`${userId}:${namespace}`, async () => {
      if (event.type === 'media.join') {
        await this.#joinLimiter.run(event, routeEvent);
      } else {
        await routeEvent();
      }
      if (event.type === 'media.join' || (event.type === 'media.suspend' && event.keepsSocket)) {
        this.#mediaJoins.addJoin(userId, event);
      }
    });
  }
}
