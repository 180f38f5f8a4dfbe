import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import {
  type AssignableRole,
  type ModerationAction,
  type Profile,
  useAdmitAllMutation,
  useModerateMemberMutation,
} from '../../api/generated';
import { useMainNavigation } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { useRoom } from '../base/rooms/RoomContext';
import { useCurrentUser } from '../base/session/useCurrentUser';
import { useToast } from '../base/toast/useToast';
import type { UpgradeReason } from '../billing/lib/upgradeReasons';
import { describeLogEntry } from './lib/describeLogEntry';

/** Sends moderation requests for the current room and shows each outcome in a toast. */
export function useModeration() {
  const { id: roomId, limits, mode, ownerId } = useRoom();
  const user = useCurrentUser();
  const navigation = useMainNavigation();
  const { showError, showMessage } = useToast();
  const [sendModeration, { isLoading }] = useModerateMemberMutation();
  const [sendAdmitAll] = useAdmitAllMutation();
  const joinLimit = mode === 'podium' ? 'listeners' : 'members';

  function offerUpgrade(reason: UpgradeReason) {
    if (user.id === ownerId && user.tier !== 'premium') {
      navigation.navigate('Plans', { reason });
    }
  }

  function moderateMember(action: ModerationAction, target: Profile, role?: AssignableRole) {
    sendModeration({ roomId, moderationRequest: { action, targetId: target.id, role } })
      .unwrap()
      .then(membership =>
        showMessage(
          describeLogEntry({ action, actor: user, target, role: membership.role }, user.id),
        ),
      )
      .catch((error: unknown) => {
        showError(error);
        if (getErrorCode(error) === 'room_full') {
          offerUpgrade(action === 'role' ? 'members' : joinLimit);
        } else if (getErrorCode(error) === 'broadcast_lapsed') {
          offerUpgrade('podium');
        }
      });
  }

  function admitAll() {
    sendAdmitAll({ roomId })
      .unwrap()
      .then(({ admittedCount, waitingCount }) => {
        if (waitingCount === 0) {
          showMessage(`You admitted ${formatCount(admittedCount, 'person', 'people')}`);
        } else if (mode === 'podium' && limits.maxListeners === 0) {
          showMessage(getErrorMessage({ code: 'broadcast_lapsed' }));
          offerUpgrade('podium');
        } else {
          showMessage(`The room is full, with ${waitingCount} still waiting.`);
          offerUpgrade(joinLimit);
        }
      }, showError);
  }

  return { moderateMember, admitAll, isLoading };
}
