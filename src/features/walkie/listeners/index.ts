import type { StartListening } from '../../../app/redux';
import { addAirtimeListeners } from './airtime';
import { addAnswerListeners } from './answer';
import { addAudioFocusListeners } from './audioFocus';
import { addCapturedTurnListeners } from './capturedTurn';
import { addCooldownListener } from './cooldown';
import { addCueListeners } from './cues';
import { addDeliveryListeners } from './delivery';
import { addFloorListeners } from './floor';
import { addLinkListeners } from './link';
import { addNewRoomListeners } from './newRooms';
import { addPlaybackOrderListeners } from './playbackOrder';
import { addReceiptListeners } from './receipts';
import { addRestartBlockListeners } from './restartBlock';
import { addResumeListeners } from './resume';
import { addSuspensionListeners } from './suspension';
import { addSystemControlListeners } from './systemControls';
import { addTransmissionListeners } from './turn';

export function addWalkieListeners(startListening: StartListening): void {
  addAirtimeListeners(startListening);
  addAnswerListeners(startListening);
  addAudioFocusListeners(startListening);
  addCapturedTurnListeners(startListening);
  addCooldownListener(startListening);
  addCueListeners(startListening);
  addDeliveryListeners(startListening);
  addFloorListeners(startListening);
  addLinkListeners(startListening);
  addNewRoomListeners(startListening);
  addPlaybackOrderListeners(startListening);
  addReceiptListeners(startListening);
  addRestartBlockListeners(startListening);
  addResumeListeners(startListening);
  addSuspensionListeners(startListening);
  addSystemControlListeners(startListening);
  addTransmissionListeners(startListening);
}
