import { useTranslation } from 'react-i18next';

import { usePlan } from '../hooks/usePlan';
import { selectPastDueObligations, selectTargetCommitments } from '../store/selectors/commitments';
import { selectConflicts } from '../store/selectors/payments';
import CommitmentRow from './CommitmentRow';
import ObligationRow from './ObligationRow';
import PaymentConflictNotice from './PaymentConflictNotice';
import RowGroup from './RowGroup';
import Section from './Section';

/** The conflicts, past-due obligations and other open lines of the debt or bucket `targetId`. */
export default function TargetOpenItems({ targetId }) {
  const { t } = useTranslation();
  const conflicts = usePlan(selectConflicts).filter((conflict) => conflict.counted.targetId === targetId);
  const obligations = usePlan(selectPastDueObligations).filter(
    (obligation) => obligation.targetId === targetId,
  );
  const commitments = usePlan((state) => selectTargetCommitments(state, targetId));
  const otherCommitments = commitments.filter((commitment) => !commitment.isPastDue);

  return (
    <>
      {conflicts.map((conflict) => (
        <PaymentConflictNotice key={conflict.id} conflict={conflict} />
      ))}
      {obligations.length + otherCommitments.length > 0 && (
        <Section title={t('debts.targets.openItems')}>
          <RowGroup>
            {obligations.map((obligation) => (
              <ObligationRow key={obligation.id} obligation={obligation} />
            ))}
            {otherCommitments.map((commitment) => (
              <CommitmentRow key={commitment.id} commitment={commitment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
