const DISK_FULL_PATTERN = /no space left on device|disk quota exceeded/i;

/** Reads the message, because the errors of libvips and of child processes have no `code`. */
export function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause))
  );
}
