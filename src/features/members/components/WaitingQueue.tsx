import Ban from 'lucide-react-native/icons/ban';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Member } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { makeStyles } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import { capitalizeText } from '../../../utils/text';
import { useServerTime } from '../../base/connection/useServerTime';
import { useHostTasks } from '../useHostTasks';
import { useModeration } from '../useModeration';

/** Below this width at normal text size, the two buttons leave the name too little space. */
const MIN_WIDTH_FOR_AVATAR = 350;

function WaitingRow({ member: { user, joinedAt }, nowMs }: { member: Member; nowMs: number }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { moderateMember, isLoading } = useModeration();
  const [isDenying, setIsDenying] = useState(false);

  return (
    <>
      <ListRow
        leading={width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar profile={user} />}
        title={user.displayName}
        subtitle={capitalizeText(formatAge(nowMs - Date.parse(joinedAt)))}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={X}
              label={`Deny ${user.displayName}`}
              disabled={isLoading}
              onPress={() => setIsDenying(true)}
            />
            <Button
              label="Admit"
              aria-label={`Admit ${user.displayName}`}
              size="compact"
              maxFontSizeMultiplier={1.3}
              disabled={isLoading}
              onPress={() => moderateMember('admit', user)}
            />
          </View>
        }
      />
      <MenuSheet
        isOpen={isDenying}
        onClose={() => setIsDenying(false)}
        title={`Keep ${user.displayName} out?`}
        items={[
          {
            title: 'Deny this request',
            subtitle: 'They can ask again in 24 hours',
            icon: DoorClosed,
            onPress: () => moderateMember('deny', user),
          },
          {
            title: 'Ban from room',
            subtitle: 'They can’t ask until a host unbans them',
            icon: Ban,
            isDestructive: true,
            onPress: () => moderateMember('ban', user),
          },
        ]}
      />
    </>
  );
}

/** Renders nothing while nobody waits. */
export function WaitingQueue() {
  const { waitingMembers, hasMoreWaiting } = useHostTasks();
  const { admitAll } = useModeration();
  const nowMs = useServerTime(30_000);

  if (waitingMembers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={`Waiting · ${waitingMembers.length}${hasMoreWaiting ? '+' : ''}`}
        action={{ label: 'Admit all', onPress: admitAll }}
      />
      <ListCard>
        {waitingMembers.map(member => (
          <WaitingRow key={member.userId} member={member} nowMs={nowMs} />
        ))}
      </ListCard>
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
