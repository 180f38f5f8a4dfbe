import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { APPEARANCE_NAMES } from '../../features/base/preferences/appearanceNames';
import { preferencesChanged } from '../../features/base/preferences/preferencesSlice';

const OPTIONS = [
  { appearance: 'system', icon: Smartphone, subtitle: 'Follows your phone’s setting.' },
  { appearance: 'light', icon: Sun, subtitle: 'Easier to read in sunlight.' },
  { appearance: 'dark', icon: Moon, subtitle: 'Less glare at night and backstage.' },
] as const;

export function AppearanceScreen() {
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(state => state.preferences.appearance);

  return (
    <Screen>
      <Header title="Appearance" />
      <ScrollBody>
        <View role="radiogroup" aria-label="Appearance">
          <ListCard>
            {OPTIONS.map(({ appearance, ...rowProps }) => (
              <RadioRow
                key={appearance}
                {...rowProps}
                title={APPEARANCE_NAMES[appearance]}
                isSelected={appearance === selectedAppearance}
                onPress={() => dispatch(preferencesChanged({ appearance }))}
              />
            ))}
          </ListCard>
        </View>
      </ScrollBody>
    </Screen>
  );
}
