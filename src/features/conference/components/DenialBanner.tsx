import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { getErrorMessage } from '../../../api/errorMessages';
import type { RequestErrorCode } from '../../../api/errors';
import { Banner } from '../../../components/Banner';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import type { UpgradeReason } from '../../billing/lib/upgradeReasons';

const UPGRADE_REASONS: Partial<Record<RequestErrorCode, UpgradeReason>> = {
  call_full: 'participants',
  plan_required: 'conference',
};

/** Explains a denied join, and offers the plans to an owner whose plan is the cause. */
export function DenialBanner({ code }: { code: RequestErrorCode }) {
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const isOwner = useRoom().ownerId === user.id;
  const canUpgrade = isOwner && user.tier !== 'premium';
  const reason = canUpgrade ? UPGRADE_REASONS[code] : undefined;
  const planMessage = isOwner
    ? 'Calls need Pro or Premium. You can also make this a free walkie room in Edit room.'
    : 'Calls need the room’s host to have Pro or Premium. A host can make this a free walkie room.';

  return (
    <Banner
      icon={CircleAlert}
      tone="warning"
      message={code === 'plan_required' ? planMessage : getErrorMessage({ code })}
      action={
        reason && { label: 'See plans', onPress: () => navigation.navigate('Plans', { reason }) }
      }
    />
  );
}
