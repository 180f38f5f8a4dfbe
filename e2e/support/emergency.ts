import { expect } from './fixtures.js';
import { pressTalkButton, releaseTalkButton } from './walkie.js';

export const EMERGENCY_LABEL = 'SOS, emergency';

/** Holds the control until the sender is on air. */
export async function sendEmergency(phone) {
  await pressTalkButton(phone, EMERGENCY_LABEL);
  await expect(phone.getButton('Tap to end')).toBeVisible();
  await releaseTalkButton(phone);
}
