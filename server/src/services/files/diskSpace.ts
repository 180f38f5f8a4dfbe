import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { isDiskFullError } from '../../lib/isDiskFullError.js';

type MediaWriter = 'upload' | 'recording' | 'replay';

/** Throws `disk_full` if writing `sizeBytes` would leave less than `MEDIA_RESERVE_MB` free. */
export async function requireDiskSpace(
  { config, metrics, storage }: ServerContext,
  writer: MediaWriter,
  sizeBytes: number,
): Promise<void> {
  if ((await storage.getFreeBytes()) - sizeBytes < config.MEDIA_RESERVE_MB * 1024 ** 2) {
    metrics.diskFullCount.inc({ writer });
    throw new ApiError('disk_full', 'The media volume has no free space above MEDIA_RESERVE_MB');
  }
}

/** Runs `write`, and throws `disk_full` if the volume fills during it. */
export async function runMediaWrite<Result>(
  { metrics }: ServerContext,
  writer: MediaWriter,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (!isDiskFullError(error)) {
      throw error;
    }
    metrics.diskFullCount.inc({ writer });
    throw new ApiError('disk_full', 'The media volume is full', { cause: error });
  }
}
