import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { useDeleteMeetPinMutation, useDeleteSitePointMutation } from '../../../api/generated';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { openDirectChat, startDirectTalk } from '../../direct/directThunks';
import { getBearing } from '../lib/distance';
import {
  isOwnItem,
  type MapItem,
  type MeetPinItem,
  type MemberItem,
  type SitePointItem,
} from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { requestPosition } from '../mapThunks';
import { DirectionsButton } from './DirectionsButton';
import { ItemIcon, useItemDescription } from './ItemRow';

const ACTION_PROPS = {
  size: 'compact',
  maxFontSizeMultiplier: 1.4,
  style: { flexGrow: 1 },
} as const;

interface Props {
  item: MapItem;
  origin?: Coordinates;
}

interface EditProps {
  onEdit: (item: MeetPinItem | SitePointItem) => void;
}

function MemberActions({ member }: { member: MemberItem }) {
  const dispatch = useAppDispatch();
  return (
    <>
      <Button
        {...ACTION_PROPS}
        label="Talk"
        icon={Mic}
        variant="tonal"
        onPress={() => void dispatch(startDirectTalk(member.profile))}
      />
      <IconButton
        label="Message"
        icon={MessageCircle}
        variant="tonal"
        onPress={() => void dispatch(openDirectChat(member.profile))}
      />
    </>
  );
}

function PointActions({ item, onEdit }: EditProps & { item: MeetPinItem | SitePointItem }) {
  const toast = useToast();
  const { id: roomId, membership, permissions } = useRoom();
  const [deleteMeetPin] = useDeleteMeetPinMutation();
  const [deleteSitePoint] = useDeleteSitePointMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isPin = item.type === 'pin';
  const canEdit = isPin ? item.creatorId === membership.userId : permissions.includes('editRoom');
  const canRemove = canEdit || (isPin && permissions.includes('moderate'));

  function removeItem() {
    const request = isPin
      ? deleteMeetPin({ roomId, pinId: item.id })
      : deleteSitePoint({ roomId, pointId: item.id });
    request.unwrap().catch(toast.showError);
  }

  return (
    canRemove && (
      <>
        {canEdit && (
          <Button
            {...ACTION_PROPS}
            label="Edit"
            icon={Pencil}
            variant="tonal"
            onPress={() => onEdit(item)}
          />
        )}
        <IconButton
          label="Remove point"
          icon={Trash}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
        <ConfirmSheet
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={`Remove “${item.name}”?`}
          message="It disappears from everyone’s map."
          confirmLabel="Remove"
          onConfirm={removeItem}
        />
      </>
    )
  );
}

function listNotes({ item, origin }: Props, isEncrypted: boolean): string[] {
  const coordinates = `${item.lat.toFixed(5)}, ${item.lng.toFixed(5)}`;
  if (item.type !== 'member') {
    const bearing = origin && `bearing ${Math.round(getBearing(origin, item)) % 360}°`;
    return [
      item.type === 'pin' ? `Set by ${item.creatorName}` : '',
      bearing ? `${coordinates} · ${bearing}` : coordinates,
    ].filter(Boolean);
  }
  if (item.isSelf) {
    return [coordinates];
  }
  return [
    item.isApproximate ? 'Directions lead to the middle of their area.' : '',
    isEncrypted ? 'Direct talk and messages aren’t end-to-end encrypted.' : '',
  ].filter(Boolean);
}

export function ItemTitle({ item, origin }: Props) {
  const styles = useStyles();
  return (
    <>
      <ItemIcon item={item} size={MIN_TOUCH_SIZE} />
      <View accessible aria-live="polite" style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {item.name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.6}>
          {useItemDescription(item, origin)}
        </Text>
      </View>
    </>
  );
}

/** What the user can do with the selected person, pin or site point. */
export function ItemDetails({ item, origin, onEdit }: Props & EditProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const notes = listNotes({ item, origin }, useRoom().encrypted);

  return (
    <View style={styles.details}>
      {item.type !== 'member' && item.hasFormerKey && <FormerKeyLabel />}
      {!isOwnItem(item) && (
        <View style={styles.actions}>
          <DirectionsButton destination={item} style={ACTION_PROPS.style} />
          {item.type === 'member' ? (
            <MemberActions member={item} />
          ) : (
            <PointActions item={item} onEdit={onEdit} />
          )}
        </View>
      )}
      {!origin && (
        <Button
          {...ACTION_PROPS}
          label="Show distance from me"
          variant="text"
          onPress={() => void dispatch(requestPosition())}
        />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.notes}>
          {notes.join('\n')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  titles: { flex: 1 },
  details: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  notes: { paddingHorizontal: spacing.sm },
}));
