import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { ActivityIndicator, View } from 'react-native';

import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetSelection } from '../../../components/useSheetSelection';
import type { HardwareButton } from '../../../platform/talkButtons';
import { makeStyles, useTheme } from '../../../theme/theme';
import { preferencesChanged } from '../../base/preferences/preferencesSlice';
import { usePairing } from '../usePairing';
import { BluetoothStatusBanner } from './BluetoothStatusBanner';

const PRESS_HINTS = {
  key: 'Nothing happens? In your phone’s settings, assign the key to Squelch or to push-to-talk. Volume keys don’t work.',
  bluetooth: 'Hold it for a moment, then let go.',
};

interface StepProps {
  kind: HardwareButton['kind'];
  onPaired: (button: HardwareButton) => void;
}

function PairingStep({ kind, onPaired }: StepProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, foundButtons, candidate, selectCandidate, restartSearch } = usePairing(
    kind,
    onPaired,
  );
  const pressPrompt = (
    <EmptyState icon={CircleDot} title="Press your button now" message={PRESS_HINTS[kind]} />
  );

  if (kind === 'key') {
    return pressPrompt;
  }
  if (status !== 'searching' && status !== 'ready') {
    return (
      <>
        <BluetoothStatusBanner status={status} />
        <Button label="Try again" onPress={restartSearch} />
      </>
    );
  }
  if (candidate) {
    return (
      <>
        {status === 'ready' ? (
          pressPrompt
        ) : (
          <EmptyState
            icon={BluetoothSearching}
            title={`Connecting to ${candidate.name}…`}
            message="Keep it close, and press it once to wake it."
          />
        )}
        <Button label="Choose another" variant="tonal" onPress={restartSearch} />
      </>
    );
  }
  return (
    <>
      <View role="status" style={styles.searchStatus}>
        <ActivityIndicator color={colors.primary} />
        <Text color="onSurfaceVariant" style={styles.searchText}>
          Searching… Press your button to wake it, and close other apps that use it.
        </Text>
      </View>
      {foundButtons.length > 0 && (
        <ListCard>
          {foundButtons.map(button => (
            <ListRow
              key={button.id}
              title={button.name}
              icon={Bluetooth}
              onPress={() => selectCandidate(button)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function PairingSheet({ kind, ...props }: SheetProps & Pick<HardwareButton, 'kind'>) {
  const dispatch = useAppDispatch();
  const { selectAction, sheetProps } = useSheetSelection(props);

  return (
    <Sheet {...sheetProps} title={kind === 'key' ? 'Key on this phone' : 'Bluetooth button'}>
      <PairingStep
        kind={kind}
        onPaired={talkButton => selectAction(() => dispatch(preferencesChanged({ talkButton })))}
      />
      <Button label="Cancel" variant="secondary" onPress={() => selectAction()} />
    </Sheet>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  searchStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchText: { flex: 1 },
}));
