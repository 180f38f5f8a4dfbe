import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { NewRoom, ReplayMinutes, Room } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { type MenuItem, MenuSheet } from '../../../components/MenuSheet';
import { useMainNavigation } from '../../../navigation/types';
import { REPLAY_MINUTE_OPTIONS, REPLAY_TEXTS } from '../../base/rooms/replayOptions';
import { useCurrentUser } from '../../base/session/useCurrentUser';

interface Props {
  control: Control<NewRoom>;
  room?: Room;
  disabled?: boolean;
}

export function ReplayRow({ control, room, disabled }: Props) {
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const { field } = useController({ control, name: 'replayMinutes' });
  const [isOpen, setIsOpen] = useState(false);
  const isOwner = !room || room.ownerId === user.id;

  function createItem(minutes: ReplayMinutes): MenuItem {
    const { label, description } = REPLAY_TEXTS[minutes];
    const item = { title: label, isSelected: minutes === field.value };
    if (minutes > (room ?? user).limits.maxReplayMinutes && minutes !== room?.replayMinutes) {
      return {
        ...item,
        subtitle: isOwner
          ? 'Comes with Pro and Premium. Tap to see plans.'
          : 'The host’s plan doesn’t include this.',
        disabled: !isOwner,
        onPress: () => navigation.navigate('Plans', { reason: 'replay' }),
      };
    }
    return { ...item, subtitle: description, onPress: () => field.onChange(minutes) };
  }

  return (
    <>
      <ListRow
        icon={History}
        title="Replay"
        value={REPLAY_TEXTS[disabled ? 0 : (field.value ?? 0)].label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Replay"
        message="How long members can hear a turn again. A shorter time deletes older turns, and the chat announces a change."
        items={REPLAY_MINUTE_OPTIONS.map(createItem)}
      />
    </>
  );
}
