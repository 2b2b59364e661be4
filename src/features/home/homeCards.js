import Flag from 'lucide-react-native/icons/flag';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import CountdownContent from './components/cards/CountdownContent';
import InsightsContent from './components/cards/InsightsContent';
import PartnerBalanceContent from './components/cards/PartnerBalanceContent';
import ProgressContent from './components/cards/ProgressContent';

/** The Pro cards by the keys of `listHomeCards`. */
export const HOME_CARDS = {
  countdown: {
    icon: Flag,
    titleKey: 'home.cards.countdown.title',
    hintKey: 'home.cards.countdown.hint',
    routeName: 'StrategyCompare',
    Content: CountdownContent,
  },
  progress: {
    icon: TrendingDown,
    titleKey: 'progress.title',
    hintKey: 'home.cards.progress.hint',
    routeName: 'DebtProgress',
    Content: ProgressContent,
  },
  partnerBalance: {
    icon: Scale,
    titleKey: 'home.cards.partnerBalance.title',
    hintKey: 'home.cards.partnerBalance.hint',
    routeName: 'PartnerBalance',
    Content: PartnerBalanceContent,
  },
  insights: {
    icon: Lightbulb,
    titleKey: 'progress.insights.title',
    hintKey: 'home.cards.insights.hint',
    routeName: 'Insights',
    Content: InsightsContent,
  },
};
