import { createFakeStores } from '../dev/fakeStores.js';
import { parseConfig } from '../src/config.js';
import type { Integrations } from '../src/context.js';
import type { UserRow } from '../src/db/tables/users.js';
import { createSmtpMailer } from '../src/integrations/mailer.js';
import { jobs } from '../src/jobs/index.js';
import { createLogger } from '../src/lib/logger.js';
import { startServer } from '../src/startServer.js';
import { type BeforeMigration, createTestEnvironment } from './createTestEnvironment.js';
import { startServiceProxy } from './startServiceProxy.js';
import { startSmtpServer } from './startSmtpServer.js';
import { TestClock } from './TestClock.js';
import { TestPushSender } from './TestPushSender.js';

interface TestServerOptions {
  variables?: Record<string, string>;
  integrations?: Partial<Integrations>;
  beforeMigration?: BeforeMigration;
  /** The clock's initial time, instead of the real one. */
  startTime?: Date;
  /** Connects the server, but not `db`, through `databaseProxy`. */
  hasDatabaseProxy?: boolean;
}

/** Starts the real server in this process, with its own database, SMTP server and clock. */
export async function startTestServer({
  variables,
  integrations,
  beforeMigration,
  startTime,
  hasDatabaseProxy,
}: TestServerOptions = {}) {
  const environment = await createTestEnvironment(beforeMigration);
  const smtpServer = await startSmtpServer();
  const { DATABASE_URL } = environment.variables;
  const databaseProxy = hasDatabaseProxy ? await startServiceProxy(DATABASE_URL) : undefined;
  const config = parseConfig({
    ...environment.variables,
    DATABASE_URL: databaseProxy?.url ?? DATABASE_URL,
    SMTP_URL: smtpServer.url,
    ...variables,
  });
  const clock = new TestClock(startTime);
  const pushSender = new TestPushSender();
  const server = await startServer(config, {
    clock,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender,
    buildDirectory: process.env.TEST_BUILD_DIRECTORY,
    stores: createFakeStores(),
    ...integrations,
  });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    metricsPort: server.metricsPort,
    variables: environment.variables,
    clock,
    smtpServer,
    pushSender,
    context: server.context,
    db: environment.db,
    databaseProxy,

    createUser: (fields?: Partial<UserRow>) => environment.createUser(url, fields, clock.now()),
    signInUser: (userId: string) => environment.signInUser(url, userId),

    /** Runs a job now. The queue follows PostgreSQL's clock, which `clock.advance` does not move. */
    async runJob(name: string, payload?: unknown): Promise<void> {
      const job = jobs.find(candidate => candidate.name === name);
      if (!job) {
        throw new Error(`No job is named "${name}"`);
      }
      await job.run(server.context, payload);
    },

    async stop(): Promise<void> {
      await server.stop();
      databaseProxy?.stop();
      await smtpServer.stop();
      await environment.destroy();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
