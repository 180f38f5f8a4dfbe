// A relay with one open room, for a test that kills the process. Prints a line when it is ready.
import { pino } from 'pino';

import { createMediaRelay } from '../src/relay/createMediaRelay.js';

const relay = createMediaRelay(
  {
    RELAY_BIND_ADDRESS: '127.0.0.1',
    RELAY_WORKER_COUNT: 1,
    RELAY_EDGE_WORKER_COUNT: 1,
    RELAY_MAX_VIEWERS_PER_EDGE: 0,
  },
  { logger: pino(process.stderr) },
);
relay.configureRoom({ roomId: 'room', mode: 'conference', replayEnabled: false });
console.log(JSON.stringify(await relay.getStats()));
