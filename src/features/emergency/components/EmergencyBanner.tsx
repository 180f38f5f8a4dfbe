import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { Emergency } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { ON_AIR_BAR_HEIGHT } from '../../onAir/components/OnAirBar';
import { selectOnAirStatus } from '../../onAir/onAirSelectors';
import { EMERGENCY_SERVICES_NOTICE } from '../lib/emergencyLabels';
import { useEmergencyDetails } from '../useEmergencyDetails';
import { EmergencyDetails } from './EmergencyDetails';
import { EmergencyPill } from './EmergencyPill';

const MAX_DETAILS_HEIGHT_RATIO = 0.5;

/** Shows `latest`, and expands to all `emergencies`. iOS could not open a sheet above another. */
export function EmergencyBanner({
  latest,
  emergencies,
}: {
  latest: Emergency;
  emergencies: Emergency[];
}) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_DETAILS_HEIGHT_RATIO;
  const hasOnAirBar = useAppSelector(selectOnAirStatus) !== undefined;
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, subtitle, openDirections } = useEmergencyDetails(latest);
  const toggleDetails = () => setIsExpanded(!isExpanded);

  function getAction() {
    if (isExpanded) {
      return { label: 'Hide', onPress: toggleDetails };
    }
    if (emergencies.length > 1) {
      return { label: `See all ${emergencies.length}`, onPress: toggleDetails };
    }
    return openDirections
      ? { label: 'Directions', onPress: openDirections }
      : { label: 'Details', onPress: toggleDetails };
  }

  return (
    <>
      <EmergencyPill
        icon={Siren}
        title={title}
        subtitle={subtitle}
        onPress={toggleDetails}
        action={getAction()}
      />
      {isExpanded && (
        <Card style={[styles.card, hasOnAirBar && styles.belowOnAirBar]}>
          <ScrollView style={{ maxHeight }} contentContainerStyle={styles.list}>
            {emergencies.map(emergency => (
              <EmergencyDetails
                key={emergency.id}
                emergency={emergency}
                onNavigate={toggleDetails}
              />
            ))}
          </ScrollView>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {EMERGENCY_SERVICES_NOTICE}
          </Text>
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.error,
  },
  belowOnAirBar: { marginTop: ON_AIR_BAR_HEIGHT + spacing.xs },
  list: { gap: spacing.lg },
}));
