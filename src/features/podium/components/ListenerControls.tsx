import Hand from 'lucide-react-native/icons/hand';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import Power from 'lucide-react-native/icons/power';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { listeningStopped } from '../../base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { CALL_BUTTON_SIZE } from '../../call/components/CallToggle';
import { AskQuestionSheet } from '../../engage/questions/components/AskQuestionSheet';
import { selectHandPosition } from '../podiumSlice';

function describePosition(position: number): string {
  if (position === 0) {
    return 'Your hand is raised';
  }
  return position === 1
    ? 'You’re first in line'
    : `${formatCount(position - 1, 'person', 'people')} ahead of you`;
}

export function ListenerControls() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sendRequest = useRealtimeRequest();
  const { id: roomId, state: roomState } = useRoom();
  const isHandRaised = useAppSelector(state => state.podium.isHandRaised);
  const position = useAppSelector(selectHandPosition);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      {isHandRaised && (
        <Text
          role="status"
          aria-live="polite"
          variant="label"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {describePosition(position)}
        </Text>
      )}
      <View style={styles.row}>
        {roomState === 'live' && (
          <Button
            label={isHandRaised ? 'Lower hand' : 'Raise hand'}
            icon={Hand}
            variant={isHandRaised ? 'tonal' : 'primary'}
            maxFontSizeMultiplier={1.3}
            style={styles.button}
            onPress={() =>
              sendRequest({ type: isHandRaised ? 'hand.lower' : 'hand.raise', roomId })
            }
          />
        )}
        <View style={styles.secondaryControls}>
          <Button
            label="Ask"
            icon={MessageCircleQuestion}
            variant="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.button}
            onPress={() => setIsAsking(true)}
          />
          <IconButton
            icon={Power}
            label="Stop listening"
            variant="secondary"
            size={CALL_BUTTON_SIZE}
            onPress={() => dispatch(listeningStopped())}
          />
        </View>
      </View>
      <AskQuestionSheet isOpen={isAsking} onClose={() => setIsAsking(false)} />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryControls: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
