import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { LiveContext } from '../../src/context.js';
import { replaceRoles } from '../../src/repositories/memberships.js';
import { storeUpload } from '../../src/services/files/uploads.js';
import { openDocument } from '../../src/services/live/podium/documents.js';
import { createSlideDeck, SLIDE_COUNT } from '../samplePdf.js';

/** Makes the members listeners and puts a slide deck on the stage, ready for the host to go live. */
export async function seedPodium(
  context: LiveContext,
  roomId: string,
  hostId: string,
): Promise<void> {
  await replaceRoles(context.db, roomId, ['member'], 'listener');
  const deck = createSlideDeck();
  const temporaryPath = context.storage.getPath(randomUUID());
  await writeFile(temporaryPath, deck);
  const { url } = await storeUpload(context, hostId, {
    temporaryPath,
    name: 'Crowd plan.pdf',
    declaredMime: 'application/pdf',
    sizeBytes: deck.length,
  });
  await openDocument(context, hostId, {
    type: 'doc.open',
    roomId,
    fileUrl: url,
    pageCount: SLIDE_COUNT,
  });
}
