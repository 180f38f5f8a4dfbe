import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';

interface Props {
  name: string;
  features: string[];
  price?: string;
  isPriceLoading: boolean;
  footnote?: string;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard(props: Props) {
  const { name, features, price, isPriceLoading, footnote, isCurrent, isSelected, onPress } = props;
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.titleRow}>
        <Text variant="title" style={styles.name}>
          {name}
        </Text>
        {isCurrent && <Badge label="Your plan" tone="neutral" />}
        {isPriceLoading && <Skeleton width={96} height={18} />}
        {price ? (
          <Text variant="heading">
            {price}
            <Text variant="label" color="onSurfaceVariant">
              {' / month'}
            </Text>
          </Text>
        ) : null}
      </View>
      {features.map(feature => (
        <View key={feature} style={styles.featureRow}>
          <Icon icon={Check} size={18} color="primary" />
          <Text variant="caption" style={styles.feature}>
            {feature}
          </Text>
        </View>
      ))}
      {footnote ? (
        <Text variant="label" color="onSurfaceVariant">
          {footnote}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  card: { ...raisedSurface, gap: 6, padding: spacing.lg, borderRadius: radius.card },
  // The padding offsets the wider border, so that the content does not move.
  selectedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
  featureRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  feature: { flex: 1 },
}));
