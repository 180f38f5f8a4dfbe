import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { getAccentColor } from '../../../theme/colors';

/** Fills a tile that has no video. */
export function AvatarBackdrop({ profile, avatarSize }: { profile: Profile; avatarSize: number }) {
  return (
    <View style={styles.backdrop}>
      <View style={[styles.tint, { backgroundColor: getAccentColor(profile.id) }]} />
      <Avatar profile={profile} size={avatarSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  tint: { position: 'absolute', inset: 0, opacity: 0.16 },
});
