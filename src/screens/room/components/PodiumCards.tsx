import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { selectRequestSpreadMs } from '../../../features/base/rooms/audiencePacing';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { OpenPollCard } from '../../../features/engage/polls/components/OpenPollCard';
import { TopQuestionCard } from '../../../features/engage/questions/components/TopQuestionCard';
import { SpeakerCard } from '../../../features/podium/components/SpeakerCard';
import { makeStyles } from '../../../theme/theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { OffAirCard } from './OffAirCard';

/** A shorter window shows one card beside a presentation, and none while the pen's options are open. */
const MIN_HEIGHT_FOR_ALL_CARDS = 740;

interface Props {
  showsSpeakers: boolean;
  onSelectSpeaker: (speaker: CallParticipant) => void;
}

function LiveCards({ showsSpeakers, onSelectSpeaker }: Props) {
  const canPresent = useRoom().permissions.includes('present');
  const { width, height } = useWindowDimensions();
  // In landscape, a column without the presenter's toolbar has the height for both cards.
  const fitsAllCards = height >= MIN_HEIGHT_FOR_ALL_CARDS || (width > height && !canPresent);
  const isDrawing = useAppSelector(
    ({ document }) => canPresent && document.current !== null && document.tool === 'pen',
  );

  if (!fitsAllCards && showsSpeakers) {
    return !isDrawing && <OpenPollCard fallback={<SpeakerCard onSelect={onSelectSpeaker} />} />;
  }
  return (
    <>
      {showsSpeakers && <SpeakerCard onSelect={onSelectSpeaker} />}
      <OpenPollCard />
      {canPresent && <TopQuestionCard />}
    </>
  );
}

/** The cards between the presentation and the controls. */
export function PodiumCards(props: Props) {
  const styles = useStyles();
  const { id: roomId, state: roomState, permissions } = useRoom();
  const isLive = roomState === 'live';
  // A large audience would otherwise request the card's lists at the moment when the broadcast ends.
  const spreadMs = useAppSelector(state => selectRequestSpreadMs(state, roomId));
  const [spreadFraction] = useState(Math.random);
  const wasLive = useDebouncedValue(isLive, spreadFraction * spreadMs);
  const { width, height } = useWindowDimensions();
  const canScroll = !isLive || width > height;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.list, !canScroll && styles.fixedList]}
      contentContainerStyle={[styles.content, !canScroll && styles.fixedContent]}
    >
      {isLive ? (
        <LiveCards {...props} />
      ) : (
        <>
          <OpenPollCard />
          <OffAirCard defersRequests={wasLive} />
          {permissions.includes('present') && <TopQuestionCard />}
        </>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  // The list overlaps the gaps around it, so that it does not clip the cards' shadows.
  list: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  fixedList: { marginBottom: -spacing.xxl },
  fixedContent: { paddingBottom: spacing.xxl },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
