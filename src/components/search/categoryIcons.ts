import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { PlaceCategory } from '../../lib/search/placeMatch';

export const CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  address: House,
  building: Building,
  cafe: Coffee,
  city: MapPinned,
  hotel: BedDouble,
  landmark: Landmark,
  other: MapPin,
  park: Trees,
  restaurant: Utensils,
  shop: ShoppingBag,
  station: TrainFront,
  street: Signpost,
};
