import { loadProjectEnv } from '@expo/env';

import { readReleaseConfig } from '../src/config/appConfig';

// Gradle and Xcode run this first, so invalid settings fail the build instead of the app's launch.
loadProjectEnv(process.cwd(), { mode: 'production' });
console.log(`Release server: ${readReleaseConfig().serverUrl}`);
