import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { requestPermission, synchronizePushToken } from '../registrationThunks';

/** Explains why notifications cannot arrive although they are switched on. */
export function NotificationStatusBanner() {
  const dispatch = useAppDispatch();
  const { isPermitted, hasRequestedPermission, hasRegistrationFailed } = useAppSelector(
    state => state.notifications,
  );

  if (isPermitted === false) {
    return hasRequestedPermission ? (
      <PermissionBanner
        icon={BellOff}
        message="Your phone is blocking notifications from Squelch."
      />
    ) : (
      <Banner
        icon={BellRing}
        message="Squelch needs your permission to notify you."
        action={{ label: 'Allow', onPress: () => void dispatch(requestPermission()) }}
      />
    );
  }
  return hasRegistrationFailed ? (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      message="Setup didn’t finish, so you’re only notified while Squelch is open."
      action={{ label: 'Try again', onPress: () => void dispatch(synchronizePushToken()) }}
    />
  ) : null;
}
