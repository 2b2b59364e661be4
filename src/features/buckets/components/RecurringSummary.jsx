import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import Amount from '../../../components/amounts/Amount';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsPro } from '../../../store/selectors/entitlement';

export default function RecurringSummary({ recurring }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isPro = usePlan(selectIsPro);
  const { interval, amount, startDate } = recurring;

  return (
    <RowGroup>
      <ListRow
        accessible
        leading={<IconTile icon={Repeat} tone={isPro ? 'info' : 'neutral'} />}
        title={interval === 'monthly' ? t('buckets.recurring.monthly') : t('buckets.recurring.biweekly')}
        subtitle={
          isPro
            ? t('buckets.recurring.activeFrom', { date: formatDate(startDate) })
            : t('buckets.recurring.paused')
        }
        trailing={<Amount amount={amount} />}
      />
    </RowGroup>
  );
}
