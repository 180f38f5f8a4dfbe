/** Waits until the toast with `text` has appeared and left, since it covers the header. */
export async function waitForToastDismissal(phone, text: string) {
  await phone.getText(text).waitFor();
  await phone.getText(text).waitFor({ state: 'hidden' });
}
