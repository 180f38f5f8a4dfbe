import { ScrollView, View } from 'react-native';

import { useListReceivedInvitesQuery } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { ReceivedInviteRow } from './ReceivedInviteRow';

/** Lies below the Rooms list, where an arriving invite moves no row. */
export function ReceivedInviteList() {
  const styles = useStyles();
  const invites = useListReceivedInvitesQuery().data?.items ?? [];

  if (invites.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <Text
        role="heading"
        aria-live="polite"
        variant="label"
        color="primary"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {formatCount(invites.length, 'invite')}
      </Text>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {invites.map(invite => (
          <ReceivedInviteRow key={invite.id} invite={invite} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  panel: {
    ...raisedSurface,
    maxHeight: '38%',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radius.card,
    borderColor: colors.primary,
    overflow: 'hidden',
  },
  title: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
