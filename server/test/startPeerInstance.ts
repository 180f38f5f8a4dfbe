import { createLogger } from '../src/lib/logger.js';
import { startServer } from '../src/startServer.js';
import { startTcpProxy } from './startTcpProxy.js';
import type { TestServer } from './startTestServer.js';

/** Starts a second instance in this process, whose database connections go through a proxy. */
export async function startPeerInstance({ context }: TestServer) {
  const databaseUrl = new URL(context.config.DATABASE_URL);
  databaseUrl.port ||= '5432';
  const databaseProxy = await startTcpProxy(databaseUrl.href);
  databaseUrl.host = new URL(databaseProxy.url).host;
  const server = await startServer(
    { ...context.config, DATABASE_URL: databaseUrl.href },
    { ...context, logger: createLogger(process.env.LOG_LEVEL ?? 'silent') },
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    metricsUrl: `http://127.0.0.1:${server.metricsPort}/metrics`,
    context: server.context,
    databaseProxy,

    async stop(): Promise<void> {
      await server.stop();
      databaseProxy.stop();
    },
  };
}
