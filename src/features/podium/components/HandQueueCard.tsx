import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';
import { useModeration } from '../../members/useModeration';

const COLLAPSED_ROW_COUNT = 3;

/** The raised hands in order, for moderators. Renders nothing while there are none. */
export function HandQueueCard() {
  const styles = useStyles();
  const { id: roomId } = useRoom();
  const sendRequest = useRealtimeRequest();
  const { moderateMember } = useModeration();
  const { handCount, handUsers } = useAppSelector(state => state.podium);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show more',
    onPress: () => setIsExpanded(!isExpanded),
  };

  if (handUsers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={formatCount(handCount, 'raised hand')}
        action={handUsers.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <ListCard>
        {handUsers.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(user => (
          <View key={user.id} style={styles.row}>
            <Avatar profile={user} size={36} />
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {user.displayName}
            </Text>
            <View style={styles.actions}>
              <Button
                label="Invite"
                aria-label={`Invite ${user.displayName} to the stage`}
                variant="tonal"
                size="compact"
                onPress={() => moderateMember('role', user, 'presenter')}
              />
              <IconButton
                icon={X}
                label={`Lower ${user.displayName}’s hand`}
                variant="plain"
                onPress={() => sendRequest({ type: 'hand.lower', roomId, targetId: user.id })}
              />
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  name: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
}));
