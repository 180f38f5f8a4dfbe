/** `land` and `water` equal those of the server's `streetColors.ts`, whose tiles lie over the world. */
const lightMapColors = {
  land: '#EAEDF2',
  water: '#A8D5F2',
  shallowWater: '#BDE0F6',
  coastline: '#9CC3E0',
  countryBorder: '#A9B1CB',
  stateBorder: '#CFD5E3',
  minorGrid: 'rgba(68, 80, 206, 0.055)',
  majorGrid: 'rgba(68, 80, 206, 0.13)',
  compassDial: 'rgba(255, 255, 255, 0.55)',
  label: '#27334B',
  minorLabel: '#4C5972',
  waterLabel: '#2A5B85',
  streetLabel: '#3F4B63',
  parkLabel: '#25692F',
  transitLabel: '#1D5FBF',
  medicalLabel: '#B92D45',
  landmarkLabel: '#96389F',
  businessLabel: '#805B0C',
  staleMarker: '#6B7280',
  sitePoint: '#27334B',
  markerBorder: '#FFFFFF',
  markerShadow: 'rgba(16, 24, 40, 0.28)',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#20263F',
  water: '#122C5E',
  shallowWater: '#16346B',
  coastline: '#35508C',
  countryBorder: '#5E68A3',
  stateBorder: '#3A4275',
  minorGrid: 'rgba(150, 162, 255, 0.055)',
  majorGrid: 'rgba(150, 162, 255, 0.13)',
  compassDial: 'rgba(150, 162, 255, 0.08)',
  label: '#E3E7FB',
  minorLabel: '#BCC3E3',
  waterLabel: '#8DB5E8',
  streetLabel: '#E9ECFB',
  parkLabel: '#86D3A2',
  transitLabel: '#8CBBFF',
  medicalLabel: '#FF97A6',
  landmarkLabel: '#DDA6EE',
  businessLabel: '#DDBF7C',
  staleMarker: '#6B7280',
  sitePoint: '#27334B',
  markerBorder: '#F3F5FF',
  markerShadow: 'rgba(0, 0, 0, 0.5)',
};

export const MAP_COLORS = { light: lightMapColors, dark: darkMapColors };

export type MapScheme = keyof typeof MAP_COLORS;
