/** Taps the backdrop above the open sheet, and waits until the sheet has left. */
export async function dismissSheet(phone) {
  await phone.page.mouse.click(100, 10);
  await phone.getButton('Close sheet').waitFor({ state: 'hidden' });
}
