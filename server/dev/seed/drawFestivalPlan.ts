import sharp from 'sharp';

/** In the units of the drawing. */
export const PLAN_WIDTH = 1000;
export const PLAN_HEIGHT = 1200;

const BOUNDARY =
  'M150 40H700Q790 40 850 110L930 210Q965 255 965 320V900Q965 980 910 1040L850 1105Q800 1160 720 1160H230Q150 1160 100 1095L60 1040Q35 1000 35 940V160Q35 40 150 40Z';
const PATHS =
  'M500 1160V560M500 560C330 560 170 600 35 600M500 560C660 560 760 520 790 420S880 330 965 330M500 880C400 880 380 830 380 760S370 620 330 570M500 850C640 850 800 860 965 820';
const TENT_COLORS = ['#F2B63D', '#4FA3D9', '#E8678A', '#FFFFFF', '#8C6FDB'];
const TREES = [
  [80, 150],
  [85, 230],
  [72, 310],
  [88, 400],
  [78, 500],
  [135, 530],
  [700, 85],
  [765, 120],
  [915, 420],
  [922, 500],
  [865, 520],
  [918, 740],
  [78, 680],
  [76, 880],
  [430, 640],
  [445, 715],
  [440, 790],
  [425, 1110],
  [360, 1118],
  [440, 950],
  [560, 620],
  [885, 250],
] as const;

function drawLabel(x: number, y: number, text: string, color: string): string {
  return `<text x="${x}" y="${y}" fill="${color}" font-family="sans-serif" font-size="31" font-weight="bold" text-anchor="middle">${text}</text>`;
}

function drawRow(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawItem(index)).join('');
}

function drawTree([x, y]: readonly [number, number]): string {
  return `<circle cx="${x + 4}" cy="${y + 5}" r="25" fill="#2F6B3F" opacity=".2"/>
    <circle cx="${x}" cy="${y}" r="25" fill="#6DB872"/>
    <circle cx="${x - 6}" cy="${y - 6}" r="13" fill="#8BCC88"/>`;
}

function drawMainStage(): string {
  return `<path d="M230 130H590L670 400Q410 600 150 400Z" fill="#DCD7FA" stroke="#DCD7FA" stroke-width="40" stroke-linejoin="round"/>
    ${drawRow(3, index => `<path d="M${270 - 40 * index} ${250 + 65 * index}Q410 ${340 + 100 * index} ${550 + 40 * index} ${250 + 65 * index}" fill="none" stroke="#B7AEF0" stroke-width="11" stroke-linecap="round" stroke-dasharray="0 22"/>`)}
    <path d="M275 85H545V180Q410 250 275 180Z" fill="#3D3A9E" stroke="#3D3A9E" stroke-width="16" stroke-linejoin="round"/>
    ${drawRow(2, index => `<rect x="${222 + 342 * index}" y="130" width="34" height="62" rx="8" fill="#6F69D6"/>`)}
    ${drawLabel(410, 160, 'MAIN STAGE', '#FFFFFF')}`;
}

function drawBigTop(): string {
  return `<circle cx="735" cy="692" r="122" fill="#2F6B3F" opacity=".18"/>
    <circle cx="730" cy="685" r="120" fill="#FFFFFF"/>
    <circle cx="730" cy="685" r="60" fill="none" stroke="#E8678A" stroke-width="120" stroke-dasharray="${(120 * Math.PI) / 16}"/>
    <rect x="645" y="660" width="170" height="50" rx="25" fill="#A82E55"/>
    ${drawLabel(730, 696, 'BIG TOP', '#FFFFFF')}`;
}

function drawFoodCourt(): string {
  const drawStall = (index: number) =>
    `<g transform="translate(${142 + 50 * (index % 4)} ${index < 4 ? 668 : 790})">
      <rect width="40" height="46" rx="6" fill="${TENT_COLORS[index % 3]}"/>
      <path d="M12 0V46M28 0V46" stroke="#FFFFFF" stroke-width="7" opacity=".75"/>
    </g>`;
  return `<rect x="120" y="645" width="234" height="214" rx="30" fill="#FBEBC0"/>
    ${drawRow(8, drawStall)}${drawLabel(237, 764, 'FOOD', '#7A5410')}`;
}

function drawCampsite(): string {
  const drawTent = (index: number) =>
    `<g transform="translate(${590 + 58 * (index % 5) + (index < 5 ? 0 : 20)} ${index < 5 ? 985 : 1040})">
      <path d="M0 0L23 36H-23Z" fill="${TENT_COLORS[(index * 2) % 5]}"/>
      <path d="M0 16L7 36H-7Z" fill="#1F4D33" opacity=".5"/>
    </g>`;
  return `<path d="M570 915H900V950L790 1100H570Z" fill="#A9D9A0" stroke="#A9D9A0" stroke-width="44" stroke-linejoin="round"/>
    ${drawRow(9, drawTent)}${drawLabel(715, 955, 'CAMPING', '#1F5B33')}`;
}

function drawLake(): string {
  return `<path d="M130 950C170 890 260 900 320 930S420 1010 360 1060S130 1110 115 1010Q112 975 130 950Z" fill="#93CDF0" stroke="#F5EDD2" stroke-width="16"/>
    ${drawLabel(248, 1012, 'LAKE', '#1D5A87')}`;
}

/** Returns a PNG that is transparent outside the fence. */
export function drawFestivalPlan(): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * PLAN_WIDTH}" height="${2 * PLAN_HEIGHT}" viewBox="0 0 ${PLAN_WIDTH} ${PLAN_HEIGHT}">
    <path d="${BOUNDARY}" fill="#CBE8BC" stroke="#FFFFFF" stroke-width="26"/>
    <path d="${BOUNDARY}" fill="none" stroke="#4C8A57" stroke-width="6" stroke-dasharray="18 10"/>
    <path d="${PATHS}" fill="none" stroke="#D9CBA3" stroke-width="40"/>
    <path d="${PATHS}" fill="none" stroke="#FCF7E8" stroke-width="32"/>
    ${drawMainStage()}${drawBigTop()}${drawFoodCourt()}${drawCampsite()}${drawLake()}
    ${TREES.map(drawTree).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
