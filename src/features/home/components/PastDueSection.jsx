import { useTranslation } from 'react-i18next';

import Section from '../../../components/layout/Section';
import ObligationRow from '../../../components/ledger/ObligationRow';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { selectUnfundedPastDue } from '../../../store/selectors/home';

/** Past-due money that no paycheck covers. What a paycheck does cover leads the open commitments. */
export default function PastDueSection() {
  const { t } = useTranslation();
  const obligations = usePlan(selectUnfundedPastDue);
  if (obligations.length === 0) return null;

  return (
    <Section title={t('home.pastDue')}>
      <RowGroup>
        {obligations.map((obligation) => (
          <ObligationRow key={obligation.id} obligation={obligation} />
        ))}
      </RowGroup>
    </Section>
  );
}
