import { TEST_TILE } from '../../streetArchives.js';
import type { RequestCase } from '../requestCase.js';

export const streetMapCases: RequestCase[] = [
  { name: 'getStreetMap' },
  { name: 'downloadStreetImage', input: { ...TEST_TILE, scheme: 'light' } },
  { name: 'getStreetLabels', input: TEST_TILE },
];
