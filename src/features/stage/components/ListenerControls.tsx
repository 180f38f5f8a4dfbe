import Hand from 'lucide-react-native/icons/hand';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useRoom } from '../../rooms/RoomContext';
import { selectHandPosition } from '../stageSelectors';
import { useRequest } from '../useRequest';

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
  const navigation = useMainNavigation();
  const sendRequest = useRequest();
  const { id: roomId, state: roomState } = useRoom();
  const isHandRaised = useAppSelector(state => state.stage.isHandRaised);
  const position = useAppSelector(selectHandPosition);

  return (
    <>
      {isHandRaised && (
        <Text role="status" aria-live="polite" variant="label" color="primary" align="center">
          {describePosition(position)}
        </Text>
      )}
      <View style={styles.row}>
        {roomState === 'live' && (
          <Button
            label={isHandRaised ? 'Lower hand' : 'Raise hand'}
            icon={Hand}
            variant={isHandRaised ? 'tonal' : 'primary'}
            style={styles.button}
            onPress={() =>
              sendRequest({ type: isHandRaised ? 'hand.lower' : 'hand.raise', roomId })
            }
          />
        )}
        <Button
          label="Ask"
          icon={MessageCircleQuestion}
          variant="secondary"
          style={styles.button}
          onPress={() =>
            navigation.navigate('Room', {
              roomId,
              screen: 'Engage',
              params: { section: 'questions' },
            })
          }
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.md },
}));
