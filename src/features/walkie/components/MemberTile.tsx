import MicOff from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';

import type { Member } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { makeStyles } from '../../../theme/theme';

interface Props {
  member: Member;
  name: string;
  avatarSize: number;
  isListening: boolean;
  /** Set while the member talks. */
  talkingColor?: ColorName;
  onPress?: () => void;
}

export function MemberTile({
  member,
  name,
  avatarSize,
  isListening,
  talkingColor,
  onPress,
}: Props) {
  const styles = useStyles();
  const presence = isListening ? 'listening' : 'away';
  const label = `${name}, ${talkingColor ? 'talking' : presence}${member.mutedByHost ? ', muted' : ''}`;

  const content = (
    <>
      <View>
        <View style={!isListening && styles.awayAvatar}>
          <Avatar profile={member.user} size={avatarSize} ringColor={talkingColor} />
        </View>
        {member.mutedByHost && (
          <View style={styles.mutedMark}>
            <IconTile icon={MicOff} tone="warning" size={22} shape="circle" />
          </View>
        )}
        {!talkingColor && !member.mutedByHost && (
          <View style={styles.presenceMark}>
            <View style={[styles.dot, isListening ? styles.listeningDot : styles.awayDot]} />
          </View>
        )}
      </View>
      <Text
        variant="micro"
        color={talkingColor ?? 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="listitem" aria-label={label} style={styles.tile}>
      {content}
    </View>
  );
}

export function MemberTileSkeleton({ avatarSize }: Pick<Props, 'avatarSize'>) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Skeleton width={avatarSize} height={avatarSize} borderRadius={avatarSize} />
      <Skeleton width={32} height={14} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, isDark, radius }) => ({
  tile: { width: 61, alignItems: 'center', gap: 7, paddingTop: 6, paddingHorizontal: 2 },
  awayAvatar: { opacity: isDark ? 0.65 : 0.45 },
  mutedMark: { position: 'absolute', right: -5, bottom: -4 },
  presenceMark: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  listeningDot: { backgroundColor: colors.receive },
  awayDot: { borderWidth: 2, borderColor: colors.onSurfaceVariant },
}));
