import sharp from 'sharp';

import type { MediaFile } from '../src/schemas/files.js';
import type { TestUser } from './TestUser.js';

/** Uploads a small PNG, and returns its url. */
export async function uploadImage(user: TestUser): Promise<string> {
  const image = sharp({ create: { width: 8, height: 6, channels: 3, background: 'green' } });
  const response = await user.uploadFile(await image.png().toBuffer(), 'plan.png');
  return (response.body as MediaFile).url;
}
