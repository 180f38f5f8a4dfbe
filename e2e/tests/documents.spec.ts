import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { createPdf, createSlideDeck, drawText } from '../../server/dev/samplePdf.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import {
  createEllipse,
  createPodium,
  dragOnPage,
  drawOnPage,
  getDocumentPage,
  pickFile,
  presentPdf,
  startPodium,
  test,
} from '../support/podium.js';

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

test.describe('a listener who joins during a presentation', () => {
  let host, listener, strokes;

  setUpSuite(async suite => {
    const podium = await createPodium(suite);
    await startPodium(await podium.host.connect(), podium.roomId);
    host = await podium.enterRoom(podium.host);
    await presentPdf(host);
    await host.getButton(/Go to page$/).click();
    await host.getByRole('radio', 'Page 7').click();
    await host.getByRole('switch', 'Pen').click();
    await drawOnPage(host, 7, createEllipse({ x: 0.5, y: 0.5 }, 0.1, 0.1));
    await podium.host.post(`/rooms/${podium.roomId}/polls`, {
      question: 'Which exit?',
      options: ['Gate A', 'Gate C'],
      isQuiz: true,
      correctIndex: 1,
    });
    listener = await podium.enterRoom(podium.listener);
    strokes = listener.page.getByTestId('ink-stroke');
  });

  test('sees the current page', async () => {
    await expect(getDocumentPage(listener, 7)).toBeVisible();
  });

  test('sees the earlier ink', async () => {
    await expect(strokes).toHaveCount(1);
  });

  test('sees the open quiz', async () => {
    await expect(listener.getButton(/Which exit.*Answer/)).toBeVisible();
  });

  test('sees a new stroke until the presenter undoes it', async () => {
    await drawOnPage(host, 7, createEllipse({ x: 0.2, y: 0.6 }, 0.1, 0.1));
    await expect(strokes).toHaveCount(2);

    await host.getButton('Undo').click();

    await expect(strokes).toHaveCount(1);
  });

  test('sees no ink after the presenter clears it', async () => {
    await expect(strokes).toHaveCount(1);

    await host.getButton('Clear drawings').click();
    await host.getButton('Clear page').click();

    await expect(strokes).toHaveCount(0);
  });

  test.describe('with the laser pointer on', () => {
    const path = [
      { x: 0.2, y: 0.2 },
      { x: 0.5, y: 0.5 },
      { x: 0.75, y: 0.4 },
    ];
    const getPointer = () => listener.page.getByTestId('laser-pointer');

    test.beforeAll(() => host.getByRole('switch', 'Laser pointer').click());

    test.beforeEach(async () => {
      await getDocumentPage(listener, 7).waitFor();
      await dragOnPage(host, 7, path);
      await expect(getPointer()).toHaveCSS('opacity', '1');
    });

    test("sees the pointer at the presenter's finger", async () => {
      const page = await getDocumentPage(listener, 7).boundingBox();

      await expect(async () => {
        const { x, y, width, height } = await getPointer().boundingBox();
        expect((x + width / 2 - page.x) / page.width).toBeCloseTo(0.75);
        expect((y + height / 2 - page.y) / page.height).toBeCloseTo(0.4);
      }).toPass({ timeout: 15_000 });
      await host.page.mouse.up();
    });

    test('sees the pointer fade after the finger lifts', async () => {
      await host.page.mouse.up();

      await expect(getPointer()).toHaveCSS('opacity', '0');
    });
  });

  test.describe('in full screen', () => {
    test.beforeAll(() => listener.getButton('Full screen').click());

    test('follows a page turn', async () => {
      await host.getButton('Next page').click();

      await expect(getDocumentPage(listener, 8)).toBeVisible();
    });

    test('returns to the room when the document closes', async () => {
      await host.getButton('PDF options').click();
      await host.getButton(/^Stop presenting/).click();
      await host.getButton('Remove the PDF').click();

      await listener.getButton('Ask').click();
      await expect(listener.getField('Your question')).toBeVisible();
    });
  });
});

test('ink around a word of a portrait page circles the same word on a wide screen', async ({
  podium,
}) => {
  const content =
    drawText('Meet at the', { x: 60, y: 600, size: 44 }) +
    drawText('north', { x: 380, y: 600, size: 44, font: 'Bold', color: '1 0 0' });
  await startPodium(await podium.host.connect(), podium.roomId);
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

test.describe('a PDF is explained and cannot be presented', () => {
  const passwordHash = `<${'ab'.repeat(32)}>`;
  const encryption = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${passwordHash} /U ${passwordHash} >>`;
  let host;

  setUpSuite(async suite => {
    const podium = await createPodium(suite);
    await startPodium(await podium.host.connect(), podium.roomId);
    host = await podium.enterRoom(podium.host);
  });

  test.afterEach(() => host.getButton('Cancel').click());

  for (const [defect, message, pdf] of [
    [
      'locked',
      /^This PDF is locked/,
      createPdf([{ width: 100, height: 100, content: '' }], encryption),
    ],
    ['corrupt', /^This file is damaged/, createSlideDeck().subarray(0, 60)],
    ['oversized', /^This PDF is larger than 25 MB/, Buffer.alloc(25 * 1024 * 1024 + 1)],
  ]) {
    test(`if it is ${defect}`, async () => {
      // Playwright takes many seconds to pass a large buffer to the browser.
      const path = test.info().outputPath('Crowd plan.pdf');
      await writeFile(path, pdf);

      await pickFile(host, 'Add a PDF', path);

      await expect(host.getText(message)).toBeVisible();
      await expect(host.getButton('Present')).toBeHidden();
    });
  }
});
