import CreditCard from 'lucide-react-native/icons/credit-card';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';

/** Lucide icons by a debt's `type`. */
export const DEBT_ICONS = { card: CreditCard, loan: Landmark, other: HandCoins };
