import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { StyleProp, ViewStyle } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';

/** Says why the server ended the previous session. */
export function SignOutBanner({ style }: { style: StyleProp<ViewStyle> }) {
  const reason = useAppSelector(state => state.session.signOutReason);
  if (!reason) {
    return null;
  }
  return reason === 'account_deleted' ? (
    <Banner icon={Check} message="Your account has been deleted." style={style} />
  ) : (
    <Banner
      tone="warning"
      icon={LogOut}
      message={getErrorMessage({ code: reason })}
      style={style}
    />
  );
}
