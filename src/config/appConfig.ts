export interface AppConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  /** Crash reporting is off without it. */
  sentryDsn?: string;
}

/** Metro inlines the `EXPO_PUBLIC_` variables when it builds the bundle. */
export function readReleaseConfig(): AppConfig {
  const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (!serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, received "${serverUrl}"`);
  }
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    sentryDsn: String(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '') || undefined,
  };
}
