/** Scenes are square, so that a centred crop suits both portrait and landscape video. */
export const SIZE = 1280;

export type Random = (minimum: number, maximum: number) => number;

/** A seeded generator, so that each run draws the same images. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (minimum, maximum) => {
    state = (state * 48_271) % 2_147_483_647;
    return minimum + ((maximum - minimum) * state) / 2_147_483_647;
  };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Runs from top to bottom with evenly spaced `colors`. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

export function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

/** Fills the full width from `top` to `bottom` with a gradient. */
export function drawBand(id: string, top: number, bottom: number, colors: string[]): string {
  return defineGradient(id, colors) + drawRectangle(0, top, SIZE, bottom - top, `url(#${id})`);
}

export function applyOpacity(opacity: number, content: string): string {
  return `<g opacity="${opacity}">${content}</g>`;
}

export function applyBlur(radius: number, content: string): string {
  return `<filter id="blur${radius}" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="${radius}"/></filter>
    <g filter="url(#blur${radius})">${content}</g>`;
}

/** Returns the heights of a jagged line, by midpoint displacement. */
function createProfile(
  random: Random,
  start: number,
  end: number,
  amplitude: number,
  depth: number,
): number[] {
  if (depth === 0) {
    return [start];
  }
  const middle = (start + end) / 2 + random(-amplitude, amplitude);
  return [
    ...createProfile(random, start, middle, amplitude * 0.52, depth - 1),
    ...createProfile(random, middle, end, amplitude * 0.52, depth - 1),
  ];
}

/** Draws mountains whose outline passes through the evenly spaced `heights`. */
export function drawMountains(
  random: Random,
  heights: number[],
  roughness: number,
  fill: string,
): string {
  const profile = heights.flatMap((height, index) => {
    const nextHeight = heights[index + 1];
    return nextHeight === undefined
      ? [height]
      : createProfile(random, height, nextHeight, roughness, 5);
  });
  const points = profile.map((y, index) => `${(index * SIZE) / (profile.length - 1)},${y}`);
  return `<polygon points="0,${SIZE} ${points.join(' ')} ${SIZE},${SIZE}" fill="${fill}"/>`;
}

export function drawPine(
  random: Random,
  x: number,
  bottom: number,
  height: number,
  fill: string,
): string {
  const tierCount = 11;
  const tiers = repeatShape(tierCount, index => {
    const top = bottom - height + (index * height * 0.76) / tierCount;
    const width = height * (0.035 + 0.016 * index) * random(0.85, 1.15);
    const drop = height * 0.17;
    return `<path d="M${x} ${top}q${width * 0.3} ${drop * 0.7} ${width} ${drop}q${-width} ${-drop * 0.15} ${-2 * width} 0q${width * 0.7} ${-drop * 0.3} ${width} ${-drop}" fill="${fill}"/>`;
  });
  return (
    tiers + drawRectangle(x - height * 0.012, bottom - height / 4, height * 0.024, height / 2, fill)
  );
}

export function drawStars(random: Random, count: number, bottom: number): string {
  return repeatShape(count, () =>
    applyOpacity(
      random(0.25, 0.95),
      drawCircle(random(0, SIZE), random(0, bottom), random(0.6, 1.9), '#FFFFFF'),
    ),
  );
}

export function drawCloudStreaks(
  random: Random,
  top: number,
  bottom: number,
  fill: string,
): string {
  const streaks = repeatShape(14, () =>
    drawRectangle(
      random(-150, SIZE),
      random(top, bottom),
      random(180, 420),
      random(8, 22),
      fill,
      11,
    ),
  );
  return applyBlur(11, streaks);
}
