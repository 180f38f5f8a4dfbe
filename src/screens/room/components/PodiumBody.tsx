import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { isOnStage } from '../../../features/base/rooms/isOnStage';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { SharedScreen } from '../../../features/call/components/SharedScreen';
import { ContentCaption } from '../../../features/podium/components/ContentCaption';
import { FullScreenButton } from '../../../features/podium/components/FullScreenButton';
import { ListenerControls } from '../../../features/podium/components/ListenerControls';
import { PodiumNotice } from '../../../features/podium/components/PodiumNotice';
import { PodiumSplash } from '../../../features/podium/components/PodiumSplash';
import { SpeakerControls } from '../../../features/podium/components/SpeakerControls';
import { SpeakerMenu } from '../../../features/podium/components/SpeakerMenu';
import { SpeakerPanel } from '../../../features/podium/components/SpeakerPanel';
import { DocumentCard } from '../../../features/podium/documents/components/DocumentCard';
import { DocumentToolbar } from '../../../features/podium/documents/components/DocumentToolbar';
import { usePresentation } from '../../../features/podium/usePresentation';
import { makeStyles } from '../../../theme/theme';
import { PodiumCards } from './PodiumCards';

/**
 * The stage of the audible room. The presentation shrinks to keep every control on screen. In
 * landscape, the presentation and the rest are two columns.
 */
export function PodiumBody() {
  const styles = useStyles();
  const room = useRoom();
  const { width, height } = useWindowDimensions();
  const { type, presentedDocument, sharer } = usePresentation();
  const [selectedSpeaker, setSelectedSpeaker] = useState<CallParticipant>();
  const isLandscape = width > height;

  function getPaneStyles() {
    if (isLandscape) {
      return { main: styles.filling, side: styles.sideColumn };
    }
    return {
      main: [styles.portraitMain, !presentedDocument && styles.growing],
      side: [presentedDocument && styles.growing, room.state !== 'live' && styles.shrinking],
    };
  }
  const paneStyles = getPaneStyles();

  return (
    <>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <View style={[styles.pane, paneStyles.main]}>
          <PodiumNotice />
          {type === 'splash' && <PodiumSplash />}
          {type === 'speakers' && <SpeakerPanel onSelect={setSelectedSpeaker} />}
          {presentedDocument && (
            <DocumentCard key={presentedDocument.id} presentedDocument={presentedDocument} />
          )}
          {sharer && <SharedScreen sharer={sharer} style={styles.filling} />}
          {sharer && sharer.id !== room.membership.userId && (
            <ContentCaption title={sharer.displayName} detail="Shared screen" />
          )}
        </View>
        <View style={[styles.pane, paneStyles.side]}>
          {presentedDocument && room.permissions.includes('present') && (
            <DocumentToolbar presentedDocument={presentedDocument}>
              <FullScreenButton />
            </DocumentToolbar>
          )}
          <PodiumCards showsSpeakers={type !== 'speakers'} onSelectSpeaker={setSelectedSpeaker} />
          {isOnStage(room) ? <SpeakerControls /> : <ListenerControls />}
        </View>
      </View>
      {selectedSpeaker && (
        <SpeakerMenu speaker={selectedSpeaker} onClose={() => setSelectedSpeaker(undefined)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  body: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  landscapeBody: { flexDirection: 'row', gap: spacing.lg },
  pane: { gap: spacing.sm },
  portraitMain: { flexShrink: 1, minHeight: '36%' },
  sideColumn: { width: 328 },
  filling: { flex: 1 },
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
}));
