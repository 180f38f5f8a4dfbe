import {
  applyBlur,
  createRandom,
  drawBand,
  drawCircle,
  drawRectangle,
  type Random,
  repeatShape,
  SIZE,
} from './svg';

const BOOK_COLORS = ['#39467F', '#C9714B', '#9DB4C9', '#5F8570', '#DDAE5B', '#2D3348'];

function drawShadow(x: number, y: number, width: number, height: number): string {
  return applyBlur(9, drawRectangle(x + 8, y + 12, width, height, '#4A2E1650'));
}

function drawShelf(x: number, y: number, width: number): string {
  return drawShadow(x, y, width, 18) + drawRectangle(x, y, width, 16, '#A8744A', 3);
}

function drawBooks(random: Random, x: number, bottom: number, colors: string[]): string {
  return colors
    .map((color, index) => {
      const left = x + index * 25;
      const top = bottom - random(88, 126);
      return (
        drawRectangle(left, top, 23, bottom - top, color, 2) +
        drawRectangle(left + 4, top + 16, 15, 4, '#FFFFFF88')
      );
    })
    .join('');
}

function drawPlant(
  random: Random,
  x: number,
  bottom: number,
  scale: number,
  potColor: string,
): string {
  const leaves = repeatShape(15, index => {
    const length = random(35, 105);
    const color = ['#2F6648', '#45845B', '#649E6C'][index % 3];
    return `<g transform="translate(0 -48) rotate(${((index * 7) % 15) * 8.5 - 60})">
      <path d="M0 0V${-length}" stroke="${color}" stroke-width="2"/>
      <path d="M0 ${-length + 4}c-20 -14 -16 -42 0 -58c16 16 20 44 0 58" fill="${color}"/>
      <path d="M0 ${-length}v-44" stroke="#FFFFFF40" stroke-width="0.8"/></g>`;
  });
  const pot = `<path d="M-32 -58H32L26 -8Q25 0 17 0H-17Q-25 0 -26 -8z" fill="${potColor}"/>`;
  return `<g transform="translate(${x} ${bottom}) scale(${scale})">${leaves}${pot}</g>`;
}

function drawPicture(x: number, y: number): string {
  return [
    drawShadow(x, y, 220, 280),
    drawRectangle(x, y, 220, 280, '#8A5D3B', 3),
    drawRectangle(x + 9, y + 9, 202, 262, '#FCF8F0'),
    drawRectangle(x + 32, y + 32, 156, 216, '#F1DCC0'),
    drawCircle(x + 130, y + 96, 32, '#D9774B'),
    `<path d="M${x + 32} ${y + 180}q45 -70 90 -15t66 -5v88h-156z" fill="#7C9C8A"/>`,
    `<path d="M${x + 32} ${y + 215}q50 10 85 -18t71 0v51h-156z" fill="#39467F"/>`,
  ].join('');
}

function drawPendantLamp(x: number, y: number): string {
  return [
    applyBlur(60, drawCircle(x, y + 70, 130, '#FFF3CFD0')),
    drawRectangle(x - 1.5, 0, 3, y, '#2D3348'),
    drawCircle(x, y, 22, '#FFFBEA'),
    `<path d="M${x - 78} ${y}a78 72 0 0 1 156 0z" fill="#2D3348"/>`,
  ].join('');
}

export function drawStudio(): string {
  const random = createRandom(2203);
  const sunlight = repeatShape(4, index =>
    drawRectangle(
      470 + (index % 2) * 165,
      250 + Math.floor(index / 2) * 215,
      148,
      198,
      '#FFF9E868',
    ),
  );
  return [
    drawBand('wall', 0, SIZE, ['#E3D2BD', '#EBDCC8', '#DCC7AE']),
    applyBlur(8, `<g transform="skewY(11)">${sunlight}</g>`),
    drawBand('panel', 900, SIZE, ['#6F8F80', '#516F63']),
    repeatShape(32, index => drawRectangle(index * 40 + 18, 900, 3, 380, '#00000018')),
    drawRectangle(0, 888, SIZE, 16, '#82A092'),
    drawPendantLamp(800, 190),
    drawPicture(220, 320),
    drawShelf(850, 510, 360),
    drawPlant(random, 925, 510, 0.85, '#FBF6EC'),
    drawBooks(random, 1035, 510, BOOK_COLORS),
    drawShelf(850, 730, 360),
    drawBooks(random, 875, 730, BOOK_COLORS.slice(1).reverse()),
    '<path d="M1062 730c-38 -30 -12 -66 4 -78v-32h22v32c16 12 42 48 4 78z" fill="#C9714B"/>',
    drawPlant(random, 1160, 730, 0.5, '#39467F'),
    drawShadow(-20, 1130, 440, 160),
    drawRectangle(0, 1140, 400, 140, '#94633E'),
    drawRectangle(-10, 1124, 424, 20, '#B07C50', 4),
    drawRectangle(150, 1200, 90, 8, '#E0BD7E', 4),
    drawPlant(random, 170, 1124, 2.1, '#F4EBDD'),
  ].join('');
}
