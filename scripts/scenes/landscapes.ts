import {
  applyBlur,
  applyOpacity,
  createRandom,
  defineGradient,
  drawBand,
  drawCircle,
  drawCloudStreaks,
  drawMountains,
  drawPine,
  drawRectangle,
  drawStars,
  type Random,
  repeatShape,
  SIZE,
} from './svg';

/** Taller towards the edges, where the person does not cover it. */
function drawForest(
  random: Random,
  count: number,
  bottom: number,
  height: number,
  fill: string,
): string {
  const pines = repeatShape(count, index => {
    const x = (index * SIZE) / (count - 1) + random(-14, 14);
    const distance = Math.abs(x / SIZE - 0.5) * 2;
    return drawPine(
      random,
      x,
      bottom + height * 0.18,
      height * (0.55 + distance ** 1.5) * random(0.7, 1.1),
      fill,
    );
  });
  const ground = `M0 ${bottom - height * 0.15}q${SIZE / 2} ${height * 0.3} ${SIZE} 0V${SIZE}H0z`;
  return `${pines}<path d="${ground}" fill="${fill}"/>`;
}

export function drawRidge(): string {
  const random = createRandom(4127);
  const layers = [
    {
      heights: [610, 520, 440, 560, 500, 600, 570, 470, 560],
      colors: ['#A98FC4', '#F9CDB6', '#F9CDB6'],
    },
    { heights: [600, 680, 610, 700, 720, 640, 690], colors: ['#8175B8', '#E2B4BE', '#E2B4BE'] },
    { heights: [760, 700, 790, 830, 770, 720], colors: ['#565AA0', '#B398C0', '#B398C0'] },
    { heights: [820, 900, 950, 900, 840], colors: ['#363F80', '#7C76B0', '#7C76B0'] },
  ];
  return [
    drawBand('sky', 0, 760, ['#4C5BB8', '#9C8FD0', '#F4B3AE', '#FFD9A8', '#FFE8C2']),
    applyBlur(70, drawCircle(880, 490, 190, '#FFEFC9')),
    drawCircle(880, 490, 58, '#FFFAEA'),
    drawCloudStreaks(random, 130, 400, '#FFDCD270'),
    ...layers.map(
      ({ heights, colors }, index) =>
        defineGradient(`layer${index}`, colors) +
        drawMountains(random, heights, 26, `url(#layer${index})`),
    ),
    drawForest(random, 70, 1090, 170, '#283064'),
    drawForest(random, 22, 1240, 420, '#141A3E'),
  ].join('');
}

export function drawAurora(): string {
  const random = createRandom(907);
  const drawCurtain = (baseline: number, phase: number, height: number) =>
    repeatShape(220, index => {
      const x = index * 6 - 20;
      const bottom = baseline - x * 0.14 + 70 * Math.sin(x / 170 + phase) + 18 * Math.sin(x / 61);
      const length = height * random(0.75, 1.15);
      return applyOpacity(
        random(0.45, 0.8),
        drawRectangle(x, bottom - length, 8, length, 'url(#curtain)'),
      );
    });
  return [
    drawBand('sky', 0, 1000, ['#060A24', '#0B1C44', '#0F3F5A', '#2A8080']),
    drawStars(random, 420, 820),
    defineGradient('curtain', ['#8A5CFF00', '#7C6BFF38', '#2FD9C080', '#7DFFB8E8']),
    applyBlur(46, applyOpacity(0.6, drawCurtain(690, 0.6, 380))),
    applyBlur(6, drawCurtain(620, 0.6, 380) + applyOpacity(0.5, drawCurtain(370, 2.9, 280))),
    defineGradient('snow', ['#A9D3DE', '#2C5578', '#142B4C']),
    drawMountains(
      random,
      [800, 700, 790, 680, 810, 850, 800, 690, 780, 670, 760],
      24,
      'url(#snow)',
    ),
    defineGradient('foothills', ['#14304F', '#24566C', '#24566C']),
    drawMountains(random, [860, 910, 960, 920, 850], 30, 'url(#foothills)'),
    drawForest(random, 64, 1110, 170, '#0B1B33'),
    drawForest(random, 18, 1250, 440, '#040A1A'),
  ].join('');
}

