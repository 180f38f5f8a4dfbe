import type { PlatformServices } from '../../src/platform/services';
import { browserFileSystem, browserPhotoPicker } from './browserFiles';
import { createTabStorage } from './createTabStorage';

export function createBrowserServices(): PlatformServices {
  return {
    crashReporter: { reportError: error => reportError(error) },
    fileSystem: browserFileSystem,
    photoPicker: browserPhotoPicker,
    secureStorage: createTabStorage('keychain:'),
    storage: createTabStorage('storage:'),
    systemUi: {
      shareText: text => Promise.resolve(alert(`A phone opens its share sheet with:\n\n${text}`)),
      openSettings: () =>
        Promise.resolve(alert("Change the permission in this browser's site settings.")),
    },
  };
}
