import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ScrollView, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Skeleton } from '../../../components/Skeleton';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { selectChatErrorCode } from '../chatSelectors';
import { selectRoomChat } from '../chatSlice';
import { syncRoom } from '../historyThunks';
import { BUBBLE_RADIUS } from './message/bubbleTheme';
import { ReaderNotice } from './ReaderNotice';

const SKELETON_BUBBLES = [
  { width: '58%', height: 56, alignItems: 'flex-start' },
  { width: '72%', height: 76, alignItems: 'flex-start' },
  { width: '46%', height: 40, alignItems: 'flex-end' },
  { width: '64%', height: 56, alignItems: 'flex-start' },
  { width: '34%', height: 40, alignItems: 'flex-end' },
] as const;

/** Shown while the room has no message to list: loading, failed or empty. */
export function ChatPlaceholder({ isLoading }: { isLoading: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { id: roomId, encrypted } = useRoom();
  const errorCode = useAppSelector(state => selectChatErrorCode(state, roomId));
  const isLoaded = useAppSelector(state => selectRoomChat(state, roomId).lastEventId !== null);

  if (isLoading || (!isLoaded && !errorCode)) {
    return (
      <View accessible role="progressbar" aria-label="Loading messages" style={styles.skeleton}>
        {SKELETON_BUBBLES.map(({ alignItems, ...size }) => (
          <View key={size.width} style={{ alignItems }}>
            <Skeleton {...size} borderRadius={BUBBLE_RADIUS} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        {isLoaded ? (
          <EmptyState
            icon={encrypted ? Lock : MessageCircle}
            title="No messages yet"
            message={
              encrypted
                ? 'Say hello. Only the people in this room can read what you send.'
                : 'Say hello, or share a photo.'
            }
          />
        ) : (
          <ErrorState
            error={{ code: errorCode }}
            onRetry={() => dispatch(syncRoom(roomId)).catch(showError)}
          />
        )}
      </Card>
      {isLoaded && <ReaderNotice />}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  skeleton: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  content: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs },
  card: { marginHorizontal: spacing.xl, padding: 0 },
}));
