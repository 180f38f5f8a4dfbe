import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { makeStyles } from '../theme/theme';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills the free space with an explanation. `children` are the buttons for the next action. */
export function EmptyState({ icon, title, message, tone, children }: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <IconTile icon={icon} tone={tone} size={64} shape="circle" />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  halo: {
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, gap: spacing.sm, marginTop: spacing.lg },
}));
