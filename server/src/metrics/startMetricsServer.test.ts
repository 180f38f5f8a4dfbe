import { afterAll, expect, it } from 'vitest';

import { createWalkieRoom } from '../../test/createWalkieRoom.js';
import { startTestServer } from '../../test/startTestServer.js';

const server = await startTestServer({ variables: { METRICS_PORT: '0' } });
afterAll(() => server.stop());

it.each([
  ['requests by route pattern', '_count{method="POST",route="/invites/:code/accept",status="200"}'],
  ['events by type', '_count{type="media.join",outcome="ok"}'],
  ['the database', 'squelch_database_up 1'],
  ['relay peers', /squelch_relay_peers\{pid="\d+"\} [1-9]/],
])('reports %s', async (_name, expectedMetric) => {
  await createWalkieRoom(server);

  const response = await fetch(`http://127.0.0.1:${server.metricsPort}/metrics`);

  expect(await response.text()).toMatch(expectedMetric);
});

it('keeps the metrics off the public port', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});
