import { getErrorCode } from '../../api/errors';
import { useMainNavigation } from '../../navigation/types';
import { useRoom } from '../base/rooms/RoomContext';
import { useToast } from '../base/toast/useToast';
import type { UpgradeReason } from './lib/upgradeReasons';

/** Only the owner's plan counts, so `plan_required` opens Plans for them and shows others `message`. */
export function usePlanErrorHandler(reason: UpgradeReason, message: string) {
  const { membership, ownerId } = useRoom();
  const navigation = useMainNavigation();
  const { showError, showMessage } = useToast();

  return function handlePlanError(error: unknown): void {
    if (getErrorCode(error) !== 'plan_required') {
      showError(error);
    } else if (ownerId === membership.userId) {
      navigation.navigate('Plans', { reason });
    } else {
      showMessage(message);
    }
  };
}
