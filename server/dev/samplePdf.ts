interface PdfPage {
  width: number;
  height: number;
  /** PDF drawing operators. The origin is the bottom left corner. */
  content: string;
}

const SLIDES = [
  {
    title: 'Arrivals by hour',
    note: 'Open gates C and D before the peak',
    values: [25, 44, 68, 100, 74, 39],
  },
  {
    title: 'Queue at each gate',
    note: 'Move two stewards to the longest line',
    values: [82, 100, 46, 31, 58],
  },
  {
    title: 'First-aid visits',
    note: 'Most come in the afternoon heat',
    values: [12, 30, 72, 100, 61, 28, 17],
  },
  {
    title: 'Departures by hour',
    note: 'The last shuttle leaves at one',
    values: [10, 18, 35, 64, 100, 42],
  },
];

const DAYS = ['Friday', 'Saturday', 'Sunday'];

export const SLIDE_COUNT = DAYS.length * SLIDES.length;

/** `text` is ASCII without brackets. `color` is three fractions, for red, green and blue. */
export function drawText(
  text: string,
  { x = 40, y = 0, size = 16, font = 'Regular', color = '0.07 0.1 0.17' },
): string {
  return `BT ${color} rg /${font} ${size} Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

/** Writes an uncompressed PDF, for the development seed and for tests. */
export function createPdf(pages: PdfPage[], extraTrailerEntries = ''): Buffer {
  const describeFont = (name: string) => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} >>`;
  const resources = `<< /Font << /Regular ${describeFont('Helvetica')} /Bold ${describeFont('Helvetica-Bold')} >> >>`;
  const pageReferences = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences}] /Resources ${resources} >>`,
    ...pages.flatMap(({ width, height, content }, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${4 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${extraTrailerEntries} >>\n`;
  return Buffer.from(`${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`);
}

function drawBarChart(values: number[]): string {
  const columnWidth = 578 / values.length;
  return values
    .map((value, index) => {
      const color = value === 100 ? '0.27 0.31 0.81' : '0.81 0.83 0.97';
      return `${color} rg ${40 + index * columnWidth} 36 ${columnWidth - 18} ${value * 2.3} re f\n`;
    })
    .join('');
}

/** Slides with a bar chart each. */
export function createSlideDeck(): Buffer {
  return createPdf(
    DAYS.flatMap(day =>
      SLIDES.map(({ title, note, values }) => ({
        width: 640,
        height: 440,
        content:
          drawText(title, { y: 366, size: 34, font: 'Bold' }) +
          drawText(`${day}: ${note}`, { y: 328, size: 21, color: '0.33 0.38 0.48' }) +
          drawBarChart(values),
      })),
    ),
  );
}