function drawCloud(random: Random, x: number, y: number, width: number): string {
  return repeatShape(26, () => {
    const offset = random(-0.5, 0.5);
    const radius = width * (0.16 - Math.abs(offset) * 0.24) * random(0.6, 1.1);
    return `<ellipse cx="${x + offset * width}" cy="${y - radius}" rx="${radius * 1.5}" ry="${radius}" fill="#FFFFFF"/>`;
  });
}

function drawPalmFrond(x: number, y: number, angle: number, length: number, fill: string): string {
  const leaflets = repeatShape(30, index => {
    const progress = (index + 1) / 30;
    const size = length * (0.08 + 0.2 * Math.sin(progress * 2.8));
    const origin = `translate(${progress * length} ${progress ** 2 * length * 0.25})`;
    return [-1, 1]
      .map(
        side =>
          `<path transform="${origin} rotate(${progress * 26 + side * (66 - progress * 44)})" d="M0 0Q${size / 2} -13 ${size} 8Q${size / 2} 7 0 0"/>`,
      )
      .join('');
  });
  const stem = `<path d="M0 0Q${length / 2} 0 ${length} ${length / 4}" fill="none" stroke="${fill}" stroke-width="4"/>`;
  return `<g transform="translate(${x} ${y}) rotate(${angle})" fill="${fill}">${stem}${leaflets}</g>`;
}

export function drawCoast(): string {
  const random = createRandom(5531);
  const shoreline = 'M-40 900C120 880 220 950 400 945S640 1010 820 985S1120 1060 1320 1020';
  return [
    drawBand('sky', 0, 660, ['#2F8FE0', '#6DBDF0', '#B4E0F5', '#F3F3E4']),
    applyBlur(
      5,
      applyOpacity(
        0.88,
        drawCloud(random, 930, 400, 330) +
          drawCloud(random, 380, 560, 200) +
          drawCloud(random, 1200, 540, 170),
      ),
    ),
    drawMountains(random, [625, 655, 690, 690, 690, 670, 600, 570, 610], 14, '#7FB2C4'),
    drawMountains(random, [700, 700, 700, 700, 700, 700, 680, 625, 560], 14, '#4C9098'),
    drawBand('sea', 650, 1100, ['#1679B5', '#1FA9C6', '#5AD3CE', '#B9EEDB']),
    repeatShape(260, () => {
      const depth = random(0, 1) ** 1.6;
      return drawRectangle(
        random(-40, SIZE),
        654 + depth * 320,
        random(14, 50) * (1 + depth * 2),
        1 + depth * 2.5,
        '#FFFFFF38',
        2,
      );
    }),
    defineGradient('sand', ['#EBD3A6', '#F7E7C4', '#F1D9AC']),
    `<path d="${shoreline}V${SIZE}H-40z" fill="url(#sand)"/>`,
    applyBlur(
      12,
      `<path d="${shoreline}" transform="translate(0 30)" fill="none" stroke="#D3B988" stroke-width="44"/>`,
    ),
    applyBlur(
      3,
      `<g fill="none" stroke="#FFFFFF"><path d="${shoreline}" stroke-width="20"/><path d="${shoreline}" transform="translate(30 -52)" stroke-width="7" opacity="0.6"/></g>`,
    ),
    drawPalmFrond(-40, 20, -14, 690, '#2E8560'),
    drawPalmFrond(-40, 40, 34, 560, '#2E8560'),
    drawPalmFrond(-50, 30, 8, 640, '#17603F'),
    drawPalmFrond(-60, 80, 56, 540, '#17603F'),
  ].join('');
}
