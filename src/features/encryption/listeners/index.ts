import type { StartListening } from '../../../app/redux';
import { addDecryptionListener } from './decryption';
import { addIdentityListeners } from './identity';
import { addRoomKeyListeners } from './roomKeys';

export function addEncryptionListeners(startListening: StartListening): void {
  addDecryptionListener(startListening);
  addIdentityListeners(startListening);
  addRoomKeyListeners(startListening);
}
