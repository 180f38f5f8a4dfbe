import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import House from 'lucide-react-native/icons/house';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Shield from 'lucide-react-native/icons/shield';
import Tent from 'lucide-react-native/icons/tent';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Room, RoomIconName } from '../../../api/generated';
import { ROOM_MODES } from './roomLabels';

export const ROOM_ICONS: Record<RoomIconName, { label: string; icon: LucideIcon }> = {
  megaphone: { label: 'Megaphone', icon: Megaphone },
  music: { label: 'Music', icon: Music },
  shield: { label: 'Shield', icon: Shield },
  medical: { label: 'First aid', icon: BriefcaseMedical },
  wrench: { label: 'Tools', icon: Wrench },
  truck: { label: 'Truck', icon: Truck },
  food: { label: 'Food', icon: Utensils },
  tent: { label: 'Tent', icon: Tent },
  bike: { label: 'Bike', icon: Bike },
  mountain: { label: 'Mountain', icon: Mountain },
  house: { label: 'Home', icon: House },
};

export function getRoomIcon({ icon, mode }: Pick<Room, 'icon' | 'mode'>): LucideIcon {
  return (icon ? ROOM_ICONS[icon] : ROOM_MODES[mode]).icon;
}
