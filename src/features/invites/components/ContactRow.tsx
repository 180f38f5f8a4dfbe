import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Contact } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { makeStyles } from '../../../theme/theme';

interface Props {
  contact: Contact;
  isSelected: boolean;
  onToggle: () => void;
}

export function ContactRow({ contact, isSelected, onToggle }: Props) {
  const styles = useStyles();
  const rowProps = { title: contact.displayName, leading: <Avatar profile={contact} size={40} /> };

  if (contact.isInvited) {
    return <ListRow {...rowProps} trailing={<Badge label="Invited" tone="neutral" />} />;
  }
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      trailing={
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.onSurfaceVariant,
  },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
