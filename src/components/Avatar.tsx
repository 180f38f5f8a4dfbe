import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../api/generated';
import { type ColorName, getAccentColor } from '../theme/colors';
import { makeStyles, useTheme } from '../theme/theme';
import { getInitial } from '../utils/text';
import { Icon } from './Icon';
import { ServerImage } from './ServerImage';
import { Text } from './Text';

interface Props {
  profile: Profile;
  size?: number;
  /** Draws a ring outside the avatar's bounds, so that the layout does not move. */
  ringColor?: ColorName;
}

export function Avatar({ profile, size = 44, ringColor }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const initial = getInitial(profile.displayName);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {ringColor && <View style={[styles.ring, { borderColor: colors[ringColor] }]} />}
      <View style={[styles.circle, { backgroundColor: getAccentColor(profile.id) }]}>
        {initial ? (
          <Text
            variant="title"
            color="onAccent"
            allowFontScaling={false}
            style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
          >
            {initial}
          </Text>
        ) : (
          <Icon icon={User} size={size * 0.45} color="onAccent" />
        )}
        {profile.avatarUrl && (
          <ServerImage url={`${profile.avatarUrl}/thumbnail`} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  ring: { position: 'absolute', inset: -5, borderWidth: 2.5, borderRadius: radius.pill },
}));
