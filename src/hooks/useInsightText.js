import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Percent from 'lucide-react-native/icons/percent';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { useFormat } from './useFormat';

// `text` must contain no amount: once it is saved, hiding amounts cannot mask it.
function createNextMoveAction(t, text) {
  return { label: t('progress.insights.addNextMove'), routeName: 'NextMoveEditor', params: { text } };
}

function describeInterestCost({ target, amount, interest }, t, { formatAmount }) {
  const { name } = target;

  function getMessage() {
    if (amount === 0) return t('progress.insights.interestCost.none');
    if (amount === interest) return t('progress.insights.interestCost.oneDebt', { name });
    return t('progress.insights.interestCost.message', { name, amount: formatAmount(interest) });
  }

  return {
    icon: Percent,
    title: t('progress.insights.interestCost.title'),
    caption: t('progress.insights.interestCost.caption'),
    message: getMessage(),
    action: { label: t('progress.insights.interestCost.action'), routeName: 'StrategyCompare' },
  };
}

function describeLowMinimum({ target, interest }, t, { formatAmount }) {
  const { name } = target;
  return {
    icon: TrendingUp,
    title: t('progress.insights.lowMinimum.title', { name }),
    caption: t('progress.insights.lowMinimum.caption'),
    message: t('progress.insights.lowMinimum.message', {
      minimum: formatAmount(target.minimum),
      interest: formatAmount(interest),
    }),
    action: createNextMoveAction(t, t('progress.insights.lowMinimum.nextMove', { name })),
  };
}

function describeEndingPromotion({ target, startMonth }, t, { formatMonth, formatPercent }) {
  const values = { name: target.name, month: formatMonth(target.promotion.endMonth, 'name') };
  return {
    icon: Hourglass,
    title: t('progress.insights.endingPromotion.title', values),
    caption: t('progress.insights.endingPromotion.caption'),
    message: t('progress.insights.endingPromotion.message', {
      startMonth: formatMonth(startMonth, 'name'),
      apr: formatPercent(target.aprMilliPercent),
    }),
    action: createNextMoveAction(t, t('progress.insights.endingPromotion.nextMove', values)),
  };
}

function describeIdleMinimum({ target, paidOffDebts }, t) {
  return {
    icon: HandCoins,
    title: t('progress.insights.idleMinimum.title', {
      count: paidOffDebts.length,
      name: paidOffDebts[0].name,
    }),
    caption: t('progress.insights.idleMinimum.caption'),
    message: t('progress.insights.idleMinimum.message', { name: target.name }),
    action: { label: t('progress.insights.idleMinimum.action'), routeName: 'StrategyCompare' },
  };
}

function describeRepeatedShortfall({ target, monthCount }, t) {
  const { name } = target;
  return {
    icon: Repeat,
    tone: 'warning',
    title: t('progress.insights.repeatedShortfall.title', { name, monthCount }),
    caption: t('progress.insights.repeatedShortfall.caption'),
    message: t('progress.insights.repeatedShortfall.message'),
    action: createNextMoveAction(t, t('progress.insights.repeatedShortfall.nextMove', { name })),
  };
}

const DESCRIBERS_BY_TYPE = {
  interestCost: describeInterestCost,
  lowMinimum: describeLowMinimum,
  endingPromotion: describeEndingPromotion,
  idleMinimum: describeIdleMinimum,
  repeatedShortfall: describeRepeatedShortfall,
};

/**
 * Returns `{ icon, tone?, title, caption, message, action }` for `insight`. `caption` follows its amount, and
 * `action` is `{ label, routeName, params? }`.
 */
export function useInsightText(insight) {
  const { t } = useTranslation();
  const format = useFormat();
  return DESCRIBERS_BY_TYPE[insight.type](insight, t, format);
}
