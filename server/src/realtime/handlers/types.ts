import type { ServerContext } from '../../context.js';
import type { ClientEvent, ClientEventOf } from '../../schemas/events.js';

export type EventHandler<Event, Context> = (
  context: Context,
  userId: string,
  event: Event,
) => Promise<void> | void;

/** One handler for each client event whose type starts with `Namespace` and a dot. */
export type EventHandlers<Namespace extends string, Context = ServerContext> = {
  [Type in Extract<ClientEvent['type'], `${Namespace}.${string}`>]: EventHandler<
    ClientEventOf<Type>,
    Context
  >;
};
