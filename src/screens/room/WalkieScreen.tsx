import { type PropsWithChildren, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { roomOpened } from '../../features/base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { describeAttendance } from '../../features/base/rooms/roomLabels';
import { RoomTheme } from '../../features/base/rooms/RoomTheme';
import { useVoiceMessageAction } from '../../features/chat/voice/useVoiceMessageAction';
import { AlertButton } from '../../features/direct/components/AlertButton';
import { EmergencyControl } from '../../features/emergency/components/EmergencyControl';
import { OpenPollCard } from '../../features/engage/polls/components/OpenPollCard';
import { InviteButton } from '../../features/invites/components/InviteButton';
import { useInviteSheet } from '../../features/invites/useInviteSheet';
import { useMemberMenu } from '../../features/members/useMemberMenu';
import { ChannelActions } from '../../features/walkie/components/ChannelActions';
import { ChannelCard } from '../../features/walkie/components/ChannelCard';
import { MemberStrip } from '../../features/walkie/components/MemberStrip';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { TalkButton } from '../../features/walkie/components/TalkButton';
import { TalkOptions } from '../../features/walkie/components/TalkOptions';
import { selectListenedRooms } from '../../features/walkie/talkSelectors';
import { useChannelAction } from '../../features/walkie/useChannelAction';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { RoomHeader } from './components/RoomHeader';

const MIN_REGULAR_HEIGHT = 740;
const TALK_BAR_HEIGHT = 58;
/** A small phone has less than this below an emergency banner and the on-air bar. */
const MIN_HEIGHT_FOR_TOP_ROW = 470;

/** Reads the inset itself, so that the appearance of a top bar does not render the whole screen. */
function TopRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top: topInset } = useSafeAreaInsets();
  const hasSpace = width > height || height - topInset >= MIN_HEIGHT_FOR_TOP_ROW;
  return hasSpace ? <View style={styles.topRow}>{children}</View> : null;
}

export function WalkieScreen() {
  const styles = useStyles();
  const room = useRoom();
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  const channelAction = useChannelAction();
  const action = useVoiceMessageAction() ?? channelAction;
  const { openMemberMenu, memberMenu } = useMemberMenu();
  const { openInviteSheet, inviteSheet } = useInviteSheet();
  const isLandscape = width > height;
  const hasTalkBar = useAppSelector(state =>
    selectListenedRooms(state).some(({ id }) => id !== room.id),
  );
  const isCompact = height - (hasTalkBar ? TALK_BAR_HEIGHT : 0) < MIN_REGULAR_HEIGHT;
  const isTopRowShared = isCompact && !action;
  const topRow = (
    <TopRow>
      {isCompact && action ? (
        <ChannelActions action={action} isCompact />
      ) : (
        <MemberStrip
          roomId={room.id}
          isCompact={isCompact}
          onSelect={openMemberMenu}
          onInvite={room.permissions.includes('invite') ? openInviteSheet : undefined}
        />
      )}
    </TopRow>
  );

  useEffect(() => {
    dispatch(roomOpened(room.id));
  }, [dispatch, room.id]);

  // The talk button keeps its position in the tree, so that a rotation does not end a turn.
  return (
    <Screen width="split">
      <RoomHeader subtitle={`${describeAttendance(room)} · ${room.turnLimitSec} s turns`}>
        <InviteButton />
        <AlertButton />
      </RoomHeader>
      <TalkBar excludedRoomId={room.id} />
      <ScrollBody
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.body, isLandscape && styles.landscapeBody]}
      >
        <View style={isLandscape && styles.landscapeStatus}>
          <View style={styles.status}>
            {!isTopRowShared && topRow}
            <OpenPollCard fallback={isTopRowShared && topRow} style={styles.topRow} />
            <RoomTheme color={room.color}>
              <ChannelCard roomId={room.id} isCompact={isCompact} />
            </RoomTheme>
          </View>
          {!isCompact && (
            <View style={styles.action}>{action && <ChannelActions action={action} />}</View>
          )}
          {isLandscape && <TalkOptions />}
        </View>
        <RoomTheme color={room.color}>
          <TalkButton roomId={room.id}>{room.allowsEmergencies && <EmergencyControl />}</TalkButton>
        </RoomTheme>
        {!isLandscape && (
          <View style={!isCompact && styles.spacedOptions}>
            <TalkOptions />
          </View>
        )}
      </ScrollBody>
      {memberMenu}
      {inviteSheet}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  body: { gap: spacing.sm, paddingTop: 0, paddingBottom: spacing.sm },
  landscapeBody: { flexDirection: 'row', gap: spacing.xl },
  landscapeStatus: { flex: 1, justifyContent: 'space-between' },
  status: { gap: spacing.md },
  // Both keep their height when an action comes or goes, so that the talk button does not move.
  topRow: { minHeight: 63, justifyContent: 'center' },
  action: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm },
  spacedOptions: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
}));
