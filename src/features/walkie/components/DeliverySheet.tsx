import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useMembers } from '../../base/rooms/useMembers';
import { describeDelivery, LOSS_MESSAGES } from '../lib/deliveryLabels';
import type { Delivery, TurnLoss } from '../receiptsSlice';

const GROUPS = [
  { field: 'unheardUserIds', subtitle: 'Hasn’t heard it yet', icon: Clock, color: 'warning' },
  { field: 'heardUserIds', subtitle: 'Heard it', icon: CheckCheck, color: 'receive' },
] as const;

function ListenerList({ delivery }: { delivery: Delivery }) {
  const { members } = useMembers(delivery.roomId);

  return (
    <View>
      {GROUPS.flatMap(({ field, subtitle, icon, color }) =>
        members
          .filter(member => delivery[field].includes(member.userId))
          .map(({ user }) => (
            <ListRow
              key={user.id}
              leading={<Avatar profile={user} size={40} />}
              title={user.displayName}
              subtitle={subtitle}
              trailing={<Icon icon={icon} color={color} />}
            />
          )),
      )}
    </View>
  );
}

interface Props extends SheetProps {
  delivery: Delivery;
  loss?: TurnLoss;
}

/** Who has heard the user's last turn. Those who have not come first. */
export function DeliverySheet({ delivery, loss, ...sheetProps }: Props) {
  const message = loss
    ? `${LOSS_MESSAGES[loss]}. They heard only what arrived.`
    : 'Whose phone has played your last turn.';

  return (
    <Sheet title={describeDelivery(delivery)} message={message} {...sheetProps}>
      <ListenerList delivery={delivery} />
    </Sheet>
  );
}
