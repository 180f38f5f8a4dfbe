import { createContext, useContext } from 'react';

import type { HttpClient } from '../api/HttpClient';
import type { RealtimeClient } from '../api/RealtimeClient';
import type { AppConfig } from '../config/appConfig';
import type { Keyring } from '../crypto/Keyring';
import type { SyncPart } from '../features/base/connection/syncThunks';
import type { EnvelopeSource } from '../features/base/encryption/encryptionSelectors';
import type { MediaSession } from '../media/MediaSession';
import type { PlatformServices } from '../platform/services';
import type { StorageReader } from './StorageReader';

/** Thunks and listeners receive this as `extra`; components call `useDependencies`. */
export interface Dependencies {
  config: AppConfig;
  services: PlatformServices;
  http: HttpClient;
  realtime: RealtimeClient;
  media: MediaSession;
  keyring: Keyring;
  envelopeSource: EnvelopeSource;
  syncParts: SyncPart[];
  storageReader: StorageReader;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
