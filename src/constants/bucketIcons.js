import Baby from 'lucide-react-native/icons/baby';
import Car from 'lucide-react-native/icons/car';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

/** Lucide icons by a bucket's `icon`. The keys are stored in records, so they must never be renamed. */
export const BUCKET_ICONS = {
  groceries: ShoppingBasket,
  spending: Wallet,
  dining: Utensils,
  clothing: Shirt,
  entertainment: Tv,
  fitness: Dumbbell,
  home: House,
  utilities: Zap,
  internet: Wifi,
  phone: Smartphone,
  insurance: Shield,
  bill: ReceiptText,
  car: Car,
  repairs: Wrench,
  health: HeartPulse,
  children: Baby,
  pets: PawPrint,
  education: GraduationCap,
  emergency: Umbrella,
  savings: PiggyBank,
  travel: Plane,
  gifts: Gift,
  celebration: PartyPopper,
  goal: Flag,
};

export const DEFAULT_ICON_KEYS_BY_KIND = {
  bill: 'bill',
  spending: 'spending',
  savings: 'savings',
  goal: 'goal',
};

/** Returns a bucket's Lucide icon, or the default for its `kind` if `icon` is unset or unknown. */
export function getBucketIcon({ icon, kind }) {
  return BUCKET_ICONS[icon] ?? BUCKET_ICONS[DEFAULT_ICON_KEYS_BY_KIND[kind]];
}
