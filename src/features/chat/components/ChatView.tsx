import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import type { DiscardGuardHandle } from '../../../components/DiscardGuard';
import { makeStyles } from '../../../theme/theme';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useRoom } from '../../base/rooms/RoomContext';
import { usePersonMenu } from '../../members/usePersonMenu';
import { selectMessage } from '../chatSelectors';
import { draftChanged } from '../draftsSlice';
import { useTimeline } from '../hooks/useTimeline';
import { type MessageCommands, MessageCommandsContext } from '../MessageCommandsContext';
import { PlaybackOutlet } from '../playback/PlaybackOutlet';
import { recordingEnded, selectRecordingRoomId } from '../voice/voiceRecordingSlice';
import { Composer } from './composer/Composer';
import { MessageEditor } from './composer/MessageEditor';
import { KeyChangeBanner } from './KeyChangeBanner';
import { MessageArea } from './MessageArea';
import { PinnedBar } from './PinnedBar';
import { MessageOverlay, type Overlay } from './sheets/MessageOverlay';

interface Props {
  /** Each new object jumps to its message. */
  jumpTarget?: { messageId?: string };
}

/** The Chat tab below its header. It must be the screen's direct child, to follow the keyboard. */
export function ChatView({ jumpTarget }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const roomId = useRoom().id;
  const timeline = useTimeline(roomId);
  const { jumpToMessage, scrollToLatest, scrollToMessage } = timeline;
  const inputRef = useRef<TextInput>(null);
  const editGuardRef = useRef<DiscardGuardHandle>(null);
  const [overlay, setOverlay] = useState<Overlay>();
  const { openPersonMenu, personMenu } = usePersonMenu();
  const [editedMessageId, setEditedMessageId] = useState<string>();
  const editedMessage = useAppSelector(state => selectMessage(state, roomId, editedMessageId));

  useEffect(() => {
    if (jumpTarget?.messageId) {
      void jumpToMessage(jumpTarget.messageId);
    }
  }, [jumpTarget, jumpToMessage]);

  // The editor replaces the recording bar, which shows that the microphone is open.
  const isEditing = editedMessage !== undefined;
  const isRecording = useAppSelector(selectRecordingRoomId) === roomId;
  useEffect(() => {
    if (isRecording && isEditing) {
      dispatch(recordingEnded('review'));
    }
  }, [dispatch, isEditing, isRecording]);

  const leaveEdit = useCallback((onLeave: () => void) => {
    if (editGuardRef.current) {
      editGuardRef.current.confirmDiscard(onLeave);
    } else {
      onLeave();
    }
  }, []);

  function startEdit(messageId: string) {
    if (messageId !== editedMessageId) {
      leaveEdit(() => setEditedMessageId(messageId));
    }
  }

  const commands = useMemo((): MessageCommands => {
    function openOverlay(nextOverlay: Overlay) {
      Keyboard.dismiss();
      setOverlay(nextOverlay);
    }
    return {
      openMenu: entry => openOverlay({ type: 'menu', entry }),
      openPerson(user) {
        Keyboard.dismiss();
        openPersonMenu(user);
      },
      openReactions: entry => openOverlay({ type: 'reactions', entry }),
      openPhoto: (entry, photoIndex) => openOverlay({ type: 'photo', entry, photoIndex }),
      startReply: message =>
        leaveEdit(() => {
          setEditedMessageId(undefined);
          dispatch(draftChanged({ roomId, replyToId: message.id }));
          inputRef.current?.focus();
        }),
      scrollToMessage,
    };
  }, [dispatch, leaveEdit, openPersonMenu, roomId, scrollToMessage]);

  return (
    <MessageCommandsContext value={commands}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <OfflineBanner message="You’re offline. Messages will send later." style={styles.banner} />
        <KeyChangeBanner style={styles.banner} />
        <PinnedBar />
        <MessageArea timeline={timeline} />
        {editedMessage ? (
          <MessageEditor
            key={editedMessage.id}
            message={editedMessage}
            discardGuardRef={editGuardRef}
            onClose={() => setEditedMessageId(undefined)}
          />
        ) : (
          <Composer inputRef={inputRef} onSend={scrollToLatest} />
        )}
      </KeyboardAvoidingView>
      <PlaybackOutlet />
      {overlay && <MessageOverlay overlay={overlay} onChange={setOverlay} onEdit={startEdit} />}
      {personMenu}
    </MessageCommandsContext>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
}));
