import { useTranslation } from 'react-i18next';

import { isInForce } from '../../../../domain/agreements/agreementStatus';
import { usePlan } from '../../../../hooks/usePlan';
import { selectAgreements } from '../../../../store/selectors/agreements';
import { selectAgenda } from '../../../../store/selectors/meetings';
import { selectPartner } from '../../../../store/selectors/members';
import AgreementItemRow from '../agenda/AgreementItemRow';
import AgendaStep from './AgendaStep';

export default function AgreementsStep({ flow }) {
  const { t } = useTranslation();
  const items = usePlan(selectAgenda).agreements;
  const hasAgreements = usePlan(selectAgreements).some(isInForce);
  const partner = usePlan(selectPartner);

  function getClearMessage() {
    if (!partner) return t('meetings.agreements.soloMessage');
    return hasAgreements ? t('meetings.agreements.clearMessage') : t('meetings.agreements.emptyMessage');
  }

  return (
    <AgendaStep
      flow={flow}
      name={t('meetings.agreements.name')}
      items={items}
      renderRow={(item) => <AgreementItemRow item={item} />}
      headline={{
        title: t('meetings.agreements.title', { count: items.length }),
        message: t('meetings.agreements.message'),
      }}
      allClear={{ title: t('meetings.agreements.clearTitle'), message: getClearMessage() }}
      prompt={partner ? t('meetings.agreements.prompt') : t('meetings.agreements.soloPrompt')}
      forwardLabel={partner ? t('meetings.agreements.next') : t('meetings.agreements.soloNext')}
    />
  );
}
