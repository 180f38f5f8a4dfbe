import { writeFileSync } from 'node:fs';

import { encodeLabels } from '../../src/features/map/lib/labels';
import type { TileIndex } from '../../src/features/map/lib/tiles';
import { buildTimeZones } from './timeZones';
import { buildWorldLabels } from './worldLabels';
import { buildWorldTiles } from './worldTiles';

function writeIndex(filePath: string, index: TileIndex<string>): void {
  writeFileSync(filePath, `${JSON.stringify(index, null, 1)}\n`);
  console.log(`Wrote ${Object.keys(index).length} entries to ${filePath}`);
}

writeIndex('assets/map/worldTiles.json', buildWorldTiles());
writeIndex('assets/map/worldLabels.json', encodeLabels(buildWorldLabels()));
writeIndex('assets/map/timeZones.json', buildTimeZones());
