import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';

interface Props {
  /** The poll's question, the question's text or the event's title. */
  name: string;
  items: (MenuItem | false)[];
  /** The last item, which asks for confirmation. */
  deletion?: { label: string; consequence: string; onConfirm: () => void };
}

/** `children` are the sheets that `items` open. */
export function CardMenu({ name, items, deletion, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.container}>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${name}`}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          ...items,
          deletion !== undefined && {
            title: deletion.label,
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      >
        <Text role="heading" variant="heading" numberOfLines={2}>{`“${name}”`}</Text>
      </MenuSheet>
      {deletion && (
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={`${deletion.label}?`}
          message={`“${name}” ${deletion.consequence}`}
          confirmLabel={deletion.label}
          cancelLabel="Keep it"
          onConfirm={deletion.onConfirm}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { marginVertical: -10, marginLeft: -spacing.xs, marginRight: -10 },
}));
