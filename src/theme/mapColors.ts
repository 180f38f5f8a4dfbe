/** `scripts/map` draws street tiles with these too, so render the regions again after a change. */
const lightMapColors = {
  land: '#E9EDF2',
  water: '#B4D6EE',
  shallowWater: '#C5E1F4',
  coastline: '#9CC3E0',
  countryBorder: '#A9B1CB',
  stateBorder: '#CFD5E3',
  park: '#CBE6C7',
  sand: '#F1EAD3',
  campus: '#E3E4F3',
  building: '#DBE0E9',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  highway: '#FBE7BC',
  roadCasing: '#D3D9E4',
  rail: '#B8C0D1',
  minorGrid: 'rgba(68, 80, 206, 0.055)',
  majorGrid: 'rgba(68, 80, 206, 0.13)',
  compassDial: 'rgba(255, 255, 255, 0.55)',
  label: '#27334B',
  minorLabel: '#4C5972',
  waterLabel: '#2A5B85',
  parkLabel: '#2A6239',
  staleMarker: '#6B7280',
  markerBorder: '#FFFFFF',
  markerShadow: 'rgba(16, 24, 40, 0.28)',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#1F2548',
  water: '#08142F',
  shallowWater: '#0C1D40',
  coastline: '#35508C',
  countryBorder: '#5E68A3',
  stateBorder: '#3A4275',
  park: '#1A3D3D',
  sand: '#35344A',
  campus: '#272A58',
  building: '#2A3159',
  road: '#3B4373',
  majorRoad: '#4B548A',
  highway: '#696083',
  roadCasing: '#191E3C',
  rail: '#565E8E',
  minorGrid: 'rgba(150, 162, 255, 0.055)',
  majorGrid: 'rgba(150, 162, 255, 0.13)',
  compassDial: 'rgba(150, 162, 255, 0.08)',
  label: '#E3E7FB',
  minorLabel: '#BCC3E3',
  waterLabel: '#7FA8DC',
  parkLabel: '#86CBA6',
  staleMarker: '#6B7280',
  markerBorder: '#F3F5FF',
  markerShadow: 'rgba(0, 0, 0, 0.5)',
};

export const MAP_COLORS = { light: lightMapColors, dark: darkMapColors };

export type MapScheme = keyof typeof MAP_COLORS;
