import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import DetailTotal from '../../../components/amounts/DetailTotal';
import Badge from '../../../components/Badge';
import { roundToWholePercent } from '../../../domain/wholePercent';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectDebtTotals } from '../../../store/selectors/debts';
import { selectPartner } from '../../../store/selectors/members';

export default function PaidOffTotal({ isPending }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormat();
  const { highestBalance, paidOffAmount, paidOffRatio } = usePlan(selectDebtTotals);
  const partner = usePlan(selectPartner);
  const percent = formatPercent(roundToWholePercent(paidOffRatio));

  return (
    <DetailTotal
      label={partner ? t('progress.paidOffTogether') : t('progress.paidOff')}
      amount={paidOffAmount}
      isPending={isPending}
    >
      {paidOffAmount > 0 ? (
        <Badge
          tone="success"
          icon={TrendingDown}
          label={t('progress.share', { percent, amount: formatAmount(highestBalance) })}
        />
      ) : (
        <Badge label={t('progress.notStarted')} />
      )}
    </DetailTotal>
  );
}
