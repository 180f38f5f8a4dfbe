import MicOff from 'lucide-react-native/icons/mic-off';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { CallParticipant, Role } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles, useTheme } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { ROLE_LABELS } from '../../base/rooms/roomLabels';
import { selectIsSpeaking, selectParticipants } from '../../call/callSelectors';
import { PersonActions } from '../../direct/components/PersonActions';
import { useModeration } from '../../members/useModeration';

const ROLE_ORDER: Role[] = ['host', 'cohost', 'presenter'];

interface SpeakerProps {
  speaker: CallParticipant;
  avatarSize: number;
  onPress?: () => void;
}

function Speaker({ speaker, avatarSize, onPress }: SpeakerProps) {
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
      style={[styles.speaker, { width: avatarSize + 24 }]}
    >
      <View style={styles.avatar}>
        <Avatar
          profile={speaker}
          size={avatarSize}
          ringColor={isSpeaking ? speakingColor : undefined}
        />
        {isMuted && (
          <View style={styles.muteBadge}>
            <Icon icon={MicOff} size={13} color="onSurfaceVariant" />
          </View>
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {ROLE_LABELS[speaker.role]}
      </Text>
    </Touchable>
  );
}

function EmptySpeakerGrid({ avatarSize }: { avatarSize: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLoaded = useAppSelector(state => state.podium.isHostAbsent);
  return isLoaded ? (
    <View style={styles.placeholder}>
      <IconTile icon={MicOff} tone="neutral" shape="circle" size={avatarSize} />
      <Text color="onSurfaceVariant" align="center">
        Nobody is on stage right now.
      </Text>
    </View>
  ) : (
    <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder}>
      <View style={[styles.spinner, { width: avatarSize, height: avatarSize }]}>
        <ActivityIndicator color={colors.onSurface} />
      </View>
      <Text color="onSurfaceVariant" align="center">
        Joining the broadcast…
      </Text>
    </View>
  );
}

/** The people on stage, hosts first. */
export function SpeakerGrid({ isLarge }: { isLarge?: boolean }) {
  const styles = useStyles();
  const { membership, permissions } = useRoom();
  const { moderateMember } = useModeration();
  const [selectedSpeaker, setSelectedSpeaker] = useState<CallParticipant>();
  const speakers = [...useAppSelector(selectParticipants)].sort(
    (first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role),
  );
  const avatarSize = isLarge && speakers.length <= 4 ? 96 : 60;

  return (
    <>
      <View style={styles.grid}>
        {speakers.length === 0 && <EmptySpeakerGrid avatarSize={avatarSize} />}
        {speakers.map(speaker => (
          <Speaker
            key={speaker.id}
            speaker={speaker}
            avatarSize={avatarSize}
            onPress={
              speaker.id !== membership.userId ? () => setSelectedSpeaker(speaker) : undefined
            }
          />
        ))}
      </View>
      {selectedSpeaker && (
        <MenuSheet
          isOpen
          onClose={() => setSelectedSpeaker(undefined)}
          title={selectedSpeaker.displayName}
          renderHeader={selectAction => (
            <PersonActions user={selectedSpeaker} selectAction={selectAction} />
          )}
          items={[
            permissions.includes('moderate') &&
              selectedSpeaker.role === 'presenter' && {
                title: 'Return to audience',
                icon: Users,
                onPress: () => moderateMember('role', selectedSpeaker, 'listener'),
              },
          ]}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.xs,
    rowGap: spacing.lg,
  },
  speaker: { alignItems: 'center' },
  avatar: { marginTop: spacing.xs, marginBottom: spacing.sm },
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
  spinner: {
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  placeholder: { alignItems: 'center', gap: spacing.md },
}));
