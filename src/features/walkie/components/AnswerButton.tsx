import type { Room } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { useTalkDisplay } from '../useTalkDisplay';
import { TalkTouchArea } from './TalkTouchArea';

/** Talks in `room` without changing the talk room. */
export function AnswerButton({ room }: { room: Room }) {
  const styles = useStyles();
  const display = useTalkDisplay(room.id);
  const isHandsFree = useAppSelector(state => state.preferences.isHandsFree);
  const readyLabel = isHandsFree ? 'Tap to answer' : 'Hold to answer';
  const actionLabel = display.phase === 'ready' ? readyLabel : display.label;
  const roomLabel = room.recordingStartedAt ? `REC · ${room.name}` : room.name;
  const textProps = { color: display.foreground, numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

  return (
    <TalkTouchArea
      roomId={room.id}
      display={{ ...display, label: `${actionLabel}, ${roomLabel}` }}
      style={styles.button}
    >
      <Text variant="micro" {...textProps}>
        {actionLabel}
      </Text>
      <Text variant="label" {...textProps}>
        {roomLabel}
      </Text>
    </TalkTouchArea>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: { width: 116, height: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
}));
