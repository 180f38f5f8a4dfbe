import {
  applyBlur,
  applyOpacity,
  createRandom,
  drawBand,
  drawCircle,
  drawCloudStreaks,
  drawRectangle,
  drawStars,
  type Random,
  repeatShape,
  SIZE,
} from './svg';

const WATERLINE = 900;

function drawBuilding(
  random: Random,
  x: number,
  height: number,
  fill: string,
  litRatio: number,
): string {
  const columnCount = Math.round(random(4, 7));
  const width = columnCount * 12 + 10;
  const top = WATERLINE - height;
  const windows = repeatShape(columnCount * Math.floor(height / 17 - 1), index => {
    const color = random(0, 1) < litRatio ? '#FFD68F' : '#FFFFFF10';
    return drawRectangle(
      x + 8 + (index % columnCount) * 12,
      top + 14 + Math.floor(index / columnCount) * 17,
      6,
      8,
      color,
    );
  });
  const roof = drawRectangle(x + width * 0.2, top - random(0, 22), width * 0.6, 24, fill);
  const antenna =
    random(0, 1) < 0.3 ? drawRectangle(x + width / 2 - 1.5, top - 64, 3, 64, fill) : '';
  return roof + antenna + drawRectangle(x, top, width, height, fill) + windows;
}

export function drawSkyline(): string {
  const random = createRandom(7717);
  const drawRow = (count: number, height: number, fill: string, litRatio: number) =>
    repeatShape(count, index =>
      drawBuilding(
        random,
        (index * SIZE) / count + random(-30, 10),
        height * random(0.45, 1),
        fill,
        litRatio,
      ),
    );
  const buildings =
    drawRow(20, 400, '#9A6A9E', 0) +
    drawRow(13, 470, '#4F4284', 0.14) +
    drawRow(16, 260, '#232352', 0.36);
  return [
    drawBand('sky', 0, WATERLINE, ['#171C55', '#403C8E', '#A5609F', '#F58F85', '#FFCB8E']),
    drawStars(random, 90, 280),
    applyBlur(36, drawCircle(900, 330, 70, '#FFE9D880')),
    drawCircle(900, 330, 32, '#FFF4E4'),
    drawCloudStreaks(random, 340, 600, '#FFB5A070'),
    drawBand('water', WATERLINE, SIZE, ['#D98A88', '#55458A', '#171A48']),
    applyBlur(
      5,
      applyOpacity(
        0.6,
        `<g transform="translate(0 ${WATERLINE * 1.7}) scale(1 -0.7)">${buildings}</g>`,
      ),
    ),
    buildings,
    drawRectangle(0, WATERLINE - 8, SIZE, 14, '#17173C'),
    repeatShape(320, () =>
      drawRectangle(
        random(-20, SIZE),
        WATERLINE + 10 + random(0, 1) ** 2 * 340,
        random(14, 70),
        2,
        '#FFCE9A38',
        1,
      ),
    ),
  ].join('');
}
