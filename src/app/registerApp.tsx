import { registerRootComponent } from 'expo';

import type { AppConfig } from '../config/appConfig';
import type { PlatformServices } from '../platform/services';
import { App } from './App';
import { createRuntime } from './createRuntime';

/** Starts the runtime at once, because a push or the Lock Screen can launch the app with no screen. */
export function registerApp(config: AppConfig, services: PlatformServices): void {
  const runtime = createRuntime(config, services);
  registerRootComponent(() => <App {...runtime} />);
}
