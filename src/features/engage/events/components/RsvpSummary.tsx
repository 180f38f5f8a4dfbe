import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import type { ScheduledEvent } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { describeRsvps } from '../lib/eventLabels';
import { RsvpSheet } from './RsvpSheet';

export function RsvpSummary({ event }: { event: ScheduledEvent }) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint="Shows who is coming"
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        {event.attendeePreview.length > 0 && (
          <View style={styles.avatars}>
            {event.attendeePreview.map(profile => (
              <View key={profile.id} style={styles.avatar}>
                <Avatar profile={profile} size={26} />
              </View>
            ))}
          </View>
        )}
        <Text variant="caption" color="onSurfaceVariant" style={styles.counts}>
          {describeRsvps(event)}
        </Text>
        <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
      </Touchable>
      <RsvpSheet event={event} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.xs,
  },
  avatars: { flexDirection: 'row', paddingRight: spacing.sm },
  avatar: {
    marginRight: -spacing.sm,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  counts: { flex: 1 },
}));
