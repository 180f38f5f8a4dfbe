import { lazy } from 'react';

// These import the bundled world map and the licence texts, which no launch may load.

export const RoomMap = lazy(async () => ({
  default: (await import('../features/map/components/RoomMap')).RoomMap,
}));

export const LicenseList = lazy(async () => ({
  default: (await import('../features/account/about/LicenseList')).LicenseList,
}));
