import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { BatteryRestrictionBanner } from '../../features/base/connection/BatteryRestrictionBanner';
import { preferencesChanged } from '../../features/base/preferences/preferencesSlice';

export function TalkSettingsScreen() {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);

  return (
    <Screen>
      <Header title="Talk and sound" />
      <ScrollBody>
        <BatteryRestrictionBanner />
        <SectionHeader title="On-screen button" />
        <ListCard>
          <SwitchRow
            title="Hands-free"
            subtitle="Tap to start and tap to stop, instead of holding."
            icon={preferences.isHandsFree ? Lock : LockOpen}
            value={preferences.isHandsFree}
            onChange={isHandsFree => dispatch(preferencesChanged({ isHandsFree }))}
          />
        </ListCard>
        <SectionHeader title="When a turn starts and ends" />
        <ListCard>
          <SwitchRow
            title="Sounds"
            subtitle="Radio clicks, and a warning before time runs out."
            icon={Volume2}
            value={preferences.areSoundsEnabled}
            onChange={areSoundsEnabled => dispatch(preferencesChanged({ areSoundsEnabled }))}
          />
          <SwitchRow
            title="Vibration"
            subtitle="Know you’re on air without looking."
            icon={Vibrate}
            value={preferences.isVibrationEnabled}
            onChange={isVibrationEnabled => dispatch(preferencesChanged({ isVibrationEnabled }))}
          />
        </ListCard>
        {!preferences.areSoundsEnabled && !preferences.isVibrationEnabled && (
          <Banner
            tone="warning"
            icon={VolumeX}
            message="With both off, watch the talk button to know when you can speak."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
