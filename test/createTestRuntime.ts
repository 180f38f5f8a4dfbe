import type { SyncCursors } from '../src/api/generated';
import { createRuntime, type Runtime } from '../src/app/createRuntime';
import type { PlatformServices } from '../src/platform/services';
import type { KeyValueStorage } from '../src/platform/storage';
import { createSyncChanges } from './createSyncChanges';
import { FakeWebSocket } from './FakeWebSocket';
import { testUser } from './fixtures';
import { nodeCryptography } from './nodeCryptography';
import { TestNotificationDisplay } from './TestNotificationDisplay';

export function createMemoryStorage(entries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(entries));
  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
  };
}

/** Returns an object in which a property that `overrides` lacks is made by `createDefault`. */
function addDefaults<Target extends object>(
  overrides: Partial<Target>,
  createDefault: () => unknown,
) {
  const properties: Record<string | symbol, unknown> = { ...overrides };
  return new Proxy(properties, {
    get: (target, name) => (target[name] ??= createDefault()),
  }) as Target;
}

/** Returns a service whose other methods are Jest mocks that resolve with `undefined`. */
export function mockService<Service extends object>(overrides: Partial<Service> = {}): Service {
  return addDefaults(overrides, () => jest.fn(() => Promise.resolve()));
}

/** Returns the runtime of `createTestRuntime` before it has read its stored data. */
export function createUnstartedRuntime(
  services: Partial<PlatformServices> = {},
  responses: Record<string, unknown> = {},
): Runtime {
  FakeWebSocket.install();
  const runtime = createRuntime(
    { serverUrl: 'https://server.example' },
    addDefaults<PlatformServices>(
      {
        audioPlayer: { Player: () => null, IdlePlayer: () => null },
        notificationDisplay: new TestNotificationDisplay(),
        cryptography: nodeCryptography,
        secureStorage: createMemoryStorage({ sessionToken: 'session-token' }),
        storage: createMemoryStorage({ 'v1:account': JSON.stringify({ user: testUser }) }),
        ...services,
      },
      mockService,
    ),
  );
  jest
    .spyOn(runtime.dependencies.http, 'request')
    .mockImplementation(({ method = 'GET', url, data }) => {
      const key = `${method} ${url}`;
      if (key === 'POST /sync' && !(key in responses)) {
        return createSyncChanges(responses, data as SyncCursors);
      }
      return key in responses ? Promise.resolve(responses[key]) : new Promise(() => {});
    });
  // Sends every synchronization to the route above.
  jest.spyOn(runtime.dependencies.realtime, 'requestChanges').mockResolvedValue(null);
  return runtime;
}

/**
 * Starts the app's runtime, signed in and with no screen. Its socket is a `FakeWebSocket`, and
 * `responses` maps a request such as `GET /rooms` to its body; other requests never finish.
 * The synchronization returns the same data.
 */
export async function createTestRuntime(
  services: Partial<PlatformServices> = {},
  responses: Record<string, unknown> = {},
): Promise<Runtime> {
  const runtime = createUnstartedRuntime(services, responses);
  await new Promise<void>(resolve => {
    runtime.store.subscribe(
      () => runtime.store.getState().session.status !== 'restoring' && resolve(),
    );
  });
  FakeWebSocket.getLatest()?.receive({
    type: 'connection.ready',
    serverTime: new Date().toISOString(),
  });
  return runtime;
}
