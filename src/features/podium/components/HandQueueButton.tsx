import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { CountBadge } from '../../../components/CountBadge';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';

function HandRow({ user, onInvite }: { user: Profile; onInvite: () => void }) {
  const styles = useStyles();
  const sendRequest = useRealtimeRequest();
  const hand = { roomId: useRoom().id, targetId: user.id };

  function inviteUser() {
    sendRequest({ type: 'hand.invite', ...hand });
    onInvite();
  }

  return (
    <View style={styles.row}>
      <Avatar profile={user} size={40} />
      <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.name}>
        {user.displayName}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Invite"
          aria-label={`Invite ${user.displayName} to the stage`}
          variant="tonal"
          size="compact"
          maxFontSizeMultiplier={1.3}
          onPress={inviteUser}
        />
        <IconButton
          icon={X}
          label={`Lower ${user.displayName}’s hand`}
          variant="plain"
          onPress={() => sendRequest({ type: 'hand.lower', ...hand })}
        />
      </View>
    </View>
  );
}

/** Counts the raised hands for a host, and lists them in order in a sheet. */
export function HandQueueButton({ size }: { size: number }) {
  const styles = useStyles();
  const { handCount, handUsers } = useAppSelector(state => state.podium);
  const [isOpen, setIsOpen] = useState(false);
  const hasHands = handCount > 0;
  const title = hasHands ? formatCount(handCount, 'raised hand') : 'No raised hands';

  return (
    <View>
      <IconButton
        icon={Hand}
        label={title}
        variant={hasHands ? 'tonal' : 'secondary'}
        size={size}
        onPress={() => setIsOpen(true)}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={handCount} />
      </View>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={hasHands ? undefined : 'Listeners who want to speak appear here, in order.'}
      >
        {handUsers.map(user => (
          <HandRow key={user.id} user={user} onInvite={() => setIsOpen(false)} />
        ))}
        {hasHands && (
          <Text variant="caption" color="onSurfaceVariant">
            Someone you invite can speak, but not present, until the broadcast ends.
          </Text>
        )}
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
}));
