import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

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

function LiveCards({ showsSpeakers }: { showsSpeakers: boolean }) {
  const canPresent = useRoom().permissions.includes('present');
  const isShort = useWindowDimensions().height < MIN_HEIGHT_FOR_ALL_CARDS;
  const isDrawing = useAppSelector(
    ({ document }) => canPresent && document.current !== null && document.tool === 'pen',
  );

  if (isShort && showsSpeakers) {
    return !isDrawing && <OpenPollCard fallback={<SpeakerCard />} />;
  }
  return (
    <>
      {showsSpeakers && <SpeakerCard />}
      <OpenPollCard />
      {canPresent && <TopQuestionCard />}
    </>
  );
}

/** The cards between the presentation and the controls. */
export function PodiumCards({ showsSpeakers }: { showsSpeakers: boolean }) {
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
        <LiveCards showsSpeakers={showsSpeakers} />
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
