/** Taps the backdrop above the open sheet, beside any top bar, and waits until the sheet has left. */
export async function dismissSheet(phone) {
  await phone.page.mouse.click(2, 10);
  await phone.getButton('Close sheet').waitFor({ state: 'hidden' });
}
