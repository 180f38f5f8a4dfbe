import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';
import { scrubCrashEvent } from './scrubCrashEvent';

export function createSentryReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, so breadcrumbs are not collected at all.
      maxBreadcrumbs: 0,
      beforeSend: scrubCrashEvent,
    });
  }
  return {
    reportError(error) {
      console.error(error);
      Sentry.captureException(error);
    },
  };
}
