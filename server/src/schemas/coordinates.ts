import { z } from 'zod';

export const coordinatesShape = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};
