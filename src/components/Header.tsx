import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { makeStyles } from '../theme/theme';
import { IconButton } from './IconButton';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { HeaderCoveredContext } from './TopBarLayout';

/** Shown below every header inside its provider. */
export const HeaderAccessoryContext = createContext<ReactNode>(null);

export interface HeaderProps {
  title: string;
  /** Precedes the title and the subtitle. */
  leading?: ReactNode;
  /** Follows the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  /** Shows a dot before the subtitle. */
  statusColor?: ColorName;
  /** Replaces the dot. */
  badge?: ReactNode;
}

/** The header of a pushed screen. `children` are its actions. */
export function Header({
  title,
  leading,
  titleAccessory,
  subtitle,
  statusColor,
  badge,
  children,
}: PropsWithChildren<HeaderProps>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const accessory = useContext(HeaderAccessoryContext);
  const isCovered = useContext(HeaderCoveredContext);

  return (
    <>
      <View style={[styles.bar, styles.barWithBack, isCovered && styles.covered]}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="plain"
          onPress={() => navigation.goBack()}
        />
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          <View style={styles.line}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
              style={styles.text}
            >
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle ? (
            <View style={styles.line}>
              {badge ?? (statusColor && <StatusDot color={statusColor} />)}
              <Text
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                style={styles.text}
              >
                {subtitle}
              </Text>
            </View>
          ) : null}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
      {accessory}
    </>
  );
}

/** The header of a top-level tab. `children` are its actions. */
export function LargeHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  const styles = useStyles();
  const accessory = useContext(HeaderAccessoryContext);
  const isCovered = useContext(HeaderCoveredContext);
  return (
    <>
      <View style={[styles.bar, styles.largeBar, isCovered && styles.covered]}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
      {accessory}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  barWithBack: { paddingLeft: spacing.xs },
  covered: { opacity: 0 },
  largeBar: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  leading: { marginLeft: -spacing.xs, marginRight: spacing.xs, pointerEvents: 'none' },
  titles: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
