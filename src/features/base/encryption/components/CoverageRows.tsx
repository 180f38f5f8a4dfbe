import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { ColorName } from '../../../../theme/colors';
import { makeStyles } from '../../../../theme/theme';

const STATEMENTS: { icon: LucideIcon; color: ColorName; title: string; detail: string }[] = [
  {
    icon: Check,
    color: 'receive',
    title: 'Only members can read',
    detail:
      'Messages, voice messages, photos, files and their names, documents, locations and meeting points.',
  },
  {
    icon: Mic,
    color: 'warning',
    title: 'Live talk and video pass through us',
    detail: 'They’re encrypted on the way, but not end to end. We store none of it.',
  },
  {
    icon: Eye,
    color: 'warning',
    title: 'We can still see',
    detail:
      'The room’s name, a broadcast’s opening and closing, members’ names and photos, who sends when and how much, mentions, reactions, polls, Q&A, events, and drawings on documents.',
  },
  {
    icon: Ban,
    color: 'onSurfaceVariant',
    title: 'Not available',
    detail:
      'Recording, Replay and the assistant. A new member or phone can’t read earlier messages.',
  },
];

/** What end-to-end encryption covers. It follows the row that names it in a `ListCard`. */
export function CoverageRows() {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {STATEMENTS.map(({ icon, color, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <Icon icon={icon} size={18} color={color} />
          <View style={styles.texts}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { gap: spacing.md, paddingVertical: spacing.lg, paddingLeft: spacing.sm },
  // Aligns the text with the titles of the card's rows.
  row: { flexDirection: 'row', gap: spacing.md + spacing.sm + 2 },
  texts: { flex: 1, gap: 2 },
}));
