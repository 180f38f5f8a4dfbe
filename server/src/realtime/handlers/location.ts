import { updateLocation } from '../../services/locations.js';
import type { EventHandlers } from './types.js';

export const locationHandlers: EventHandlers<'location'> = {
  'location.update': updateLocation,
  'location.updateEncrypted': updateLocation,
};
