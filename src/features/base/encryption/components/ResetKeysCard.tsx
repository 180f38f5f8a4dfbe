import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { selectIsOffline } from '../../connection/connectionSlice';
import { useToast } from '../../toast/useToast';
import { resetIdentity } from '../identityThunks';

export function ResetKeysCard() {
  const dispatch = useAppDispatch();
  const { showError, showMessage } = useToast();
  // Others would keep encrypting for the earlier key until the new one is published.
  const isOffline = useAppSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);

  function resetKeys() {
    dispatch(resetIdentity()).then(() => showMessage('You have new keys'), showError);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={RotateCcwKey}
          title="Reset my keys"
          subtitle={isOffline ? 'Needs a connection' : 'If someone may have copied them'}
          isDestructive
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Reset your keys?"
        message="Your old keys won’t unlock new messages. You’ll lose the earlier messages in all your encrypted rooms, and everyone there will see that your safety number changed. This can’t be undone."
        confirmLabel="Reset keys"
        onConfirm={resetKeys}
      />
    </>
  );
}
