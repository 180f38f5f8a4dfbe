import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import { useAppSelector } from '../../../app/redux';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { HardwareButton } from '../../../platform/talkButtons';
import { BluetoothStatusBanner } from './BluetoothStatusBanner';

/** The paired button's connection, and a test of it. */
export function PairedButtonCard({ button }: { button: HardwareButton }) {
  const { status, isPressed } = useAppSelector(state => state.hardwareButton);

  return (
    <Card aria-live="polite">
      {status === 'ready' ? (
        <EmptyState
          icon={isPressed ? Check : CircleDot}
          title={isPressed ? `${button.name} works` : `${button.name} is ready`}
          message="Hold it to speak in your talk room. Try it here: nobody hears you on this screen."
        />
      ) : (
        <EmptyState
          tone="warning"
          icon={status === 'searching' ? BluetoothSearching : BluetoothOff}
          title={`${button.name} isn’t connected`}
          message="It connects by itself when it’s awake and in range."
        />
      )}
      <BluetoothStatusBanner status={status} />
    </Card>
  );
}
