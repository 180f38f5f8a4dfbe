import { createSlideDeck } from '../../server/dev/samplePdf.js';
import { createPodiumRoom } from '../../server/test/createPodiumRoom.js';
import { expect, test as baseTest } from './fixtures.js';

export async function pickFile(phone, buttonName: string, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await fileChooser).setFiles(file);
}

export function pickPdf(phone, buffer: Buffer) {
  return pickFile(phone, 'Add a PDF', {
    name: 'Crowd plan.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export function getDocumentPage(phone, pageNumber: number) {
  return phone.getByRole('img', `Page ${pageNumber}`);
}

export async function presentPdf(phone, buffer = createSlideDeck()) {
  await pickPdf(phone, buffer);
  await phone.getButton('Present').click();
  await expect(phone.getButton('Close sheet')).toBeHidden();
  await expect(getDocumentPage(phone, 1)).toBeVisible();
}

/** Returns points, in fractions of the page, on a closed ellipse. */
export function createEllipse({ x, y }, radiusX: number, radiusY: number) {
  return Array.from({ length: 25 }, (_, index) => ({
    x: x + radiusX * Math.cos((index * Math.PI) / 12),
    y: y + radiusY * Math.sin((index * Math.PI) / 12),
  }));
}

/** Moves a finger through `points`, in fractions of the page, and leaves it on the last. */
export async function dragOnPage(phone, pageNumber: number, points) {
  await phone.getButton('Close sheet').waitFor({ state: 'hidden' });
  // This waits until the page has stopped moving.
  await getDocumentPage(phone, pageNumber).scrollIntoViewIfNeeded();
  const box = await getDocumentPage(phone, pageNumber).boundingBox();
  for (const [index, { x, y }] of points.entries()) {
    await phone.page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) {
      await phone.page.mouse.down();
    }
  }
}

export async function drawOnPage(phone, pageNumber: number, points) {
  await dragOnPage(phone, pageNumber, points);
  await phone.page.mouse.up();
}

/** Goes live through a host's socket, without the opening splash. */
export async function startPodium(socket, roomId: string) {
  await socket.request({ type: 'stage.start', roomId });
  await socket.request({ type: 'stage.skipSplash', roomId });
}

/** Creates a podium room that is not live. `enterRoom(user, options)` opens a phone on its Stage tab. */
export async function createPodium({ server, openPhone }) {
  const podium = await createPodiumRoom(server);

  async function enterRoom(user, options) {
    const phone = await openPhone(user, options);
    await phone.openRoom(podium.roomName);
    return phone;
  }

  return { ...podium, enterRoom };
}

export const test = baseTest.extend({
  async podium({ server, openPhone }, use) {
    await use(await createPodium({ server, openPhone }));
  },
});
