import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { signOut } from '../../../features/base/session/sessionThunks';
import { useCurrentUser } from '../../../features/base/session/useCurrentUser';
import { selectUnsentMessageCount } from '../../../features/chat/outboxSlice';
import { useMainNavigation } from '../../../navigation/types';
import { useTheme } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';

export function AccountActions() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { email } = useCurrentUser();
  const unsentCount = useAppSelector(selectUnsentMessageCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    setIsSigningOut(true);
    await dispatch(signOut());
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} tone="neutral" />}
          trailing={isSigningOut && <ActivityIndicator color={colors.primary} />}
          disabled={isSigningOut}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          title="Delete account"
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message={`You won’t hear your rooms on this phone until you sign in as ${email} again.`}
        confirmLabel="Sign out of this phone"
        onConfirm={confirmSignOut}
      >
        {unsentCount > 0 && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={`${formatCount(unsentCount, 'unsent message')} will be deleted.`}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
