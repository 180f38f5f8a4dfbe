import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { View } from 'react-native';

import {
  type LeaderboardEntry,
  useGetLeaderboardQuery,
  useResetLeaderboardMutation,
} from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Icon } from '../../../../components/Icon';
import { ListCard } from '../../../../components/ListCard';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { useToast } from '../../../base/toast/useToast';
import { usePersonMenu } from '../../../members/usePersonMenu';
import { formatAnswerTime } from '../lib/pollLabels';

interface RowProps {
  entry: LeaderboardEntry;
  quizCount: number;
  onPress: () => void;
}

function LeaderboardRow({ entry, quizCount, onPress }: RowProps) {
  const styles = useStyles();
  const isOwnEntry = entry.user.id === useCurrentUser().id;
  const name = isOwnEntry ? 'You' : entry.user.displayName;
  const score = `${entry.score} of ${quizCount}`;
  const answerTime = formatAnswerTime(entry.totalAnsweredMs);

  return (
    <Touchable
      aria-label={`Rank ${entry.rank}, ${name}, ${score} correct, ${answerTime}`}
      isReadOnly={isOwnEntry}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.rank}>
        {entry.rank === 1 && entry.score > 0 ? (
          <Icon icon={Trophy} color="warning" />
        ) : (
          <Text variant="bodyStrong" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.4}>
            {entry.rank}
          </Text>
        )}
      </View>
      <Avatar profile={entry.user} size={36} />
      <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.3}>
        {answerTime}
      </Text>
      <Badge label={score} />
    </Touchable>
  );
}

/** Renders nothing until a quiz with an answer has closed. */
export function Leaderboard() {
  const { id: roomId, permissions } = useRoom();
  const { showError } = useToast();
  const { currentData: leaderboard, error, refetch } = useGetLeaderboardQuery({ roomId });
  const [resetLeaderboard] = useResetLeaderboardMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { openPersonMenu, personMenu } = usePersonMenu();
  const resetAction = { label: 'Reset', onPress: () => setIsConfirming(true) };

  if (!leaderboard && error) {
    return (
      <Banner
        tone="warning"
        icon={Trophy}
        message="Couldn’t load the leaderboard."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (!leaderboard?.entries.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Quiz leaderboard"
        action={permissions.includes('moderate') ? resetAction : undefined}
      />
      <ListCard>
        {leaderboard.entries.map(entry => (
          <LeaderboardRow
            key={entry.user.id}
            entry={entry}
            quizCount={leaderboard.quizCount}
            onPress={() => openPersonMenu(entry.user)}
          />
        ))}
      </ListCard>
      {personMenu}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Reset the leaderboard?"
        message="Everyone goes back to zero. Past quizzes keep their results."
        confirmLabel="Reset leaderboard"
        onConfirm={() => resetLeaderboard({ roomId }).unwrap().catch(showError)}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  rank: { minWidth: 22, alignItems: 'center' },
  name: { flex: 1 },
}));
