import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { NewRoom } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { getMessageExpiryOption, MESSAGE_EXPIRY_OPTIONS } from '../lib/messageExpiry';

export function MessageExpiryRow({ control }: { control: Control<NewRoom> }) {
  const { field } = useController({ control, name: 'messageTtlSec' });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = getMessageExpiryOption(field.value);

  return (
    <>
      <ListRow
        icon={Timer}
        title="Messages disappear"
        value={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Messages disappear"
        message="New messages are deleted for everyone after this time."
        items={MESSAGE_EXPIRY_OPTIONS.map(option => ({
          title: option.label,
          isSelected: option === selectedOption,
          onPress: () => field.onChange(option.value),
        }))}
      />
    </>
  );
}
