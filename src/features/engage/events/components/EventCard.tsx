import Pencil from 'lucide-react-native/icons/pencil';
import { startTransition, useOptimistic } from 'react';
import { View } from 'react-native';

import {
  type RsvpAnswer,
  type ScheduledEvent,
  useCancelScheduledEventMutation,
} from '../../../../api/generated';
import { useAppDispatch } from '../../../../app/redux';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { useMainNavigation } from '../../../../navigation/types';
import { type Tone, TONES } from '../../../../theme/colors';
import { makeStyles, useTheme } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useToast } from '../../../base/toast/useToast';
import { CardMenu } from '../../components/CardMenu';
import { useCanManage } from '../../useCanManage';
import { setRsvp } from '../eventsApi';
import { formatEventTime, RSVP_OPTIONS } from '../lib/eventLabels';
import { RsvpSummary } from './RsvpSummary';

function DateTile({ date, tone }: { date: Date; tone: Tone }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.dateTile, { backgroundColor: colors[background] }]}>
      <Text variant="micro" color={foreground} allowFontScaling={false}>
        {date.toLocaleDateString(undefined, { month: 'short' }).toUpperCase()}
      </Text>
      <Text variant="title" color={foreground} allowFontScaling={false}>
        {date.getDate()}
      </Text>
    </View>
  );
}

function EventMenu({ event, hasEnded }: { event: ScheduledEvent; hasEnded: boolean }) {
  const navigation = useMainNavigation();
  const { id: roomId, permissions } = useRoom();
  const { showError } = useToast();
  const [cancelEvent] = useCancelScheduledEventMutation();
  const canEdit = !hasEnded && permissions.includes('createEngagement');

  return (
    <CardMenu
      name={event.title}
      items={[
        canEdit && {
          title: 'Edit event',
          icon: Pencil,
          onPress: () => navigation.navigate('EventEditor', { roomId, event }),
        },
      ]}
      deletion={{
        label: hasEnded ? 'Delete event' : 'Cancel event',
        consequence: hasEnded
          ? 'and its RSVPs will be removed for everyone.'
          : 'will be removed. People who answered Going or Maybe get a notification.',
        onConfirm: () => void cancelEvent({ roomId, eventId: event.id }).unwrap().catch(showError),
      }}
    />
  );
}

function RsvpControl({ event }: { event: ScheduledEvent }) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [selectedAnswer, setSelectedAnswer] = useOptimistic(event.ownAnswer);

  function selectAnswer(answer: RsvpAnswer) {
    startTransition(async () => {
      setSelectedAnswer(answer);
      await dispatch(setRsvp(event, answer)).catch(showError);
    });
  }

  return (
    <SegmentedControl
      label={`Your answer for ${event.title}`}
      optionRole="radio"
      options={RSVP_OPTIONS}
      value={selectedAnswer}
      onChange={answer => answer && selectAnswer(answer)}
    />
  );
}

export function EventCard({ event, nowMs }: { event: ScheduledEvent; nowMs: number }) {
  const styles = useStyles();
  const canManage = useCanManage(event.creatorId);
  const hasEnded = Date.parse(event.endsAt) <= nowMs;
  const isInProgress = !hasEnded && Date.parse(event.startsAt) <= nowMs;

  return (
    <Card>
      <View style={styles.header}>
        <DateTile date={new Date(event.startsAt)} tone={hasEnded ? 'neutral' : 'primary'} />
        <View style={styles.titles}>
          {isInProgress && <Badge label="Happening now" tone="receive" hasDot />}
          <Text role="heading" variant="heading" style={styles.title}>
            {event.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {formatEventTime(event, nowMs)}
          </Text>
        </View>
        {canManage && <EventMenu event={event} hasEnded={hasEnded} />}
      </View>
      <RsvpSummary event={event} />
      {!hasEnded && <RsvpControl event={event} />}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  dateTile: {
    width: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radius.lg,
  },
  titles: { flex: 1, alignSelf: 'center', alignItems: 'flex-start', gap: 2 },
  title: { alignSelf: 'stretch' },
}));
