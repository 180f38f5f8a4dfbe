import { View } from 'react-native';

import type { Profile } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Card } from '../../../../components/Card';
import { QrCode } from '../../../../components/QrCode';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { formatQrText } from '../../../../crypto/safetyNumber';
import { makeStyles, useTheme } from '../../../../theme/theme';
import { TrustBadge } from './TrustBadge';

const QR_SIZE = 168;
const GROUP_COUNT = 12;

interface Props {
  user: Profile;
  /** Absent while the number is being computed. */
  groups?: string[];
}

export function SafetyNumberCard({ user, groups }: Props) {
  const styles = useStyles();
  const { radius, spacing } = useTheme();
  const frameSize = QR_SIZE + 2 * spacing.lg;

  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar profile={user} size={48} />
        <View style={styles.titles}>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <TrustBadge userId={user.id} />
        </View>
      </View>
      <View style={styles.frame}>
        {groups ? (
          <QrCode text={formatQrText(groups)} label="Safety number QR code" size={QR_SIZE} />
        ) : (
          <Skeleton width={frameSize} height={frameSize} borderRadius={radius.lg} />
        )}
      </View>
      <View
        accessible
        testID="safety-number"
        // Spaces make a screen reader say each digit.
        aria-label={groups?.map(group => [...group].join(' ')).join(', ') ?? 'Loading'}
        style={styles.groups}
      >
        {Array.from({ length: GROUP_COUNT }, (_value, index) => (
          <View key={index} style={styles.group}>
            {groups ? (
              <Text variant="heading" isTabular style={styles.digits}>
                {groups[index]}
              </Text>
            ) : (
              <Skeleton width={52} height={22} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, alignItems: 'flex-start', gap: 2 },
  frame: {
    alignSelf: 'center',
    borderRadius: radius.lg + 1,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  // Both phones must show the groups in one order, whatever their language.
  groups: { direction: 'ltr', flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  group: { flexGrow: 1, minWidth: '24%', alignItems: 'center', paddingHorizontal: 2 },
  digits: { letterSpacing: 1 },
}));
