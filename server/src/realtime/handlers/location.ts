import { updateLocation } from '../../services/map/locations.js';
import type { EventHandlers } from './types.js';

export const locationHandlers: EventHandlers<'loc'> = {
  'loc.update': updateLocation,
  'loc.updateEncrypted': updateLocation,
};
