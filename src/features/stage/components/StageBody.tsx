import { useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ScrollBody } from '../../../components/ScrollBody';
import { makeStyles } from '../../../theme/theme';
import { SharedScreen } from '../../call/components/SharedScreen';
import { DocumentCard } from '../../documents/components/DocumentCard';
import { OpenPollCard } from '../../polls/components/OpenPollCard';
import { TopQuestionCard } from '../../questions/components/TopQuestionCard';
import { useRoom } from '../../rooms/RoomContext';
import { usePresentation } from '../usePresentation';
import { AudioStage } from './AudioStage';
import { ContentCaption } from './ContentCaption';
import { HandQueueCard } from './HandQueueCard';
import { ListenerControls } from './ListenerControls';
import { OffAirCard } from './OffAirCard';
import { SpeakerControls } from './SpeakerControls';
import { SpeakerGrid } from './SpeakerGrid';
import { StageNotice } from './StageNotice';
import { StageSplash } from './StageSplash';

/** The stage of the audible room. In landscape, the presentation and the rest are two columns. */
export function StageBody() {
  const styles = useStyles();
  const { state, permissions } = useRoom();
  const { width, height } = useWindowDimensions();
  const presentation = usePresentation();
  const isLandscape = width > height;
  const fillsHeight = presentation.type !== 'document';
  const isOnStage = permissions.includes('present');
  const controls = isOnStage ? <SpeakerControls /> : <ListenerControls />;

  return (
    <ScrollBody
      alwaysBounceVertical={false}
      footer={!isLandscape && controls}
      contentContainerStyle={[styles.body, isLandscape && styles.landscapeBody]}
    >
      <View style={[styles.group, fillsHeight && styles.filling, isLandscape && styles.column]}>
        <StageNotice />
        {presentation.type === 'splash' && <StageSplash />}
        {presentation.type === 'speakers' && <AudioStage />}
        {presentation.type === 'document' && (
          <DocumentCard
            key={presentation.stageDocument.id}
            stageDocument={presentation.stageDocument}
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
        {isOnStage && <TopQuestionCard />}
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
