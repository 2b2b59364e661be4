import { useTranslation } from 'react-i18next';

import { sumBy } from '../../../../domain/arrays';
import { useFormat } from '../../../../hooks/useFormat';
import { usePlan } from '../../../../hooks/usePlan';
import { selectAgenda } from '../../../../store/selectors/meetings';
import UnbalancedPlanRow from '../agenda/UnbalancedPlanRow';
import UnfundedRow from '../agenda/UnfundedRow';
import AgendaStep from './AgendaStep';

function renderRow(item) {
  return item.type === 'unfunded' ? <UnfundedRow item={item} /> : <UnbalancedPlanRow item={item} />;
}

export default function FundingStep({ flow }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const items = usePlan(selectAgenda).funding;
  const unfundedItems = items.filter(({ type }) => type === 'unfunded');
  const message =
    unfundedItems.length > 0
      ? t('meetings.funding.message', { amount: formatAmount(sumBy(unfundedItems, 'amount')) })
      : t('meetings.funding.unbalancedMessage');

  return (
    <AgendaStep
      flow={flow}
      name={t('meetings.funding.name')}
      items={items}
      renderRow={renderRow}
      headline={{ title: t('meetings.funding.title', { count: items.length }), message }}
      allClear={{ title: t('meetings.funding.clearTitle'), message: t('meetings.funding.clearMessage') }}
      prompt={items.length > 0 ? t('meetings.funding.prompt') : t('meetings.funding.clearPrompt')}
      forwardLabel={t('meetings.funding.next')}
    />
  );
}
