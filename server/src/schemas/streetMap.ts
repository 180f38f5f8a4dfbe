import { z } from 'zod';

export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 16;

const indexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .lt(2 ** MAX_TILE_ZOOM);

export const tileSchema = z.object({
  zoom: z.coerce.number().int().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM),
  column: indexSchema,
  row: indexSchema,
});

export const colorSchemeSchema = z.enum(['light', 'dark']);

const geoBoundsSchema = z
  .object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })
  .describe('In degrees.')
  .meta({ id: 'GeoBounds' });

const streetCoverageSchema = z
  .object({
    version: z.string().describe('Changes with the archive and with the style.'),
    bounds: geoBoundsSchema,
    minZoom: z.int().describe('Each tile from this zoom up that touches `bounds` exists.'),
  })
  .meta({ id: 'StreetCoverage' });

export const streetMapSchema = z
  .object({ coverage: streetCoverageSchema.nullable() })
  .describe('`coverage` is null on a server without streets.')
  .meta({ id: 'StreetMap' });

const streetLabelKindSchema = z
  .enum([
    'city',
    'town',
    'district',
    'street',
    'route',
    'water',
    'airport',
    'station',
    'parking',
    'park',
    'peak',
    'camp',
    'sport',
    'beach',
    'medical',
    'school',
    'landmark',
    'civic',
    'lodging',
    'restaurant',
    'cafe',
    'shop',
    'toilets',
  ])
  .meta({ id: 'StreetLabelKind' });

const streetLabelSchema = z
  .object({
    text: z.string(),
    kind: streetLabelKindSchema,
    x: z.number().describe('Web Mercator, from 0 to 1 eastwards.'),
    y: z.number().describe('Web Mercator, from 0 to 1 southwards.'),
    angle: z.number().describe('Clockwise, in degrees.'),
    rank: z.number().describe('Of two labels that overlap, the one with the lower rank shows.'),
    span: z
      .number()
      .optional()
      .describe('The straight length of the street or river under the label, in units of `x`.'),
  })
  .meta({ id: 'StreetLabel' });

export const streetLabelsSchema = z
  .object({ labels: z.array(streetLabelSchema) })
  .meta({ id: 'StreetLabels' });

export type Tile = z.infer<typeof tileSchema>;
export type ColorScheme = z.infer<typeof colorSchemeSchema>;
export type GeoBounds = z.infer<typeof geoBoundsSchema>;
export type StreetCoverage = z.infer<typeof streetCoverageSchema>;
export type StreetLabel = z.infer<typeof streetLabelSchema>;
