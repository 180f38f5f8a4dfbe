/** Opens the row of the Settings tab whose text starts with `title`. */
export async function openSetting(phone, title: string) {
  await phone.openTab('Settings');
  await phone.getButton(new RegExp(`^${title}`)).click();
}

export function setBillingOutcome(phone, outcome: 'grant' | 'fail' | 'cancel' | 'hang') {
  return phone.page.evaluate(value => (globalThis.fakeBilling.outcome = value), outcome);
}
