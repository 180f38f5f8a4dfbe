import { useFocusEffect } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Headset from 'lucide-react-native/icons/headset';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback, useState } from 'react';

import { useDependencies } from '../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { preferencesChanged } from '../../features/base/preferences/preferencesSlice';
import { PairedButtonCard } from '../../features/hardwareButton/components/PairedButtonCard';
import { PairingSheet } from '../../features/hardwareButton/components/PairingSheet';
import { buttonTestChanged } from '../../features/hardwareButton/hardwareButtonSlice';
import type { HardwareButton } from '../../platform/talkButtons';

export function TalkButtonScreen() {
  const dispatch = useAppDispatch();
  const { supportsKeys } = useDependencies().services.talkButtons;
  const { areHeadsetButtonsEnabled, talkButton } = useAppSelector(state => state.preferences);
  const [pairingKind, setPairingKind] = useState<HardwareButton['kind']>();

  useFocusEffect(
    useCallback(() => {
      dispatch(buttonTestChanged(true));
      return () => void dispatch(buttonTestChanged(false));
    }, [dispatch]),
  );

  return (
    <Screen>
      <Header title="Talk button" />
      <ScrollBody>
        {talkButton ? (
          <>
            <PairedButtonCard button={talkButton} />
            <ListCard>
              <ListRow
                title="Forget this button"
                icon={Unlink}
                isDestructive
                onPress={() => dispatch(preferencesChanged({ talkButton: null }))}
              />
            </ListCard>
          </>
        ) : (
          <>
            <Card>
              <EmptyState
                icon={CircleDot}
                title="Talk from your pocket"
                message="Hold a real button to talk, even with the screen off."
              />
            </Card>
            <SectionHeader title="Pair a button" />
            <ListCard>
              <ListRow
                title="Bluetooth button"
                subtitle="A wireless push-to-talk button or ring."
                icon={Bluetooth}
                onPress={() => setPairingKind('bluetooth')}
              />
              {supportsKeys && (
                <ListRow
                  title="Key on this phone"
                  subtitle="The side key of a rugged phone or radio."
                  icon={Smartphone}
                  onPress={() => setPairingKind('key')}
                />
              )}
            </ListCard>
          </>
        )}
        <SectionHeader title="Headsets" />
        <ListCard>
          <SwitchRow
            title="Headset button"
            subtitle="Play/pause on a headset or in a car starts and ends a turn."
            icon={Headset}
            value={areHeadsetButtonsEnabled}
            onChange={isEnabled =>
              dispatch(preferencesChanged({ areHeadsetButtonsEnabled: isEnabled }))
            }
          />
        </ListCard>
      </ScrollBody>
      <PairingSheet
        kind={pairingKind ?? 'bluetooth'}
        isOpen={pairingKind !== undefined}
        onClose={() => setPairingKind(undefined)}
      />
    </Screen>
  );
}
