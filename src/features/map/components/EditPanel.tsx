import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';

const BUTTON_PROPS = { size: 'compact', maxFontSizeMultiplier: 1.4, style: { flex: 1 } } as const;

interface Props {
  hint: string;
  confirmLabel: string;
  isSaving?: boolean;
  footer: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Replaces the map's sheet while the user positions a plan or a point. */
export function EditPanel({
  hint,
  confirmLabel,
  isSaving,
  footer,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Text role="status" variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {hint}
      </Text>
      {children}
      <View style={styles.buttons}>
        <Button {...BUTTON_PROPS} label="Cancel" variant="secondary" onPress={onCancel} />
        <Button {...BUTTON_PROPS} label={confirmLabel} isLoading={isSaving} onPress={onConfirm} />
      </View>
      {footer}
    </Card>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0, borderRadius: radius.sheet },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.sm },
}));
