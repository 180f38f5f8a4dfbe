import { View, type ViewProps } from 'react-native';

import { makeStyles } from '../theme/theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = makeStyles(({ radius, raisedSurface, spacing }) => ({
  card: { ...raisedSurface, gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
}));
