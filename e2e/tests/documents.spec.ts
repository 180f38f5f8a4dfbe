import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createPdf, createSlideDeck, drawText } from '../../server/dev/samplePdf.js';
import { expect } from '../support/fixtures.js';
import {
  createEllipse,
  dragOnPage,
  drawOnPage,
  getDocumentPage,
  pickFile,
  presentPdf,
  startBroadcast,
  test,
} from '../support/stage.js';

const RED_CHANNEL = 0;
const BLUE_CHANNEL = 2;

/** Returns the bounds, in fractions of the first page, of the pixels in which `channel` dominates. */
async function findColorBounds(phone, channel) {
  const screenshot = await getDocumentPage(phone, 1).screenshot();
  const { data, info } = await sharp(screenshot)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const xs = [];
  const ys = [];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[3 * index + channel] - data[3 * index + 1] > 70) {
      xs.push(((index % info.width) + 0.5) / info.width);
      ys.push((Math.floor(index / info.width) + 0.5) / info.height);
    }
  }
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

/** Returns how far the blue ink extends beyond the red word on each side. */
async function measureInkMargins(phone) {
  const word = await findColorBounds(phone, RED_CHANNEL);
  const ink = await findColorBounds(phone, BLUE_CHANNEL);
  return [
    word.left - ink.left,
    ink.right - word.right,
    word.top - ink.top,
    ink.bottom - word.bottom,
  ];
}

test.beforeEach(async ({ podium }) => startBroadcast(await podium.host.connect(), podium.roomId));

test('a late joiner sees the page, its ink and the open quiz, then follows the presenter', async ({
  podium,
}) => {
  const host = await podium.enterRoom(podium.host);
  await presentPdf(host);
  for (let pageNumber = 2; pageNumber <= 7; pageNumber++) {
    await host.getButton('Next page').click();
    await expect(getDocumentPage(host, pageNumber)).toBeVisible();
  }
  await host.getByRole('switch', 'Pen').click();
  await drawOnPage(host, 7, createEllipse({ x: 0.5, y: 0.5 }, 0.1, 0.1));
  await podium.host.post(`/rooms/${podium.roomId}/polls`, {
    question: 'Which exit?',
    options: ['Gate A', 'Gate C'],
    isQuiz: true,
    correctIndex: 1,
  });

  const listener = await podium.enterRoom(podium.listener);
  const strokes = listener.page.getByTestId('ink-stroke');
  await expect(getDocumentPage(listener, 7)).toBeVisible();
  await expect(strokes).toHaveCount(1);
  await expect(listener.getButton(/Which exit.*Answer/)).toBeVisible();

  await test.step('ink appears and is undone', async () => {
    await drawOnPage(host, 7, createEllipse({ x: 0.2, y: 0.6 }, 0.1, 0.1));
    await expect(strokes).toHaveCount(2);
    await host.getButton('Undo').click();
    await expect(strokes).toHaveCount(1);
    await host.getButton('Clear ink').click();
    await expect(strokes).toHaveCount(0);
  });

  await test.step('the pointer follows the finger and fades after it lifts', async () => {
    const pointer = listener.page.getByTestId('laser-pointer');
    const page = await getDocumentPage(listener, 7).boundingBox();
    await host.getByRole('switch', 'Laser pointer').click();
    await dragOnPage(host, 7, [
      { x: 0.2, y: 0.2 },
      { x: 0.5, y: 0.5 },
      { x: 0.75, y: 0.4 },
    ]);
    await expect(pointer).toHaveCSS('opacity', '1');
    await expect(async () => {
      const { x, y, width, height } = await pointer.boundingBox();
      expect((x + width / 2 - page.x) / page.width).toBeCloseTo(0.75);
      expect((y + height / 2 - page.y) / page.height).toBeCloseTo(0.4);
    }).toPass({ timeout: 15_000 });
    await host.page.mouse.up();
    await expect(pointer).toHaveCSS('opacity', '0');
  });

  await test.step('full screen follows a page turn, and closes with the document', async () => {
    await listener.getButton('Full screen').click();
    await host.getButton('Next page').click();
    await expect(getDocumentPage(listener, 8)).toBeVisible();
    await host.getButton('Document options').click();
    await host.getButton(/^Stop presenting/).click();
    await listener.getButton('Ask').click();
    await expect(listener.getField('Your question')).toBeVisible();
  });
});

test('ink around a word of a portrait page circles the same word on a wide screen', async ({
  podium,
}) => {
  const content =
    drawText('Meet at the', { x: 60, y: 600, size: 44 }) +
    drawText('north', { x: 380, y: 600, size: 44, font: 'Bold', color: '1 0 0' });
  const host = await podium.enterRoom(podium.host);
  const listener = await podium.enterRoom(podium.listener, {
    viewport: { width: 1280, height: 720 },
  });
  await presentPdf(host, createPdf([{ width: 595, height: 842, content }]));
  await listener.getButton('Full screen').click();
  const word = await findColorBounds(host, RED_CHANNEL);
  const center = { x: (word.left + word.right) / 2, y: (word.top + word.bottom) / 2 };

  await host.getByRole('switch', 'Pen').click();
  await host.getByRole('radio', 'Blue').click();
  await drawOnPage(host, 1, createEllipse(center, 0.15, 0.06));

  await expect(async () => {
    const hostMargins = await measureInkMargins(host);
    for (const [index, margin] of (await measureInkMargins(listener)).entries()) {
      expect(margin).toBeGreaterThan(0);
      expect(Math.abs(margin - hostMargins[index])).toBeLessThan(0.01);
    }
  }).toPass({ timeout: 15_000 });
});

test('a locked, corrupt or oversized PDF is explained and cannot be presented', async ({
  podium,
}) => {
  const passwordHash = `<${'ab'.repeat(32)}>`;
  const encryption = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${passwordHash} /U ${passwordHash} >>`;
  const cases = [
    [/^This PDF is locked/, createPdf([{ width: 100, height: 100, content: '' }], encryption)],
    [/^This file is damaged/, createSlideDeck().subarray(0, 60)],
    [/^This PDF is larger than 25 MB/, Buffer.alloc(25 * 1024 * 1024 + 1)],
  ];
  const host = await podium.enterRoom(podium.host);

  for (const [message, pdf] of cases) {
    // Playwright takes many seconds to pass a large buffer to the browser.
    const path = test.info().outputPath('Crowd plan.pdf');
    await writeFile(path, pdf);
    await pickFile(host, 'Add a PDF', path);
    await expect(host.getText(message)).toBeVisible();
    await expect(host.getButton('Present')).toBeHidden();
    await host.getButton('Close').click();
  }
});
