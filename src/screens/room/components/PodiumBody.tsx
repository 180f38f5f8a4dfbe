import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ScrollBody } from '../../../components/ScrollBody';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { SharedScreen } from '../../../features/call/components/SharedScreen';
import { OpenPollCard } from '../../../features/engage/polls/components/OpenPollCard';
import { TopQuestionCard } from '../../../features/engage/questions/components/TopQuestionCard';
import { ContentCaption } from '../../../features/podium/components/ContentCaption';
import { HandQueueCard } from '../../../features/podium/components/HandQueueCard';
import { ListenerControls } from '../../../features/podium/components/ListenerControls';
import { PodiumNotice } from '../../../features/podium/components/PodiumNotice';
import { PodiumSplash } from '../../../features/podium/components/PodiumSplash';
import { SpeakerControls } from '../../../features/podium/components/SpeakerControls';
import { SpeakerGrid } from '../../../features/podium/components/SpeakerGrid';
import { SpeakerPanel } from '../../../features/podium/components/SpeakerPanel';
import { DocumentCard } from '../../../features/podium/documents/components/DocumentCard';
import { usePresentation } from '../../../features/podium/usePresentation';
import { makeStyles } from '../../../theme/theme';
import { OffAirCard } from './OffAirCard';

/** The stage of the audible room. In landscape, the presentation and the rest are two columns. */
export function PodiumBody() {
  const styles = useStyles();
  const { state, permissions } = useRoom();
  const { width, height } = useWindowDimensions();
  const presentation = usePresentation();
  const isLandscape = width > height;
  const fillsHeight = presentation.type !== 'document';
  const canPresent = permissions.includes('present');
  const controls = canPresent ? <SpeakerControls /> : <ListenerControls />;

  return (
    <ScrollBody
      alwaysBounceVertical={false}
      footer={!isLandscape && controls}
      contentContainerStyle={[styles.body, isLandscape && styles.landscapeBody]}
    >
      <View style={[styles.group, fillsHeight && styles.filling, isLandscape && styles.column]}>
        <PodiumNotice />
        {presentation.type === 'splash' && <PodiumSplash />}
        {presentation.type === 'speakers' && <SpeakerPanel />}
        {presentation.type === 'document' && (
          <DocumentCard
            key={presentation.presentedDocument.id}
            presentedDocument={presentation.presentedDocument}
          />
        )}
        {presentation.type === 'screen' && (
          <>
            <SharedScreen sharer={presentation.sharer} style={styles.sharedScreen} />
            <ContentCaption title={presentation.sharer.displayName} detail="Shared screen" />
          </>
        )}
      </View>
      <View style={[styles.group, isLandscape && styles.column]}>
        {isLandscape && controls}
        <OpenPollCard />
        {state !== 'live' && <OffAirCard />}
        {permissions.includes('moderate') && <HandQueueCard />}
        {canPresent && <TopQuestionCard />}
        {state === 'live' && presentation.type !== 'speakers' && (
          <Card style={styles.speakers}>
            <SpeakerGrid />
          </Card>
        )}
      </View>
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  body: { paddingBottom: spacing.xs },
  landscapeBody: { flexDirection: 'row' },
  group: { gap: spacing.md },
  filling: { flexGrow: 1 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  speakers: { paddingHorizontal: spacing.sm },
  sharedScreen: { flexGrow: 1, minHeight: 220 },
}));
