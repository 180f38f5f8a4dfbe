import MicOff from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';
import { selectIsSpeaking } from '../../call/callSelectors';

interface Props {
  speaker: CallParticipant;
  avatarSize: number;
  /** Puts the name beside the avatar instead of below it. */
  isInline: boolean;
  onPress?: () => void;
}

export function Speaker({ speaker, avatarSize, isInline, onPress }: Props) {
  const styles = useStyles();
  const isSelf = useRoom().membership.userId === speaker.id;
  const isSpeaking = useAppSelector(state => selectIsSpeaking(state, speaker.id));
  const name = isSelf ? 'You' : speaker.displayName;
  const speakingColor = isSelf ? 'transmit' : 'receive';
  const isMuted = !speaker.isMicrophoneOn && !isSpeaking;
  const label = [name, ROLE_LABELS[speaker.role], isSpeaking && 'speaking', isMuted && 'muted'];

  return (
    <Touchable
      role={onPress ? 'button' : 'img'}
      aria-label={label.filter(Boolean).join(', ')}
      isReadOnly={!onPress}
      onPress={onPress}
      style={isInline ? styles.inlineSpeaker : styles.speaker}
    >
      <View>
        <Avatar
          profile={speaker}
          size={avatarSize}
          ringColor={isSpeaking ? speakingColor : undefined}
        />
        {isMuted && (
          <View style={[styles.muteBadge, isInline && styles.smallMuteBadge]}>
            <Icon icon={MicOff} size={isInline ? 10 : 13} color="onSurfaceVariant" />
          </View>
        )}
      </View>
      <View style={!isInline && styles.centeredTexts}>
        <Text
          variant={isInline ? 'label' : 'bodyStrong'}
          align={isInline ? undefined : 'center'}
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        <Text
          variant={isInline ? 'micro' : 'caption'}
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.3}
        >
          {ROLE_LABELS[speaker.role]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  speaker: {
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  inlineSpeaker: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  centeredTexts: { maxWidth: '100%', alignItems: 'center' },
  muteBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surfaceVariant,
  },
  smallMuteBadge: { padding: 2 },
}));
