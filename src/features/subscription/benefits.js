import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import { FREE_LIMITS, PRO_FEATURES } from '../../domain/entitlements';

const BENEFIT_ICONS = {
  payoff: TrendingDown,
  fairness: Scale,
  conversations: MessagesSquare,
  planning: InfinityIcon,
};

/**
 * Returns `{ id, icon, title, detail }` for each benefit of Pro. With a `feature` (a key of `PRO_FEATURES`),
 * its benefit comes first, describes that feature and has `isHighlighted`.
 */
export function listBenefits(t, feature) {
  const benefits = Object.entries(BENEFIT_ICONS).map(([id, icon]) => ({
    id,
    icon,
    title: t(`subscription.benefits.${id}.title`),
    detail: t(`subscription.benefits.${id}.detail`),
  }));
  if (!feature) {
    return benefits;
  }

  const leadingBenefit = benefits.find(({ id }) => id === PRO_FEATURES[feature].benefit);
  const detail = t(`subscription.features.${feature}`, FREE_LIMITS);
  return [
    { ...leadingBenefit, detail, isHighlighted: true },
    ...benefits.filter((benefit) => benefit !== leadingBenefit),
  ];
}
