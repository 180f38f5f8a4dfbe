import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Move from 'lucide-react-native/icons/move';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { useDeleteSitePlanMutation } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { MenuSheet } from '../../../components/MenuSheet';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import type { SharedItems } from '../useSharedItems';
import type { PlanImage } from './usePlanImage';

interface Props {
  shared: SharedItems;
  image: PlanImage;
  onShow: () => void;
  onPick: () => void;
  onAlign: () => void;
}

function describePlan({ uri, hasFailed }: PlanImage): string {
  if (uri) {
    return 'Saved on this phone';
  }
  return hasFailed ? 'Couldn’t be downloaded. Trying again…' : 'Downloading…';
}

/** The state of the room's plan. Hosts add, align, replace and remove it here. */
export function SitePlanRow({
  shared: { plan, hasLockedSite },
  image,
  onShow,
  onPick,
  onAlign,
}: Props) {
  const toast = useToast();
  const { id: roomId, permissions } = useRoom();
  const [deleteSitePlan] = useDeleteSitePlanMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal'>();
  const canEdit = permissions.includes('editRoom');
  const closeSheet = () => setOpenSheet(undefined);

  function selectPlan() {
    onShow();
    setOpenSheet(canEdit ? 'menu' : undefined);
  }

  return (
    <View>
      {hasLockedSite && (
        <ListRow
          icon={Lock}
          title="Site is locked"
          subtitle="Opens when another member is online"
        />
      )}
      {plan && (
        <ListRow
          icon={MapIcon}
          title="Site plan"
          subtitle={describePlan(image)}
          subtitleColor={image.hasFailed ? 'warning' : undefined}
          onPress={selectPlan}
        />
      )}
      {plan?.hasFormerKey && <FormerKeyLabel />}
      {!plan && canEdit && (
        <ListRow
          icon={ImagePlus}
          title="Add a site plan"
          subtitle="Lay a picture of your venue over the map"
          onPress={onPick}
        />
      )}
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title="Site plan"
        items={[
          { title: 'Align on the map', icon: Move, disabled: !image.uri, onPress: onAlign },
          { title: 'Replace picture', icon: ImageIcon, onPress: onPick },
          {
            title: 'Remove plan',
            icon: Trash2,
            isDestructive: true,
            onPress: () => setOpenSheet('removal'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'removal'}
        onClose={closeSheet}
        title="Remove the site plan?"
        message="It disappears from everyone’s map. Site points stay."
        confirmLabel="Remove"
        onConfirm={() => void deleteSitePlan({ roomId }).unwrap().catch(toast.showError)}
      />
    </View>
  );
}
