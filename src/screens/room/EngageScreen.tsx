import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { EventList } from '../../features/engage/events/components/EventList';
import { CreatePollSheet } from '../../features/engage/polls/components/CreatePollSheet';
import { PollList } from '../../features/engage/polls/components/PollList';
import { AskQuestionSheet } from '../../features/engage/questions/components/AskQuestionSheet';
import { QuestionList } from '../../features/engage/questions/components/QuestionList';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { type RoomTabParams, useMainNavigation } from '../../navigation/types';
import { makeStyles } from '../../theme/theme';
import { RoomHeader } from './components/RoomHeader';

const SECTIONS = [
  {
    value: 'polls',
    label: 'Polls',
    List: PollList,
    createLabel: 'New poll or quiz',
    permission: 'createEngagement',
  },
  {
    value: 'questions',
    label: 'Q&A',
    List: QuestionList,
    createLabel: 'Ask a question',
    permission: 'chat',
  },
  {
    value: 'events',
    label: 'Events',
    List: EventList,
    createLabel: 'New event',
    permission: 'createEngagement',
  },
] as const;

export function EngageScreen({ navigation, route }: BottomTabScreenProps<RoomTabParams, 'Engage'>) {
  const styles = useStyles();
  const room = useRoom();
  const mainNavigation = useMainNavigation();
  const [openSheet, setOpenSheet] = useState<'polls' | 'questions'>();
  const section = SECTIONS.find(({ value }) => value === route.params?.section) ?? SECTIONS[0];
  const canCreate = room.permissions.includes(section.permission);
  const closeSheet = () => setOpenSheet(undefined);

  function openCreationForm() {
    if (section.value === 'events') {
      mainNavigation.navigate('EventEditor', { roomId: room.id });
    } else {
      setOpenSheet(section.value);
    }
  }

  return (
    <Screen>
      <RoomHeader>
        {canCreate && (
          <IconButton icon={Plus} label={section.createLabel} onPress={openCreationForm} />
        )}
      </RoomHeader>
      <TalkBar />
      <View style={styles.controls}>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section.value}
          onChange={value => navigation.setParams({ section: value })}
        />
        <OfflineBanner message="You’re offline. Results may be out of date." />
      </View>
      <section.List onCreate={canCreate ? openCreationForm : undefined} />
      <CreatePollSheet isOpen={openSheet === 'polls'} onClose={closeSheet} />
      <AskQuestionSheet isOpen={openSheet === 'questions'} onClose={closeSheet} />
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
