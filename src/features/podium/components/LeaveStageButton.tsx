import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/layout';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';

export function LeaveStageButton({ size, hasLabel }: { size: number; hasLabel: boolean }) {
  const sendRequest = useRealtimeRequest();
  const { id: roomId } = useRoom();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = {
    icon: LogOut,
    label: 'Leave stage',
    variant: 'secondary',
    onPress: () => setIsConfirming(true),
  } as const;

  return (
    <>
      {hasLabel ? (
        <Button {...buttonProps} maxFontSizeMultiplier={1.2} style={styles.button} />
      ) : (
        <IconButton {...buttonProps} size={size} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Leave the stage?"
        message="You’ll keep listening. Only a host can bring you back."
        confirmLabel="Join the audience"
        confirmVariant="primary"
        onConfirm={() => sendRequest({ type: 'stage.leave', roomId })}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
