import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { getInitial } from '../../../utils/text';
import { getRoomIcon } from './roomIcons';

const MIN_FONT_SIZE = 9;

/** Uses the first and the last word, so that "North Gate 1" and "North Gate 2" differ. */
function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return getInitial(firstWord) + getInitial(otherWords.at(-1)?.replace(/^\p{P}+/u, '') ?? '');
}

interface Props {
  room: Pick<Room, 'icon' | 'mode' | 'name'>;
  size: number;
  /** Fills the tile with `primary`. */
  isFilled?: boolean;
}

/** A walkie room without an icon shows its initials, which tell two rooms of one colour apart. */
export function RoomTile({ room, size, isFilled }: Props) {
  const styles = useStyles();
  const initials = getInitials(room.name);

  if (room.icon || room.mode !== 'walkie' || !initials) {
    return <IconTile icon={getRoomIcon(room)} size={size} tone="neutral" isFilled={isFilled} />;
  }
  const fontSize = Math.max(MIN_FONT_SIZE, size * 0.37);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isFilled && styles.filledTile,
        { width: size, height: size, borderRadius: size / 3 },
      ]}
    >
      <Text
        variant="title"
        color={isFilled ? 'onPrimary' : 'onSurfaceVariant'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {initials}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  filledTile: { backgroundColor: colors.primary },
}));
