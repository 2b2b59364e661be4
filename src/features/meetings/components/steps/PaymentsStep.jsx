import { useTranslation } from 'react-i18next';

import { sumBy } from '../../../../domain/arrays';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { selectAgenda } from '../../../../store/selectors/meetings';
import PastDueRow from '../agenda/PastDueRow';
import StaleBalanceRow from '../agenda/StaleBalanceRow';
import AgendaStep from './AgendaStep';

function renderRow(item) {
  return item.type === 'pastDue' ? <PastDueRow item={item} /> : <StaleBalanceRow item={item} />;
}

export default function PaymentsStep({ flow }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const items = usePlan(selectAgenda).payments;
  const pastDueItems = items.filter(({ type }) => type === 'pastDue');
  const title =
    pastDueItems.length === items.length
      ? t('meetings.payments.title', { count: items.length })
      : t('meetings.payments.mixedTitle', { count: items.length });
  const message =
    pastDueItems.length > 0
      ? t('meetings.payments.message', { amount: formatAmount(sumBy(pastDueItems, 'amount')) })
      : t('meetings.payments.balancesMessage');

  return (
    <AgendaStep
      flow={flow}
      name={t('meetings.payments.name')}
      items={items}
      renderRow={renderRow}
      headline={{ title, message }}
      allClear={{ title: t('meetings.payments.clearTitle'), message: t('meetings.payments.clearMessage') }}
      prompt={items.length > 0 ? t('meetings.payments.prompt') : t('meetings.payments.clearPrompt')}
      forwardLabel={t('meetings.payments.next')}
    />
  );
}
