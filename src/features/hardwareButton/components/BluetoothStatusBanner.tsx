import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';

import { Banner } from '../../../components/Banner';
import { PermissionBanner } from '../../../components/PermissionBanner';
import type { ButtonStatus } from '../../../platform/talkButtons';

/** Says why Bluetooth cannot be used, if it cannot. */
export function BluetoothStatusBanner({ status }: { status: ButtonStatus }) {
  switch (status) {
    case 'denied':
      return (
        <PermissionBanner
          icon={BluetoothOff}
          message="Squelch needs your permission to reach Bluetooth devices nearby."
        />
      );
    case 'bluetoothOff':
      return (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          message="Bluetooth is off. Turn it on to use your button."
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="warning"
          icon={BluetoothOff}
          message="Bluetooth buttons aren’t available on this phone."
        />
      );
    case 'searching':
    case 'ready':
      return null;
  }
}
