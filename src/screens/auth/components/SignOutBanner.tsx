import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import type { StyleProp, ViewStyle } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import type { SignOutReason } from '../../../features/base/session/sessionSlice';
import { selectUnsentMessageCount } from '../../../features/chat/outboxSlice';
import { formatCount } from '../../../utils/format';
import { SuspensionBanner } from './SuspensionBanner';

function describeSignOut(reason: SignOutReason, unsentCount: number): string {
  const explanation = getErrorMessage({ code: reason });
  return unsentCount === 0
    ? explanation
    : `${explanation} ${formatCount(unsentCount, 'unsent message')} will be sent if you sign in with the same email.`;
}

/** Says why the server ended the previous session. */
export function SignOutBanner({ style }: { style: StyleProp<ViewStyle> }) {
  const reason = useAppSelector(state => state.session.signOutReason);
  const unsentCount = useAppSelector(selectUnsentMessageCount);
  if (!reason) {
    return null;
  }
  if (reason === 'account_suspended') {
    return <SuspensionBanner style={style} />;
  }
  return reason === 'account_deleted' ? (
    <Banner icon={Check} message="Your account has been deleted." style={style} />
  ) : (
    <Banner
      tone="warning"
      icon={LogOut}
      message={describeSignOut(reason, unsentCount)}
      style={style}
    />
  );
}
