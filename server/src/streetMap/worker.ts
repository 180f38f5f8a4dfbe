// The module that each process of `StreetMap`'s pool loads.

import type { ColorScheme, Tile } from '../schemas/streetMap.js';
import { listLabels } from './listLabels.js';
import { lowerPriority } from './lowerPriority.js';
import { renderImage } from './renderImage.js';
import { StreetArchive } from './StreetArchive.js';

export interface RenderTask {
  tile: Tile;
  content: ColorScheme | 'labels';
}

lowerPriority();
const archive = await StreetArchive.open(process.argv[2] as string);

/** Returns a WebP image, or labels as JSON. */
export default async function renderTile({ tile, content }: RenderTask): Promise<Buffer> {
  return content === 'labels'
    ? Buffer.from(JSON.stringify({ labels: await listLabels(archive, tile) }))
    : renderImage(archive, tile, content);
}
