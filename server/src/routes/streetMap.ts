import type { ServerContext } from '../context.js';
import { ApiError } from '../errors.js';
import {
  colorSchemeSchema,
  streetLabelsSchema,
  streetMapSchema,
  type Tile,
  tileSchema,
} from '../schemas/streetMap.js';
import type { StreetMap } from '../streetMap/StreetMap.js';
import { defineOperation } from './operation.js';

/** The largest area that the app saves takes 3,000 requests. */
const TILE_RATE_LIMIT = { name: 'tile requests', maxCount: 10_000, windowSec: 300 };

function requireTile({ streetMap }: ServerContext, tile: Tile): StreetMap {
  if (!streetMap?.hasTile(tile)) {
    throw new ApiError('not_found', 'The tile is outside the coverage of the street map');
  }
  return streetMap;
}

/** A tile's address reveals where its viewer looks, so it goes into no log and no error message. */
export const streetMapOperations = [
  defineOperation({
    operationId: 'getStreetMap',
    method: 'get',
    path: '/street-map',
    summary: 'Describe the area and version of the street tiles',
    tags: ['StreetMap'],
    response: streetMapSchema,
    handle: ({ streetMap }) => Promise.resolve({ coverage: streetMap?.coverage ?? null }),
  }),
  defineOperation({
    operationId: 'downloadStreetImage',
    method: 'get',
    path: '/street-map/images/{scheme}/{zoom}/{column}/{row}',
    summary: 'Download the image of a tile, 1024 pixels square and without text',
    tags: ['StreetMap'],
    params: tileSchema.extend({ scheme: colorSchemeSchema }),
    produces: 'image/webp',
    rateLimit: TILE_RATE_LIMIT,
    async handle(context, { params: { scheme, ...tile }, response }) {
      const image = await requireTile(context, tile).getImage(tile, scheme);
      response.type('image/webp').end(image);
    },
  }),
  defineOperation({
    operationId: 'getStreetLabels',
    method: 'get',
    path: '/street-map/labels/{zoom}/{column}/{row}',
    summary: 'Get the names whose centre lies in a tile',
    tags: ['StreetMap'],
    params: tileSchema,
    response: streetLabelsSchema,
    rateLimit: TILE_RATE_LIMIT,
    handle: (context, { params: tile }) => requireTile(context, tile).getLabels(tile),
  }),
];
