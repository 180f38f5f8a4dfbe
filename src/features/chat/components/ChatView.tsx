import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Profile } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { makeStyles } from '../../../theme/theme';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useRoom } from '../../base/rooms/RoomContext';
import { PersonMenu } from '../../members/components/PersonMenu';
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
  const [overlay, setOverlay] = useState<Overlay>();
  const [selectedAuthor, setSelectedAuthor] = useState<Profile>();
  const [isAuthorMenuOpen, setIsAuthorMenuOpen] = useState(false);
  const [editedMessageId, setEditedMessageId] = useState<string>();
  const editedMessage = useAppSelector(state => selectMessage(state, roomId, editedMessageId));

  useEffect(() => {
    if (jumpTarget?.messageId) {
      void jumpToMessage(jumpTarget.messageId);
    }
  }, [jumpTarget, jumpToMessage]);

  // These hide the recording bar, which shows that the microphone is open.
  const isComposerHidden = Boolean(overlay ?? editedMessage) || isAuthorMenuOpen;
  const isRecording = useAppSelector(selectRecordingRoomId) === roomId;
  useEffect(() => {
    if (isRecording && isComposerHidden) {
      dispatch(recordingEnded('review'));
    }
  }, [dispatch, isComposerHidden, isRecording]);

  const commands = useMemo((): MessageCommands => {
    function openOverlay(nextOverlay: Overlay) {
      Keyboard.dismiss();
      setOverlay(nextOverlay);
    }
    return {
      openMenu: entry => openOverlay({ type: 'menu', entry }),
      openAuthor({ author }) {
        Keyboard.dismiss();
        setSelectedAuthor(author ?? undefined);
        setIsAuthorMenuOpen(true);
      },
      openReactions: entry => openOverlay({ type: 'reactions', entry }),
      openPhoto: (entry, photoIndex) => openOverlay({ type: 'photo', entry, photoIndex }),
      startReply(message) {
        setEditedMessageId(undefined);
        dispatch(draftChanged({ roomId, replyToId: message.id }));
        inputRef.current?.focus();
      },
      scrollToMessage,
    };
  }, [dispatch, roomId, scrollToMessage]);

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
            onClose={() => setEditedMessageId(undefined)}
          />
        ) : (
          <Composer inputRef={inputRef} onSend={scrollToLatest} />
        )}
      </KeyboardAvoidingView>
      <PlaybackOutlet />
      {overlay && (
        <MessageOverlay overlay={overlay} onChange={setOverlay} onEdit={setEditedMessageId} />
      )}
      {selectedAuthor && (
        <PersonMenu
          key={selectedAuthor.id}
          user={selectedAuthor}
          isOpen={isAuthorMenuOpen}
          onClose={() => setIsAuthorMenuOpen(false)}
        />
      )}
    </MessageCommandsContext>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  banner: { marginHorizontal: 14, marginBottom: spacing.xs },
}));
