import type { ErrorEvent } from '@sentry/react-native';

/**
 * Keeps the error type, stack trace and device model. Everything that can quote a message, token
 * or position is removed, the error's own text included.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
    contexts: { app, device, os },
    exception: {
      values: event.exception?.values?.map(exception => ({ ...exception, value: undefined })),
    },
  };
}
