import Sparkles from 'lucide-react-native/icons/sparkles';
import { FlatList, View } from 'react-native';

import type { Profile } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { IconTile } from '../../../../components/IconTile';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { ASSISTANT_PROFILE } from '../../lib/mentions';

const VISIBLE_ROW_COUNT = 3.7;

interface Props {
  users: Profile[];
  onSelect: (user: Profile) => void;
}

export function MentionPicker({ users, onSelect }: Props) {
  const styles = useStyles();
  if (users.length === 0) {
    return null;
  }
  return (
    <View style={styles.picker}>
      <FlatList
        data={users}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
        renderItem={({ item: user }) => (
          <Touchable
            aria-label={`Mention ${user.displayName}`}
            onPress={() => onSelect(user)}
            style={styles.row}
          >
            {user === ASSISTANT_PROFILE ? (
              <IconTile icon={Sparkles} size={30} shape="circle" />
            ) : (
              <Avatar profile={user} size={30} />
            )}
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {user.displayName}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  picker: {
    ...raisedSurface,
    flexShrink: 1,
    maxHeight: MIN_TOUCH_SIZE * VISIBLE_ROW_COUNT,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  content: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
}));
