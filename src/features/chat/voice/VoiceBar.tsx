import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { makeStyles } from '../../../theme/theme';

interface Props {
  onDiscard: () => void;
  sendButton: ReactNode;
}

/** The composer's row while a voice message is recorded or reviewed. */
export function VoiceBar({ onDiscard, sendButton, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IconButton icon={Trash} label="Discard voice message" onPress={onDiscard} />
      <View style={styles.field}>{children}</View>
      {sendButton}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
