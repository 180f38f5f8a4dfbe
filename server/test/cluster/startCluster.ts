import { once } from 'node:events';

import { createFakeStores } from '../../dev/fakeStores.js';
import { parseConfig } from '../../src/config.js';
import { createSmtpMailer } from '../../src/integrations/mailer.js';
import { createLogger } from '../../src/lib/logger.js';
import { INPUT_LIMITS } from '../../src/schemas/limits.js';
import { startServer } from '../../src/startServer.js';
import { createTestEnvironment } from '../createTestEnvironment.js';
import { spawnServer } from '../startServerProcess.js';
import { startServiceProxy } from '../startServiceProxy.js';
import { startSmtpServer } from '../startSmtpServer.js';
import { TestClock } from '../TestClock.js';
import { TestParticipant } from '../TestParticipant.js';
import { TestPushSender } from '../TestPushSender.js';
import type { TestUser } from '../TestUser.js';
import { startNatsServer } from './startNatsServer.js';

interface Instance {
  url: string;
}

/** Creates a database and a NATS server. Each instance reaches both through proxies of its own. */
export async function startCluster() {
  const natsServer = await startNatsServer();
  const smtpServer = await startSmtpServer();
  const environment = await createTestEnvironment();
  const cleanupTasks: (() => unknown)[] = [
    () => Promise.all([natsServer.kill(), smtpServer.stop(), environment.destroy()]),
  ];

  async function startProxies() {
    const databaseProxy = await startServiceProxy(environment.variables.DATABASE_URL);
    const natsProxy = await startServiceProxy(natsServer.url);
    cleanupTasks.push(() => [databaseProxy, natsProxy].forEach(proxy => proxy.stop()));
    const urls = { DATABASE_URL: databaseProxy.url, NATS_URL: natsProxy.url };
    return { databaseProxy, natsProxy, variables: { ...environment.variables, ...urls } };
  }

  function createUser({ url }: Instance): Promise<TestUser> {
    return environment.createUser(url, { tier: 'premium' });
  }

  async function joinRoom(user: TestUser, roomId: string): Promise<TestParticipant> {
    const participant = await TestParticipant.join(user, roomId);
    cleanupTasks.push(() => participant.close());
    return participant.waitUntilListed();
  }

  return {
    db: environment.db,
    natsServer,
    createUser,
    joinRoom,

    /** Starts an instance in this process. */
    async startInstance(extraVariables: Record<string, string> = {}) {
      const { variables, ...proxies } = await startProxies();
      const server = await startServer(parseConfig({ ...variables, ...extraVariables }), {
        clock: new TestClock(),
        logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
        mailer: createSmtpMailer(smtpServer.url, variables.MAIL_FROM),
        pushSender: new TestPushSender(),
        buildDirectory: process.env.TEST_BUILD_DIRECTORY,
        stores: createFakeStores(),
      });
      let shutdown: Promise<void> | undefined;
      const stop = () => (shutdown ??= server.stop());
      cleanupTasks.push(stop);
      return { ...server, ...proxies, url: `http://127.0.0.1:${server.port}`, stop };
    },

    /** Starts an instance as a child process, for tests that send it signals. */
    async spawnInstance() {
      const { variables, ...proxies } = await startProxies();
      const { child, port } = await spawnServer(variables);
      cleanupTasks.push(() => child.kill('SIGKILL') && once(child, 'exit'));
      return { ...proxies, child, url: `http://127.0.0.1:${port}` };
    },

    /** The room and its host are on `hostInstance`. Host and member are both in its audio. */
    async createSplitRoom(hostInstance: Instance, memberInstance: Instance) {
      const hostUser = await createUser(hostInstance);
      const memberUser = await createUser(memberInstance);
      const { id: roomId } = await hostUser.createRoom({
        turnLimitSec: INPUT_LIMITS.turnLimitMaxSec,
      });
      const host = await joinRoom(hostUser, roomId);
      const { code } = await hostUser.createInvite(roomId);
      await memberUser.post(`/invites/${code}/accept`, {}).expect(200);
      return { roomId, inviteCode: code, host, member: await joinRoom(memberUser, roomId) };
    },

    async stop(): Promise<void> {
      for (const runTask of cleanupTasks.reverse()) {
        await runTask();
      }
    },
  };
}
