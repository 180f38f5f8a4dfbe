import type { StartListening } from '../../../app/redux';
import { addAlarmListeners } from './alarm';
import { addSenderListeners } from './sender';
import { addSynchronizationListeners } from './synchronization';

export function addEmergencyListeners(startListening: StartListening): void {
  addAlarmListeners(startListening);
  addSenderListeners(startListening);
  addSynchronizationListeners(startListening);
}
