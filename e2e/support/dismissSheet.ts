/** Taps the backdrop above the open sheet, and waits until the sheet has left. */
export async function dismissSheet(phone) {
  const backdrop = phone.getButton('Close sheet');
  await backdrop.click({ position: { x: 10, y: 10 } });
  await backdrop.waitFor({ state: 'hidden' });
}
