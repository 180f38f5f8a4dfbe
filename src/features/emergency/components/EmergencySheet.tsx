import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import type { Room } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { sendEmergency } from '../emergencyThunks';
import { EMERGENCY_SERVICES_NOTICE } from '../lib/emergencyLabels';
import { useEmergencyHold } from '../useEmergencyHold';
import { HoldProgress } from './HoldProgress';

const EFFECTS = [
  { icon: Siren, title: 'Alerts the whole room', subtitle: 'With an alarm and a notification' },
  { icon: Mic, title: 'Puts you on air for 10 s', subtitle: 'Hands-free, even on a busy channel' },
  { icon: MapPin, title: 'Shares your position once', subtitle: 'Even if your sharing is off' },
];

function SendButton({ onSend }: { onSend: () => void }) {
  const { isHolding, pressProps } = useEmergencyHold(onSend);
  return (
    <>
      <HoldProgress isHolding={isHolding} />
      <Button
        label={isHolding ? 'Keep holding…' : 'Hold 2 s to send'}
        variant="danger"
        // A screen reader's two steps are opening this sheet and activating the button.
        aria-label="Send emergency"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onSend}
        onAccessibilityTap={onSend}
        {...pressProps}
      />
    </>
  );
}

export function EmergencySheet({ room, ...props }: SheetProps & { room: Room }) {
  const dispatch = useAppDispatch();
  const denialCause = room.membership.mutedByHost ? 'A host muted you' : 'You’re a listener';

  function handleSend() {
    void dispatch(sendEmergency(room.id));
    props.onClose();
  }

  return (
    <Sheet {...props} title="Emergency" message={EMERGENCY_SERVICES_NOTICE}>
      <View>
        {EFFECTS.map(({ icon, ...texts }) => (
          <ListRow key={texts.title} leading={<IconTile icon={icon} tone="error" />} {...texts} />
        ))}
      </View>
      {room.permissions.includes('raiseEmergency') ? (
        <SendButton onSend={handleSend} />
      ) : (
        <Banner
          icon={MicOff}
          tone="warning"
          message={`${denialCause}, so you can’t send one here. If you’re in danger, phone for help.`}
        />
      )}
    </Sheet>
  );
}
