import sharp from 'sharp';

/** The RIFF header and the header of the `VP8 ` chunk. */
const WEBP_HEADER_BYTES = 20;

interface SlideOptions {
  /** Rows of small text, which make the frame as large as that of a real screen. */
  rowCount?: number;
  quality?: number;
}

/** Returns a real VP8 key frame of 720 × 1280 pixels, with `title` on the CSS colour `background`. */
export async function encodeSlide(
  background: string,
  title: string,
  { rowCount = 0, quality = 60 }: SlideOptions = {},
): Promise<Buffer> {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `<text x="40" y="${200 + 27 * index}" font-size="22">Gate ${index} opens at ${index % 24}:00, with ${index * 7} stewards and two medics</text>`,
  );
  const svg = `<svg width="720" height="1280" font-family="sans-serif">
    <rect width="720" height="1280" fill="${background}"/>
    <text x="40" y="140" font-size="28">${title}</text>${rows.join('')}</svg>`;
  const image = await sharp(Buffer.from(svg)).removeAlpha().webp({ quality, effort: 0 }).toBuffer();
  const frameBytes = image.readUInt32LE(WEBP_HEADER_BYTES - 4);
  return image.subarray(WEBP_HEADER_BYTES, WEBP_HEADER_BYTES + frameBytes);
}
