import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ServerContext } from '../../src/context.js';
import { storeUpload } from '../../src/services/files/uploads.js';

export async function storeFile(
  context: ServerContext,
  uploader: { id: string },
  name: string,
  content: Buffer,
) {
  const temporaryPath = path.join(context.storage.uploadDirectory, randomUUID());
  await writeFile(temporaryPath, content);
  const upload = { temporaryPath, name, declaredMime: 'text/plain', sizeBytes: content.length };
  return storeUpload(context, uploader.id, upload);
}
