import { View } from 'react-native';

import type { Room, RoomPreview } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { RoomIcon } from '../../base/rooms/RoomIcon';
import { describeAttendance, describeRoomType } from '../../base/rooms/roomLabels';

export function RoomSummary({ room }: { room: Room | RoomPreview }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <RoomIcon room={room} size={76} />
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {room.name}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {describeRoomType(room)} · {describeAttendance(room)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { alignItems: 'center', gap: 2, padding: spacing.sm },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
}));
