import sharp from 'sharp';

const PALETTES = [
  ['#2B1B5A', '#F2766B', '#FFD98A'],
  ['#0B3D66', '#6FD0D8', '#FFFBE3'],
  ['#3A0F45', '#C451A8', '#FFE2F4'],
] as const;

function drawAudience(): string {
  const heads = Array.from({ length: 26 }, (_, index) => {
    const x = index * 48;
    const y = 790 + ((index * 37) % 46);
    return `<circle cx="${x}" cy="${y}" r="21"/><rect x="${x - 34}" y="${y + 20}" width="68" height="140" rx="28"/>`;
  });
  return heads.join('');
}

/** Draws a festival stage at dusk as a 1200 × 900 JPEG. */
export function drawSamplePhoto(paletteIndex: 0 | 1 | 2 = 0): Promise<Buffer> {
  const [zenith, horizon, light] = PALETTES[paletteIndex];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${zenith}"/><stop offset="0.75" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle cx="1040" cy="560" r="70" fill="${light}"/>
    <path d="M0 560q200-90 420 10t780 20v310H0z" fill="${zenith}" opacity="0.6"/>
    <path d="M270 740V330q330-170 660 0v410z" fill="#120C26"/>
    <path d="M310 690V360q290-140 580 0v330z" fill="${zenith}"/>
    <path d="M420 330L330 690h260zM600 300L480 690h240zM780 330L610 690h260z" fill="${light}" opacity="0.55"/>
    <g fill="#0A0718">${drawAudience()}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
