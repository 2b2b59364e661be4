import { useTranslation } from 'react-i18next';

import { usePlan } from '../../hooks/usePlan';
import { selectObligations, selectTargetCommitments } from '../../store/selectors/commitments';
import { selectConflicts } from '../../store/selectors/payments';
import Section from '../layout/Section';
import RowGroup from '../lists/RowGroup';
import CommitmentRow from './CommitmentRow';
import ObligationRow from './ObligationRow';
import PaymentConflictNotice from './PaymentConflictNotice';

function renderObligation(obligation) {
  return <ObligationRow key={obligation.id} obligation={obligation} />;
}

/** The conflicts, past-due obligations, other open lines and cancelled months of the debt or bucket `targetId`. */
export default function TargetOpenItems({ targetId }) {
  const { t } = useTranslation();
  const conflicts = usePlan(selectConflicts).filter((conflict) => conflict.counted.targetId === targetId);
  const obligations = usePlan(selectObligations).filter((obligation) => obligation.targetId === targetId);
  const pastDueObligations = obligations.filter((obligation) => obligation.isPastDue);
  const notDueObligations = obligations.filter((obligation) => obligation.isNotDue);
  const commitments = usePlan((state) => selectTargetCommitments(state, targetId));
  const otherCommitments = commitments.filter((commitment) => !commitment.isPastDue);

  return (
    <>
      {conflicts.map((conflict) => (
        <PaymentConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      {pastDueObligations.length + otherCommitments.length > 0 && (
        <Section title={t('targets.openItems')}>
          <RowGroup>
            {pastDueObligations.map(renderObligation)}
            {otherCommitments.map((commitment) => (
              <CommitmentRow key={commitment.id} commitment={commitment} />
            ))}
          </RowGroup>
        </Section>
      )}
      {notDueObligations.length > 0 && (
        <Section title={t('targets.notDue')}>
          <RowGroup>{notDueObligations.map(renderObligation)}</RowGroup>
        </Section>
      )}
    </>
  );
}
