import Mic from 'lucide-react-native/icons/mic';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Room } from '../../../api/generated';
import { type RootState, useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme/layout';
import { useRoom } from '../../base/rooms/RoomContext';
import { selectOtherMemberTurn, selectTalkAvailability } from '../talkSelectors';
import { startPriorityTurn } from '../talkThunks';

function selectCanTakeOver(state: RootState, { id: roomId, permissions }: Room): boolean {
  const turn = selectOtherMemberTurn(state, roomId);
  return (
    permissions.includes('takeOver') &&
    turn !== undefined &&
    turn.turnId !== state.talk.emergencyTurnIdByRoom[roomId] &&
    state.talk.cooldownRoomId !== roomId &&
    selectTalkAvailability(state, roomId) === 'busy'
  );
}

interface Props {
  /** The result of `useChannelAction`. */
  action: { label: string; onPress: () => unknown };
  isCompact?: boolean;
}

export function ChannelActions({ action, isCompact }: Props) {
  const room = useRoom();
  const dispatch = useAppDispatch();
  const canTakeOver = useAppSelector(state => selectCanTakeOver(state, room));
  const buttonProps = {
    size: 'compact',
    variant: isCompact ? 'tonal' : 'text',
    maxFontSizeMultiplier: 1.2,
    style: [styles.button, isCompact && styles.wideButton],
  } satisfies Partial<ComponentProps<typeof Button>>;

  return (
    <View style={styles.row}>
      <Button {...action} {...buttonProps} />
      {canTakeOver && (
        <Button
          {...buttonProps}
          label="Take over"
          accessibilityHint="Ends their turn and puts you on air, hands-free"
          icon={Mic}
          onPress={() => dispatch(startPriorityTurn(room.id, 'takeover'))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  button: { flexShrink: 1 },
  wideButton: { flexGrow: 1 },
});
