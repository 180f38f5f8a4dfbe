import { useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { selectTurn } from '../talkSlice';
import { useTalkDisplay } from '../useTalkDisplay';
import { RemainingSeconds } from './RemainingSeconds';
import { TalkTouchArea } from './TalkTouchArea';

interface Props {
  roomId: string;
  /** Tells a screen reader which of several rooms the button is for. */
  roomName?: string;
  /** `wide` shows the label and the timer too. */
  shape?: 'round' | 'wide';
  isInList?: boolean;
}

export function CompactTalkButton({ roomId, roomName, shape = 'round', isInList }: Props) {
  const styles = useStyles();
  const display = useTalkDisplay(roomId);
  const turn = useAppSelector(state => selectTurn(state, roomId));
  const label = roomName ? `${display.label}, ${roomName}` : display.label;

  return (
    <TalkTouchArea
      roomId={roomId}
      display={{ ...display, label }}
      isInList={isInList}
      style={styles[shape]}
    >
      {shape === 'wide' && display.phase === 'onAir' && turn ? (
        <Text variant="heading" color={display.foreground} isTabular maxFontSizeMultiplier={1.2}>
          <RemainingSeconds endsAtMs={turn.endsAtMs} />
        </Text>
      ) : (
        <Icon icon={display.icon} color={display.foreground} />
      )}
      {shape === 'wide' && (
        <Text variant="bodyStrong" color={display.foreground} maxFontSizeMultiplier={1.4}>
          {display.label}
        </Text>
      )}
    </TalkTouchArea>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  round: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  wide: { flexDirection: 'row', gap: spacing.sm, minHeight: 52, paddingHorizontal: spacing.lg },
}));
