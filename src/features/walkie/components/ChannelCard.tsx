import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type RootState, useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatAge, formatCount } from '../../../utils/format';
import { selectClockOffsetMs } from '../../base/connection/connectionSlice';
import { useServerTime } from '../../base/connection/useServerTime';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { selectAudibleRoom, selectListenerIds } from '../../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { AIRTIME_WARNINGS_SEC, describeRemainingAirtime } from '../lib/airtime';
import { selectChannelNotice } from '../lib/channelNotices';
import { describeDelivery, LOSS_MESSAGES } from '../lib/deliveryLabels';
import { selectIsSignalWeak } from '../linkSlice';
import { selectPlayback } from '../playbackSlice';
import { selectOwnTurn } from '../receiptsSlice';
import { selectRemainingAirtimeSec, selectTalkAvailability } from '../talkSelectors';
import { type CurrentSpeaker, useCurrentSpeaker } from '../useCurrentSpeaker';
import { DeliveryButton } from './DeliveryButton';
import { RemainingSeconds } from './RemainingSeconds';

function selectOtherListenerCount(state: RootState, roomId: string): number {
  return selectListenerIds(state, roomId).filter(id => id !== state.account.user?.id).length;
}

function Warning({ message }: { message: string }) {
  return (
    <Text variant="label" color="warning" maxFontSizeMultiplier={1.4}>
      {message}
    </Text>
  );
}

function FreeChannelDetail({ roomId, message }: { roomId: string; message: string }): ReactNode {
  const user = useCurrentUser();
  const lastTurn = useAppSelector(state => state.talk.lastTurnByRoom[roomId]);
  const ownTurn = useAppSelector(state => selectOwnTurn(state, roomId));
  const isSignalWeak = useAppSelector(selectIsSignalWeak);
  const remainingAirtimeSec = useAppSelector(selectRemainingAirtimeSec);
  const isOnlyParticipant = useAppSelector(state => selectOtherListenerCount(state, roomId) === 0);
  const peer = useAppSelector(state => selectRoom(state, roomId)?.peer);
  const nowMs = useServerTime(20_000) - useAppSelector(selectClockOffsetMs);
  const lastOwnTurn = ownTurn?.isLastInRoom ? ownTurn : undefined;

  if (lastOwnTurn?.loss) {
    return <Warning message={LOSS_MESSAGES[lastOwnTurn.loss]} />;
  }
  if (remainingAirtimeSec <= AIRTIME_WARNINGS_SEC[0]) {
    return <Warning message={describeRemainingAirtime(remainingAirtimeSec)} />;
  }
  if (lastOwnTurn?.delivery) {
    return describeDelivery(lastOwnTurn.delivery);
  }
  if (isSignalWeak) {
    return message;
  }
  if (!lastTurn) {
    const aloneMessage = peer
      ? `${peer.displayName} isn’t listening yet`
      : 'Nobody else is listening yet';
    return isOnlyParticipant ? aloneMessage : message;
  }
  const name = lastTurn.speaker.id === user.id ? 'You' : lastTurn.speaker.displayName;
  return `${name} spoke ${formatAge(nowMs - lastTurn.endedAtMs)}`;
}

function SpeakerDetail({
  roomId,
  speaker,
}: {
  roomId: string;
  speaker: CurrentSpeaker;
}): ReactNode {
  const otherListenerCount = useAppSelector(state => selectOtherListenerCount(state, roomId));
  const playbackKind = useAppSelector(state => selectPlayback(state)?.kind);

  if (speaker.direction === 'outgoing') {
    return otherListenerCount > 0
      ? `${formatCount(otherListenerCount, 'person', 'people')} can hear you`
      : 'Nobody else is listening';
  }
  if (!speaker.isAudible) {
    return speaker.isBlocked ? 'You won’t hear them' : 'You’ll hear it from the start';
  }
  if (!speaker.openTurn) {
    return playbackKind === 'live' ? 'Finishing' : 'An earlier turn';
  }
  return (
    <>
      <RemainingSeconds endsAtMs={speaker.openTurn.endsAtMs} /> s left
    </>
  );
}

/** Who is talking, or why the user cannot. */
export function ChannelCard({ roomId, isCompact }: { roomId: string; isCompact: boolean }) {
  const styles = useStyles();
  const availability = useAppSelector(state => selectTalkAvailability(state, roomId));
  const speaker = useCurrentSpeaker(roomId);
  const notice = useAppSelector(state => selectChannelNotice(state, roomId));
  const audibleRoom = useAppSelector(selectAudibleRoom);
  const emergencyTurnId = useAppSelector(state => state.talk.emergencyTurnIdByRoom[roomId]);
  const isEmergency = speaker?.openTurn && speaker.openTurn.turnId === emergencyTurnId;
  const iconSize = isCompact ? 40 : 56;

  function renderDetail() {
    if (availability === 'notListening') {
      return audibleRoom && audibleRoom.mode !== 'walkie'
        ? `Listening here leaves ${audibleRoom.name}.`
        : notice.message;
    }
    if (speaker) {
      return <SpeakerDetail roomId={roomId} speaker={speaker} />;
    }
    return availability === 'ready' ? (
      <FreeChannelDetail roomId={roomId} message={notice.message} />
    ) : (
      notice.message
    );
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {speaker ? (
        <Avatar profile={speaker.profile} size={iconSize} ringColor={speaker.tone} />
      ) : (
        <IconTile icon={notice.icon} tone={notice.tone} size={iconSize} shape="circle" />
      )}
      <View style={styles.texts}>
        <Text
          variant={isCompact ? 'heading' : 'title'}
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          {speaker?.title ?? notice.title}
        </Text>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          isTabular
        >
          {isEmergency && (
            <Text variant="label" color="error" maxFontSizeMultiplier={1.4}>
              {'Emergency · '}
            </Text>
          )}
          {renderDetail()}
        </Text>
      </View>
      {speaker?.isAudible && <LevelMeter direction={speaker.direction} roomId={roomId} />}
      <DeliveryButton
        roomId={roomId}
        isHidden={speaker !== undefined || availability !== 'ready'}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 98,
    paddingVertical: spacing.xs,
  },
  compactCard: { gap: spacing.md, minHeight: 68 },
  texts: { flex: 1 },
}));
