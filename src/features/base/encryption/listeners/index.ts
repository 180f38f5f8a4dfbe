import type { StartListening } from '../../../../app/redux';
import type { EnvelopeSource } from '../encryptionSelectors';
import { addDecryptionListener } from './decryption';
import { addIdentityListeners } from './identity';
import { addRoomKeyListeners } from './roomKeys';

export function addEncryptionListeners(
  startListening: StartListening,
  envelopeSource: EnvelopeSource,
): void {
  addDecryptionListener(startListening, envelopeSource);
  addIdentityListeners(startListening);
  addRoomKeyListeners(startListening, envelopeSource);
}
