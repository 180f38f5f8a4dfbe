import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Coffee from 'lucide-react-native/icons/coffee';
import Cross from 'lucide-react-native/icons/cross';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Mountain from 'lucide-react-native/icons/mountain';
import Plane from 'lucide-react-native/icons/plane';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trophy from 'lucide-react-native/icons/trophy';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';

import type { MapColors } from '../../../theme/mapColors';
import type { LabelKind } from '../lib/labels';

interface LabelAppearance {
  color: keyof MapColors;
  icon?: LucideIcon;
  /** At this size, a simple outline reads better when it is filled. */
  isIconFilled?: boolean;
}

export const LABEL_APPEARANCES: Record<LabelKind, LabelAppearance> = {
  ocean: { color: 'waterLabel' },
  water: { color: 'waterLabel' },
  country: { color: 'minorLabel' },
  city: { color: 'label' },
  town: { color: 'minorLabel' },
  district: { color: 'minorLabel' },
  street: { color: 'streetLabel' },
  route: { color: 'minorLabel' },
  airport: { color: 'transitLabel', icon: Plane, isIconFilled: true },
  station: { color: 'transitLabel', icon: TramFront },
  parking: { color: 'transitLabel', icon: SquareParking },
  park: { color: 'parkLabel', icon: TreePine, isIconFilled: true },
  peak: { color: 'parkLabel', icon: Mountain, isIconFilled: true },
  camp: { color: 'parkLabel', icon: Tent },
  sport: { color: 'parkLabel', icon: Trophy },
  beach: { color: 'waterLabel', icon: Umbrella },
  medical: { color: 'medicalLabel', icon: Cross, isIconFilled: true },
  school: { color: 'minorLabel', icon: GraduationCap },
  toilets: { color: 'minorLabel', icon: Toilet },
  landmark: { color: 'landmarkLabel', icon: Star, isIconFilled: true },
  civic: { color: 'landmarkLabel', icon: Landmark },
  lodging: { color: 'businessLabel', icon: Bed },
  restaurant: { color: 'businessLabel', icon: Utensils },
  cafe: { color: 'businessLabel', icon: Coffee },
  shop: { color: 'businessLabel', icon: ShoppingBasket },
};
